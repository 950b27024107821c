import { readFile } from "node:fs/promises";
import { aReportOfThree } from "@hr/testing/expense-export";
import { readPdf } from "@hr/testing/pdf-files";
import { expect, test } from "@playwright/test";
import { readSheet } from "read-excel-file/node";
import { press, server, shown, signIn } from "../../web-app.ts";

async function download(page, button: string) {
  const [file] = await Promise.all([page.waitForEvent("download"), press(page, button)]);
  return readFile(await file.path());
}

test("the PDF and the Excel file of a report list its three lines, with the total on the screen", async ({ page }) => {
  const company = await server.aCompany();
  await signIn(page, company.employee, `/expense-reports/${await aReportOfThree(company)}`);

  const [{ lines }] = await readPdf(await download(page, "Export PDF"));
  const [headings, ...rows] = await readSheet(await download(page, "Export Excel"));

  await expect(shown(page, "€27.15").first()).toBeVisible();
  expect(lines.filter((line) => line.endsWith("US$10.05 €9.05"))).toHaveLength(3);
  expect(lines).toContain("Total €27.15");
  expect(rows.map((row) => row[headings.indexOf("Total (EUR)")])).toEqual([9.05, 9.05, 9.05, 27.15]);
});
