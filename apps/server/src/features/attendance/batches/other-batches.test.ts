import { refusalOf } from "@hr/testing/api-user";
import { decideExtraTime, extraTimeOn } from "@hr/testing/extra-time";
import { leaveOf, setAllowance } from "@hr/testing/leave";
import { ACCEPT_DAYS, CHANGE_SHIFT, PAY_EXTRA_TIME, recordLeave, seenDays, UNDO_BATCH } from "@hr/testing/month-grid";
import { aPublishedChange, ownShiftOn, workShifts } from "@hr/testing/roster";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay, boardLines, employOnly } from "../../../../test/payroll-month.ts";

const [THURSDAY, FRIDAY, MONDAY] = ["2027-03-04", "2027-03-05", "2027-03-08"];

test("days in a row become one approved leave for each person", async ({ company: { hr, employee, colleague } }) => {
  await recordLeave(hr, [...(await seenDays(employee, THURSDAY, FRIDAY)), ...(await seenDays(colleague, FRIDAY))]);

  expect(await leaveOf(employee)).toMatchObject([{ start: THURSDAY, end: FRIDAY, status: "approved" }]);
  expect(await leaveOf(colleague)).toMatchObject([{ start: FRIDAY, end: FRIDAY, status: "approved" }]);
});

test("sickness on a Friday and a Monday takes the weekend too", async ({ company: { hr, employee } }) => {
  await recordLeave(hr, await seenDays(employee, FRIDAY, MONDAY), "malattia", "418276305");

  expect(await leaveOf(employee)).toMatchObject([{ start: FRIDAY, end: MONDAY, counted: 4 }]);
});

test("two people cannot share a certificate", async ({ company: { hr, employee, colleague } }) => {
  const days = [...(await seenDays(employee, FRIDAY)), ...(await seenDays(colleague, FRIDAY))];

  expect(await refusalOf(recordLeave(hr, days, "malattia", "418276305"))).toMatchObject({
    code: "CERTIFICATE_FOR_MANY",
  });
});

test("two days of one batch cannot both spend the last day of leave", async ({ company: { hr, employee } }) => {
  await setAllowance(hr, employee, 1);

  const refusal = await refusalOf(recordLeave(hr, await seenDays(employee, THURSDAY, MONDAY)));

  expect(refusal.values).toMatchObject({ shortfall: 1, refusedDate: MONDAY });
});

test("a day with punches takes no whole day of leave", async ({ server, company: { hr, employee } }) => {
  await aWorkDay(server, employee, FRIDAY);

  expect(await refusalOf(recordLeave(hr, await seenDays(employee, FRIDAY)))).toMatchObject({
    code: "DAY_DOES_NOT_SUIT",
  });
});

test("undoing cancels the leave", async ({ company: { hr, employee } }) => {
  await hr.send(UNDO_BATCH, { id: await recordLeave(hr, await seenDays(employee, THURSDAY, FRIDAY)) });

  expect(await leaveOf(employee)).toMatchObject([{ status: "cancelled" }]);
});

test("a shift for several days is published at once", async ({ company }) => {
  const { night } = await workShifts(company);

  await company.manager.send(CHANGE_SHIFT, { days: await seenDays(company.employee, THURSDAY, FRIDAY), entry: night });

  expect(await ownShiftOn(company.employee, FRIDAY)).toBe("Night");
});

test("undoing a shift brings back the roster's earlier change", async ({ company }) => {
  const { manager, employee } = company;
  const { night } = await workShifts(company);
  await aPublishedChange(manager, employee, FRIDAY, night);
  const id = await manager.send(CHANGE_SHIFT, { days: await seenDays(employee, THURSDAY, FRIDAY), entry: "free" });

  await manager.send(UNDO_BATCH, { id });

  expect([await ownShiftOn(employee, THURSDAY), await ownShiftOn(employee, FRIDAY)]).toEqual(["Early", "Night"]);
});

test("a batch decides only the extra time that waits, and undoing takes back only that", async ({
  server,
  company: { manager, employee },
}) => {
  await aWorkDay(server, employee, FRIDAY, ["09:00", "20:00"]);
  await decideExtraTime(manager, employee, FRIDAY, { refusedMinutes: 30 });

  const id = await manager.send(PAY_EXTRA_TIME, { days: await seenDays(employee, FRIDAY) });
  expect((await extraTimeOn(employee, FRIDAY)).extraTime).toMatchObject({ paidMinutes: 90, refusedMinutes: 30 });

  await manager.send(UNDO_BATCH, { id });
  expect((await extraTimeOn(employee, FRIDAY)).extraTime).toMatchObject({ undecidedMinutes: 90, refusedMinutes: 30 });
});

async function anAcceptedAbsence(server, company) {
  await employOnly(company, FRIDAY, "2027-04-30");
  server.setTime("2027-03-06T09:00:00+01:00");
  return company.hr.send(ACCEPT_DAYS, { days: await seenDays(company.employee, FRIDAY) });
}

test("an accepted absence leaves Month close, and payroll still gets it as unexplained", async ({
  server,
  company,
}) => {
  await anAcceptedAbsence(server, company);

  expect(await boardLines(company.hr, "absence")).toEqual([]);
  expect(await company.employee.send(`{ dayPayLines(date: "${FRIDAY}") { key minutes } }`)).toEqual([
    { key: "unexplained", minutes: 480 },
  ]);
});

test("undoing an acceptance brings its line back", async ({ server, company }) => {
  await company.hr.send(UNDO_BATCH, { id: await anAcceptedAbsence(server, company) });

  expect(await boardLines(company.hr, "absence")).toMatchObject([{ date: FRIDAY }]);
});

test("accepting a line of findings leaves the hours short", async ({ server, company }) => {
  const { hr, employee } = company;
  await workShifts(company);
  await aWorkDay(server, employee, FRIDAY, ["06:30", "14:00"]);

  await hr.send(ACCEPT_DAYS, { days: await seenDays(employee, FRIDAY), only: "finding" });

  expect(await boardLines(hr, "finding")).toEqual([]);
  expect(await boardLines(hr, "short")).toHaveLength(1);
});

test("the clock asks for no correction of a day that HR has accepted", async ({ server, company }) => {
  const datesToCorrect = async () => (await company.employee.send("{ clock { datesToCorrect } }")).datesToCorrect;
  const id = await anAcceptedAbsence(server, company);
  expect(await datesToCorrect()).not.toContain(FRIDAY);

  await company.hr.send(UNDO_BATCH, { id });

  expect(await datesToCorrect()).toContain(FRIDAY);
});
