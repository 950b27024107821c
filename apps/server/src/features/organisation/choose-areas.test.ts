import { aPunch, changeAttendanceSettings, dayOf } from "@hr/testing/attendance";
import { chooseAreas } from "@hr/testing/organisation";
import { expect, onTestFinished } from "vitest";
import { aCompany, START, test } from "../../../test/fixtures.ts";
import { FIRST_OF_APRIL, monthFile, ORDINARY, readCsv } from "../../../test/payroll-month.ts";
import { subscribe } from "../../../test/subscribe.ts";

const OFFICE = { flags: { areas: ["expenses"], mealVouchersEnabled: false, smartWorkingEnabled: false } };
const PLANNED = { completeness: "exempt", workedMinutes: 480 };
const UNPUNCHED = { completeness: "missingPunches", workedMinutes: 0 };

async function areasOf(user) {
  return (await user.send("{ viewer { workplace { flags { areas } } } }")).workplace.flags.areas;
}

async function chooseOn(server, date: string, hr, areas: string[]) {
  server.setTime(`${date}T15:00:00+01:00`);
  await chooseAreas(hr, areas);
  server.setTime(FIRST_OF_APRIL);
}

test("an organisation that is created without a choice has all that version 1 had", async ({ company: { hr } }) => {
  expect(await areasOf(hr)).toEqual(["clocking", "shifts", "timesheets", "expenses", "trips", "recharge"]);
});

test("an area stays off without the one that it needs", async ({ company: { hr } }) => {
  await chooseAreas(hr, ["terminals", "expenses"]);

  expect(await areasOf(hr)).toEqual(["expenses"]);
});

test("payroll gets the whole first month of an office that never clocked", async ({ server }) => {
  server.setTime("2027-03-17T10:00:00+01:00");
  const { hr } = await aCompany(server, OFFICE);
  server.setTime(FIRST_OF_APRIL);

  const { totals } = readCsv(await monthFile(server, hr), ORDINARY);

  expect(totals.map((row) => row["Total hours"])).toEqual(["176.00", "176.00", "176.00", "176.00", "176.00"]);
});

test("payroll does not call an office's ordinary hours credited", async ({ server }) => {
  const { hr } = await aCompany(server, OFFICE);

  const { totals } = readCsv(await monthFile(server, hr), ORDINARY);

  expect(totals[0].Description).toBe("Ordinary hours");
});

test("an office that never clocked has planned hours in an earlier month that HR tracks", async ({ server }) => {
  const { hr, employee } = await aCompany(server, OFFICE);

  await changeAttendanceSettings(hr, { trackedFrom: "2027-02-01" });

  expect(await dayOf(employee, "2027-02-26")).toMatchObject(PLANNED);
});

test("clocking stops on the day of the switch, and earlier days stay", async ({
  server,
  company: { hr, employee },
}) => {
  await chooseOn(server, "2027-03-10", hr, []);

  expect(await dayOf(employee, "2027-03-09")).toMatchObject(UNPUNCHED);
  expect(await dayOf(employee, "2027-03-10")).toMatchObject(PLANNED);
});

test("someone who is clocked in when clocking stops gets their planned day", async ({
  server,
  company: { hr, employee },
}) => {
  await aPunch(employee, "in", START, START);

  await chooseOn(server, "2027-03-01", hr, []);

  expect(await dayOf(employee, "2027-03-01")).toMatchObject(PLANNED);
});

test("clocking starts again on the day after the switch", async ({ server, company: { hr, employee } }) => {
  await chooseOn(server, "2027-03-10", hr, []);

  await chooseOn(server, "2027-03-17", hr, ["clocking"]);

  expect(await dayOf(employee, "2027-03-17")).toMatchObject(PLANNED);
  expect(await dayOf(employee, "2027-03-18")).toMatchObject(UNPUNCHED);
});

test("switching clocking off and on within a day changes nothing", async ({ server, company: { hr, employee } }) => {
  await chooseOn(server, "2027-03-10", hr, []);

  await chooseOn(server, "2027-03-10", hr, ["clocking"]);

  expect(await dayOf(employee, "2027-03-10")).toMatchObject(UNPUNCHED);
});

test("an employee's subscription ends at a change, so that their app loads its menus again", async ({
  server,
  company: { hr, employee },
}) => {
  const changes = subscribe(server, employee, "subscription { changes }");
  onTestFinished(changes.stop);
  await changes.next();

  await chooseAreas(hr, ["expenses"]);

  expect(await changes.next()).toBeNull();
});
