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
} from "../../builders/recharge.ts";
import { ANY_HR, ANY_MANAGER_OR_HR, only } from "../answers.ts";

// Each manager gets their own team's part of a draft.
const OUR_MANAGERS_AND_HR = only("manager", "otherManager", "hr");

async function aDraft(company) {
  const { scope, expenses } = await rechargedToGlobex(company, TAXI);
  return { scope, total: TAXI.amount, expenseIds: expenses.map(({ id }) => id) };
}

export const operations = {
  unbilledCustomers: {
    answers: ANY_MANAGER_OR_HR,
    document: "{ unbilledCustomers { items { total } } }",
    arrange: aDraft,
  },
  draftStatement: {
    answers: OUR_MANAGERS_AND_HR,
    document: "query ($scope: RechargeScope!) { draftStatement(scope: $scope) { total } }",
    arrange: aDraft,
  },
  draftStatementLines: {
    answers: OUR_MANAGERS_AND_HR,
    document: "query ($scope: RechargeScope!) { draftStatementLines(scope: $scope) { items { amount } } }",
    arrange: aDraft,
  },
  reviewRechargeLines: { answers: only("manager", "hr"), document: REVIEW_LINES, arrange: aDraft },
  billStatement: { answers: only("hr"), document: BILL_STATEMENT, arrange: aDraft },
  exportDraftStatement: { answers: only("hr"), document: EXPORT_DRAFT, arrange: aDraft },
  billedStatements: { answers: ANY_HR, document: "{ billedStatements { items { total } } }", arrange: aBilledTaxi },
  billedStatement: {
    answers: only("hr"),
    document: "query ($id: Id!) { billedStatement(id: $id) { total } }",
    arrange: aBilledTaxi,
  },
  billedStatementLines: {
    answers: only("hr"),
    document: "query ($id: Id!) { billedStatementLines(id: $id) { items { amount } } }",
    arrange: aBilledTaxi,
  },
  correctInvoiceReference: { answers: only("hr"), document: CORRECT_REFERENCE, arrange: aBilledTaxi },
  undoStatement: { answers: only("hr"), document: UNDO_STATEMENT, arrange: aBilledTaxi },
  exportBilledStatement: { answers: only("hr"), document: EXPORT_BILLED, arrange: aBilledTaxi },
};
