import { dateInZone } from "@hr/rules/calendar/zones";
import { apolloForGlobex, approvedHours } from "@hr/testing/rates";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

test("a company's first rate prices its hours, from the statement to the report", async ({ page }) => {
  const company = await server.aCompany();
  const { projectId } = await apolloForGlobex(company.hr);
  await approvedHours(company, projectId, { [dateInZone(new Date(), "Europe/Rome")]: 150 });
  await signIn(page, company.hr, "/settings/billing-rates");

  await press(page, "Add rate");
  await choose(page, "Customer", "Globex");
  await textField(page, "Per hour (EUR)").fill("95");
  await press(page, "Save");
  await expect(shown(page, "€95.00/h")).toBeVisible();

  await press(page, "Recharge");
  await press(page, /Globex.*€237\.50/);
  await press(page, "Mark as billed");
  await textField(page, "Invoice reference").fill("77");
  await press(page, "Confirm");
  await expect(shown(page, "Invoice 77")).toBeVisible();

  await press(page, "Reports");
  await page.getByRole("radio", { name: "Revenue" }).click();
  await expect(page.getByRole("button", { name: /Globex.*€237\.50/ })).toBeVisible();
});
