import { readFile } from "node:fs/promises";
import { someRecentHours } from "@hr/testing/reports";
import { expect, test } from "@playwright/test";
import { readSheet } from "read-excel-file/node";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

test.beforeEach(async ({ page }) => {
  const company = await server.aCompany();
  await someRecentHours(company);
  await signIn(page, company.manager, "/reports");
});

test("a heading sorts the table", async ({ page }) => {
  const topOf = async (name) => (await page.getByRole("button", { name }).boundingBox()).y;

  await press(page, "Sort by Billable");

  await expect.poll(async () => (await topOf(/^Apollo/)) - (await topOf(/^Zeus/))).toBeLessThan(0);
});

test("a figure leads through its records to the timesheet, and Back returns to the same report", async ({ page }) => {
  await choose(page, "Then by", "Person");

  await press(page, /^Emma Employee/);
  await press(page, /Apollo · Survey/);
  await expect(page).toHaveURL(/team\/timesheets/);
  await page.goBack();
  await expect(page).toHaveURL(/reports\/records/);
  await page.goBack();

  await expect(shown(page, "Then by person")).toBeVisible();
});

test("a saved report comes back with its grouping", async ({ page }) => {
  await choose(page, "Group by", "Person");
  await press(page, "Save report");
  await textField(page, "Name").fill("Who worked");
  await press(page, "Save");
  await expect(shown(page, "Who worked")).toBeVisible();

  await page.goto(`${server.url}/reports`);
  await press(page, "Who worked");

  await expect(page.getByRole("img", { name: "Carlo Colleague: 14 h; Emma Employee: 6 h" })).toBeVisible();
});

test("the Excel file has the rows and the total on the screen", async ({ page }) => {
  await expect(page.getByRole("row", { name: /^Total/ })).toContainText("20 h");

  const [file] = await Promise.all([page.waitForEvent("download"), press(page, "Excel")]);

  const [, ...rows] = await readSheet(await readFile(await file.path()));
  expect(rows.map((row) => row.slice(0, 2))).toEqual([
    ["Zeus", 12],
    ["Apollo", 8],
    ["Total", 20],
  ]);
});
