import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

test("leave requested in Toronto is the same day in Kolkata", async ({ browser }) => {
  const { employee, manager } = await server.aCompany();
  const toronto = await browser.newPage({ timezoneId: "America/Toronto" });
  const kolkata = await browser.newPage({ timezoneId: "Asia/Kolkata" });
  await signIn(toronto, employee, "/leave/new?date=2027-02-15");
  await press(toronto, "Send request");
  await expect(shown(toronto, "Send request")).toBeHidden();

  await toronto.goto(`${server.url}/leave`);
  await signIn(kolkata, manager, `/leave/people/${employee.id}`);

  for (const page of [toronto, kolkata]) {
    await expect(page.getByRole("button", { name: /Mon 15 Feb 2027 1 day/ })).toBeVisible();
    await page.close();
  }
});

test("an adjustment by HR changes the balance and shows in its ledger", async ({ page }) => {
  const { hr, employee } = await server.aCompany();
  await signIn(page, hr, `/leave/people/${employee.id}`);
  await press(page, /Annual leave/);

  await press(page, "Adjust");
  await page.getByRole("textbox", { name: "Days" }).fill("1,5");
  await textField(page, "Reason").fill("Worked on a holiday");
  await press(page, "Save");

  await expect(shown(page, /· Worked on a holiday/)).toBeVisible();
  await expect(shown(page, "left of 27.5 days")).toBeVisible();
});

test("HR adds a category that is earned month by month", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/settings/absence-categories");

  await press(page, "Add category");
  await textField(page, "Name").fill("Study leave");
  await page.getByLabel("Deducts from a balance").click();
  await choose(page, "How it is given", "Earned month by month");
  await textField(page, "Days a year").fill("6");
  await press(page, "Save");

  await expect(shown(page, "6 days a year · Earned month by month")).toBeVisible();
});

test("HR answers what a file of balances leaves in doubt, and sees the result before importing", async ({ page }) => {
  const { hr, employee } = await server.aCompany();
  const buffer = Buffer.from(`E-mail;Causale;Residuo\n${employee.email};FE;12\n${employee.email};ROL;3.30`);
  await signIn(page, hr, "/leave/opening-balances");
  page.on("filechooser", (chooser) => chooser.setFiles({ name: "saldi.csv", mimeType: "text/csv", buffer }));

  await press(page, /^Choose/);
  await page.getByRole("radio", { name: /What is left for the whole year/ }).click();
  await page.getByRole("radio", { name: /3 h 30 min/ }).click();

  await expect(shown(page, "Balance today: 12")).toBeVisible();
  await expect(shown(page, "Balance today: 3 h 30 min")).toBeVisible();
  await press(page, "Import");
  await expect(shown(page, "saldi.csv is imported.")).toBeVisible();
});
