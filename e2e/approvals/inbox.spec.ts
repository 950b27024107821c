import { roundsOf, waitingFor } from "@hr/testing/approvals";
import { anExpense, submitExpense } from "@hr/testing/expenses";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

const MONDAY = "2026-03-02";

test("a manager approves one request, and rejects the next with a comment", async ({ page }) => {
  const { employee, manager } = await server.aCompany();
  await signIn(page, manager, "/inbox");
  await expect(shown(page, "Nothing is waiting for you")).toBeVisible();
  const week = await aSubmittedWeek(employee, MONDAY);
  const report = await submitExpense(employee, await anExpense(employee, { date: MONDAY }));

  await press(page, "Approve");
  await expect(page.getByRole("button", { name: /Emma Employee Timesheet/ })).toBeHidden();
  await press(page, "Reject");
  await textField(page, "Comment").fill("This was a private lunch.");
  await press(page, "Reject request");

  await expect(shown(page, "Nothing is waiting for you")).toBeVisible();
  expect(await roundsOf(employee, week)).toMatchObject([{ status: "approved" }]);
  expect(await roundsOf(employee, report)).toMatchObject([{ steps: [{ comment: "This was a private lunch." }] }]);
});

test("HR reassigns a request that waits for someone else", async ({ page }) => {
  const { hr, employee } = await server.aCompany();
  await aSubmittedWeek(employee, MONDAY);
  await signIn(page, hr, "/inbox");
  await page.getByRole("radio", { name: "For others" }).click();

  await press(page, "Reassign");
  await choose(page, "New approver", "Otto Other");
  await press(page, "Reassign step");

  // In the list, and in the request beside it.
  await expect(shown(page, "Waiting for Otto Other")).toHaveCount(2);
});

test("a manager names a delegate, who gets what was waiting", async ({ page }) => {
  const { manager, employee, colleague } = await server.aCompany();
  const week = await aSubmittedWeek(employee, MONDAY);
  await signIn(page, manager, "/inbox/settings");

  await press(page, "Name a delegate");
  await choose(page, "Delegate", "Carlo Colleague");
  await press(page, "Save");

  await expect(page.getByRole("button", { name: "End the delegation to Carlo Colleague" })).toBeVisible();
  expect(await waitingFor(colleague)).toEqual([week]);
});
