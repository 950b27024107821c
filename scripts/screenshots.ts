// Remakes the README's pictures from the built web app, with the demo company in a throwaway database.
import type { Role } from "@hr/rules/accounts/roles";
import { DEMO_PASSWORD, DEMO_SIGN_INS } from "@hr/server/dev/demo/cast.ts";
import { seedDemoOnce } from "@hr/server/dev/demo/seed.ts";
import { exitWithReason } from "@hr/server/src/startup-error.ts";
import { serveWebApp } from "@hr/server/src/web-app.ts";
import { startTestServer } from "@hr/server/test/test-server.ts";
import { chromium, type Page, type ViewportSize } from "@playwright/test";
import { findChromium } from "./find-chromium.ts";

interface Screenshot {
  name: string;
  role: Role;
  path: string;
  viewport: ViewportSize;
}

const NARROW = { width: 390, height: 780 };
const WIDE = { width: 1280, height: 780 };

const SCREENSHOTS: Screenshot[] = [
  { name: "home", role: "employee", path: "/", viewport: NARROW },
  { name: "inbox", role: "manager", path: "/inbox", viewport: WIDE },
  { name: "expenses", role: "employee", path: "/expenses", viewport: NARROW },
  { name: "month", role: "hr", path: "/month-close", viewport: WIDE },
];

async function signIn(page: Page, role: Role): Promise<void> {
  await page.goto("/");
  await page.getByRole("button", { name: "Use a password" }).click();
  const email = page.getByLabel("Work e-mail");
  await email.fill(DEMO_SIGN_INS[role]);
  await page.getByLabel("Password", { exact: true }).fill(DEMO_PASSWORD);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await email.waitFor({ state: "hidden" });
}

async function takeScreenshots(baseURL: string): Promise<void> {
  await using browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, role, path, viewport } of SCREENSHOTS) {
    await using page = await browser.newPage({ baseURL, viewport, locale: "en-GB", serviceWorkers: "block" });
    await signIn(page, role);
    await page.goto(path, { waitUntil: "networkidle" });
    await page.getByLabel("Loading", { exact: true }).first().waitFor({ state: "hidden" });
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
}

const server = await startTestServer(({ app }) => serveWebApp(app)).catch(exitWithReason);
try {
  await seedDemoOnce(server.runtime);
  await takeScreenshots(server.url);
} finally {
  await server.close();
}
