import { approve, waitingFor } from "@hr/testing/approvals";
import { aPatronDay } from "@hr/testing/holidays";
import { aWeekInFebruary, dayName } from "@hr/testing/leave-dates";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../../web-app.ts";

test("a week with a patron day on Wednesday counts four days, and the balance drops by four", async ({ page }) => {
  const { employee, manager, hr, siteIds } = await server.aCompany();
  const { monday, wednesday, friday } = aWeekInFebruary();
  await aPatronDay(hr, siteIds.Milan, wednesday);
  await signIn(page, employee, `/leave/new?date=${monday}`);

  await press(page, dayName(friday));
  await expect(shown(page, "4 days")).toBeVisible();
  await press(page, "Send request");
  await expect(shown(page, "Send request")).toBeHidden();
  await approve(manager, (await waitingFor(manager))[0]);

  await page.goto(`${server.url}/leave`);
  await expect(page.getByRole("button", { name: /4 days.*Approved/ })).toBeVisible();
  await expect(shown(page, "22 days")).toBeVisible();
});
