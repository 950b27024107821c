import { approve } from "@hr/testing/approvals";
import { aCharge, CARD_DINNER } from "@hr/testing/cards";
import { anExpense, submitExpense } from "@hr/testing/expenses";
import {
  aPaidAdvance,
  approvedExpenses,
  aRun,
  duePayments,
  increaseAndApprove,
  paidExpenses,
  paymentsOfRun,
} from "@hr/testing/reimbursements";
import { anApprovedTrip, MARK_ADVANCE_PAID, PAST_DAYS, readStatement, UNDO_ADVANCE_PAYMENT } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

test("a trip's balance holds only what was approved since its last payment", async ({ company }) => {
  const tripId = await aPaidAdvance(company, 100_00);
  await paidExpenses(company, { tripId, amount: 277_66 });

  await approvedExpenses(company, { tripId, amount: 12_00 });

  expect(await readStatement(company.employee, tripId, "settled balance")).toEqual({ settled: 177_66, balance: 12_00 });
});

test("an approved increase is not reimbursed until a run has paid it", async ({ company }) => {
  const tripId = await anApprovedTrip(company);
  const [expense] = await paidExpenses(company, { tripId, amount: 50_00 });

  await increaseAndApprove(company, expense, 62_00);

  expect(await readStatement(company.employee, tripId, "reimbursed balance")).toEqual({
    reimbursed: false,
    balance: 12_00,
  });
});

test("an advance is not owed back while its claim waits", async ({ company }) => {
  const tripId = await aPaidAdvance(company, 500_00, PAST_DAYS);

  await submitExpense(company.employee, await anExpense(company.employee, { tripId }));

  expect(await duePayments(company.hr, "owedAfter")).toEqual([]);
});

test("an advance is not owed back while its claim is held for a card's charge", async ({ company }) => {
  const tripId = await aPaidAdvance(company, 500_00, PAST_DAYS);
  await approvedExpenses(company, { ...CARD_DINNER, paidBy: "employee", tripId });

  await aCharge(company);

  expect(await duePayments(company.hr, "owedAfter")).toEqual([]);
});

test("an advance that two runs share is deducted once in all", async ({ company }) => {
  const tripId = await aPaidAdvance(company, 500_00, PAST_DAYS);
  const waiting = await submitExpense(company.employee, await anExpense(company.employee, { tripId, amount: 778_00 }));
  await paidExpenses(company, { tripId, amount: 100_00 });

  await approve(company.manager, waiting);

  expect(await paymentsOfRun(company.hr, await aRun(company.hr), "advances owedBefore amount")).toEqual([
    { advances: -400_00, owedBefore: 0, amount: 378_00 },
  ]);
});

test("the next run gives back a deducted advance that was never paid", async ({ company }) => {
  const tripId = await aPaidAdvance(company, 500_00);
  await paidExpenses(company, { tripId, amount: 878_00 });

  await company.hr.send(UNDO_ADVANCE_PAYMENT, { id: tripId });

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 500_00 }]);
});

test("a deducted advance that is undone and marked again is not deducted twice", async ({ company }) => {
  const tripId = await aPaidAdvance(company, 500_00);
  await paidExpenses(company, { tripId, amount: 878_00 });

  await company.hr.send(UNDO_ADVANCE_PAYMENT, { id: tripId });
  await company.hr.send(MARK_ADVANCE_PAID, { id: tripId, date: "2027-02-26" });

  expect(await duePayments(company.hr, "amount")).toEqual([]);
});
