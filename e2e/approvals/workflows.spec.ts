import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn } from "../web-app.ts";

test("HR adds a step from 500, tries its route and saves it", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/settings/workflows");
  await press(page, "Expenses Manager");
  await press(page, "Add step");
  await page.getByLabel("Only from this amount (EUR)").last().fill("500");

  await choose(page, "A request from", "Emma Employee");
  await page.getByLabel("For this amount (EUR)").fill("500");
  await expect(shown(page, "Mara Manager → HR")).toBeVisible();
  await press(page, "Save");

  await expect(shown(page, "Manager → HR (from €500.00)")).toBeVisible();
});
