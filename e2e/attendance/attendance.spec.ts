import { aCorrection, dayOf, daysAgo } from "@hr/testing/attendance";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

test("HR's correction of someone's day counts at once", async ({ page }) => {
  const { hr, employee } = await server.aCompany();
  await signIn(page, hr, `/attendance/day?memberId=${employee.id}&date=${daysAgo(3)}`);

  await press(page, "Correct punches");
  await textField(page, "In", { exact: true }).fill("09:00");
  await textField(page, "Out", { exact: true }).fill("17:00");
  await textField(page, "Reason").fill("The phone was being repaired");
  await press(page, "Save correction");

  await expect(page.getByText(/The phone was being repaired\s+By Hanna Human/)).toBeVisible();
});

test("a manager sees the day after a correction, and approves it", async ({ page }) => {
  const { manager, employee } = await server.aCompany();
  const date = daysAgo(3);
  const id = await aCorrection(employee, { date, times: ["09:00", "16:45"] });
  await signIn(page, manager, `/requests/attendance/${id}`);
  await expect(shown(page, "16:45")).toBeVisible();

  await press(page, "Approve");

  await expect.poll(async () => (await dayOf(employee, date)).workedMinutes).toBe(465);
});

test("HR gives one person more smart-working days", async ({ page }) => {
  const { hr, employee } = await server.aCompany();
  await signIn(page, hr, "/settings/attendance");

  await press(page, /Smart working by person/);
  await press(page, "Add allowance");
  await choose(page, "Person", employee.name);
  await page.getByRole("dialog").getByLabel("Smart-working days a month").fill("12");
  await press(page, "Save");

  await expect(shown(page, "12 days")).toBeVisible();
});
