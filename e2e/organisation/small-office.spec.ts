import { anExpense, aSubmittedReport, readExpense, submitExpense } from "@hr/testing/expenses";
import { aPdfSaying } from "@hr/testing/pdf-files";
import { aReceipt, PHOTO } from "@hr/testing/receipts";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../web-app.ts";

test("an office keeps only leave and expenses, and its manager reviews by keyboard", async ({ page, browser }) => {
  const { hr, manager, employee } = await server.aCompany();
  const phone = await browser.newPage({ viewport: { width: 390, height: 844 } });
  await signIn(phone, employee);

  await test.step("an open app loses what HR switches off", async () => {
    const desk = await browser.newPage();
    await signIn(desk, hr, "/settings/areas");
    await expect(phone.getByRole("button", { name: "Clock in" })).toBeVisible();

    for (const name of [/^Clocking/, /^Shifts/, /^Timesheets/, /^Trips/, /^Recharge/]) {
      await desk.getByRole("checkbox", { name }).click();
    }
    await press(desk, "Save");
    await press(desk, "Stop clocking");

    await expect(phone.getByRole("tab")).toHaveText(["Home", "Expenses", "Leave", "More"]);
    await expect(phone.getByText(/clock|timesheet|trip/i)).toHaveCount(0);
    await press(desk, "Settings");
    await expect(shown(desk, "Expense policies")).toBeVisible();
    await expect(shown(desk, /clock|timesheet|trip|shift|project|customer|recharge|budget/i)).toHaveCount(0);
  });

  await test.step("the manager skips a request, sends a line of the next back, and returns to approve the first", async () => {
    const lunch = await anExpense(employee, { date: "2026-03-02", merchant: "Bar Sport" });
    const hotel = await anExpense(employee, { date: "2026-03-03", merchant: "Hotel Roma" });
    const dinner = await anExpense(employee, { date: "2026-03-04", merchant: "Osteria" });
    await aReceipt(employee, hotel, await (await aPdfSaying("Hotel Roma", "Total 18.40")).save());
    await aReceipt(employee, dinner, PHOTO);
    await submitExpense(employee, lunch);
    await aSubmittedReport(employee, [hotel, dinner]);
    await signIn(page, manager, "/inbox");
    await expect(shown(page, "1 expense")).toBeVisible();

    await page.keyboard.press("ArrowDown");
    await expect(shown(page, "2 expenses")).toBeVisible();
    await page.keyboard.press("ArrowRight");
    await expect(shown(page, "Page 1 of 2")).toBeVisible();
    await page.keyboard.press("ArrowRight");
    await page.keyboard.press("Delete");
    await page.keyboard.press("ArrowRight");
    await expect(page.getByRole("button", { name: "Send back 1, approve the rest" })).toBeEnabled();
    await page.keyboard.press("Control+Enter");
    await page.getByLabel("Comment").pressSequentially("This was private.");
    await page.keyboard.press("Control+Enter");
    await expect(page.getByRole("button", { name: "Approve", exact: true })).toBeEnabled();
    await page.keyboard.press("Control+Enter");

    await expect(shown(page, "Nothing is waiting for you")).toBeVisible();
    const lines = await Promise.all([lunch, hotel, dinner].map((line) => readExpense(employee, line, "status")));
    expect(lines.map(({ status }) => status)).toEqual(["approved", "approved", "rejected"]);
  });

  await test.step("the count of notices on More does not widen the page", async () => {
    await expect(phone.getByRole("tab").last()).toContainText("3");
    expect(await phone.evaluate("document.documentElement.scrollWidth")).toBe(390);
  });
});
