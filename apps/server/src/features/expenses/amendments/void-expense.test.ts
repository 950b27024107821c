import { refusalOf } from "@hr/testing/api-user";
import { approve } from "@hr/testing/approvals";
import { anExpense, aPolicy, readExpense, submitExpense, VOID_EXPENSE } from "@hr/testing/expenses";
import { auditOf } from "@hr/testing/organisation";
import { aBilledTaxi, draftStatement } from "@hr/testing/recharge";
import { amend, approvedExpenses, aRun, duePayments, paidExpenses } from "@hr/testing/reimbursements";
import {
  anAllowanceRate,
  anApprovedTrip,
  claimAllowances,
  CLOSE_TRIP,
  PAST_DAYS,
  readStatement,
  readTripExpenses,
} from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { journalOf } from "../../../../test/journal.ts";

test("a voided expense is not paid, and the rest of its report is", async ({ company }) => {
  const [duplicate] = await approvedExpenses(company, { amount: 50_00 }, { amount: 50_00 });

  await company.hr.send(VOID_EXPENSE, { id: duplicate.id });

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 50_00 }]);
});

test("the journal takes back a paid expense that was voided, with its VAT", async ({ server, company }) => {
  const { hr } = company;
  const [{ id }] = await paidExpenses(company, { amount: 55_00, vat: 5_00 });

  await hr.send(VOID_EXPENSE, { id });

  expect(await journalOf(server, hr, await aRun(hr))).toEqual([
    "Meals||50.00",
    "Input VAT||5.00",
    "Owed by employees|55.00|",
  ]);
});

test("the employee sees at once what they owe for a paid expense that was voided", async ({ company }) => {
  const [{ id }] = await paidExpenses(company, { amount: 55_00 });

  await company.hr.send(VOID_EXPENSE, { id });

  expect(await company.employee.send("{ myDebt }")).toBe(55_00);
});

test("a billed expense that is voided is credited to its customer", async ({ company }) => {
  const { taxi, scope } = await aBilledTaxi(company);

  await company.hr.send(VOID_EXPENSE, { id: taxi.id });

  expect(await draftStatement(company.hr, scope)).toEqual({ total: -38_50 });
});

test("a voided expense counts towards no cap, and makes no other a duplicate", async ({ company }) => {
  const { hr, employee } = company;
  await aPolicy(hr, { monthlyCap: 60_00 });
  const [{ id, date }] = await approvedExpenses(company, { amount: 50_00 });
  await hr.send(VOID_EXPENSE, { id });

  const anew = await anExpense(employee, { date, amount: 50_00 });
  await submitExpense(employee, anew);

  expect(await readExpense(employee, anew, "warnings { kind }")).toEqual({ warnings: [] });
});

test("a trip can be shortened once its approved allowance is voided", async ({ company }) => {
  const { hr, manager, employee } = company;
  await anAllowanceRate(hr);
  const id = await anApprovedTrip(company, PAST_DAYS);
  await claimAllowances(employee, id, { [PAST_DAYS.end]: "nothing" });
  const [allowance] = await readTripExpenses(employee, id, "id");
  await approve(manager, await submitExpense(employee, allowance));

  await hr.send(VOID_EXPENSE, allowance);
  await employee.send(CLOSE_TRIP, { id, lastDay: PAST_DAYS.start });

  expect(await readStatement(employee, id, "spent allowanceDays")).toEqual({ spent: 0, allowanceDays: 1 });
});

test("voiding is audited with the amount and the reason", async ({ company }) => {
  const [{ id }] = await approvedExpenses(company, { amount: 50_00 });

  await company.hr.send(VOID_EXPENSE, { id });

  expect(await auditOf(company.hr, "Voided")).toMatchObject([
    { changes: [{ before: "€50.00", after: "€0.00" }, { after: "Claimed twice." }] },
  ]);
});

test("a voided expense cannot be amended", async ({ company }) => {
  const [expense] = await approvedExpenses(company, { amount: 50_00 });
  await company.hr.send(VOID_EXPENSE, { id: expense.id });

  expect(await refusalOf(amend(company.hr, expense, {}))).toMatchObject({ code: "EXPENSE_VOIDED" });
});

test("an expense that waits for approval cannot be voided", async ({ company: { hr, employee } }) => {
  const expense = await anExpense(employee);
  await submitExpense(employee, expense);

  expect(await refusalOf(hr.send(VOID_EXPENSE, { id: expense.id }))).toMatchObject({ code: "EXPENSE_NOT_APPROVED" });
});
