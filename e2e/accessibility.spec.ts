import { DEMO_PASSWORD, DEMO_SIGN_INS } from "@hr/server/dev/demo/cast.ts";
import { seedDemoOnce } from "@hr/server/dev/demo/seed.ts";
import { serveWebApp } from "@hr/server/src/web-app.ts";
import { startTestServer } from "@hr/server/test/test-server.ts";
import { expect, test } from "@playwright/test";
import axe from "axe-core";
import { screenAddresses } from "./screen-addresses.ts";
import { press, shown, textField } from "./web-app.ts";

const NOT_FOUND = "This link can't be opened";
const FAILURES = new RegExp(`^(${NOT_FOUND}|Not allowed|Try again|You're offline.*)$`);
const LOADING = "[aria-label=Loading], [aria-label='Not loaded yet']";

// The demo company fills every screen, and it needs a database to itself.
let demo;

test.beforeAll(async () => {
  demo = await startTestServer(({ app }) => serveWebApp(app));
  await seedDemoOnce(demo.runtime);
  await demo.startJobs();
});

test.afterAll(() => demo.close());

async function signIn(page, role) {
  await press(page, "Use a password");
  await textField(page, "Work e-mail").fill(DEMO_SIGN_INS[role]);
  await textField(page, "Password", { exact: true }).fill(DEMO_PASSWORD);
  await press(page, "Sign in");
  await expect(page.getByRole("navigation")).toBeVisible();
}

/** Moves as the browser's Back button does, which is much quicker than loading the app again. */
async function moveTo(page, address) {
  const lastScreen = await page.evaluate(async (path) => {
    const text = document.body.innerText;
    history.pushState(null, "", path);
    dispatchEvent(new PopStateEvent("popstate"));
    await new Promise((resolve) => requestIdleCallback(resolve));
    return text;
  }, address);
  await page.waitForFunction((text) => document.body.innerText !== text, lastScreen);
  await page.waitForFunction(
    (selector) => Array.from(document.querySelectorAll(selector)).every((element) => !element.checkVisibility()),
    LOADING,
  );
}

/** The API requests that have no answer yet. Some screens load a part of their content without a spinner. */
function watchOpenRequests(page) {
  const open = new Set();
  page.on("request", (request) => {
    if (request.url().endsWith("/graphql")) open.add(request);
  });
  page.on("requestfinished", (request) => open.delete(request));
  // The app calls off the loads of a screen that has closed.
  page.on("requestfailed", (request) => open.delete(request));
  return open;
}

async function seriousFaults(page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ help, nodes }) => `${help}: ${nodes[0].html}`);
}

test("axe finds no serious fault on any screen", async ({ browser }) => {
  test.slow();
  const screens = await screenAddresses(demo.runtime.database.owner);

  for (const [role, ownScreens] of Map.groupBy(screens, (screen) => screen.role)) {
    const page = await browser.newPage();
    const openRequests = watchOpenRequests(page);
    await page.goto(demo.url);
    // Loading axe takes longer than running it, so it is loaded once for all the screens.
    await page.evaluate(axe.source);
    await expect(page.getByLabel("Work e-mail")).toBeVisible();
    expect.soft(await seriousFaults(page), "sign-in").toEqual([]);
    await signIn(page, role);

    for (const { address } of ownScreens) {
      await moveTo(page, address);
      await expect.poll(() => openRequests.size, { message: `${address} has loaded`, intervals: [20] }).toBe(0);
      expect.soft(await shown(page, FAILURES).allTextContents(), address).toEqual(address === "/*" ? [NOT_FOUND] : []);
      expect.soft(await seriousFaults(page), address).toEqual([]);
    }
    await page.close();
  }
});
