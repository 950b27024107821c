import { aMileageRate } from "@hr/testing/expenses";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../../web-app.ts";

async function chooseDollars(page) {
  await press(page, /^Currency: /);
  const picker = page.getByRole("dialog").last();
  await picker.getByRole("searchbox").fill("USD");
  await picker.getByRole("radio", { name: "USD" }).click();
}

test("120 km there and back at 0.40 come to 96.00", async ({ page }) => {
  const { hr, employee } = await server.aCompany();
  await aMileageRate(hr, { perKm: "0.40" });
  await signIn(page, employee, "/expenses");

  await press(page, "Add expense");
  await page.getByRole("radio", { name: "Mileage" }).click();
  await textField(page, "From", { exact: true }).fill("Milan");
  await textField(page, "To", { exact: true }).fill("Parma");
  await textField(page, "Km, one way").fill("120");
  await page.getByRole("switch", { name: "Round trip" }).check();

  await expect(shown(page, "€96.00")).toBeVisible();
  await press(page, "Submit");
  await expect(page.getByRole("button", { name: /Milan – Parma.*Submitted.*€96\.00/ })).toBeVisible();
});

test("50 dollars at 0.92 come to 46.00", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/settings/currency-rates");
  await press(page, "Add rate");
  await chooseDollars(page);
  await textField(page, "Value of one unit, in EUR").fill("0.92");
  await press(page, "Save");
  await expect(shown(page, "0.92 EUR")).toBeVisible();

  await press(page, "Expenses");
  await press(page, "Add expense");
  await textField(page, "Amount").fill("50");
  await chooseDollars(page);

  await expect(shown(page, "€46.00")).toBeVisible();
  await press(page, "Save draft");
  await expect(page.getByRole("button", { name: /Meals.*Draft.*€46\.00/ })).toBeVisible();
});

test("30.00 cannot be submitted without a receipt where one is required above 25.00", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/settings/expense-policies");
  await press(page, "Add policy");
  await choose(page, "Category", "Meals");
  await textField(page, "Receipt required above").fill("25");
  await press(page, "Save");
  await expect(shown(page, "Everyone · Meals")).toBeVisible();

  await press(page, "Expenses");
  await press(page, "Add expense");
  await textField(page, "Amount").fill("30");
  await press(page, "Submit");

  await expect(shown(page, "A receipt is required above €25.00. Add one to submit.")).toBeVisible();
  expect(await hr.send("{ recentExpenses { status } }")).toEqual([{ status: "draft" }]);
});
