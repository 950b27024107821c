import { randomUUID } from "node:crypto";

export const SAVE_EXPENSE =
  "mutation ($write: WriteInput!, $input: ExpenseInput!) { saveExpense(write: $write, input: $input) }";
export const DELETE_EXPENSE = "mutation ($write: WriteInput!, $id: Id!) { deleteExpense(write: $write, id: $id) }";
export const SUBMIT_EXPENSE = "mutation ($id: Id!) { submitExpense(id: $id) }";
export const SAVE_REPORT = "mutation ($input: ExpenseReportInput!) { saveExpenseReport(input: $input) }";
export const SUBMIT_REPORT = "mutation ($id: Id!) { submitExpenseReport(id: $id) }";
export const DELETE_REPORT = "mutation ($id: Id!) { deleteExpenseReport(id: $id) }";
export const AMEND_EXPENSE = `mutation ($input: ExpenseInput!, $reason: String!, $receipt: ReceiptChangeInput) {
  amendExpense(input: $input, reason: $reason, receipt: $receipt)
}`;
export const VOID_EXPENSE = `mutation ($id: Id!, $reason: String! = "Claimed twice.") { voidExpense(id: $id, reason: $reason) }`;
export const SAVE_CATEGORY = "mutation ($input: ExpenseCategoryInput!) { saveExpenseCategory(input: $input) }";
export const SAVE_POLICY = "mutation ($input: ExpensePolicyInput!) { saveExpensePolicy(input: $input) }";
export const SAVE_MILEAGE_RATE = "mutation ($input: MileageRateInput!) { saveMileageRate(input: $input) }";
export const SAVE_CURRENCY_RATE = "mutation ($input: CurrencyRateInput!) { saveCurrencyRate(input: $input) }";

export const JOURNEY = { from: "Milan", to: "Parma", km: 120, vehicle: "Car", roundTrip: true };

export async function categoryNamed(user, name: string) {
  return (await user.send("{ expenseCategories { id name } }")).find((category) => category.name === name).id;
}

/** A draft of 18.40 for a meal. `category` is a name. Gives the input with which to edit it. */
export async function anExpense(user, { category = "Meals", ...expense } = {}) {
  const categoryId = category && (await categoryNamed(user, category));
  const input = { id: randomUUID(), date: "2027-03-01", categoryId, amount: 1840, currency: "EUR", ...expense };
  return { ...input, editedFrom: await user.send(SAVE_EXPENSE, { write: user.newWrite(), input }) };
}

/** Gives the fields named, as in `readExpense(user, expense, "status amountBase")`. */
export function readExpense(user, { id }, fields: string) {
  return user.send(`query ($id: Id!) { expense(id: $id) { ${fields} } }`, { id });
}

/** Gives the id of the report that the expense is in. */
export function submitExpense(user, { id }) {
  return user.send(SUBMIT_EXPENSE, { id });
}

/** A draft report of expenses made with `anExpense`. Gives its id. */
export function aReport(user, expenses, title = "March expenses") {
  return user.send(SAVE_REPORT, { input: { title, expenseIds: expenses.map(({ id }) => id) } });
}

export async function aSubmittedReport(user, expenses, title?: string) {
  return user.send(SUBMIT_REPORT, { id: await aReport(user, expenses, title) });
}

export function aPolicy(hr, policy = {}) {
  return hr.send(SAVE_POLICY, { input: policy });
}

export function aMileageRate(hr, rate = {}) {
  return hr.send(SAVE_MILEAGE_RATE, { input: { vehicle: "Car", perKm: "0.40", validFrom: "2020-01-01", ...rate } });
}

export function aCurrencyRate(hr, rate = {}) {
  return hr.send(SAVE_CURRENCY_RATE, { input: { currency: "USD", rate: "0.92", date: "2027-03-01", ...rate } });
}

export const SEND_BACK_EXPENSES = `mutation ($stepId: Id!, $expenseIds: [Id!]!, $comment: String! = "This was private.") {
  sendBackExpenses(stepId: $stepId, expenseIds: $expenseIds, comment: $comment)
}`;
