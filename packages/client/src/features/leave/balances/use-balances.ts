import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";

export const LEAVE_BALANCE = graphql(`
  fragment LeaveBalance on LeaveBalance {
    categoryId
    categoryName
    unit
    carried
    granted
    adjusted
    expired
    taken
    pending
    left
    forecast
    nextExpiry {
      date
      amount
    }
  }
`);

const BALANCES = graphql(
  `
    query LeaveBalances($memberId: Id!) {
      person: leaveBalances(memberId: $memberId) {
        id
        name
        balances {
          ...LeaveBalance
        }
      }
    }
  `,
  [LEAVE_BALANCE],
);

export type LeaveBalance = ResultOf<typeof LEAVE_BALANCE>;

export const BALANCE_PARTS = ["carried", "granted", "adjusted", "expired", "taken", "pending"] as const;

export function useBalances(memberId: string): Loading<ResultOf<typeof BALANCES>> {
  return useApiQuery(BALANCES, { memberId });
}
