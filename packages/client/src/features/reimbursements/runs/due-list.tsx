import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { SettlementParts, type Payee } from "../settlement.tsx";
import { useReimbursementsText } from "../text.ts";
import { TotalHeading } from "../total-heading.tsx";
import { CompanyPaidNote } from "./company-paid-note.tsx";
import { HeldReports } from "./held-reports.tsx";
import { IbanBadge } from "./iban-badge.tsx";
import { PayeeList } from "./payee-list.tsx";
import { useDuePayments, useNextRun, useRuns } from "./queries.ts";
import { RepaymentSheet } from "./repayment-sheet.tsx";
import { useRunsText } from "./text.ts";

export function DueList({ header }: { header: ReactNode }): ReactNode {
  const [chosen, setChosen] = useState<Payee | null>(null);
  const { member } = useWorkplace();
  const ChosenSheet = chosen?.owedAfter && chosen.memberId !== member.id ? RepaymentSheet : DueSheet;
  return (
    <>
      <PayeeList
        ibanBadge={(payee) => <IbanBadge payee={payee} />}
        query={useDuePayments()}
        header={
          <>
            {header}
            <DueSummary />
          </>
        }
        onPress={setChosen}
      />
      {chosen && <ChosenSheet payee={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

function DueSummary(): ReactNode {
  const t = useRunsText();
  const navigator = useNavigator();
  const nextRun = useNextRun();
  const openRuns = useRuns().data?.filter(({ status }) => status === "open");
  return (
    <>
      {openRuns?.map(({ id, number }) => (
        <Banner
          key={id}
          message={t("stillOpen", { number })}
          action={{ label: t("openRun"), onPress: () => navigator.open("paymentRun", { id }) }}
        />
      ))}
      {nextRun && nextRun.people > 0 && (
        <TotalHeading total={nextRun.total} caption={t("readyFor", { count: nextRun.people })} />
      )}
      <HeldReports />
      <CompanyPaidNote count={nextRun?.companyPaidExpenses ?? 0} />
    </>
  );
}

function DueSheet({ payee, onClose }: { payee: Payee; onClose: () => void }): ReactNode {
  const t = useReimbursementsText();
  const navigator = useNavigator();

  function openBankAccount(): void {
    onClose();
    navigator.open("bankAccount", { memberId: payee.memberId });
  }

  return (
    <Sheet title={payee.name} onClose={onClose}>
      <SettlementParts settlement={payee} />
      {payee.owedAfter > 0 && <Banner message={t("ownRepayment")} />}
      <Button kind="secondary" label={t("bankAccount")} onPress={openBankAccount} />
    </Sheet>
  );
}
