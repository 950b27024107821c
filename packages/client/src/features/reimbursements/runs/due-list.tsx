import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSort } from "../../../navigation/use-sort.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { PeopleFilters, usePeopleFilter } from "../../people/people-filters.tsx";
import { AccountsToConfirmBanner } from "../settings/accounts-to-confirm-banner.tsx";
import { SettlementParts, type Payee } from "../settlement.tsx";
import { useReimbursementsText } from "../text.ts";
import { TotalHeading } from "../total-heading.tsx";
import { CompanyPaidNote } from "./company-paid-note.tsx";
import { HeldReports } from "./held-reports.tsx";
import { useIbanNote } from "./iban-badge.tsx";
import { PayeeList } from "./payee-list.tsx";
import { useDuePayments, useNextRun, useRuns } from "./queries.ts";
import { RepaymentSheet } from "./repayment-sheet.tsx";
import { useRunsText } from "./text.ts";

export function DueList({ views }: { views: ReactNode }): ReactNode {
  const t = useRunsText();
  const wide = useIsWide();
  const sort = useSort<"payments">("name");
  const nextRun = useNextRun();
  const [chosen, setChosen] = useState<Payee | null>(null);
  const { member } = useWorkplace();
  const ChosenSheet = chosen?.owedAfter && chosen.memberId !== member.id ? RepaymentSheet : DueSheet;
  const banners = (
    <>
      <OpenRuns />
      <AccountsToConfirmBanner />
      <HeldReports />
      <CompanyPaidNote count={nextRun?.companyPaidExpenses ?? 0} />
    </>
  );
  return (
    <>
      <PayeeList
        ibanNote={useIbanNote()}
        query={useDuePayments({ filter: usePeopleFilter(), table: sort.table })}
        sort={sort}
        header={wide && banners}
        filters={
          <>
            {views}
            {!wide && banners}
            <PeopleFilters />
            {nextRun && nextRun.payees > 0 && (
              <TotalHeading total={nextRun.total} caption={t("readyFor", { count: nextRun.payees })} />
            )}
          </>
        }
        exportName={t("due")}
        onPress={setChosen}
      />
      {chosen && <ChosenSheet payee={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

function OpenRuns(): ReactNode {
  const t = useRunsText();
  const navigator = useNavigator();
  const openRuns = useRuns().data?.filter(({ status }) => status === "open");
  return openRuns?.map(({ id, number }) => (
    <Banner
      key={id}
      message={t("stillOpen", { number })}
      action={{ label: t("openRun"), onPress: () => navigator.open("paymentRun", { id }) }}
    />
  ));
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
