import { changeAttendanceSettings } from "@hr/testing/attendance";
import { changeOrganisation } from "@hr/testing/organisation";
import { closeMonth } from "@hr/testing/payroll";
import { changePerson, deactivate, invite } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { aWorkDay, MARCH, monthFile } from "../../../../test/payroll-month.ts";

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

test("a month that ended before tracking began is not the one to close", async ({ server, company: { hr } }) => {
  await changeAttendanceSettings(hr, { trackedFrom: "2027-04-01" });
  server.setTime("2027-04-06T09:00:00+02:00");

  expect(await hr.send("{ payrollMonth { month } }")).toEqual({ month: "2027-04" });
});

test("a month is incomplete for everyone if tracking starts within it", async ({ company: { hr, consultant } }) => {
  await changeAttendanceSettings(hr, { trackedFrom: "2027-03-15" });

  expect(await consultant.send(OVERVIEW, { month: MARCH })).toEqual({ partlyTrackedCount: 5 });
});

test("what changed covers every version since the consultant's download", async ({ server, company }) => {
  const { hr, employee, consultant } = company;
  await closeMonth(hr, MARCH);
  await monthFile(server, consultant);
  await changePerson(hr, employee, { name: "Emma Married", payrollNumber: "7" });
  await closeMonth(hr, MARCH);
  await changePerson(hr, employee, { payrollNumber: "8" });
  await closeMonth(hr, MARCH);

  const { versions } = await consultant.send("{ payrollMonth { versions { downloadedBefore } } }");
  const { items } = await consultant.send(
    `query ($since: Int) { payrollDifferences(month: "2027-03", version: 3, since: $since) { items { change { before after } } } }`,
    { since: versions[0].downloadedBefore },
  );

  expect(items.map(({ change }) => change)).toEqual([
    { before: "Emma Employee", after: "Emma Married" },
    { before: null, after: "8" },
  ]);
});

test("a closed month keeps its voucher order after vouchers are switched off", async ({ server, company }) => {
  const { hr, employee, consultant } = company;
  await aWorkDay(server, employee, "2027-03-02");
  await closeMonth(hr, MARCH);

  await changeOrganisation(hr, { mealVouchersEnabled: false });

  const query = "query ($month: Month) { payrollMonth(month: $month) { hasVouchers } }";
  expect(await consultant.send(query, { month: MARCH })).toEqual({ hasVouchers: true });
  expect(await consultant.send(query, { month: "2027-04" })).toEqual({ hasVouchers: false });
});

test("a consultant who was deactivated no longer counts as one", async ({ company: { hr, consultant } }) => {
  expect(await hr.send("{ hasPayrollConsultant }")).toBe(true);

  await deactivate(hr, consultant);

  expect(await hr.send("{ hasPayrollConsultant }")).toBe(false);
});
