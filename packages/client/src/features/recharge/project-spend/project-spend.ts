import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";

const PRICED_HOURS = graphql(`
  fragment PricedHoursFacts on PricedHours {
    minutes
    hoursAmount
    unpricedMinutes
  }
`);

export const PROJECT_SPEND = graphql(
  `
    query ProjectSpend($id: Id!) {
      projectSpend(id: $id) {
        id
        code
        name
        customerName
        leadName
        budgetAmount
        loggedMinutes
        spend {
          unit
          spent
          budget
        }
        history {
          byWeek
          totals {
            start
            spent
          }
        }
        billed {
          ...PricedHoursFacts
        }
        toBill {
          ...PricedHoursFacts
        }
        unapproved {
          ...PricedHoursFacts
        }
        charges {
          hoursAmount
          unpricedMinutes
          recharged
          expensesToBill
        }
        costs {
          hoursCost
          uncostedMinutes
          uncostedNames
          expenses
          margin
        }
      }
    }
  `,
  [PRICED_HOURS],
);

export type ProjectSpend = ResultOf<typeof PROJECT_SPEND>["projectSpend"];
