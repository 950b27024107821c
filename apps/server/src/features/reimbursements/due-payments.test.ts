import { refusalOf } from "@hr/testing/api-user";
import {
  amend,
  aPaidAdvance,
  approvedExpenses,
  aRun,
  duePayments,
  increaseAndApprove,
  MARK_RUN_PAID,
  paidExpenses,
  payBack,
  payEveryone,
  setUpPayments,
} from "@hr/testing/reimbursements";
import { readStatement } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

/** 878.00 is approved for a trip with this advance. Gives the trip's id. */
async function aTripWithAdvance(company, advance: number) {
  await setUpPayments(company);
  const tripId = await aPaidAdvance(company, advance);
  await approvedExpenses(company, { amount: 878_00, tripId });
  return tripId;
}

test("878.00 against an advance of 500.00 pays 378.00", async ({ company }) => {
  await aTripWithAdvance(company, 500_00);

  expect(await duePayments(company.hr, "amount owedAfter")).toEqual([{ amount: 378_00, owedAfter: 0 }]);
});

test("878.00 against an advance of 1,000.00 leaves 122.00 owing", async ({ company }) => {
  await aTripWithAdvance(company, 1000_00);

  expect(await duePayments(company.hr, "amount owedAfter")).toEqual([{ amount: 0, owedAfter: 122_00 }]);
});

test("an advance is deducted once", async ({ company }) => {
  const tripId = await aTripWithAdvance(company, 500_00);
  await payEveryone(company.hr);

  await approvedExpenses(company, { amount: 30_00, tripId });

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 30_00 }]);
});

test("a trip's statement says when its advance has been deducted", async ({ company }) => {
  const tripId = await aTripWithAdvance(company, 1000_00);

  await payEveryone(company.hr);

  expect(await readStatement(company.employee, tripId, "advanceDeducted")).toEqual({ advanceDeducted: true });
});

test("a trip's statement says when its expenses have been paid", async ({ company }) => {
  const tripId = await aTripWithAdvance(company, 500_00);

  await payEveryone(company.hr);

  expect(await readStatement(company.employee, tripId, "reimbursed")).toEqual({ reimbursed: true });
});

test("the advance for a trip still to come is not taken from other expenses", async ({ company }) => {
  await aPaidAdvance(company, 500_00, { start: "2027-04-01", end: "2027-04-02" });
  await approvedExpenses(company, { amount: 30_00 });

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 30_00 }]);
});

test("what is owed comes off the next payment", async ({ company }) => {
  await aTripWithAdvance(company, 1000_00);
  await payEveryone(company.hr);

  await approvedExpenses(company, { amount: 200_00 });

  expect(await duePayments(company.hr, "owedBefore amount")).toEqual([{ owedBefore: 122_00, amount: 78_00 }]);
});

test("a debt that was paid back is gone after the next run", async ({ company }) => {
  await aTripWithAdvance(company, 1000_00);
  await payEveryone(company.hr);

  await payBack(company, 122_00);
  await payEveryone(company.hr);

  expect(await duePayments(company.hr, "owedAfter")).toEqual([]);
});

test("an employee's debt falls as soon as HR records a repayment", async ({ company }) => {
  await aTripWithAdvance(company, 1000_00);
  await payEveryone(company.hr);

  await payBack(company, 100_00);

  expect(await company.employee.send("{ myDebt }")).toBe(22_00);
});

test("nobody pays back more than they still owe", async ({ company }) => {
  await aTripWithAdvance(company, 1000_00);
  await payBack(company, 100_00);

  expect(await refusalOf(payBack(company, 100_00))).toMatchObject({ code: "MORE_THAN_OWED", values: { owed: 22_00 } });
});

test("lowering a paid expense leaves the difference owing", async ({ company }) => {
  const [expense] = await paidExpenses(company, { amount: 50_00 });

  await amend(company.hr, expense, { amount: 45_00 });

  expect(await duePayments(company.hr, "corrections owedAfter")).toEqual([{ corrections: -5_00, owedAfter: 5_00 }]);
});

test("someone who only owes money is in the next run, but is not a payee", async ({ company }) => {
  const [expense] = await paidExpenses(company, { amount: 50_00 });

  await amend(company.hr, expense, { amount: 45_00 });

  expect(await company.hr.send("{ nextPaymentRun { people payees } }")).toEqual({ people: 1, payees: 0 });
});

test("a second correction starts from the first", async ({ company }) => {
  const [expense] = await paidExpenses(company, { amount: 50_00 });
  await increaseAndApprove(company, expense, 60_00);
  await payEveryone(company.hr);

  await increaseAndApprove(company, expense, 62_00);

  expect(await duePayments(company.hr, "amount")).toEqual([{ amount: 2_00 }]);
});

test("an expense lowered while its run is unpaid is corrected in the next", async ({ company }) => {
  await setUpPayments(company);
  const [expense] = await approvedExpenses(company, { amount: 50_00 });
  const id = await aRun(company.hr);

  await amend(company.hr, expense, { amount: 45_00 });
  await company.hr.send(MARK_RUN_PAID, { id });

  expect(await duePayments(company.hr, "corrections")).toEqual([{ corrections: -5_00 }]);
});

test("an expense increased while its run is unpaid is corrected in the next", async ({ company }) => {
  await setUpPayments(company);
  const [expense] = await approvedExpenses(company, { amount: 50_00 });
  const id = await aRun(company.hr);

  await increaseAndApprove(company, expense, 55_00);
  await company.hr.send(MARK_RUN_PAID, { id });

  expect(await duePayments(company.hr, "corrections")).toEqual([{ corrections: 5_00 }]);
});

test("an expense lowered while its run is unpaid adds the difference to the debt", async ({ company }) => {
  await setUpPayments(company);
  const [expense] = await approvedExpenses(company, { amount: 878_00, tripId: await aPaidAdvance(company, 1000_00) });
  await aRun(company.hr);

  await amend(company.hr, expense, { amount: 800_00 });

  expect(await company.employee.send("{ myDebt }")).toBe(200_00);
});
