import { monthOf } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import type { MonthOverview } from "../use-payroll-month.ts";
import { useClosingText } from "./text.ts";
import type { BoardSummary } from "./use-board.ts";

const CLOSE_MONTH = graphql(`
  mutation CloseMonth($month: Month!) {
    closeMonth(month: $month)
  }
`);

const REMIND = graphql(`
  mutation RemindAboutMonth($month: Month!) {
    remindAboutMonth(month: $month)
  }
`);

export function BoardActions({ overview, summary }: { overview: MonthOverview; summary: BoardSummary }): ReactNode {
  const t = useClosingText();
  const format = useFormat();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const thisMonth = monthOf(useToday());
  const closeMonth = useApiMutation(CLOSE_MONTH, COMPANY_WIDE_TIMEOUT_MS);
  const remindAboutMonth = useApiMutation(REMIND, COMPANY_WIDE_TIMEOUT_MS);
  const { month, versions, state } = overview;
  const { peopleToRemind, differences, unsettled, undecidedMinutes } = summary;

  async function remind(): Promise<void> {
    showToast(t("reminded", { count: (await remindAboutMonth({ month })).remindAboutMonth }));
  }

  async function close(): Promise<void> {
    const version = versions.length + 1;
    const sentences = [
      month === thisMonth && t("notOver"),
      unsettled > 0 && t("unsettled", { count: unsettled }),
      undecidedMinutes > 0 && t("undecided", { duration: format.duration(undecidedMinutes) }),
      t("closeMessage", { version }),
    ];
    const agreed = await confirm({
      title: t("closeTitle", { month }),
      message: sentences.filter(Boolean).join(" "),
      action: t("makeVersion", { version }),
    });
    if (agreed) showToast(t("closedAs", { version: (await closeMonth({ month })).closeMonth }));
  }

  return (
    <Actions>
      {peopleToRemind > 0 && (
        <Button kind="secondary" label={t("remind", { count: peopleToRemind })} onPress={remind} />
      )}
      {state === "open" || differences > 0 ? (
        <Button label={t(state === "open" ? "close" : "closeAgain")} disabled={month > thisMonth} onPress={close} />
      ) : (
        <Button label={t("toPayroll")} onPress={() => navigator.open("payroll", { month })} />
      )}
    </Actions>
  );
}
