import { invite } from "@hr/testing/people";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn, textField } from "../web-app.ts";

test("someone deletes their account and is back at sign-in", async ({ page }) => {
  const { employee } = await server.aCompany();
  await signIn(page, employee, "/profile");

  await press(page, "Delete my account");
  await textField(page, "Type your e-mail to confirm").fill(employee.email);
  await press(page, "Delete account");

  await expect(shown(page, "Your account is deleted")).toBeVisible();
  await expect(page.getByLabel("Work e-mail")).toBeVisible();
});

test("an e-mailed link leads through sign-in into its own organisation", async ({ page }) => {
  const [{ employee }, beta] = await Promise.all([server.aCompany(), server.aCompany({ name: "Beta" })]);
  const idAtBeta = await invite(beta.hr, { email: employee.email });

  await signIn(page, employee, `/devices#member=${idAtBeta}`);

  await expect(shown(page, "This device")).toBeVisible();
  await expect(shown(page, "Beta")).toBeVisible();
});

test("a reload keeps the code step and the page that was asked for", async ({ page }) => {
  const { employee } = await server.aCompany();
  await page.goto(`${server.url}/profile`);
  await textField(page, "Work e-mail").fill(employee.email);
  await press(page, "E-mail me a code");
  await expect(page.getByLabel("Six-digit code")).toBeVisible();

  await page.reload();
  await textField(page, "Six-digit code").fill(await server.lastCodeTo(employee.email));
  await press(page, "Sign in");

  await expect(shown(page, "Hours a week")).toBeVisible();
});
