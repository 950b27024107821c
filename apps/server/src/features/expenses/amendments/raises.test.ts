import { expect } from "vitest";
import { refusalOf } from "../../../../test/api-user.ts";
import {
  aDelegation,
  aWorkflow,
  DECIDE,
  REASSIGN_STEP,
  reject,
  roundsOf,
  waitingFor,
  withdraw,
} from "../../../../test/builders/approvals.ts";
import { AMEND_EXPENSE, aPolicy, readExpense } from "../../../../test/builders/expenses.ts";
import { CHANGE_ROLE } from "../../../../test/builders/people.ts";
import { PHOTO } from "../../../../test/builders/receipts.ts";
import {
  amend,
  approvedExpenses,
  duePayments,
  paidExpenses,
  raiseAndApprove,
} from "../../../../test/builders/reimbursements.ts";
import { test } from "../../../../test/fixtures.ts";

/** HR raises a paid expense from 50.00 to 60.00. */
async function aWaitingRaise(company) {
  const [expense] = await paidExpenses(company, { amount: 50_00 });
  return { expense, reportId: await amend(company.hr, expense, { amount: 60_00 }) };
}

/** Replaces the expense's receipt, or adds its first. Gives the report's id and the new receipt's. */
async function amendWithReceipt(hr, expense, changes = {}) {
  const { revision, receipts, reportId } = await readExpense(hr, expense, "revision reportId receipts { id }");
  await hr.send(AMEND_EXPENSE, {
    input: { ...expense, ...changes, editedFrom: revision },
    receipt: { oldReceiptId: receipts[0]?.id, uploadId: await hr.upload(PHOTO) },
    reason: "As on the receipt.",
  });
  return { reportId, receiptId: (await readExpense(hr, expense, "receipts { id }")).receipts[0].id };
}

async function stepIn(hr, reportId) {
  const [{ steps }] = await roundsOf(hr, reportId);
  return hr.send(DECIDE, { stepId: steps[0].id, decision: "approved" });
}

test("a raise of a paid expense is not due while it waits", async ({ company }) => {
  await aWaitingRaise(company);

  expect(await duePayments(company.hr, "amount")).toEqual([]);
});

test("the approver is asked about the raised total, which is not a clean item", async ({ company }) => {
  await aWaitingRaise(company);

  const { items } = await company.manager.send("{ inbox { items { amount warnings } } }");

  expect(items).toEqual([{ amount: 60_00, warnings: 1 }]);
});

test("the approver's total follows another line that is lowered while a raise waits", async ({ company }) => {
  const [lunch, dinner] = await paidExpenses(company, { amount: 20_00 }, { amount: 50_00 });
  await amend(company.hr, dinner, { amount: 60_00 });

  await amend(company.hr, lunch, { amount: 15_00 });

  expect(await company.manager.send("{ inbox { items { amount } } }")).toEqual({ items: [{ amount: 75_00 }] });
});

test("waiting raises count together towards the monthly cap", async ({ company }) => {
  const [lunch, dinner] = await paidExpenses(company, { amount: 20_00 }, { amount: 50_00 });
  await aPolicy(company.hr, { monthlyCap: 85_00 });
  await amend(company.hr, lunch, { amount: 30_00 });

  await amend(company.hr, dinner, { amount: 60_00 });

  const { warnings } = await readExpense(company.manager, dinner, "warnings { kind }");
  expect(warnings).toEqual([{ kind: "overMonthlyCap" }]);
});

test("an approved raise makes the difference due", async ({ company }) => {
  const [expense] = await paidExpenses(company, { amount: 50_00 });

  await raiseAndApprove(company, expense, 60_00);

  expect(await duePayments(company.hr, "corrections amount")).toEqual([{ corrections: 10_00, amount: 10_00 }]);
});

