import { anExpense, readExpense } from "@hr/testing/expenses";
import { PHOTO } from "@hr/testing/receipts";
import { chromium } from "@playwright/test";
import { expect } from "vitest";
import { press, shown } from "../e2e/web-app.ts";
import { findChromium } from "../scripts/find-chromium.ts";
import { testWithOneServer } from "./rig/fixtures.ts";

const UPLOADS = "**/files/**/uploads/**";

const test = testWithOneServer
  .extend("browser", { scope: "file" }, async ({ server: _running }, { onCleanup }) => {
    const browser = await chromium.launch({ executablePath: findChromium() });
    onCleanup(() => browser.close());
    return browser;
  })
  .extend("profile", async ({ browser, installation, company }, { onCleanup }) => {
    const profile = await browser.newContext({ baseURL: installation.url, locale: "en-GB", serviceWorkers: "block" });
    profile.setDefaultTimeout(60_000);
    onCleanup(() => profile.close());
    await signIn(await openTab(profile, "/sync"), installation.mail, company.employee);
    return profile;
  });

async function openTab(profile, path: string) {
  const tab = await profile.newPage();
  await tab.goto(path);
  return tab;
}

function untilAllIsSent(tab) {
  return shown(tab, "Everything has been sent").waitFor();
}

async function signIn(tab, mail, person) {
  await tab.getByLabel("Work e-mail").fill(person.email);
  await press(tab, "E-mail me a code");
  await tab.getByLabel("Six-digit code").waitFor();
  await tab.getByLabel("Six-digit code").fill(mail.lastCodeTo(person));
  await press(tab, "Sign in");
  await untilAllIsSent(tab);
  await tab.close();
}

/** A tab that is uploading a photo. The upload hangs until it is continued. */
async function aTabInMidUpload(profile, expense) {
  const tab = await openTab(profile, `/expense/${expense.id}`);
  const upload = Promise.withResolvers();
  await tab.route(UPLOADS, upload.resolve);
  const [chooser] = await Promise.all([tab.waitForEvent("filechooser"), press(tab, "Choose files")]);
  await chooser.setFiles({ name: "lunch.png", mimeType: "image/png", buffer: PHOTO });
  return { tab, upload: await upload.promise };
}

test("what two tabs save offline at the same moment is stored once each", async ({ profile, company }) => {
  const [first, second] = [await openTab(profile, "/expenses"), await openTab(profile, "/expenses")];
  const inBoth = (step) => Promise.all([first, second].map(step));
  await inBoth((tab) => press(tab, "Add expense"));
  await first.getByLabel("Amount").fill("1");
  await second.getByLabel("Amount").fill("2");
  await profile.setOffline(true);

  await inBoth((tab) => press(tab, "Save draft"));
  await inBoth((tab) => shown(tab, "Pending sync").first().waitFor());
  await profile.setOffline(false);

  await inBoth((tab) => shown(tab, "Pending sync").first().waitFor({ state: "hidden" }));
  const stored = await company.employee.send("{ recentExpenses { amount } }");
  expect(stored.map(({ amount }) => amount).sort()).toEqual([1_00, 2_00]);
});

test("a tab that is closed in mid-upload leaves its photo to the other", async ({ profile, company: { employee } }) => {
  const expense = await anExpense(employee);
  const uploading = await aTabInMidUpload(profile, expense);
  const other = await openTab(profile, "/sync");
  await shown(other, "Pending sync").waitFor();

  await uploading.tab.close();

  await untilAllIsSent(other);
  expect((await readExpense(employee, expense, "receipts { id }")).receipts).toHaveLength(1);
});

test("a photo that one tab removes while the other uploads it is not kept", async ({
  profile,
  company: { employee },
}) => {
  const expense = await anExpense(employee);
  const { upload } = await aTabInMidUpload(profile, expense);
  const other = await openTab(profile, `/expense/${expense.id}`);

  await press(other, "Remove receipt 1");
  await press(other, "Remove");
  await shown(other, "Receipt 1").waitFor({ state: "hidden" });
  const removal = profile.waitForEvent("response", (reply) => reply.request().postData()?.includes("RemoveReceipt"));
  await upload.continue();

  await removal;
  expect(await readExpense(employee, expense, "receipts { id }")).toEqual({ receipts: [] });
});
