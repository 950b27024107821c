import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";

export const STATEMENT = graphql(`
  fragment RechargeStatementFacts on RechargeStatement {
    customerName
    start
    end
    total
    hoursAmount
    unpricedMinutes
    grandTotal
    invoiceReference
    undo {
      at
      byName
      reason
    }
    hours {
      projectId
      projectName
      minutes
      earlierMinutes
      hoursAmount
      unpricedMinutes
    }
  }
`);

export const LINE_PAGE = graphql(`
  fragment RechargeLines on RechargeLinePage {
    items {
      expenseId
      memberId
      memberName
      date
      description
      projectName
      amount
      timesBilled
      revision
      reviewerName
    }
    nextOffset
    totals {
      rows
      amount
    }
  }
`);

export type Statement = ResultOf<typeof STATEMENT>;
export type LinePage = ResultOf<typeof LINE_PAGE>;
export type StatementLine = LinePage["items"][number];
