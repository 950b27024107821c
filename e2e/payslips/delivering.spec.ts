import { readFile } from "node:fs/promises";
import { EMMA_CODE, OTHER_CODE, payslipsSaying, setUpPayslips } from "@hr/testing/payslips";
import { readPdf } from "@hr/testing/pdf-files";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

test("HR uploads the month's PDF, settles what is in doubt, and publishes it", async ({ page }) => {
  const company = await server.aCompany();
  await setUpPayslips(company);
  const buffer = Buffer.from(await payslipsSaying(EMMA_CODE, "Continued", OTHER_CODE));
  await signIn(page, company.hr, "/payslips");
  await expect(shown(page, "No payslips yet")).toBeVisible();

  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Upload PDF")]);
  await chooser.setFiles({ name: "payslips.pdf", mimeType: "application/pdf", buffer });
  await press(page, "Show preview");
  await expect(shown(page, /2 pages go to nobody/)).toBeVisible();

  await page.getByText(/^Without pages/).click();
  await press(page, /^Mara Manager/);
  await textField(page, "Codice fiscale").fill(OTHER_CODE);
  await press(page, "Save");
  await press(page, "Split again");

  await page.getByText("Pages to check (1)").click();
  await press(page, /Names nobody/);
  await choose(page, "Give it to", "Emma Employee");
  await press(page, "Save");
  await expect(shown(page, /which pages\. 3 people get nothing/)).toBeVisible();
  await press(page, "Publish");
  await press(page, "Publish now");
  await expect(shown(page, "0 of 2")).toBeVisible();

  await page.getByText("Recipients (2)").click();
  await press(page, /^Emma Employee/);
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Open their file")]);
  expect(await readPdf(await readFile(await download.path()))).toMatchObject([
    { lines: [EMMA_CODE] },
    { lines: ["Continued"] },
  ]);
});
