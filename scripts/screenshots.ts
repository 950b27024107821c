// Remakes the manual's pictures from the built web app, with the demo company in a throwaway database.
import { DEMO_PASSWORD, DEMO_SIGN_INS } from "@hr/server/dev/demo/cast.ts";
import { seedDemoOnce } from "@hr/server/dev/demo/seed.ts";
import { exitWithReason } from "@hr/server/src/startup-error.ts";
import { serveWebApp } from "@hr/server/src/web-app.ts";
import { startTestServer } from "@hr/server/test/test-server.ts";
import { chromium, type Page, type ViewportSize } from "@playwright/test";
import { findChromium } from "./find-chromium.ts";

type DemoPerson = keyof typeof DEMO_SIGN_INS;

interface Screenshot {
  name: string;
  person: DemoPerson;
  path: string;
  viewport: ViewportSize;
  /** Text that the screen shows only once its data has arrived. */
  shows: string | RegExp;
}

const NARROW = { width: 390, height: 720 };
const WIDE = { width: 1280, height: 720 };

const SCREENSHOTS: Screenshot[] = [
  { name: "home", person: "employee", path: "/", viewport: NARROW, shows: "Needs your attention" },
  { name: "expenses", person: "employee", path: "/expenses", viewport: NARROW, shows: "to submit" },
  { name: "leave", person: "employee", path: "/leave", viewport: NARROW, shows: "Coming up" },
  { name: "timesheet", person: "employee", path: "/timesheet", viewport: WIDE, shows: "Allocated" },
  { name: "inbox", person: "manager", path: "/inbox", viewport: WIDE, shows: "without warnings" },
  { name: "roster", person: "shiftLead", path: "/team/roster", viewport: WIDE, shows: "Zanetti" },
  { name: "month", person: "hr", path: "/month-close", viewport: WIDE, shows: /Close (month|again)/ },
  { name: "reports", person: "hr", path: "/reports", viewport: WIDE, shows: "Alpina" },
  { name: "payments", person: "finance", path: "/payments", viewport: WIDE, shows: "Giulia Rossi" },
  { name: "payroll", person: "payroll", path: "/payroll", viewport: WIDE, shows: "Benedetti" },
];

async function signIn(page: Page, person: DemoPerson): Promise<void> {
  await page.goto("/");
  await page.getByRole("button", { name: "Use a password" }).click();
  const email = page.getByLabel("Work e-mail");
  await email.fill(DEMO_SIGN_INS[person]);
  await page.getByLabel("Password", { exact: true }).fill(DEMO_PASSWORD);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await email.waitFor({ state: "hidden" });
}

async function takeScreenshots(baseURL: string): Promise<void> {
  await using browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, person, path, viewport, shows } of SCREENSHOTS) {
    await using page = await browser.newPage({ baseURL, viewport, locale: "en-GB", serviceWorkers: "block" });
    await signIn(page, person);
    await page.goto(path, { waitUntil: "networkidle" });
    await page.getByText(shows).filter({ visible: true }).first().waitFor();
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
