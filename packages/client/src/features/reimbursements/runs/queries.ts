import type { PaymentRoute } from "@hr/rules/reimbursements/run";
import type { ResultOf, VariablesOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery, type PagedQuery } from "../../../api/use-paged-query.ts";
import type { TableVariable } from "../../../navigation/use-sort.ts";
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
    query PaymentRuns($table: TableInput, $page: PageInput) {
      page: paymentRuns(table: $table, page: $page) {
        items {
          ...PaymentRunFacts
        }
        nextOffset
        totals {
          rows
        }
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
      payees
      companyPaidExpenses
    }
  }
`);

export const PAYMENT_TOTALS = graphql(`
  fragment PaymentSums on PaymentTotals {
    rows
    expenses
    corrections
    advances
    repayments
    privateCharges
    owedBefore
    amount
  }
`);

export type PagedPayees<Item> = PagedQuery<Item, { page: { totals: ResultOf<typeof PAYMENT_TOTALS> | null } }>;

const DUE_PAYMENTS = graphql(
  `
    query DuePayments($incompleteFor: PaymentRoute, $filter: PeopleFilter, $table: TableInput, $page: PageInput) {
      page: duePayments(incompleteFor: $incompleteFor, filter: $filter, table: $table, page: $page) {
        items {
          accountUnconfirmed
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

export type DuePayee = Payee & { accountUnconfirmed: boolean };

export function useRuns(table?: TableVariable): PagedQuery<Run, ResultOf<typeof RUNS>> {
  return usePagedQuery(RUNS, { table });
}

export function useNextRun(completeFor?: PaymentRoute): ResultOf<typeof NEXT_RUN>["nextPaymentRun"] | undefined {
  return useApiQuery(NEXT_RUN, { completeFor }, { keepPrevious: true }).data?.nextPaymentRun;
}

export function useDuePayments(variables: VariablesOf<typeof DUE_PAYMENTS>): PagedPayees<DuePayee> {
  return usePagedQuery(DUE_PAYMENTS, variables);
}
