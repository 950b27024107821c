import { refusalOf } from "@hr/testing/api-user";
import { CHANGE_ROLE } from "@hr/testing/people";
import {
  aPaidAdvance,
  duePayments,
  payBack,
  payEveryone,
  setUpPayments,
  UNDO_REPAYMENT,
} from "@hr/testing/reimbursements";
import { PAST_DAYS } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

/** A run has left the employee owing 100.00. */
async function aDebt(company) {
  await setUpPayments(company);
  await aPaidAdvance(company, 100_00, PAST_DAYS);
  await payEveryone(company.hr);
}

test("nobody records their own repayment", async ({ company }) => {
  const { hr, employee } = company;
  await aDebt(company);
  await hr.send(CHANGE_ROLE, { id: employee.id, role: "hr" });

  expect(await refusalOf(payBack({ hr: employee, employee }, 100_00))).toMatchObject({ code: "OWN_MONEY" });
});

test("money is not paid back before it was received", async ({ company }) => {
  await aDebt(company);

  expect(await refusalOf(payBack(company, 100_00, "2026-03-01"))).toMatchObject({ code: "PAYMENT_DATE_TOO_EARLY" });
});

test("an undone repayment is owed again", async ({ company }) => {
  await aDebt(company);

  await company.hr.send(UNDO_REPAYMENT, { id: await payBack(company, 60_00) });

  expect(await duePayments(company.hr, "repayments owedAfter")).toEqual([{ repayments: 0, owedAfter: 100_00 }]);
});

test("the next run reverses an undone repayment that a run has booked", async ({ company }) => {
  await aDebt(company);
  const id = await payBack(company, 60_00);
  await payEveryone(company.hr);

  await company.hr.send(UNDO_REPAYMENT, { id });

  expect(await duePayments(company.hr, "repayments owedAfter")).toEqual([{ repayments: -60_00, owedAfter: 100_00 }]);
  expect(await company.employee.send("{ myDebt }")).toBe(100_00);
});

test("a repayment is undone only once", async ({ company }) => {
  await aDebt(company);
  const id = await payBack(company, 60_00);
  await payEveryone(company.hr);
  await company.hr.send(UNDO_REPAYMENT, { id });

  expect(await refusalOf(company.hr.send(UNDO_REPAYMENT, { id }))).toMatchObject({ code: "REPAYMENT_UNDONE" });
});
