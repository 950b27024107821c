import { aProject } from "@hr/testing/organisation";
import { anApprovedWeek, aTimeEntry, timesheetOf } from "@hr/testing/timesheets";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

const MONDAY = "2026-10-12";

const cell = (page, project, day) => page.getByRole("textbox", { name: new RegExp(`^${project}, .*${day}`) });

async function storedHours(user) {
  const { entries } = await timesheetOf(user, MONDAY);
  return entries.map(({ date, projectName, minutes }) => `${date} ${projectName} ${minutes / 60}`);
}

test("a week is typed by keyboard, and submitting takes the last cell along", async ({ page }) => {
  const { hr, employee } = await server.aCompany();
  await aTimeEntry(employee, { date: "2026-10-05", projectId: await aProject(hr, { name: "Apollo" }) });
  await aProject(hr, { code: "GEM", name: "Gemini" });
  await signIn(page, employee, `/timesheet?weekStart=${MONDAY}`);
  await press(page, "Add row");
  await choose(page, "Project", "Gemini");
  await press(page, "Add");

  await cell(page, "Apollo", "Monday").click();
  for (const [hours, key] of [
    ["7.5", "Tab"],
    ["6,25", "Enter"],
    ["1:45", "Tab"],
    ["3", "ArrowUp"],
  ]) {
    await page.keyboard.type(hours);
    await page.keyboard.press(key);
  }
  await page.keyboard.type("5");
  await press(page, "Submit week");

  await expect(shown(page, "This week is locked.")).toBeVisible();
  expect(await storedHours(employee)).toEqual([
    "2026-10-12 Apollo 7.5",
    "2026-10-13 Apollo 6.25",
    "2026-10-13 Gemini 1.75",
    "2026-10-14 Gemini 3",
    "2026-10-14 Apollo 5",
  ]);
});

test("a cell with 25 hours keeps them, says why, and holds the week back", async ({ page }) => {
  const { employee } = await server.aCompany();
  await aTimeEntry(employee, { date: MONDAY });
  await signIn(page, employee, `/timesheet?weekStart=${MONDAY}`);

  await cell(page, "No project", "Monday").click();
  await page.keyboard.type("25");
  await press(page, "Submit week");

  await expect(shown(page, "A day holds at most 24 hours.")).toBeVisible();
  await expect(shown(page, /Correct or remove them first/)).toBeVisible();
  await expect(cell(page, "No project", "Monday")).toHaveValue("25");
});

test("what is typed in the grid stays where it was typed", async ({ page }) => {
  const { employee } = await server.aCompany();
  await aTimeEntry(employee, { date: MONDAY, minutes: 180 });
  await aTimeEntry(employee, { date: MONDAY, minutes: 240 });
  await signIn(page, employee, `/timesheet?weekStart=${MONDAY}`);
  const secondRow = (day) => cell(page, "No project", day).nth(1);

  await test.step("an arrow ends a number", async () => {
    await secondRow("Saturday").click();
    for (const key of ["1", "ArrowRight", "2", "ArrowRight"]) await page.keyboard.press(key);
    await expect
      .poll(async () => (await storedHours(employee)).slice(2))
      .toEqual(["2026-10-17 null 1", "2026-10-18 null 2"]);
  });

  await test.step("hours stay in their row", async () => {
    await expect(secondRow("Saturday")).toHaveValue("1");
  });

  await test.step("at the grid's edge the next digits start a new number", async () => {
    await page.keyboard.type("25");
    await expect(secondRow("Sunday")).toHaveValue("25");
  });

  await test.step("leaving the week asks about hours that were refused", async () => {
    await press(page, "Next week");
    await press(page, "Cancel");
    await expect(secondRow("Sunday")).toHaveValue("25");
  });
});

test("emptying a cell removes its entry", async ({ page }) => {
  const { employee } = await server.aCompany();
  await aTimeEntry(employee, { date: MONDAY });
  await signIn(page, employee, `/timesheet?weekStart=${MONDAY}`);

  await cell(page, "No project", "Monday").clear();
  await page.keyboard.press("Enter");

  await expect.poll(() => storedHours(employee)).toEqual([]);
});

test("HR imports a file, matching its unknown project on the way", async ({ page }) => {
  const { hr, employee } = await server.aCompany();
  await aProject(hr, { name: "Apollo" });
  await signIn(page, hr, "/timesheet/import-file");
  const buffer = Buffer.from(`Email,Project,Start date,Duration\n${employee.email},Moon,10/12/2026,03:30:00`);

  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Choose a file")]);
  await chooser.setFiles({ name: "hours.csv", mimeType: "text/csv", buffer });
  await page.getByRole("radio", { name: "The month comes first" }).click();
  await press(page, /Moon/);
  await choose(page, "Project", "Apollo");
  await press(page, "Save");
  await press(page, "Import");

  await expect.poll(() => storedHours(employee)).toEqual(["2026-10-12 Apollo 3.5"]);
});

test("HR returns an approved week to draft with a reason", async ({ page }) => {
  const company = await server.aCompany();
  await anApprovedWeek(company, MONDAY);
  await signIn(page, company.hr, `/team/timesheets?weekStart=${MONDAY}`);

  await press(page, /Emma Employee/);
  await press(page, "Return to draft");
  await textField(page, "Reason").fill("Monday belongs to Gemini.");
  await press(page, "Return week");

  await expect(shown(page, "HR returned this week")).toBeVisible();
});
