import { aPunch, changeAttendanceSettings, dayOf, somePunches } from "@hr/testing/attendance";
import { changeOrganisation } from "@hr/testing/organisation";
import { expect } from "vitest";
import { aCompany, START, test } from "../../../test/fixtures.ts";

test("a day credited under one clock-in stays credited after a change to two", async ({ server }) => {
  const { hr, employee } = await aCompany(server, { clocksPerDay: 1 });
  await aPunch(employee, "in", "2027-02-26T09:00:00+01:00", START);

  await changeOrganisation(hr, { clocksPerDay: 2 });

  expect(await dayOf(employee, "2027-02-26")).toMatchObject({ completeness: "complete", workedMinutes: 480 });
});

test("a voucher that was earned stays after the threshold is raised twice", async ({ company: { hr, employee } }) => {
  await somePunches(employee, ["2027-02-26T09:00:00+01:00", "2027-02-26T15:00:00+01:00"], START);

  await changeAttendanceSettings(hr, { voucherHours: 7 });
  await changeAttendanceSettings(hr, { voucherHours: 8 });

  expect(await dayOf(employee, "2027-02-26")).toMatchObject({ voucher: true });
});

test("a new rule holds from the day of the change", async ({ company: { hr, employee } }) => {
  await somePunches(employee, ["2027-03-01T06:00:00+01:00", "2027-03-01T08:00:00+01:00"], START);

  await changeAttendanceSettings(hr, { voucherHours: 2 });

  expect(await dayOf(employee, "2027-03-01")).toMatchObject({ voucher: true });
});
