import type { ResultOf, VariablesOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";
import { LEAVE_BALANCE } from "./use-balances.ts";

const LEDGER = graphql(
  `
    query LeaveLedger($memberId: Id!, $categoryId: Id!, $year: Int) {
      ledger: leaveLedger(memberId: $memberId, categoryId: $categoryId, year: $year) {
        memberName
        year
        firstYear
        usualAllowance
        personalAllowance
        policy {
          accrual
          allowance
        }
        balance {
          ...LeaveBalance
        }
        lines {
          kind
          date
          end
          amount
          upcoming
          requestId
          reason
        }
      }
    }
  `,
  [LEAVE_BALANCE],
);

export type Ledger = ResultOf<typeof LEDGER>["ledger"];

/** What a sheet that changes a ledger is given. */
export interface LedgerSheetProps {
  memberId: string;
  ledger: Ledger;
  onClose: () => void;
}

export function useLedger(variables: VariablesOf<typeof LEDGER>): Loading<{ ledger: Ledger }> {
  return useApiQuery(LEDGER, variables, { keepPrevious: true });
}
