import { approve } from "./approvals.ts";
import { AMEND_EXPENSE, anExpense, aSubmittedReport, readExpense } from "./expenses.ts";
import { anApprovedTrip, MARK_ADVANCE_PAID } from "./trips.ts";

export const SAVE_BANK_ACCOUNT = "mutation ($input: BankAccountInput!) { saveBankAccount(input: $input) }";
export const CONFIRM_BANK_ACCOUNTS =
  "mutation ($accounts: [BankAccountInput!]!) { confirmBankAccounts(accounts: $accounts) }";
export const CONFIRM_BANK_ACCOUNT = "mutation ($input: BankAccountInput!) { confirmBankAccount(input: $input) }";
export const SAVE_PAYMENT_SETTINGS = "mutation ($input: PaymentSettingsInput!) { savePaymentSettings(input: $input) }";
export const START_RUN = "mutation ($input: PaymentRunInput!) { startPaymentRun(input: $input) }";
export const MARK_RUN_PAID = `mutation ($id: Id!, $date: Date! = "2026-11-30") { markPaymentRunPaid(id: $id, date: $date) }`;
export const REOPEN_RUN = `mutation ($id: Id!) { reopenPaymentRun(id: $id, reason: "The bank refused the file.") }`;
export const CORRECT_RUN_DATE = `mutation ($id: Id!, $date: Date! = "2027-02-26") {
  correctPaymentRunDate(id: $id, date: $date, reason: "As on the bank statement.")
}`;
export const CANCEL_RUN = "mutation ($id: Id!) { cancelPaymentRun(id: $id) }";
export const EXPORT_RUN = "mutation ($id: Id!, $file: PaymentRunFile!) { exportPaymentRun(id: $id, file: $file) }";
export const RECORD_REPAYMENT = "mutation ($input: RepaymentInput!) { recordRepayment(input: $input) }";

export const UNDO_REPAYMENT = `mutation ($id: Id!) { undoRepayment(id: $id, reason: "Wrong person.") }`;

export const IBAN = "DE89370400440532013000";
export const PAYER = { holder: "Acme", iban: "IT60X0542811101000000123456", cuc: "0000000A", payCode: "0420" };
/** Its date is ahead on the real clock too. */
export const NEW_RUN = { route: "bank", date: "2099-03-02" };

export function aBankAccount(user, account = {}) {
  return user.send(SAVE_BANK_ACCOUNT, { input: { memberId: user.id, holder: user.name, iban: IBAN, ...account } });
}

export function savePayer(hr, settings = {}) {
  return hr.send(SAVE_PAYMENT_SETTINGS, { input: { ...PAYER, ...settings } });
}

/** Lets the company pay its employee by bank. */
export async function setUpPayments({ hr, employee }) {
  await savePayer(hr);
  await aBankAccount(employee);
}

/** One approved report of the employee's. Takes what `anExpense` takes, and gives the expenses. */
export async function approvedExpenses({ employee, manager }, ...lines) {
  const expenses = [];
  for (const line of lines) expenses.push(await anExpense(employee, { date: "2026-11-02", ...line }));
  await approve(manager, await aSubmittedReport(employee, expenses));
  return expenses;
}

/** The same, paid. */
export async function paidExpenses(company, ...lines) {
  await setUpPayments(company);
  const expenses = await approvedExpenses(company, ...lines);
  await payEveryone(company.hr);
  return expenses;
}

/** Gives the id of the expense's report. */
export async function amend(hr, expense, changes) {
  const { revision, reportId } = await readExpense(hr, expense, "revision reportId");
  await hr.send(AMEND_EXPENSE, {
    input: { ...expense, ...changes, editedFrom: revision },
    reason: "As on the receipt.",
  });
  return reportId;
}

export async function increaseAndApprove({ hr, manager }, expense, amount: number) {
  await approve(manager, await amend(hr, expense, { amount }));
}

/** Gives the id of the employee's trip. */
export async function aPaidAdvance(company, advance: number, trip = {}) {
  return company.hr.send(MARK_ADVANCE_PAID, {
    id: await anApprovedTrip(company, { advance, budget: 2000_00, ...trip }),
  });
}

export function aRun(hr, run = {}) {
  return hr.send(START_RUN, { input: { ...NEW_RUN, ...run } });
}

/** A bank run that is to pay the employee 18.40. Gives its id. */
export async function anOpenRun(company) {
  await setUpPayments(company);
  await approvedExpenses(company, {});
  return aRun(company.hr);
}

/** Pays all that is due, today, and gives the run's id. */
export async function payEveryone(hr) {
  const id = await aRun(hr);
  const { startedOn } = await readRun(hr, id, "startedOn");
  return hr.send(MARK_RUN_PAID, { id, date: startedOn });
}

export function readRun(hr, id: string, fields: string) {
  return hr.send(`query ($id: Id!) { paymentRun(id: $id) { ${fields} } }`, { id });
}

/** The employee pays money back. Gives the repayment's id. */
export function payBack({ hr, employee }, amount: number, date = "2027-03-01") {
  return hr.send(RECORD_REPAYMENT, { input: { memberId: employee.id, date, amount } });
}

export async function duePayments(hr, fields: string) {
  return (await hr.send(`{ duePayments { items { ${fields} } } }`)).items;
}

export async function paymentsOfRun(hr, id: string, fields: string) {
  return (await hr.send(`query ($id: Id!) { paymentsOfRun(runId: $id) { items { ${fields} } } }`, { id })).items;
}
