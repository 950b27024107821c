import { rechargedToGlobex, TAXI } from "@hr/testing/recharge";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn, textField } from "../web-app.ts";

test("HR bills one period under an invoice, and the rest stays to bill", async ({ page }) => {
  const company = await server.aCompany();
  await rechargedToGlobex(company, TAXI, { amount: 61_20, date: "2026-12-01" });
  await signIn(page, company.hr, "/recharge");

  await press(page, /Globex/);
  await textField(page, "To", { exact: true }).fill("2026-11-30");
  await expect(shown(page, "€61.20")).toHaveCount(0);
  await press(page, "Mark as billed");
  await textField(page, "Invoice reference").fill("0042/A");
  await press(page, "Confirm");

  await expect(shown(page, "Invoice 0042/A")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("button", { name: /Globex.*€61\.20/ })).toBeVisible();
});
