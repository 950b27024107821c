import { anExpense } from "@hr/testing/expenses";
import { aCustomer, aProject } from "@hr/testing/organisation";
import { anApprovedTrip, PAST_DAYS } from "@hr/testing/trips";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn, textField } from "../web-app.ts";

test("an expense dated inside a trip is offered the trip, its project and its customer", async ({ page }) => {
  const company = await server.aCompany();
  const customerId = await aCustomer(company.hr, { name: "Alpina" });
  const projectId = await aProject(company.hr, { name: "Apollo", customerId });
  await anApprovedTrip(company, { ...PAST_DAYS, destination: "Bologna", projectId });
  await signIn(page, company.employee, "/expense");

  await textField(page, "Date").fill(PAST_DAYS.end);
  await press(page, "Add to trip");

  await expect(shown(page, "Apollo · Alpina · Bologna")).toBeVisible();
});

test("totals follow edits and deletions that are still queued", async ({ page, context }) => {
  const { employee } = await server.aCompany();
  await anExpense(employee, { merchant: "Bar", amount: 5_00 });
  await anExpense(employee, { merchant: "Trattoria", amount: 60_00 });
  await anExpense(employee, { merchant: "Cinema", amount: 9_00 });
  await signIn(page, employee, "/expenses");
  await press(page, /Trattoria/);
  await textField(page, "Amount").fill("40");
  await context.setOffline(true);

  await press(page, "Save draft");
  await press(page, /Cinema/);
  await press(page, "Delete expense");
  await press(page, "Delete");

  // The whole list's total, and the month's.
  await expect(shown(page, "€45.00")).toHaveCount(2);
});
