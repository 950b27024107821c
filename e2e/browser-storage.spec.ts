import { PHOTO } from "@hr/testing/receipts";
import { expect, test, type Page } from "@playwright/test";
import { press, server, shown, signIn } from "./web-app.ts";

async function openClock(page: Page): Promise<void> {
  const { employee } = await server.aCompany();
  await signIn(page, employee, "/clock");
  await expect(page.getByRole("button", { name: "Clock in" })).toBeVisible();
}

/** Chromium closes a site's connections when it clears the site's databases. */
async function cutConnection(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Storage.clearDataForOrigin", { origin: server.url, storageTypes: "indexeddb" });
}

test("a punch is recorded after the browser has cut the connection to its storage", async ({ page }) => {
  await openClock(page);
  await cutConnection(page);

  await press(page, "Clock in");

  await expect(shown(page, "Recorded")).toBeVisible();
});

test("a punch is recorded when, as in WebKit, the page itself cannot connect to its storage again", async ({
  page,
}) => {
  await openClock(page);
  await page.evaluate(() => {
    indexedDB.open = () => {
      throw new DOMException("Connection to Indexed Database server lost.", "UnknownError");
    };
  });
  await cutConnection(page);

  await press(page, "Clock in");

  await expect(shown(page, "Recorded")).toBeVisible();
});

test("a punch that the browser has no room for is shown as not saved", async ({ page, context }) => {
  await openClock(page);
  const devTools = await context.newCDPSession(page);
  await devTools.send("Storage.overrideQuotaForOrigin", { origin: server.url, quotaSize: 1 });
  // An open database goes on using the room that it was given before.
  await cutConnection(page);

  await press(page, "Clock in");

  await expect(shown(page, /^This was not saved: the browser could not store it/)).toBeVisible();
  await expect(shown(page, /^(Pending sync|Recorded)$/)).toHaveCount(0);
});

test("a receipt that is kept as a Blob, as an earlier release kept it, is sent", async ({ page }) => {
  const { employee } = await server.aCompany();
  await signIn(page, employee, "/expense");
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = function (value, key) {
      this.delete(key);
      return this.add(value instanceof ArrayBuffer ? new Blob([value]) : value, key);
    };
  });

  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Choose files")]);
  await chooser.setFiles({ name: "lunch.png", mimeType: "image/png", buffer: PHOTO });

  await expect
    .poll(() => employee.send("{ recentExpenses { receipts { mediaType } } }"))
    .toEqual([{ receipts: [{ mediaType: "image/jpeg" }] }]);
});
