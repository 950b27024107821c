import type { PaymentRoute } from "@hr/rules/reimbursements/run";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery, type Paged } from "../../../api/use-paged-query.ts";
import { SETTLEMENT, type Payee } from "../settlement.tsx";

export const RUN = graphql(`
  fragment PaymentRunFacts on PaymentRun {
    id
    number
    route
    status
    date
    startedOn
    total
    people
    companyPaidExpenses
  }
`);

export type Run = ResultOf<typeof RUN>;

const RUNS = graphql(
  `
    query PaymentRuns($page: PageInput) {
      page: paymentRuns(page: $page) {
        items {
          ...PaymentRunFacts
        }
        nextOffset
      }
    }
  `,
  [RUN],
);

const NEXT_RUN = graphql(`
  query NextPaymentRun($completeFor: PaymentRoute) {
    nextPaymentRun(completeFor: $completeFor) {
      heldReports
      total
      people
      companyPaidExpenses
    }
  }
`);

const DUE_PAYMENTS = graphql(
  `
    query DuePayments($incompleteFor: PaymentRoute, $page: PageInput) {
      page: duePayments(incompleteFor: $incompleteFor, page: $page) {
        items {
          accountUnconfirmed
          ...SettlementParts
        }
        nextOffset
      }
    }
  `,
  [SETTLEMENT],
);

export type DuePayee = Payee & { accountUnconfirmed: boolean };

export function useRuns(): Paged<Run> {
  return usePagedQuery(RUNS, {});
}

export function useNextRun(completeFor?: PaymentRoute): ResultOf<typeof NEXT_RUN>["nextPaymentRun"] | undefined {
  return useApiQuery(NEXT_RUN, { completeFor }, { keepPrevious: true }).data?.nextPaymentRun;
}

export function useDuePayments(incompleteFor?: PaymentRoute): Paged<DuePayee> {
  return usePagedQuery(DUE_PAYMENTS, { incompleteFor });
}
