import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../../web-app.ts";

test("with one clock-in a day, one punch completes the day", async ({ page }) => {
  const { employee } = await server.aCompany({ clocksPerDay: 1 });
  await signIn(page, employee, "/clock");

  await press(page, "Clock in");

  await expect(shown(page, "Recorded")).toHaveCount(1);
  await expect(shown(page, "Day complete")).toBeVisible();
});

test("a second In is refused with a message", async ({ page }) => {
  const { employee } = await server.aCompany();
  await signIn(page, employee, "/clock");
  await press(page, "Clock in");
  await expect(shown(page, "Recorded")).toBeVisible();

  await press(page, "Clock in");

  await expect(shown(page, "You are already clocked in. Clock out first.")).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: "allow" });

  test("an offline punch survives a restart, and is recorded on reconnecting", async ({ page, context }) => {
    const { employee } = await server.aCompany();
    await signIn(page, employee, "/clock");
    await press(page, "Clock in");
    await expect(shown(page, "Recorded")).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
    await context.setOffline(true);

    await press(page, "Clock out");
    await expect(shown(page, "Pending sync")).toBeVisible();
    await page.reload();
    await expect(shown(page, "Pending sync")).toBeVisible();
    await context.setOffline(false);

    await expect(shown(page, "Recorded")).toHaveCount(2);
  });
});
