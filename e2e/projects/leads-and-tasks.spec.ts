import { approve, aWorkflow } from "@hr/testing/approvals";
import { aProject } from "@hr/testing/organisation";
import { aTimeEntry, SUBMIT_WEEK, timesheetOf } from "@hr/testing/timesheets";
import { expect, test } from "@playwright/test";
import { choose, press, server, shown, signIn, textField } from "../web-app.ts";

const MONDAY = "2026-10-12";

test("a project is set up with a task, and a timer on it shows on Home", async ({ page }) => {
  const { hr } = await server.aCompany();
  await signIn(page, hr, "/settings/projects");
  await press(page, "Add project");
  await textField(page, "Code").fill("APO");
  await textField(page, "Name").fill("Apollo");
  await choose(page, "Project lead", "Emma Employee");
  await press(page, "Members: Everyone");
  await page.getByRole("checkbox", { name: "Hanna Human" }).click();
  await press(page, "Done");
  await page.getByRole("radio", { name: "Hours" }).click();
  await textField(page, "Budget in hours").fill("120");
  await press(page, "Add task");
  await textField(page, "Task 1").fill("Design");
  await press(page, "Save");
  await expect(shown(page, "APO")).toBeVisible();

  await page.goto(`${server.url}/timesheet`);
  await press(page, "Start a timer");
  await choose(page, "Project", "Apollo");
  await choose(page, "Task", "Design");
  await press(page, "Start");
  await expect(shown(page, /Design.*Running since/)).toBeVisible();
  await press(page, "Home");

  await expect(shown(page, "Timer running")).toBeVisible();
});

test("a lead approves their project's hours and sees no others", async ({ page }) => {
  const { hr, employee, colleague } = await server.aCompany();
  await aWorkflow(hr, "timesheet", [{ kind: "lead" }]);
  await aTimeEntry(employee, {
    date: MONDAY,
    minutes: 120,
    note: "Wireframes",
    projectId: await aProject(hr, { leadId: colleague.id }),
  });
  await aTimeEntry(employee, {
    date: MONDAY,
    minutes: 300,
    projectId: await aProject(hr, { code: "GEM", name: "Gemini" }),
  });
  const week = await employee.send(SUBMIT_WEEK, { weekStart: MONDAY });
  await signIn(page, colleague, "/inbox");

  await expect(shown(page, /Wireframes/)).toBeVisible();
  await expect(shown(page, /Gemini|[57] h/)).toHaveCount(0);
  await press(page, "Approve");

  await expect(shown(page, "You approved Emma Employee's request")).toBeVisible();
  await approve(hr, week);
  expect((await timesheetOf(employee, MONDAY)).status).toBe("approved");
});
