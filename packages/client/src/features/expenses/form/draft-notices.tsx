import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { OfferedCharge } from "../charge-row.tsx";
import { Changes } from "../detail/facts.tsx";
import type { Expense } from "../expense.ts";
import { useExpenseText } from "../text.ts";
import { useFormText } from "./text.ts";
import type { DraftWrites } from "./use-draft-writes.ts";

/** What has happened to a draft since it was saved. */
export function DraftNotices({ expense, writes }: { expense: Expense; writes: DraftWrites }): ReactNode {
  const t = useFormText();
  const words = useExpenseText();
  const failureText = useFailureText();
  const navigator = useNavigator();
  const { reportId, category, trip, missedTrip, offeredChargeId } = expense;
  const isRejected = expense.status === "rejected";

  return (
    <>
      {writes.refusal && <Banner tone="bad" title={t("notAccepted")} message={failureText(writes.refusal)} />}
      {writes.newer && (
        <Section padded title={t("savingChanges")}>
          <Changes before={writes.newer} after={expense} />
        </Section>
      )}
      {offeredChargeId ? (
        <OfferedCharge onPress={() => navigator.replace("cardCharge", { id: offeredChargeId })} />
      ) : null}
      {category?.kind === "allowance" && trip && (
        <Banner
          tone="muted"
          message={t("isAllowance")}
          action={{ label: t("correct"), onPress: () => navigator.replace("tripAllowances", { tripId: trip.id }) }}
        />
      )}
      {missedTrip && <Banner tone="warning" message={t("missedTrip")} />}
      {reportId ? (
        <Banner
          tone={isRejected ? "bad" : "accent"}
          message={t(isRejected ? "inRejectedReport" : "inReport")}
          action={{ label: words("openReport"), onPress: () => navigator.open("expenseReport", { id: reportId }) }}
        />
      ) : null}
    </>
  );
}
