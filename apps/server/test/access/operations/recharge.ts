import {
  aBilledTaxi,
  BILL_STATEMENT,
  CORRECT_REFERENCE,
  EXPORT_BILLED,
  EXPORT_DRAFT,
  rechargedToGlobex,
  REVIEW_LINES,
  TAXI,
  UNDO_STATEMENT,
} from "@hr/testing/recharge";
import { ANY_HR_OR_FINANCE, ANY_MANAGER_OR_HR, only, withFinance } from "../answers.ts";

// Each manager gets their own team's part of a draft.
const OUR_REVIEWERS = only("manager", "otherManager", "hr", "siteHr", "otherSiteHr", "finance");

async function aDraft(company) {
  const { scope, expenses } = await rechargedToGlobex(company, TAXI);
  return { scope, total: TAXI.amount, expenseIds: expenses.map(({ id }) => id) };
}

export const operations = {
  unbilledCustomers: {
    answers: withFinance(ANY_MANAGER_OR_HR),
    document: "{ unbilledCustomers { items { total } } }",
    arrange: aDraft,
  },
  draftStatement: {
    answers: OUR_REVIEWERS,
    document: "query ($scope: RechargeScope!) { draftStatement(scope: $scope) { total } }",
    arrange: aDraft,
  },
  unapprovedHours: {
    answers: OUR_REVIEWERS,
    document: "query ($scope: RechargeScope!) { unapprovedHours(scope: $scope) { weeks } }",
    arrange: aDraft,
  },
  draftStatementLines: {
    answers: OUR_REVIEWERS,
    document: "query ($scope: RechargeScope!) { draftStatementLines(scope: $scope) { items { amount } } }",
    arrange: aDraft,
  },
  reviewRechargeLines: { answers: only("manager", "hr", "siteHr", "finance"), document: REVIEW_LINES, arrange: aDraft },
  billStatement: { answers: only("hr", "finance"), document: BILL_STATEMENT, arrange: aDraft },
  exportDraftStatement: { answers: only("hr", "finance"), document: EXPORT_DRAFT, arrange: aDraft },
  billedStatements: {
    answers: ANY_HR_OR_FINANCE,
    document: "{ billedStatements { items { total } } }",
    arrange: aBilledTaxi,
  },
  billedStatement: {
    answers: only("hr", "finance"),
    document: "query ($id: Id!) { billedStatement(id: $id) { total } }",
    arrange: aBilledTaxi,
  },
  billedStatementLines: {
    answers: only("hr", "finance"),
    document: "query ($id: Id!) { billedStatementLines(id: $id) { items { amount } } }",
    arrange: aBilledTaxi,
  },
  correctInvoiceReference: { answers: only("hr", "finance"), document: CORRECT_REFERENCE, arrange: aBilledTaxi },
  undoStatement: { answers: only("hr", "finance"), document: UNDO_STATEMENT, arrange: aBilledTaxi },
  exportBilledStatement: { answers: only("hr", "finance"), document: EXPORT_BILLED, arrange: aBilledTaxi },
};
