import { anExpense, submitExpense } from "@hr/testing/expenses";
import { aReceipt, PHOTO } from "@hr/testing/receipts";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn, textField } from "../web-app.ts";

test("picked expenses are submitted as one report", async ({ page }) => {
  const { employee } = await server.aCompany();
  await anExpense(employee, { merchant: "Trattoria", amount: 61_20 });
  await anExpense(employee, { merchant: "Radiotaxi", amount: 38_50 });
  await anExpense(employee, { merchant: "Cinema", amount: 9_00 });
  await signIn(page, employee, "/expenses");

  await press(page, "Submit together");
  await page.getByRole("checkbox", { name: "Cinema" }).click();
  await press(page, "Review");
  await press(page, "Submit");

  await expect(shown(page, "Waiting for Mara Manager")).toBeVisible();
  await expect(shown(page, "€99.70").first()).toBeVisible();
});

test("HR amends an expense and its receipt from the request, and the originals stay in view", async ({ page }) => {
  const { hr, employee } = await server.aCompany();
  const expense = await anExpense(employee, { merchant: "Trattoria", amount: 81_40 });
  await aReceipt(employee, expense);
  await signIn(page, hr, `/requests/expense/${await submitExpense(employee, expense)}`);
  page.on("filechooser", (chooser) => chooser.setFiles({ name: "sharp.png", mimeType: "image/png", buffer: PHOTO }));

  await press(page, "Amend");
  await textField(page, "Reason for the amendment").fill("Two digits were swapped.");
  await textField(page, "Amount").fill("18.40");
  await press(page, "Replace");
  await expect(shown(page, "sharp.png")).toBeVisible();
  await press(page, "Save amendment");
  await press(page, /Trattoria.*€18\.40/);

  await expect(shown(page, "€81.40 → €18.40")).toBeVisible();
  await expect(page.getByRole("button", { name: "Original receipt" })).toBeVisible();
});
