import { aCustomer, aProject } from "./organisation.ts";
import { approvedExpenses } from "./reimbursements.ts";
import { anApprovedWeek, aTimeEntry } from "./timesheets.ts";

export const BILL_STATEMENT = `mutation ($scope: RechargeScope!, $total: MinorUnits!, $minutes: Int, $hoursAmount: MinorUnits, $invoiceReference: String! = "0042/A") {
  billStatement(scope: $scope, total: $total, minutes: $minutes, hoursAmount: $hoursAmount, invoiceReference: $invoiceReference)
}`;
export const UNDO_STATEMENT = `mutation ($id: Id!, $reason: String! = "Wrong customer.") { undoStatement(id: $id, reason: $reason) }`;
export const CORRECT_REFERENCE = `mutation ($id: Id!, $invoiceReference: String! = "0043/A") {
  correctInvoiceReference(id: $id, invoiceReference: $invoiceReference)
}`;
export const REVIEW_LINES =
  "mutation ($expenseIds: [Id!]!, $revisions: [Id!]) { reviewRechargeLines(expenseIds: $expenseIds, revisions: $revisions) }";
export const EXPORT_DRAFT =
  "mutation ($scope: RechargeScope!, $format: RechargeFormat! = pdf) { exportDraftStatement(scope: $scope, format: $format) }";
export const EXPORT_BILLED =
  "mutation ($id: Id!, $format: RechargeFormat! = pdf) { exportBilledStatement(id: $id, format: $format) }";

export const TAXI = { category: "Taxi", merchant: "Radio Taxi", amount: 38_50 };
export const PREPAID_HOTEL = { category: "Lodging", merchant: "Hotel Due Torri", amount: 420_00, prepaid: true };

/** The employee's approved, rechargeable expenses for Globex. Gives them, and the scope of their month. */
export async function rechargedToGlobex(company, ...lines) {
  const customerId = await aCustomer(company.hr);
  const expenses = await approvedExpenses(
    company,
    ...lines.map((line) => ({ customerId, rechargeable: true, ...line })),
  );
  return { expenses, scope: { customerId, start: "2026-11-01", end: "2026-11-30" } };
}

/** The employee's approved, billable minutes for Globex on one day. Gives the scope of their month. */
export async function hoursForGlobex(company, minutes: number) {
  const customerId = await aCustomer(company.hr);
  const projectId = await aProject(company.hr, { customerId });
  await aTimeEntry(company.employee, { date: "2026-11-03", projectId, minutes, billable: true });
  await anApprovedWeek(company, "2026-11-02");
  return { customerId, start: "2026-11-01", end: "2026-11-30" };
}

/** A taxi of 38.50, billed to Globex. `id` is the statement's. */
export async function aBilledTaxi(company) {
  const { expenses, scope } = await rechargedToGlobex(company, TAXI);
  return { taxi: expenses[0], scope, id: await company.hr.send(BILL_STATEMENT, { scope, total: TAXI.amount }) };
}

export function draftStatement(user, scope, fields = "total") {
  return user.send(`query ($scope: RechargeScope!) { draftStatement(scope: $scope) { ${fields} } }`, { scope });
}

export async function draftLines(user, scope, fields: string) {
  const query = `query ($scope: RechargeScope!) { draftStatementLines(scope: $scope) { items { ${fields} } } }`;
  return (await user.send(query, { scope })).items;
}
