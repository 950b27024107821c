import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { RunStatusBadge, SETTLEMENT } from "../settlement.tsx";
import { useReimbursementsText } from "../text.ts";
import { TotalHeading } from "../total-heading.tsx";
import { CompanyPaidNote } from "./company-paid-note.tsx";
import { FlaggedAccounts } from "./flagged-accounts.tsx";
import { HeldReports } from "./held-reports.tsx";
import { PaidRunActions } from "./paid-run-actions.tsx";
import { PayeeList } from "./payee-list.tsx";
import { RUN, type Run } from "./queries.ts";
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
    query PaymentsOfRun($id: Id!, $page: PageInput) {
      page: paymentsOfRun(runId: $id, page: $page) {
        items {
          id
          ...SettlementParts
        }
        nextOffset
      }
    }
  `,
  [SETTLEMENT],
);

export default function RunScreen({ id }: { id: string }): ReactNode {
  const t = useRunsText();
  const words = useReimbursementsText();
  const format = useFormat();
  const navigator = useNavigator();
  const payments = usePagedQuery(PAYMENTS, { id });

  return (
    <Loaded query={useApiQuery(PAYMENT_RUN, { id })}>
      {({ run }) => (
        <Screen width="wide" scroll={false} footer={actionsOf(run)}>
          <Header title={t("run", { number: run.number })} />
          <PayeeList
            query={payments}
            header={
              <>
                <TotalHeading total={run.total} caption={`${words(run.route)} · ${format.date(run.date)}`}>
                  <RunStatusBadge status={run.status} />
                </TotalHeading>
                {run.status === "open" && <FlaggedAccounts runId={id} />}
                {run.status === "open" && <HeldReports isOnRun />}
                <CompanyPaidNote count={run.companyPaidExpenses} />
                <RunFiles run={run} />
              </>
            }
            onPress={(payment) => navigator.open("reimbursement", { id: payment.id })}
          />
        </Screen>
      )}
    </Loaded>
  );
}

function actionsOf(run: Run): ReactNode {
  if (run.status === "open") return <RunActions run={run} />;
  return run.status === "paid" && <PaidRunActions run={run} />;
}
