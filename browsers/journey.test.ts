import { mkdtempDisposable, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { LUNCH_PHOTO } from "@hr/testing/receipts";
import { remoteServer } from "@hr/testing/remote-server";
import type { WebDriver } from "selenium-webdriver";
import { expect, onTestFinished, test } from "vitest";
import { startProxy } from "../drills/rig/loopback-proxy.ts";
import { launchFirefox, launchWebKit } from "./launch.ts";
import { chooseFile, fill, press, visibleText } from "./steps.ts";

const PUNCHES = "{ clock { punches { kind } } }";
const RECEIPTS = "{ recentExpenses { receipts { mediaType } } }";

const server = remoteServer();

async function signIn(browser: WebDriver, email: string): Promise<void> {
  await fill(browser, "Work e-mail", email);
  await press(browser, "E-mail me a code");
  await expect.poll(() => visibleText(browser)).toContain("Six-digit code");
  await fill(browser, "Six-digit code", await server.lastCodeTo(email));
  await press(browser, "Sign in");
}

async function aPhotoOnDisk(): Promise<string> {
  const folder = await mkdtempDisposable(join(tmpdir(), "receipt-"));
  onTestFinished(() => folder.remove());
  const path = join(folder.path, "lunch.png");
  await writeFile(path, LUNCH_PHOTO);
  return path;
}

test.for([
  { name: "WebKit", launch: launchWebKit },
  { name: "Firefox", launch: launchFirefox },
])("in $name, an employee signs in, punches offline and scans a receipt", async ({ launch }) => {
  const { employee } = await server.aCompany();
  const { hostname, port } = new URL(server.url);
  const proxy = await startProxy(() => ({ host: hostname, port }));
  onTestFinished(() => proxy.close());
  const browser = await launch();
  // Only a narrow window offers Scan.
  await browser.manage().window().setRect({ width: 600, height: 900 });

  await browser.get(`http://127.0.0.1:${proxy.port}/clock`);
  await signIn(browser, employee.email);
  // Home has a "Clock in" too. This shows that the clock's own screen has loaded.
  await expect.poll(() => visibleText(browser)).toContain("Clock out");

  proxy.down = true;
  proxy.cutConnections();
  await press(browser, "Clock in");
  await expect.poll(() => visibleText(browser)).toContain("Pending sync");
  expect(await employee.send(PUNCHES)).toEqual({ punches: [] });

  proxy.down = false;
  await expect.poll(() => visibleText(browser)).toContain("Recorded");
  expect(await employee.send(PUNCHES)).toEqual({ punches: [{ kind: "in" }] });

  await browser.get(`http://127.0.0.1:${proxy.port}/expenses`);
  await chooseFile(browser, "Scan", await aPhotoOnDisk());
  await expect.poll(() => visibleText(browser)).toContain("Receipt read. Check the details.");
  expect(await employee.send(RECEIPTS)).toEqual([{ receipts: [{ mediaType: "image/jpeg" }] }]);
});
