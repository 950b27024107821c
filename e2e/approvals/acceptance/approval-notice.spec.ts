import { aTimeEntry } from "@hr/testing/timesheets";
import { expect, test } from "@playwright/test";
import { press, server, shown, signIn } from "../../web-app.ts";

test("a submitted week reaches the open inbox and e-mail, and is locked after approval", async ({ page, browser }) => {
  const { employee, manager } = await server.aCompany();
  await aTimeEntry(employee, { date: "2026-03-02" });
  await signIn(page, employee, "/timesheet?weekStart=2026-03-02");
  const inbox = await browser.newPage();
  await signIn(inbox, manager, "/inbox");
  await expect(shown(inbox, "Nothing is waiting for you")).toBeVisible();

  await press(page, "Submit week");
  await press(inbox, /Emma Employee/);
  await press(inbox, "Approve");

  await expect(shown(page, "Approved by Mara Manager")).toBeVisible();
  await expect(shown(page, "This week is locked.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Add hours" })).toBeHidden();
  await expect
    .poll(() => server.mailTo(manager.email))
    .toContainEqual(expect.objectContaining({ subject: "Timesheet from Emma Employee is waiting for you" }));
  await inbox.close();
});
