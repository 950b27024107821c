import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { EXPENSE } from "../../expenses/expense.ts";

export const CHARGE = graphql(`
  fragment ChargeOutline on ChargeOutline {
    id
    memberId
    holderName
    lastFour
    date
    merchant
    amount
    currency
    originalAmount
    originalCurrency
    amountBase
    state
  }
`);
export type Charge = ResultOf<typeof CHARGE>;

export const ONE_CHARGE = graphql(
  `
    query CardCharge($id: Id!) {
      charge: cardCharge(id: $id) {
        ...ChargeOutline
        reason
        isOpen
        isSettled
        expense {
          ...Expense
        }
        offers {
          ...Expense
        }
      }
    }
  `,
  [CHARGE, EXPENSE],
);
export type ChargeDetail = ResultOf<typeof ONE_CHARGE>["charge"];
