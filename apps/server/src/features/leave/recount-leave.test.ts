import { aPatronDay, REMOVE_HOLIDAY } from "@hr/testing/holidays";
import { anApprovedLeave, CANCEL_LEAVE, daysLeft, ledgerOf, SHORTEN_LEAVE } from "@hr/testing/leave";
import { noticesOf } from "@hr/testing/notifications";
import { closeMonth } from "@hr/testing/payroll";
import { aPattern, changeTerms } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const MIDSUMMER = { start: "2027-06-21", end: "2027-06-25" };

/** The employee, in Turin, and the colleague, in Milan, have the same week off when Turin's patron day is added. */
async function addPatronDayDuringLeave({ hr, manager, employee, colleague, siteIds }) {
  await changeTerms(hr, employee, { siteId: siteIds.Turin });
  const leaveId = await anApprovedLeave(employee, manager, MIDSUMMER);
  await anApprovedLeave(colleague, manager, MIDSUMMER);
  return { leaveId, holidayId: await aPatronDay(hr, siteIds.Turin, "2027-06-24") };
}

async function recountNotices(person) {
  return (await noticesOf(person)).filter(({ text }) => text.includes("counted again"));
}

test("a new patron day gives a day back at its own site only", async ({ company }) => {
  await addPatronDayDuringLeave(company);

  expect([await daysLeft(company.employee), await daysLeft(company.colleague)]).toEqual([22, 21]);
});

test("only those whose leave changed are told", async ({ company }) => {
  await addPatronDayDuringLeave(company);

  expect(await recountNotices(company.employee)).toHaveLength(1);
  expect(await recountNotices(company.colleague)).toHaveLength(0);
});

test("cancelling recounted leave restores exactly the allowance", async ({ company }) => {
  const { leaveId } = await addPatronDayDuringLeave(company);

  await company.employee.send(CANCEL_LEAVE, { id: leaveId });

  expect(await daysLeft(company.employee)).toBe(26);
});

test("removing a holiday charges its day again", async ({ company }) => {
  const { holidayId } = await addPatronDayDuringLeave(company);

  await company.hr.send(REMOVE_HOLIDAY, { id: holidayId });

  expect(await daysLeft(company.employee)).toBe(21);
});

test("new terms recount booked leave", async ({ company: { hr, manager, employee } }) => {
  await anApprovedLeave(employee, manager, MIDSUMMER);

  await changeTerms(hr, employee, { validFrom: "2027-06-01", pattern: aPattern(8, 8, 8) });

  expect((await ledgerOf(employee)).balance.taken).toBe(-3);
});

test("days in a closed month are not recounted", async ({ company: { hr, manager, employee } }) => {
  await anApprovedLeave(employee, manager, { start: "2027-02-22", end: "2027-03-05" });
  await closeMonth(hr, "2027-02");

  await changeTerms(hr, employee, { pattern: aPattern(8, 8, 8) });

  expect((await ledgerOf(employee)).balance.taken).toBe(-8);
});

test("shortening leave does not recount its days in a closed month", async ({ company: { hr, manager, employee } }) => {
  const id = await anApprovedLeave(employee, manager, { start: "2027-02-22", end: "2027-03-05" });
  await closeMonth(hr, "2027-02");
  await changeTerms(hr, employee, { pattern: aPattern(8, 8, 8) });

  await hr.send(SHORTEN_LEAVE, { input: { id, start: "2027-02-22", end: "2027-03-01" } });

  expect((await ledgerOf(employee)).balance.taken).toBe(-6);
});
