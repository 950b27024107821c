import { expect, test } from "@playwright/test";
import { press, server, signIn, textField } from "../web-app.ts";

test("HR adds a site's patron saint day", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/settings/holidays");

  await press(page, "Add holiday");
  await textField(page, "Name").fill("Sant'Ambrogio");
  await textField(page, "Date").fill("2027-12-07");
  await press(page, "Save");

  await expect(page.getByRole("button", { name: /Sant'Ambrogio.*7 December/ })).toBeVisible();
});
