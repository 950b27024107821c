import { refusalOf } from "@hr/testing/api-user";
import { approve } from "@hr/testing/approvals";
import { anExpense, readExpense } from "@hr/testing/expenses";
import { aCustomer, aProject } from "@hr/testing/organisation";
import {
  aBilledTaxi,
  BILL_STATEMENT,
  CORRECT_REFERENCE,
  draftLines,
  draftStatement,
  PREPAID_HOTEL,
  rechargedToGlobex,
  REVIEW_LINES,
  TAXI,
} from "@hr/testing/recharge";
import { amend, approvedExpenses, payEveryone, setUpPayments } from "@hr/testing/reimbursements";
import { anApprovedWeek, aTimeEntry } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const DINNER = { amount: 61_20 };

async function unbilled(hr) {
  return (await hr.send("{ unbilledCustomers { items { customerName total } } }")).items;
}

test("prepaid lines are not recharged", async ({ company }) => {
  const { scope } = await rechargedToGlobex(company, PREPAID_HOTEL, TAXI, DINNER);

  expect(await draftStatement(company.hr, scope)).toEqual({ total: 99_70 });
});

test("paying the employee does not change what the customer owes", async ({ company }) => {
  const { scope } = await rechargedToGlobex(company, PREPAID_HOTEL, TAXI, DINNER);
  await setUpPayments(company);

  await payEveryone(company.hr);

  expect(await draftStatement(company.hr, scope)).toEqual({ total: 99_70 });
});

test("billing a period leaves the expenses outside it", async ({ company }) => {
  const { scope } = await rechargedToGlobex(company, TAXI, { ...DINNER, date: "2026-12-01" });

  await company.hr.send(BILL_STATEMENT, { scope, total: 38_50 });

  expect(await unbilled(company.hr)).toEqual([{ customerName: "Globex", total: 61_20 }]);
});

test("the next period is offered from the day after the last statement", async ({ company }) => {
  const { scope } = await rechargedToGlobex(company, TAXI, { ...DINNER, date: "2026-11-20" });

  await company.hr.send(BILL_STATEMENT, { scope: { ...scope, end: "2026-11-15" }, total: 38_50 });

  expect(await company.hr.send("{ unbilledCustomers { items { start end } } }")).toEqual({
    items: [{ start: "2026-11-16", end: "2026-11-30" }],
  });
});

test("an expense that is approved after its period was billed goes on the next statement", async ({ company }) => {
  const { scope } = await aBilledTaxi(company);

  await approvedExpenses(company, { ...DINNER, date: "2026-11-20", customerId: scope.customerId, rechargeable: true });

  const december = { ...scope, start: "2026-12-01", end: "2026-12-31" };
  expect(await draftStatement(company.hr, december)).toEqual({ total: 61_20 });
});

test("a difference does not stretch the next period over a billed one", async ({ company }) => {
  const { scope, expenses } = await rechargedToGlobex(company, TAXI, { ...DINNER, date: "2026-12-01" });
  await company.hr.send(BILL_STATEMENT, { scope, total: 38_50 });

  await amend(company.hr, expenses[0], { amount: 35_00 });

  expect(await company.hr.send("{ unbilledCustomers { items { start end } } }")).toEqual({
    items: [{ start: "2026-12-01", end: "2026-12-31" }],
  });
});

test("a manager sees only their team's lines", async ({ company }) => {
  const { scope } = await rechargedToGlobex(company, TAXI);

  expect(await draftLines(company.manager, scope, "amount")).toEqual([{ amount: 38_50 }]);
  expect(await draftLines(company.otherManager, scope, "amount")).toEqual([]);
});

test("a review lasts until the expense is amended", async ({ company }) => {
  const { scope, expenses } = await rechargedToGlobex(company, TAXI, { ...DINNER, date: "2026-11-03" });
  await company.manager.send(REVIEW_LINES, { expenseIds: expenses.map(({ id }) => id) });

  await amend(company.hr, expenses[1], { amount: 60_00 });

  expect(await draftLines(company.hr, scope, "reviewerName")).toEqual([
    { reviewerName: "Mara Manager" },
    { reviewerName: null },
  ]);
});

