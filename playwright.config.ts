import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/find-chromium.ts";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/setup.ts",
  fullyParallel: true,
  workers: 2,
  // A journey that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "dot",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 1440, height: 900 },
    locale: "en-GB",
    // Not the company's zone, so that a date that passes through the browser's shows.
    timezoneId: "America/Sao_Paulo",
    actionTimeout: 20_000,
    // Only the journeys that reload while offline need it, and they switch it on.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
});
