import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSort } from "../../../navigation/use-sort.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { PeopleFilters, usePeopleFilter } from "../../people/people-filters.tsx";
import { RunStatusBadge, SETTLEMENT } from "../settlement.tsx";
import { useReimbursementsText } from "../text.ts";
import { TotalHeading } from "../total-heading.tsx";
import { CompanyPaidNote } from "./company-paid-note.tsx";
import { FlaggedAccounts } from "./flagged-accounts.tsx";
import { HeldReports } from "./held-reports.tsx";
import { PaidRunActions } from "./paid-run-actions.tsx";
import { PayeeList } from "./payee-list.tsx";
import { PAYMENT_TOTALS, RUN, type Run } from "./queries.ts";
import { RunActions } from "./run-actions.tsx";
import { RunFiles } from "./run-files.tsx";
import { useRunsText } from "./text.ts";

const PAYMENT_RUN = graphql(
  `
    query PaymentRun($id: Id!) {
      run: paymentRun(id: $id) {
        ...PaymentRunFacts
      }
    }
  `,
  [RUN],
);

const PAYMENTS = graphql(
  `
    query PaymentsOfRun($id: Id!, $filter: PeopleFilter, $table: TableInput, $page: PageInput) {
      page: paymentsOfRun(runId: $id, filter: $filter, table: $table, page: $page) {
        items {
          id
          ...SettlementParts
        }
        nextOffset
        totals {
          ...PaymentSums
        }
      }
    }
  `,
  [SETTLEMENT, PAYMENT_TOTALS],
);

export default function RunScreen({ id }: { id: string }): ReactNode {
  const t = useRunsText();
  const navigator = useNavigator();
  const wide = useIsWide();
  const sort = useSort<"payments">("name");
  const payments = usePagedQuery(PAYMENTS, { id, filter: usePeopleFilter(), table: sort.table });

  return (
    <Loaded query={useApiQuery(PAYMENT_RUN, { id })}>
      {({ run }) => (
        <Screen width="wide" scroll={false} footer={actionsOf(run)}>
          <Header title={t("run", { number: run.number })} />
          <PayeeList
            query={payments}
            sort={sort}
            header={
              <>
                {!wide && <RunTotal run={run} />}
                {run.status === "open" && <FlaggedAccounts runId={id} />}
                {run.status === "open" && <HeldReports isOnRun />}
                <CompanyPaidNote count={run.companyPaidExpenses} />
                <RunFiles run={run} />
              </>
            }
            filters={
              <>
                {wide && <RunTotal run={run} />}
                <PeopleFilters />
              </>
            }
            exportName={t("run", { number: run.number })}
            onPress={(payment) => navigator.open("reimbursement", { id: payment.id })}
          />
        </Screen>
      )}
    </Loaded>
  );
}

function RunTotal({ run }: { run: Run }): ReactNode {
  const t = useReimbursementsText();
  const format = useFormat();
  return (
    <TotalHeading total={run.total} caption={`${t(run.route)} · ${format.date(run.date)}`}>
      <RunStatusBadge status={run.status} />
    </TotalHeading>
  );
}

function actionsOf(run: Run): ReactNode {
  if (run.status === "open") return <RunActions run={run} />;
  return run.status === "paid" && <PaidRunActions run={run} />;
}
