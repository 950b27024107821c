import { refusalOf } from "@hr/testing/api-user";
import { somePunches } from "@hr/testing/attendance";
import { chooseWidgets, dashboardOf } from "@hr/testing/dashboard";
import { anExpense } from "@hr/testing/expenses";
import { changeOrganisation } from "@hr/testing/organisation";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { aClosedTrip, aTripRequest } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

test("the widgets come back in the order last chosen", async ({ company: { employee } }) => {
  await chooseWidgets(employee, ["clock"]);
  await chooseWidgets(employee, ["trips", "week"]);

  expect(await dashboardOf(employee, "widgets")).toEqual({ widgets: ["trips", "week"] });
});

test("one person's choice leaves the others' widgets alone", async ({ company: { employee, hr } }) => {
  await chooseWidgets(employee, []);

  expect(await dashboardOf(hr, "widgets")).toEqual({ widgets: ["clock", "approvals", "week", "leave", "expenses"] });
});

test("a widget cannot be chosen twice", async ({ company: { employee } }) => {
  const refusal = await refusalOf(chooseWidgets(employee, ["week", "week"]));

  expect(refusal).toMatchObject({ code: "INVALID_VALUE", field: "widgets" });
});

test("a chosen widget goes when HR switches its feature off", async ({ company: { employee, hr } }) => {
  await chooseWidgets(employee, ["vouchers", "week"]);

  await changeOrganisation(hr, { mealVouchersEnabled: false });

  expect(await dashboardOf(employee, "widgets vouchers")).toEqual({ widgets: ["week"], vouchers: null });
});

test("the expenses are this month's, and the person's own", async ({ company: { employee, manager } }) => {
  await anExpense(manager, { date: "2027-03-01", amount: 12_50 });
  await anExpense(manager, { date: "2027-02-28", amount: 30_00 });
  await anExpense(employee, { date: "2027-03-01", amount: 7_00 });

  expect(await dashboardOf(manager, "expenses { total }")).toEqual({ expenses: [{ total: 12_50 }] });
});

test("a closed trip is not among the open ones", async ({ company }) => {
  await aClosedTrip(company, { start: "2027-02-22", end: "2027-02-23" });
  const id = await aTripRequest(company.employee);

  expect(await dashboardOf(company.employee, "trips { items { id } }")).toEqual({ trips: { items: [{ id }] } });
});

test("a manager is told what waits for them", async ({ company: { employee, manager } }) => {
  await aSubmittedWeek(employee);

  const { approvals } = await dashboardOf(manager, "approvals { subject count }");

  expect(approvals).toEqual([{ subject: "timesheet", count: 1 }]);
});

test("a full day counts towards the month's vouchers", async ({ server, company: { employee, hr } }) => {
  const evening = "2027-03-01T17:00:00+01:00";
  await changeOrganisation(hr, { mealVouchersEnabled: true });
  server.setTime(evening);

  await somePunches(employee, ["2027-03-01T09:00:00+01:00", evening], evening);

  expect(await dashboardOf(employee, "vouchers")).toEqual({ vouchers: 1 });
});

test("the week turns at the site's midnight", async ({ server, company: { employee } }) => {
  server.setTime("2027-03-07T23:30:00Z");

  expect(await dashboardOf(employee, "week { weekStart }")).toEqual({ week: { weekStart: "2027-03-08" } });
});
