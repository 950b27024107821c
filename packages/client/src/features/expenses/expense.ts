import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import { RECEIPT } from "../receipts/receipt.ts";

const EXPENSE_FACTS = graphql(`
  fragment ExpenseFacts on ExpenseFacts {
    date
    category {
      id
      name
      kind
      needsTraceablePayment
    }
    amount
    currency
    vat
    vatLines {
      rate
      amount
    }
    vatCountry
    documentKind
    splits {
      amount
      category {
        id
        name
        kind
        needsTraceablePayment
      }
      project {
        id
        name
      }
      customer {
        id
        name
      }
    }
    tableRate
    rateOverride
    amountBase
    journey {
      from
      to
      km
      vehicle
      roundTrip
    }
    perKm
    merchant
    paymentMethod
    note
    project {
      id
      name
    }
    customer {
      id
      name
    }
    trip {
      id
      name
      abroad
    }
    rechargeable
    paidBy
    charge {
      id
      amount
    }
  }
`);

export const EXPENSE = graphql(
  `
    fragment Expense on Expense {
      ...ExpenseFacts
      id
      memberId
      revision
      status
      reportId
      setByTrip
      keptByTrip
      voided
      missedTrip
      offeredChargeId
      untouched: untouchedFields
      warnings {
        kind
        limit
      }
      receipts {
        ...Receipt
      }
      amendments {
        at
        amendedByName
        reason
        approval
        before {
          ...ExpenseFacts
        }
        after {
          ...ExpenseFacts
        }
        oldReceipt {
          ...Receipt
        }
        newReceiptId
      }
    }
  `,
  [EXPENSE_FACTS, RECEIPT],
);

export type Expense = ResultOf<typeof EXPENSE>;

export const ONE_EXPENSE = graphql(
  `
    query OneExpense($id: Id!) {
      record: expense(id: $id) {
        ...Expense
      }
    }
  `,
  [EXPENSE],
);