test("a review from a screen that does not show the amendment is refused", async ({ company }) => {
  const { scope, expenses } = await rechargedToGlobex(company, TAXI);
  const [{ expenseId, revision }] = await draftLines(company.manager, scope, "expenseId revision");
  await amend(company.hr, expenses[0], { amount: 30_00 });

  const review = company.manager.send(REVIEW_LINES, { expenseIds: [expenseId], revisions: [revision] });

  expect((await refusalOf(review)).code).toBe("RECHARGE_LINE_CHANGED");
});

test("a line is reviewed at the revision that the statement shows", async ({ company }) => {
  const { scope } = await rechargedToGlobex(company, TAXI);
  const [{ expenseId, revision }] = await draftLines(company.manager, scope, "expenseId revision");

  await company.manager.send(REVIEW_LINES, { expenseIds: [expenseId], revisions: [revision] });

  expect(await draftLines(company.hr, scope, "reviewerName")).toEqual([{ reviewerName: "Mara Manager" }]);
});

test("a manager cannot review their own expense", async ({ company: { manager } }) => {
  const { id } = await anExpense(manager);

  expect((await refusalOf(manager.send(REVIEW_LINES, { expenseIds: [id] }))).code).toBe("NOT_ALLOWED");
});

test("only approved billable hours stand beside the expenses", async ({ company }) => {
  const { scope } = await rechargedToGlobex(company, TAXI);
  const projectId = await aProject(company.hr, { customerId: scope.customerId });
  await aTimeEntry(company.employee, { date: "2026-11-03", projectId, minutes: 150, billable: true });
  await aTimeEntry(company.employee, { date: "2026-11-04", projectId, minutes: 60, billable: false });
  await aTimeEntry(company.employee, { date: "2026-11-10", projectId, minutes: 240, billable: true });

  await anApprovedWeek(company, "2026-11-02");

  expect(await draftStatement(company.hr, scope, "hours { minutes }")).toEqual({ hours: [{ minutes: 150 }] });
});

test("a mistyped invoice reference can be corrected", async ({ company }) => {
  const { id } = await aBilledTaxi(company);

  await company.hr.send(CORRECT_REFERENCE, { id, invoiceReference: "0024/A" });

  expect(await company.hr.send("{ billedStatements { items { invoiceReference total } } }")).toEqual({
    items: [{ invoiceReference: "0024/A", total: 38_50 }],
  });
});

test("of two people who bill at once, one gets the lines", async ({ company }) => {
  const { scope } = await rechargedToGlobex(company, TAXI);
  const bill = () => company.hr.send(BILL_STATEMENT, { scope, total: 38_50 });

  const results = await Promise.allSettled([bill(), bill()]);

  expect(results.map(({ reason }) => reason?.code ?? "billed").toSorted()).toEqual(["NOTHING_TO_BILL", "billed"]);
});

test("a total that changed since HR saw it is not billed", async ({ company }) => {
  const { scope, expenses } = await rechargedToGlobex(company, TAXI);
  await amend(company.hr, expenses[0], { amount: 35_00 });

  const refusal = await refusalOf(company.hr.send(BILL_STATEMENT, { scope, total: 38_50 }));

  expect(refusal.code).toBe("STATEMENT_CHANGED");
});

test("an amendment to a billed line is a difference on the next statement, whatever its period", async ({
  company,
}) => {
  const { scope, taxi } = await aBilledTaxi(company);

  await amend(company.hr, taxi, { amount: 35_00 });

  const march = { ...scope, start: "2027-03-01", end: "2027-03-31" };
  expect(await draftLines(company.hr, march, "amount timesBilled")).toEqual([{ amount: -3_50, timesBilled: 1 }]);
});

test("an increase to a billed line is billed only once it is approved", async ({ company }) => {
  const { taxi } = await aBilledTaxi(company);
  await amend(company.hr, taxi, { amount: 40_00 });
  expect(await unbilled(company.hr)).toEqual([]);

  await approve(company.manager, (await readExpense(company.hr, taxi, "reportId")).reportId);

  expect(await unbilled(company.hr)).toEqual([{ customerName: "Globex", total: 1_50 }]);
});

test("a billed line that moves to another customer is credited to the first", async ({ company }) => {
  const { taxi } = await aBilledTaxi(company);

  await amend(company.hr, taxi, { customerId: await aCustomer(company.hr, { name: "Initech" }) });

  expect(await unbilled(company.hr)).toEqual([
    { customerName: "Globex", total: -38_50 },
    { customerName: "Initech", total: 38_50 },
  ]);
});
