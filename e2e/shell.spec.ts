import { expect, test } from "@playwright/test";
import { press, server, signIn } from "./web-app.ts";

test("the page's language follows the member's", async ({ page }) => {
  const { employee } = await server.aCompany();
  await signIn(page, employee, "/profile");

  await press(page, "Name and language");
  await page.getByRole("radio", { name: "Italiano" }).click();
  await press(page, "Save");

  await expect(page.locator("html")).toHaveAttribute("lang", "it");
});

test("the back arrow has the app's own label, and leads back", async ({ page }) => {
  const { employee } = await server.aCompany();
  await signIn(page, employee, "/profile");
  await press(page, "Notice preferences");

  await page.getByRole("link", { name: "Back", exact: true }).click();

  await expect(page).toHaveURL(/\/profile$/);
});

test("a screen opened by its address marks its section, within sight", async ({ page }) => {
  const { hr } = await server.aCompany();

  await signIn(page, hr, "/settings/projects");

  const marked = page.getByRole("navigation").locator("[aria-current=page]");
  await expect(marked).toHaveText("Settings");
  await expect(marked).toBeInViewport();
});

test.describe(() => {
  test.use({ serviceWorkers: "allow" });

  test("after one visit, a screen that was never opened opens offline", async ({ page, context }) => {
    const { employee } = await server.aCompany();
    await signIn(page, employee);
    await expect(page.getByRole("navigation")).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
    await context.setOffline(true);

    await page.goto(`${server.url}/profile`);

    await expect(page.getByRole("button", { name: "Name and language" })).toBeVisible();
  });
});
