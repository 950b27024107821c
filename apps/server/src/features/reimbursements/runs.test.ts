import { refusalOf } from "@hr/testing/api-user";
import { approve } from "@hr/testing/approvals";
import { aReportOfThree } from "@hr/testing/expense-export";
import { anExpense, readExpense, submitExpense } from "@hr/testing/expenses";
import { noticesOf } from "@hr/testing/notifications";
import {
  anOpenRun,
  approvedExpenses,
  aRun,
  CANCEL_RUN,
  duePayments,
  MARK_RUN_PAID,
  payEveryone,
  paymentsOfRun,
  savePayer,
  setUpPayments,
} from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";

test("three expenses of USD 10.05 at 0.9 are paid as 27.15", async ({ company }) => {
  await setUpPayments(company);
  const id = await aReportOfThree(company);
  await company.employee.send("mutation ($id: Id!) { submitExpenseReport(id: $id) }", { id });
  await approve(company.manager, id);

  expect(await paymentsOfRun(company.hr, await aRun(company.hr), "amount")).toEqual([{ amount: 27_15 }]);
});

test("a prepaid line is not owed to the employee", async ({ company }) => {
  await approvedExpenses(company, { amount: 420_00, prepaid: true }, { amount: 38_50 }, { amount: 61_20 });

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 99_70 }]);
});

test("a report that waits for approval is not due", async ({ company: { hr, employee } }) => {
  await submitExpense(employee, await anExpense(employee));

  expect(await duePayments(hr, "amount")).toEqual([]);
});

test("marking a run paid reimburses its reports", async ({ company }) => {
  await setUpPayments(company);
  const [expense] = await approvedExpenses(company, {});

  await payEveryone(company.hr);

  expect(await readExpense(company.employee, expense, "status")).toEqual({ status: "reimbursed" });
});

test("a report approved after the start waits for the next run", async ({ company }) => {
  const id = await anOpenRun(company);
  await approvedExpenses(company, { amount: 7_00 });

  await company.hr.send(MARK_RUN_PAID, { id });

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 7_00 }]);
});

test("the employee is told of a payment, without its amount", async ({ company }) => {
  await company.hr.send(MARK_RUN_PAID, { id: await anOpenRun(company) });

  expect((await noticesOf(company.employee)).map(({ text }) => text)).toContain(
    "Your expenses were reimbursed by bank transfer",
  );
});

test("only the employee's own list shows what they were paid and when", async ({ company }) => {
  const query = "{ myPayments { items { amount date } } }";

  await company.hr.send(MARK_RUN_PAID, { id: await anOpenRun(company), date: "2027-03-01" });

  expect((await company.employee.send(query)).items).toEqual([{ amount: 18_40, date: "2027-03-01" }]);
  expect((await company.colleague.send(query)).items).toEqual([]);
});

test("of several runs started at once, one gets the lines", async ({ company }) => {
  await setUpPayments(company);
  await approvedExpenses(company, {});

  const starts = await Promise.allSettled([aRun(company.hr), aRun(company.hr), aRun(company.hr)]);

  expect(starts.map(({ reason }) => reason?.code ?? "started").toSorted()).toEqual([
    "NOTHING_TO_PAY",
    "NOTHING_TO_PAY",
    "started",
  ]);
});

test("a cancelled run's lines go into the next", async ({ company }) => {
  await company.hr.send(CANCEL_RUN, { id: await anOpenRun(company) });

  expect(await paymentsOfRun(company.hr, await aRun(company.hr), "amount")).toEqual([{ amount: 18_40 }]);
});

test("a paid run cannot be cancelled", async ({ company }) => {
  const id = await company.hr.send(MARK_RUN_PAID, { id: await anOpenRun(company) });

  expect(await refusalOf(company.hr.send(CANCEL_RUN, { id }))).toMatchObject({ code: "RUN_HAS_ENDED" });
});

test.for([
  ["bank", "PAYEES_WITHOUT_IBAN"],
  ["payroll", "PAYEES_WITHOUT_PAYROLL_NUMBER"],
])("a %s run names those who lack its details", async ([route, code], { company }) => {
  await savePayer(company.hr);
  await approvedExpenses(company, {});

  expect(await refusalOf(aRun(company.hr, { route }))).toMatchObject({ code, values: { names: "Emma Employee" } });
});

test("someone without an IBAN can be left for a later run", async ({ company }) => {
  await setUpPayments(company);
  await approvedExpenses(company, {});
  await approvedExpenses({ ...company, employee: company.colleague }, {});

  await aRun(company.hr, { skipIncomplete: true });

  expect(await duePayments(company.hr, "name")).toEqual([{ name: "Carlo Colleague" }]);
});

test("a payroll run needs a pay code", async ({ company: { hr } }) => {
  expect(await refusalOf(aRun(hr, { route: "payroll" }))).toMatchObject({ code: "REIMBURSEMENT_CODE_MISSING" });
});

test("accounts in francs cannot be paid by SEPA transfer", async ({ server }) => {
  const { hr } = await aCompany(server, { currency: "CHF" });

  expect(await refusalOf(aRun(hr))).toMatchObject({ code: "BANK_NEEDS_EURO" });
});
