import { approve } from "@hr/testing/approvals";
import { aCorrection } from "@hr/testing/attendance";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn, textField } from "../web-app.ts";

test("HR decides a part of a day from Month close, and is warned of the rest", async ({ page }) => {
  const { hr, employee } = await server.aCompany();
  await approve(hr, await aCorrection(employee, { date: "2024-03-05", times: ["09:00", "20:00"] }));
  await signIn(page, hr, "/month-close?month=2024-03&view=lines");

  await press(page, /^Emma Employee.*2 h not decided/);
  await press(page, /^Tue.*Not decided/);
  await page.getByRole("radio", { name: "Split" }).click();
  await textField(page, "Paid").fill("1");
  await textField(page, "Banked").fill("0:40");
  await press(page, "Save");
  await expect(shown(page, "Not decided 20 min · Paid 1 h · Banked 40 min")).toBeVisible();
  await page.goBack();
  await press(page, "Close month");

  await expect(shown(page, /20 min of extra time is not decided/)).toBeVisible();
});
