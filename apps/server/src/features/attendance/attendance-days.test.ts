import { aPunch, changeAttendanceSettings, dayOf, somePunches } from "@hr/testing/attendance";
import { aLeaveRequest, anApprovedLeave } from "@hr/testing/leave";
import { aSite, changeOrganisation } from "@hr/testing/organisation";
import { changeTerms } from "@hr/testing/people";
import { anApprovedTrip } from "@hr/testing/trips";
import { expect } from "vitest";
import { aCompany, START, test } from "../../../test/fixtures.ts";

const APRIL = "2027-04-01T09:00:00+02:00";
const WORKED_IN = "query ($month: Month!) { attendanceMonth(month: $month) { totals { workedMinutes } } }";
const FRIDAY = ["2027-02-26T09:00:00+01:00", "2027-02-26T17:20:00+01:00"];

test("a day is read in the zone of the person's own site", async ({ company: { hr, employee } }) => {
  const siteId = await aSite(hr, { name: "Toronto", city: "Toronto", country: "CA", timeZone: "America/Toronto" });
  await changeTerms(hr, employee, { siteId });

  await somePunches(employee, ["2027-02-25T19:00:00-05:00", "2027-02-25T23:00:00-05:00"], START);

  expect(await dayOf(employee, "2027-02-25")).toMatchObject({ workedMinutes: 240, nightMinutes: 60 });
});

test("the night that the clocks go back counts its extra hour", async ({ company: { employee } }) => {
  await somePunches(employee, ["2026-10-24T22:00:00+02:00", "2026-10-25T06:00:00+01:00"], START);

  expect(await dayOf(employee, "2026-10-24")).toMatchObject({ workedMinutes: 540, nightMinutes: 540, voucher: true });
});

test("the night that the clocks go forward counts an hour less", async ({ server, company: { employee } }) => {
  server.setTime(APRIL);

  await somePunches(employee, ["2027-03-27T22:00:00+01:00", "2027-03-28T04:30:00+02:00"], APRIL);

  expect(await dayOf(employee, "2027-03-27")).toMatchObject({ workedMinutes: 330, nightMinutes: 330, voucher: false });
});

test("a night shift and the next evening's shift are two complete days", async ({ company: { employee } }) => {
  await somePunches(employee, ["2027-02-09T22:00:00+01:00", "2027-02-10T06:00:00+01:00"], START);
  await somePunches(employee, ["2027-02-10T18:00:00+01:00", "2027-02-10T23:00:00+01:00"], START);

  expect(await dayOf(employee, "2027-02-09")).toMatchObject({ completeness: "complete", workedMinutes: 480 });
  expect(await dayOf(employee, "2027-02-10")).toMatchObject({ completeness: "complete", workedMinutes: 300 });
});

test("a forgotten Out leaves its day to be corrected, and the next day whole", async ({ company: { employee } }) => {
  await aPunch(employee, "in", "2027-02-01T09:00:00+01:00", START);

  await somePunches(employee, ["2027-02-02T08:55:00+01:00", "2027-02-02T17:00:00+01:00"], START);

  expect(await employee.send("{ clock { datesToCorrect } }")).toEqual({ datesToCorrect: ["2027-02-01"] });
  expect((await dayOf(employee, "2027-02-02")).workedMinutes).toBe(485);
});

test("with one clock-in a day, each In credits its day and a voucher", async ({ server }) => {
  const { employee } = await aCompany(server, { clocksPerDay: 1 });
  const creditedDay = { completeness: "complete", creditedMinutes: 480, voucher: true };

  await aPunch(employee, "in", "2027-02-01T09:00:00+01:00", START);
  await aPunch(employee, "in", "2027-02-02T09:00:00+01:00", START);

  expect(await dayOf(employee, "2027-02-01")).toMatchObject(creditedDay);
  expect(await dayOf(employee, "2027-02-02")).toMatchObject(creditedDay);
});

test("work on a holiday is rest-day overtime", async ({ company: { employee } }) => {
  await somePunches(employee, ["2027-01-06T09:00:00+01:00", "2027-01-06T12:00:00+01:00"], START);

  expect(await dayOf(employee, "2027-01-06")).toMatchObject({ overtimeMinutes: 0, restDayOvertimeMinutes: 180 });
});

test("approved leave explains a day without punches", async ({ server, company: { employee, manager } }) => {
  await anApprovedLeave(employee, manager, { start: "2027-03-08" });
  server.setTime(APRIL);

  expect(await dayOf(employee, "2027-03-08")).toMatchObject({ completeness: "leave", leave: [{ minutes: 480 }] });
});

test("leave that is still waiting explains nothing", async ({ server, company: { employee } }) => {
  await aLeaveRequest(employee, { start: "2027-03-08" });
  server.setTime(APRIL);

  expect(await dayOf(employee, "2027-03-08")).toMatchObject({ completeness: "missingPunches", leave: [] });
});

test("the unpunched working days of an approved trip are credited", async ({ server, company }) => {
  await anApprovedTrip(company, { start: "2027-03-05", end: "2027-03-08" });
  server.setTime(APRIL);

  expect(await company.employee.send(WORKED_IN, { month: "2027-03" })).toEqual({ totals: { workedMinutes: 960 } });
});

test("days before a person was added here lack no punches", async ({ company: { employee } }) => {
  expect((await dayOf(employee, "2027-02-26")).completeness).toBe("notTracked");
});

test("HR's threshold and tolerance decide the voucher and the overtime", async ({
  server,
  company: { hr, employee },
}) => {
  server.setTime(FRIDAY[0]);
  await changeAttendanceSettings(hr, { voucherHours: 8.5, overtimeToleranceMinutes: 30 });
  server.setTime(START);

  await somePunches(employee, FRIDAY, START);

  expect(await dayOf(employee, "2027-02-26")).toMatchObject({ workedMinutes: 500, voucher: false, overtimeMinutes: 0 });
});

test("no voucher is earned where vouchers are switched off", async ({ server, company: { hr, employee } }) => {
  server.setTime(FRIDAY[0]);
  await changeOrganisation(hr, { mealVouchersEnabled: false });
  server.setTime(START);

  await somePunches(employee, FRIDAY, START);

  expect((await dayOf(employee, "2027-02-26")).voucher).toBe(false);
});
