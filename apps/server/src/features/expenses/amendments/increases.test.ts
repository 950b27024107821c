import { refusalOf } from "@hr/testing/api-user";
import {
  aDelegation,
  aWorkflow,
  DECIDE,
  REASSIGN_STEP,
  reject,
  roundsOf,
  waitingFor,
  withdraw,
} from "@hr/testing/approvals";
import { AMEND_EXPENSE, anExpense, aPolicy, readExpense, submitExpense } from "@hr/testing/expenses";
import { CHANGE_ROLE } from "@hr/testing/people";
import { PHOTO } from "@hr/testing/receipts";
import { amend, duePayments, increaseAndApprove, paidExpenses } from "@hr/testing/reimbursements";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

/** HR increases a paid expense from 50.00 to 60.00. */
async function aWaitingIncrease(company) {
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

test("an increase of a paid expense is not due while it waits", async ({ company }) => {
  await aWaitingIncrease(company);

  expect(await duePayments(company.hr, "amount")).toEqual([]);
});

test("the approver is asked about the increased total, which is not a clean item", async ({ company }) => {
  await aWaitingIncrease(company);

  const { items } = await company.manager.send("{ inbox { items { amount warnings } } }");

  expect(items).toEqual([{ amount: 60_00, warnings: 1 }]);
});

test("the approver's total follows another line that is lowered while an increase waits", async ({ company }) => {
  const [lunch, dinner] = await paidExpenses(company, { amount: 20_00 }, { amount: 50_00 });
  await amend(company.hr, dinner, { amount: 60_00 });

  await amend(company.hr, lunch, { amount: 15_00 });

  expect(await company.manager.send("{ inbox { items { amount } } }")).toEqual({ items: [{ amount: 75_00 }] });
});

test("waiting increases count together towards the monthly cap", async ({ company }) => {
  const [lunch, dinner] = await paidExpenses(company, { amount: 20_00 }, { amount: 50_00 });
  await aPolicy(company.hr, { monthlyCap: 85_00 });
  await amend(company.hr, lunch, { amount: 30_00 });

  await amend(company.hr, dinner, { amount: 60_00 });

  const { warnings } = await readExpense(company.manager, dinner, "warnings { kind }");
  expect(warnings).toEqual([{ kind: "overMonthlyCap" }]);
});

test("an approved increase makes the difference due", async ({ company }) => {
  const [expense] = await paidExpenses(company, { amount: 50_00 });

  await increaseAndApprove(company, expense, 60_00);

  expect(await duePayments(company.hr, "corrections amount")).toEqual([{ corrections: 10_00, amount: 10_00 }]);
});

test("a rejected increase leaves the expense as it was paid", async ({ company }) => {
  const { expense, reportId } = await aWaitingIncrease(company);

  await reject(company.manager, reportId);

  expect(await readExpense(company.employee, expense, "status amount amendments { approval }")).toEqual({
    status: "reimbursed",
    amount: 50_00,
    amendments: [{ approval: "rejected" }],
  });
});

test("a rejected increase gives the expense its own receipt back", async ({ company }) => {
  const [expense] = await paidExpenses(company, { amount: 50_00 });
  const { receiptId } = await amendWithReceipt(company.hr, expense);
  const { reportId } = await amendWithReceipt(company.hr, expense, { amount: 60_00 });

  await reject(company.manager, reportId);

  expect(await readExpense(company.hr, expense, "receipts { id }")).toEqual({ receipts: [{ id: receiptId }] });
});

test("a withdrawn increase takes the receipt that it added with it", async ({ company }) => {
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

test("one approval covers all the waiting increases of a report", async ({ company }) => {
  const [lunch, dinner] = await paidExpenses(company, { amount: 20_00 }, { amount: 50_00 });
  await amend(company.hr, lunch, { amount: 21_00 });

  await increaseAndApprove(company, dinner, 52_00);

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 3_00 }]);
});

test("an expense cannot be amended while its increase waits", async ({ company }) => {
  const { expense } = await aWaitingIncrease(company);

  expect((await refusalOf(amend(company.hr, expense, { amount: 40_00 }))).code).toBe("RAISE_WAITING");
});

test("HR cannot approve their own increase of a paid expense", async ({ company }) => {
  const { reportId } = await aWaitingIncrease(company);

  expect((await refusalOf(stepIn(company.hr, reportId))).code).toBe("NOT_ALLOWED");
});

test("HR cannot approve their own increase after a colleague has increased it further", async ({ company }) => {
  const { hr, colleague } = company;
  await hr.send(CHANGE_ROLE, { id: colleague.id, role: "hr" });
  const expense = await anExpense(company.employee, { amount: 50_00 });
  await submitExpense(company.employee, expense);
  await amend(hr, expense, { amount: 900_00 });

  const reportId = await amend(colleague, expense, { amount: 901_00 });

  expect((await refusalOf(stepIn(hr, reportId))).code).toBe("NOT_ALLOWED");
});

test("an increase does not reach its author as the approver's delegate", async ({ company }) => {
  await aDelegation(company.manager, company.hr);

  await aWaitingIncrease(company);

  expect(await waitingFor(company.hr)).toEqual([]);
});

test("a step for HR goes to the manager when the only HR member increased the amount", async ({ company }) => {
  const [expense] = await paidExpenses(company, { amount: 50_00 });
  await aWorkflow(company.hr, "expense", [{ kind: "hr" }]);

  const reportId = await amend(company.hr, expense, { amount: 60_00 });

  expect(await waitingFor(company.manager)).toEqual([reportId]);
});

test("an increase cannot be reassigned to its author", async ({ company }) => {
  const { hr, colleague } = company;
  const { reportId } = await aWaitingIncrease(company);
  await hr.send(CHANGE_ROLE, { id: colleague.id, role: "hr" });
  const [{ steps }] = await roundsOf(colleague, reportId);

  const refusal = await refusalOf(colleague.send(REASSIGN_STEP, { stepId: steps[0].id, approverId: hr.id }));

  expect(refusal.code).toBe("CANNOT_APPROVE");
});
