import { PREPAID_HOTEL, rechargedToGlobex, TAXI } from "@hr/testing/recharge";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../../web-app.ts";

test("of two rechargeable expenses, only the one that is not prepaid is recharged", async ({ page }) => {
  const company = await server.aCompany();
  await rechargedToGlobex(company, TAXI, PREPAID_HOTEL);
  await signIn(page, company.hr, "/recharge");

  await press(page, /Globex.*€38\.50/);

  await expect(page.getByRole("button", { name: /Radio Taxi.*€38\.50/ })).toBeVisible();
  await expect(shown(page, "Hotel Due Torri")).toHaveCount(0);
});
