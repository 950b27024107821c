import { chooseWidgets } from "@hr/testing/dashboard";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../web-app.ts";

test("a small phone clocks in without scrolling, with the clock's widget last", async ({ page }) => {
  const { hr } = await server.aCompany();
  await chooseWidgets(hr, ["leave", "expenses", "trips", "clock"]);
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn(page, hr);
  await expect(shown(page, "Request a trip")).toBeVisible();

  await expect(page.getByRole("button", { name: "Clock in" })).toBeInViewport({ ratio: 1 });
  await press(page, "Clock in");

  await expect(page.getByRole("button", { name: "Clock out" })).toBeInViewport({ ratio: 1 });
});

test("every widget is filled by one request", async ({ page }) => {
  const { employee, manager } = await server.aCompany();
  await aSubmittedWeek(employee);
  await signIn(page, manager, "/trips");
  await page.route("**/graphql", (route) =>
    route.request().postDataJSON().operationName === "Dashboard" ? route.continue() : route.abort(),
  );

  await press(page, "Home");

  await expect(shown(page, "request waits for you")).toBeVisible();
  await expect(page.getByRole("img", { name: "Not loaded yet" })).toHaveCount(0);
});

test("Home opens from the cache while the server does not answer", async ({ page, context }) => {
  const { employee } = await server.aCompany();
  await signIn(page, employee);
  await expect.poll(async () => JSON.stringify(await context.storageState({ indexedDB: true }))).toContain("Dashboard");
  await page.route("**/graphql", () => {});

  await page.reload();

  await expect(shown(page, "Log your first expense")).toBeVisible();
});

test("a widget is moved by keyboard, and the order follows to another device", async ({ page, browser }) => {
  const { employee } = await server.aCompany();
  await chooseWidgets(employee, ["week", "leave", "trips"]);
  await signIn(page, employee);
  await press(page, "Edit widgets");

  await page.getByRole("button", { name: "Move Hours this week down" }).press("Enter");
  await expect(page.getByRole("status")).toHaveText("Hours this week: position 2 of 3");
  await page.keyboard.press("Enter");
  await press(page, "Save");
  await expect(page.getByRole("status")).toBeHidden();

  const otherDevice = await browser.newPage();
  await signIn(otherDevice, employee);
  await expect(otherDevice.getByRole("link")).toHaveText(["Leave balances", "Open trips", "Hours this week"]);
});
