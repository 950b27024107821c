import { anExpense } from "@hr/testing/expenses";
import { aCustomer, aProject } from "@hr/testing/organisation";
import { aClosedTrip, anApprovedTrip, aPrepaidHotel, aTripRequest, PAST_DAYS } from "@hr/testing/trips";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

test("a trip that is requested for a project takes its customer", async ({ page }) => {
  const { employee, hr } = await server.aCompany();
  await aProject(hr, { name: "Apollo", customerId: await aCustomer(hr, { name: "Alpina" }) });
  await signIn(page, employee, "/trips");

  await press(page, "Request a trip");
  await textField(page, "Destination").fill("Lyon");
  await textField(page, "Purpose").fill("Supplier audit");
  await page.getByLabel("Budget (EUR)").fill("850");
  await choose(page, "Project", "Apollo");
  await press(page, "Send request");

  await expect(shown(page, "Waiting for Mara Manager")).toBeVisible();
  await expect(shown(page, "Alpina")).toBeVisible();
});

test("once a manager approves a trip, its prepaid hotel counts against the budget", async ({ page }) => {
  const { employee, manager } = await server.aCompany();
  const id = await aTripRequest(employee, { budget: 500_00, prepaidItems: [await aPrepaidHotel(employee, 420_00)] });
  await signIn(page, manager, `/requests/trip/${id}`);
  await expect(shown(page, "Hotel Due Torri")).toBeVisible();

  await press(page, "Approve");
  await expect(page.getByRole("button", { name: "Approve", exact: true })).toBeHidden();
  await press(page, "Budgets");

  await expect(page.getByRole("row", { name: /Emma Employee Bologna/ })).toContainText("Only €80.00 left");
});

test("an advance that HR marks as paid can leave the traveller owing", async ({ page }) => {
  const company = await server.aCompany();
  const tripId = await anApprovedTrip(company, { budget: 1000_00, advance: 1000_00 });
  await anExpense(company.employee, { tripId, amount: 878_00 });
  await signIn(page, company.hr, "/budgets");

  await page.getByRole("radio", { name: "Advances" }).click();
  await press(page, /Advance of €1,000\.00/);
  await press(page, "Mark advance as paid");
  await press(page, "Yes, it is paid");

  await expect(shown(page, "To be given back")).toBeVisible();
  await expect(shown(page, "€122.00")).toBeVisible();
});

test("a manager reopens a closed trip", async ({ page }) => {
  const company = await server.aCompany();
  await signIn(page, company.manager, `/trips/${await aClosedTrip(company, PAST_DAYS)}`);

  await press(page, "Reopen trip");

  await expect(shown(page, "In progress")).toBeVisible();
});

test("HR sets daily allowances for home and abroad", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/settings/daily-allowances");

  await press(page, "Add rates");
  await page.getByLabel("Domestic (EUR)").fill("46.48");
  await page.getByLabel("Abroad (EUR)").fill("77.47");
  await press(page, "Save");

  await expect(page.getByRole("button", { name: /€46\.48 €77\.47/ })).toBeVisible();
});
