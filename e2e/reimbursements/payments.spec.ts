import { readFile } from "node:fs/promises";
import { CHANGE_ROLE } from "@hr/testing/people";
import { aBankAccount, anOpenRun, approvedExpenses, savePayer } from "@hr/testing/reimbursements";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../web-app.ts";

test("HR confirms an IBAN that a colleague entered, starts a run and downloads the bank's file", async ({ page }) => {
  const company = await server.aCompany();
  await savePayer(company.hr);
  await approvedExpenses(company, { amount: 99_70 });
  await company.hr.send(CHANGE_ROLE, { id: company.colleague.id, role: "hr" });
  await aBankAccount(company.colleague, { memberId: company.employee.id });
  await signIn(page, company.hr, "/new-payment-run");

  await press(page, /Emma Employee/);
  await press(page, "Confirm account");
  await press(page, "Yes, it is");
  await press(page, "Start run");
  const download = page.waitForEvent("download");
  await press(page, "SEPA file");

  expect(await readFile(await (await download).path(), "utf8")).toContain('<InstdAmt Ccy="EUR">99.70</InstdAmt>');
});

test("HR marks a run as paid", async ({ page }) => {
  const company = await server.aCompany();
  await signIn(page, company.hr, `/payments/${await anOpenRun(company)}`);

  await press(page, "Mark as paid");
  await press(page, "Confirm");

  await expect(shown(page, "Paid")).toBeVisible();
});
