import { reject } from "@hr/testing/approvals";
import { anExpense, submitExpense } from "@hr/testing/expenses";
import { noticesOf } from "@hr/testing/notifications";
import { aClosedTrip, anApprovedTrip, aPrepaidHotel, aTripRequest } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const TOTALS = "{ tripBudgetTotals { budget spent } }";

async function budgetsOf(manager, view = "open") {
  return (await manager.send(`{ tripBudgets(view: ${view}) { items { destination spent } } }`)).items;
}

async function alertsOf(user) {
  return (await noticesOf(user)).map(({ text }) => text).filter((text) => text.endsWith("over budget"));
}

test("prepaid items and drafts count as spent", async ({ company }) => {
  const { employee, manager } = company;
  const tripId = await anApprovedTrip(company, { prepaidItems: [await aPrepaidHotel(employee, 420_00)] });

  await anExpense(employee, { tripId, amount: 38_50, category: "Taxi" });
  await anExpense(employee, { tripId, amount: 61_20 });

  expect(await manager.send(TOTALS)).toEqual({ budget: 600_00, spent: 519_70 });
});

test("a rejected expense is not spent", async ({ company }) => {
  const { employee, manager } = company;
  const expense = await anExpense(employee, { tripId: await anApprovedTrip(company) });

  await reject(manager, await submitExpense(employee, expense));

  expect(await budgetsOf(manager)).toEqual([{ destination: "Bologna", spent: 0 }]);
});

test("spending exactly the budget sends no alert", async ({ company }) => {
  await anExpense(company.employee, { tripId: await anApprovedTrip(company), amount: 600_00 });

  expect(await alertsOf(company.manager)).toEqual([]);
});

test("the manager is alerted once, when spend first goes over", async ({ company }) => {
  const tripId = await anApprovedTrip(company);

  await anExpense(company.employee, { tripId, amount: 600_01 });
  await anExpense(company.employee, { tripId, amount: 50_00 });

  expect(await alertsOf(company.manager)).toEqual(["Emma Employee's trip to Bologna is over budget"]);
});

test("HR is alerted for a traveller who has no manager", async ({ company: { manager, hr } }) => {
  const tripId = await anApprovedTrip({ employee: manager, manager: hr });

  await anExpense(manager, { tripId, amount: 600_01 });

  expect(await alertsOf(hr)).toEqual(["Mara Manager's trip to Bologna is over budget"]);
});

test("another team's trip is in neither a manager's list nor their totals", async ({ company }) => {
  await anExpense(company.employee, { tripId: await anApprovedTrip(company) });

  expect(await budgetsOf(company.otherManager)).toEqual([]);
  expect(await company.otherManager.send(TOTALS)).toEqual({ budget: 0, spent: 0 });
});

test.for([
  ["open", ["Lyon", "Oslo"]],
  ["over", ["Oslo"]],
  ["advances", ["Lyon"]],
  ["closed", ["Rome"]],
])("the view %s lists %j", async ([view, destinations], { company }) => {
  await aTripRequest(company.employee, { destination: "Bern", advance: 100_00 });
  await anApprovedTrip(company, { destination: "Lyon", advance: 100_00 });
  await anExpense(company.employee, { tripId: await anApprovedTrip(company, { destination: "Oslo", budget: 10_00 }) });
  await aClosedTrip(company, { destination: "Rome" });

  const trips = await budgetsOf(company.hr, view);

  expect(trips.map(({ destination }) => destination).toSorted()).toEqual(destinations);
});
