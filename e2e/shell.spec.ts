import { expect, test } from "@playwright/test";
import { press, server, shown, signIn, textField } from "./web-app.ts";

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

test("a screen opened by its address marks its section, in view", async ({ page }) => {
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

async function typeInSheet(page) {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/settings");
  await press(page, "Expense categories");
  await press(page, "Add category");
  await textField(page, "Name").fill("Fuel");
}

test("the browser's Back asks before a half-filled sheet is lost", async ({ page }) => {
  await typeInSheet(page);

  await page.goBack();
  await press(page, "Cancel");

  await expect(shown(page, "Discard your changes?")).toBeHidden();
  await expect(page.getByLabel("Name")).toHaveValue("Fuel");
});

test("a double click that closes a dialog presses nothing behind it", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/settings");
  await press(page, "Expense categories");
  await press(page, "Add category");

  await page.getByRole("button", { name: "Close", exact: true }).dblclick();

  await expect(page.getByRole("dialog")).toHaveCount(0);
  // A single click at the same place shows that a row does lie there.
  await page.mouse.down();
  await page.mouse.up();
  await expect(page.getByRole("dialog")).toBeVisible();
});

test("reloading the tab asks before a half-filled form is lost", async ({ page }) => {
  await typeInSheet(page);
  const question = page.waitForEvent("dialog");

  // From within the page: the browser itself learns of a new listener only a moment later.
  await page.evaluate("void requestAnimationFrame(() => location.reload())");

  const dialog = await question;
  expect(dialog.type()).toBe("beforeunload");
  await dialog.dismiss();
});

test("signing out leaves no address for the next person to land on", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/people");

  await press(page, "Sign out");

  await expect(page.getByLabel("Work e-mail")).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/`);
});
