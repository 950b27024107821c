import { readFile } from "node:fs/promises";
import { aPunch, daysAgo } from "@hr/testing/attendance";
import { changePayCodes, closeMonth, LET_CONSULTANT_KEEP_CODES } from "@hr/testing/payroll";
import { aPattern, changeTerms, invite } from "@hr/testing/people";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

const DAY = daysAgo(3);

/** Only the employee has any time in the month. */
async function aClosedCompany(name: string) {
  const company = await server.aCompany({ name });
  const { hr, manager, otherManager, colleague, employee } = company;
  for (const person of [hr, manager, otherManager, colleague]) await changeTerms(hr, person, { pattern: aPattern() });
  await aPunch(employee, "in", `${DAY}T09:00:00Z`);
  await closeMonth(hr, DAY.slice(0, 7));
  return company;
}

test("a consultant makes a layout, fills in what it needs, and downloads every client at once", async ({ page }) => {
  const { hr, consultant } = await aClosedCompany("Acme");
  const zenith = await aClosedCompany("Zenith");
  await invite(zenith.hr, { email: consultant.email, role: "payroll" });
  await changePayCodes(zenith.hr, { ordinary: "ORD" });
  await hr.send(LET_CONSULTANT_KEEP_CODES);
  await signIn(page, consultant);
  await press(page, /^Acme/);

  await press(page, "Other files");
  await press(page, "Add a layout of your own");
  await textField(page, "Name of the layout").fill("Studio");
  await press(page, "Add a column");
  await choose(page, "Content", "Name");
  await press(page, "Done");
  await expect(shown(page, /;01;0,00;Emma Employee/)).toBeVisible();
  await press(page, "Save");
  await page.getByRole("radio", { name: "Studio" }).click();
  await press(page, "Make Studio my usual file here");

  await press(page, /^Emma Employee.*Payroll number/);
  await press(page, "Copy another client's codes");
  await page.getByRole("radio", { name: "Zenith" }).click();
  await expect(shown(page, /^The codes are filled in/)).toBeVisible();
  await textField(page, "Emma Employee").fill("007");
  await press(page, "Save");
  await expect(shown(page, "Nothing is missing for this file")).toBeVisible();

  await press(page, "Clients");
  const download = page.waitForEvent("download");
  await press(page, "Download 2 clients");

  // The archive is not compressed.
  const zip = await readFile(await (await download).path(), "utf8");
  expect(zip).toMatch(/007;[\d/]+;ORD;0,00;Emma Employee/);
  expect(zip).toContain("Emma Employee,Milan");
});
