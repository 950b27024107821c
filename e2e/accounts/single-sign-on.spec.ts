import { aSecondFactor } from "@hr/testing/second-factor";
import { workAccountOf } from "@hr/testing/single-sign-on";
import { expect, test } from "@playwright/test";
import { press, server, shown } from "../web-app.ts";

// The provider's redirect must pass the service worker.
test.use({ serviceWorkers: "allow" });

test("single sign-on and a second factor lead to the page that was asked for", async ({ page }) => {
  const company = await server.aCompany();
  await server.addToProvider(company);
  const { recoveryCodes } = await aSecondFactor(server, company.hr);
  await page.goto(`${server.url}/second-factor`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await press(page, "Continue with Acme ID");
  await page.getByLabel("Claims").fill(JSON.stringify(workAccountOf(company.hr)));
  await press(page, "Go on");
  await press(page, "Use a recovery code");
  await page.getByLabel("Recovery code").fill(recoveryCodes[0]);
  await press(page, "Sign in");

  await expect(shown(page, "Recovery codes left")).toBeVisible();
  await expect(shown(page, "9")).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/second-factor`);
});
