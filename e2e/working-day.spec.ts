// One organisation, from empty to its payroll file, through the screens alone.
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { PHOTO } from "@hr/testing/receipts";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "./web-app.ts";

const DOMAIN = `${randomUUID()}.example`;
const [FOUNDER, MANAGER, EMPLOYEE, CONSULTANT] = ["Anna", "Marta", "Enzo", "Pietro"].map((name) => ({
  name,
  email: `${name.toLowerCase()}@${DOMAIN}`,
}));

const MINUTE = 60_000;
const timeInRome = new Intl.DateTimeFormat("en-GB", { timeZone: "Europe/Rome", timeStyle: "short" });
const monthInRome = new Intl.DateTimeFormat("en-CA", { timeZone: "Europe/Rome", year: "numeric", month: "2-digit" });

async function searchAndChoose(page, label: string, option: string) {
  await press(page, new RegExp(`^${label}: `));
  const picker = page.getByRole("dialog", { name: label });
  await picker.getByRole("searchbox").fill(option);
  await picker.getByRole("radio", { name: option }).first().click();
}

async function createOrganisation(page) {
  await press(page, "Create an organisation");
  await textField(page, "Your name").fill(FOUNDER.name);
  await textField(page, "Organisation name").fill("Officina");
  await searchAndChoose(page, "Country", "Italy");
  await searchAndChoose(page, "Accounting currency", "Euro");
  // With fixed times, the two minutes that are clocked below would not count at lunchtime.
  await page.getByRole("radio", { name: "Any 8 hours" }).click();
  for (const name of [/^Clocking/, /^Timesheets/, /^Trips/, /^Recharge/])
    await page.getByRole("checkbox", { name }).click();
  await textField(page, "City").fill("Torino");
  await press(page, "Create organisation");
}

async function invite(page, { name, email }, choices: Record<string, string>) {
  await press(page, "Invite someone");
  const [givenName, surname = ""] = name.split(" ");
  await textField(page, "Given name").fill(givenName);
  await textField(page, "Surname").fill(surname);
  await textField(page, "E-mail").fill(email);
  for (const [label, option] of Object.entries(choices)) await choose(page, label, option);
  await press(page, "Send invitation");
}

test("a new organisation goes through a working day, up to its payroll file", async ({ page: founder, browser }) => {
  test.slow();
  const employee = await browser.newPage({ serviceWorkers: "allow" });
  const manager = await browser.newPage();
  const consultant = await browser.newPage();
  let clockedInAt;

  await test.step("a founder sets up an organisation and invites a manager, an employee and a consultant", async () => {
    await signIn(founder, FOUNDER);
    await createOrganisation(founder);

    await press(founder, /^Set your password/);
    await founder.getByLabel("New password").fill("a long enough password");
    await press(founder, "Save");

    await press(founder, /^Add a project/);
    await press(founder, "Add project");
    await founder.getByLabel("Code", { exact: true }).fill("APO");
    await founder.getByLabel("Name", { exact: true }).fill("Apollo");
    await press(founder, "Save");
    await expect(shown(founder, "Apollo")).toBeVisible();
    await press(founder, "Home");

    await press(founder, /^Add your people/);
    await invite(founder, MANAGER, { Role: "Manager" });
    await invite(founder, EMPLOYEE, { Manager: "Marta" });
    await invite(founder, CONSULTANT, { Role: "Payroll consultant" });

    await expect(founder.getByRole("button", { name: /Enzo Employee Marta/ })).toBeVisible();
    await expect(founder.getByRole("button", { name: /Pietro Payroll consultant/ })).toBeVisible();
  });

  await test.step("the employee's offline punch survives a restart, and is recorded at the time of the tap", async () => {
    await signIn(employee, EMPLOYEE);
    await employee.evaluate(() => navigator.serviceWorker.ready.then(() => true));
    // The server trusts a device whose clock is under five minutes off, so the shift needs no waiting.
    clockedInAt = Date.now() - 3 * MINUTE;
    const clockedOutAt = clockedInAt + 2 * MINUTE;
    await employee.clock.setFixedTime(clockedInAt);
    await press(employee, "Clock in");
    await employee.getByRole("link", { name: "Today's clocks" }).click();
    await expect(shown(employee, "Recorded")).toBeVisible();

    await employee.context().setOffline(true);
    await employee.clock.setFixedTime(clockedOutAt);
    await press(employee, "Clock out");
    await expect(shown(employee, "Pending sync")).toBeVisible();
    await employee.clock.setSystemTime(Date.now());
    await employee.reload();
    await employee.context().setOffline(false);

    await expect(shown(employee, "Recorded")).toHaveCount(2);
    await expect(shown(employee, timeInRome.format(clockedOutAt)).first()).toBeVisible();
  });

  await test.step("the employee submits a week, and an expense with a photo of its receipt", async () => {
    await signIn(manager, MANAGER, "/inbox");
    // On a day off, the two minutes wait there as extra time.
    await expect(shown(manager, /^Nothing (else )?is waiting for you$/)).toBeVisible();

    await press(employee, "Timesheet");
    await press(employee, "Add row");
    await choose(employee, "Project", "Apollo");
    await press(employee, "Add");
    await employee.getByRole("textbox", { name: /^Apollo, .*Monday/ }).fill("8");
    await press(employee, "Submit week");
    await expect(shown(employee, "Waiting for Marta")).toBeVisible();

    await press(employee, "Expenses");
    await press(employee, "Add expense");
    await employee.getByLabel("Amount").fill("18.40");
    const chooser = employee.waitForEvent("filechooser");
    await press(employee, "Choose files");
    await (await chooser).setFiles({ name: "lunch.png", mimeType: "image/png", buffer: Buffer.from(PHOTO) });
    await expect(employee.getByRole("button", { name: /^Remove receipt/ })).toBeVisible();
    await press(employee, "Submit");

    await expect(employee.getByRole("button", { name: /Submitted.*€18\.40/ })).toBeVisible();
  });

  await test.step("both reach the manager's open inbox, who approves the week and rejects the expense", async () => {
    await expect
      .poll(() => server.mailTo(MANAGER.email))
      .toContainEqual(expect.objectContaining({ subject: "Timesheet from Enzo is waiting for you" }));

    await press(manager, /Enzo Timesheet/);
    await press(manager, "Approve");
    await expect(manager.getByRole("button", { name: /Enzo Timesheet/ })).toBeHidden();
    await press(manager, "Reject");
    await manager.getByLabel("Comment").fill("This was a private lunch.");
    await press(manager, "Reject request");

    await press(employee, "Home");
    await expect(shown(employee, /This was a private lunch\./)).toBeVisible();
    await press(employee, "Timesheet");
    await expect(shown(employee, "Approved by Marta")).toBeVisible();
    await expect(shown(employee, "This week is locked.")).toBeVisible();
  });

  await test.step("the consultant downloads the month's attendance, and has no expense screens", async () => {
    await signIn(consultant, CONSULTANT, `/payroll?month=${monthInRome.format(clockedInAt)}`);

    const download = consultant.waitForEvent("download");
    await press(consultant, "Download CSV");

    expect(await readFile(await (await download).path(), "utf8")).toMatch(/Enzo,Torino,.*,0\.03,2\b/);
    await expect(consultant.getByText(/expense/i)).toHaveCount(0);
  });

  await Promise.all([employee.close(), manager.close(), consultant.close()]);
});