test("a rejected raise leaves the expense as it was paid", async ({ company }) => {
  const { expense, reportId } = await aWaitingRaise(company);

  await reject(company.manager, reportId);

  expect(await readExpense(company.employee, expense, "status amount amendments { approval }")).toEqual({
    status: "reimbursed",
    amount: 50_00,
    amendments: [{ approval: "rejected" }],
  });
});

test("a rejected raise gives the expense its own receipt back", async ({ company }) => {
  const [expense] = await paidExpenses(company, { amount: 50_00 });
  const { receiptId } = await amendWithReceipt(company.hr, expense);
  const { reportId } = await amendWithReceipt(company.hr, expense, { amount: 60_00 });

  await reject(company.manager, reportId);

  expect(await readExpense(company.hr, expense, "receipts { id }")).toEqual({ receipts: [{ id: receiptId }] });
});

test("a withdrawn raise takes the receipt that it added with it", async ({ company }) => {
  const [expense] = await paidExpenses(company, { amount: 50_00 });
  const { reportId } = await amendWithReceipt(company.hr, expense, { amount: 60_00 });

  await withdraw(company.employee, reportId);

  expect(await readExpense(company.hr, expense, "receipts { id }")).toEqual({ receipts: [] });
});

test("a prepaid line of a paid report becomes due only with approval", async ({ company }) => {
  const [hotel] = await paidExpenses(company, { amount: 420_00, prepaid: true }, { amount: 50_00 });

  await amend(company.hr, hotel, { prepaid: false });

  expect(await duePayments(company.hr, "amount")).toEqual([]);
});

test("one approval covers all the waiting raises of a report", async ({ company }) => {
  const [lunch, dinner] = await paidExpenses(company, { amount: 20_00 }, { amount: 50_00 });
  await amend(company.hr, lunch, { amount: 21_00 });

  await raiseAndApprove(company, dinner, 52_00);

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 3_00 }]);
});

test("an expense cannot be amended while its raise waits", async ({ company }) => {
  const { expense } = await aWaitingRaise(company);

  expect((await refusalOf(amend(company.hr, expense, { amount: 40_00 }))).code).toBe("RAISE_WAITING");
});

test("HR cannot approve their own raise of a paid expense", async ({ company }) => {
  const { reportId } = await aWaitingRaise(company);

  expect((await refusalOf(stepIn(company.hr, reportId))).code).toBe("NOT_ALLOWED");
});

test("HR cannot approve their own raise after a colleague has raised it further", async ({ company }) => {
  const { hr, colleague } = company;
  await hr.send(CHANGE_ROLE, { id: colleague.id, role: "hr" });
  const [expense] = await approvedExpenses(company, { amount: 50_00 });
  await amend(hr, expense, { amount: 900_00 });

  const reportId = await amend(colleague, expense, { amount: 901_00 });

  expect((await refusalOf(stepIn(hr, reportId))).code).toBe("NOT_ALLOWED");
});

test("a raise does not reach its author as the approver's delegate", async ({ company }) => {
  await aDelegation(company.manager, company.hr);

  await aWaitingRaise(company);

  expect(await waitingFor(company.hr)).toEqual([]);
});

test("a step for HR goes to the manager when the only HR member raised the amount", async ({ company }) => {
  const [expense] = await paidExpenses(company, { amount: 50_00 });
  await aWorkflow(company.hr, "expense", [{ kind: "hr" }]);

  const reportId = await amend(company.hr, expense, { amount: 60_00 });

  expect(await waitingFor(company.manager)).toEqual([reportId]);
});

test("a raise cannot be reassigned to its author", async ({ company }) => {
  const { hr, colleague } = company;
  const { reportId } = await aWaitingRaise(company);
  await hr.send(CHANGE_ROLE, { id: colleague.id, role: "hr" });
  const [{ steps }] = await roundsOf(colleague, reportId);

  const refusal = await refusalOf(colleague.send(REASSIGN_STEP, { stepId: steps[0].id, approverId: hr.id }));

  expect(refusal.code).toBe("CANNOT_APPROVE");
});
