import { refusalOf } from "@hr/testing/api-user";
import { CHANGE_ROLE } from "@hr/testing/people";
import {
  aClosedTrip,
  anApprovedTrip,
  CANCEL_TRIP,
  MARK_ADVANCE_PAID,
  readStatement,
  WAIVE_ADVANCE,
} from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

async function advancesToPay(hr) {
  return (await hr.send("{ tripBudgets(view: advances) { items { id } } }")).items;
}

test("nobody marks their own advance as paid", async ({ company }) => {
  const { hr, employee } = company;
  const id = await anApprovedTrip(company, { advance: 500_00 });
  await hr.send(CHANGE_ROLE, { id: employee.id, role: "hr" });

  expect(await refusalOf(employee.send(MARK_ADVANCE_PAID, { id }))).toMatchObject({ code: "OWN_MONEY" });
});

test("an advance cannot have been paid a year before its trip", async ({ company }) => {
  const id = await anApprovedTrip(company, { advance: 500_00 });

  expect(await refusalOf(company.hr.send(MARK_ADVANCE_PAID, { id, date: "2026-03-01" }))).toMatchObject({
    code: "PAYMENT_DATE_TOO_EARLY",
  });
});

test("closing a trip leaves its advance among those to pay", async ({ company }) => {
  const id = await aClosedTrip(company, { advance: 500_00 });

  expect(await advancesToPay(company.hr)).toEqual([{ id }]);
  expect(await company.hr.send("{ tripBudgetTotals { budget advancesDue } }")).toEqual({ budget: 0, advancesDue: 1 });
});

test("the advance of a cancelled trip can still be marked as paid, and is then owed", async ({ company }) => {
  const id = await company.hr.send(CANCEL_TRIP, { id: await anApprovedTrip(company, { advance: 500_00 }) });

  await company.hr.send(MARK_ADVANCE_PAID, { id });

  expect(await readStatement(company.employee, id, "balance")).toEqual({ balance: -500_00 });
});

test("a waived advance is no longer among those to pay", async ({ company }) => {
  await company.hr.send(WAIVE_ADVANCE, { id: await aClosedTrip(company, { advance: 500_00 }) });

  expect(await advancesToPay(company.hr)).toEqual([]);
});
