import { changeAttendanceSettings } from "@hr/testing/attendance";
import { invite } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { MARCH } from "../../../../test/payroll-month.ts";

const OVERVIEW = "query ($month: Month) { payrollMonth(month: $month) { partlyTrackedCount } }";
const MID_MARCH = "2027-03-15T09:00:00+01:00";

test("someone who worked in a month before being added has it only partly tracked", async ({ server, company }) => {
  server.setTime(MID_MARCH);
  await invite(company.hr, { hireDate: "2020-01-01" });

  expect(await company.consultant.send(OVERVIEW, { month: MARCH })).toEqual({ partlyTrackedCount: 1 });
});

test("the month after someone was added is whole", async ({ server, company }) => {
  server.setTime(MID_MARCH);
  await invite(company.hr, { hireDate: "2020-01-01" });

  expect(await company.consultant.send(OVERVIEW, { month: "2027-04" })).toEqual({ partlyTrackedCount: 0 });
});

test("someone who is added on their first day has a whole month", async ({ server, company }) => {
  server.setTime(MID_MARCH);
  await invite(company.hr, { hireDate: "2027-03-15" });

  expect(await company.consultant.send(OVERVIEW, { month: MARCH })).toEqual({ partlyTrackedCount: 0 });
});

test("a month is incomplete for everyone if tracking starts within it", async ({ company: { hr, consultant } }) => {
  await changeAttendanceSettings(hr, { trackedFrom: "2027-03-15" });

  expect(await consultant.send(OVERVIEW, { month: MARCH })).toEqual({ partlyTrackedCount: 5 });
});
