import { aPatronDay } from "@hr/testing/holidays";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn, textField } from "../web-app.ts";

test("HR adds a site's patron saint day", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/settings/holidays");

  await press(page, "Add holiday");
  await textField(page, "Name").fill("Sant'Ambrogio");
  await textField(page, "Date").fill("2027-12-07");
  await press(page, "Save");

  await expect(page.getByRole("button", { name: /Sant'Ambrogio.*7 December/ })).toBeVisible();
});

test("a holiday that HR removes leaves the list", async ({ page }) => {
  const { hr, siteIds } = await server.aCompany();
  await aPatronDay(hr, siteIds.Milan);
  await signIn(page, hr, "/settings/holidays");

  await press(page, /San Giovanni/);
  await press(page, "Remove");
  await press(page, "Remove holiday");

  await expect(shown(page, "Epiphany")).toBeVisible();
  await expect(shown(page, "San Giovanni")).toBeHidden();
});
