import { refusalOf } from "@hr/testing/api-user";
import { importFile } from "@hr/testing/imports";
import { aProject } from "@hr/testing/organisation";
import { aTask } from "@hr/testing/projects";
import { aTimeEntry, timesheetOf } from "@hr/testing/timesheets";
import { anApprovedTrip } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const COPY_LAST_WEEK = `mutation { copyLastWeek(weekStart: "2027-03-08") }`;

test("someone who is not a member cannot book hours", async ({ company: { hr, employee, colleague } }) => {
  const projectId = await aProject(hr, { memberIds: [colleague.id] });

  expect(await refusalOf(aTimeEntry(employee, { projectId }))).toMatchObject({
    code: "NOT_A_PROJECT_MEMBER",
    field: "project",
  });
});

test("a former member can shorten their hours but not add to them", async ({
  company: { hr, employee, colleague },
}) => {
  const projectId = await aProject(hr);
  const { id, revision } = await aTimeEntry(employee, { projectId, minutes: 120 });
  await aProject(hr, { id: projectId, memberIds: [colleague.id] });
  const edit = (minutes) => aTimeEntry(employee, { id, projectId, editedFrom: revision, minutes });

  expect((await refusalOf(edit(180))).code).toBe("NOT_A_PROJECT_MEMBER");
  await edit(60);

  expect((await timesheetOf(employee)).entries).toMatchObject([{ minutes: 60 }]);
});

test("only members can import hours", async ({ company: { hr, employee, colleague } }) => {
  await aProject(hr, { memberIds: [colleague.id] });
  const file = "Date,Project,Hours\n2027-03-01,Apollo,8";

  expect((await importFile(employee, "importHours", file)).problems).toMatchObject([
    { code: "IMPORTED_PROJECT_FOR_OTHERS" },
  ]);
  expect((await importFile(colleague, "importHours", file)).status).toBe("applied");
});

test("a project's lead can import hours without being a member", async ({ company: { hr, employee, colleague } }) => {
  await aProject(hr, { leadId: employee.id, memberIds: [colleague.id] });

  const report = await importFile(employee, "importHours", "Date,Project,Hours\n2027-03-01,Apollo,8");

  expect(report.status).toBe("applied");
});

test("a trip's hours do not take a project of other people", async ({ company }) => {
  const projectId = await aProject(company.hr, { memberIds: [company.colleague.id] });

  await aTimeEntry(company.employee, { tripId: await anApprovedTrip(company, { projectId }) });

  expect((await timesheetOf(company.employee)).entries).toMatchObject([{ projectName: null }]);
});

test("hours cannot name another project's task", async ({ company: { hr, employee } }) => {
  const { taskId } = await aTask(hr);
  const projectId = await aProject(hr, { code: "GEM", name: "Gemini" });

  expect(await refusalOf(aTimeEntry(employee, { projectId, taskId }))).toMatchObject({
    code: "HOURS_ON_ARCHIVED_TASK",
    field: "task",
  });
});

test("an archived task keeps its hours and takes no new ones", async ({ company: { hr, employee } }) => {
  const task = await aTask(hr);
  const { id, revision } = await aTimeEntry(employee, task);
  await aProject(hr, { id: task.projectId, tasks: [] });

  await aTimeEntry(employee, { ...task, id, editedFrom: revision, minutes: 60 });

  expect((await refusalOf(aTimeEntry(employee, task))).code).toBe("HOURS_ON_ARCHIVED_TASK");
  expect((await timesheetOf(employee)).entries).toMatchObject([{ taskName: "Design", minutes: 60 }]);
});

test("an edit that says nothing of tasks keeps the task", async ({ company: { hr, employee } }) => {
  const { id, revision, projectId } = await aTimeEntry(employee, await aTask(hr));

  await aTimeEntry(employee, { id, projectId, editedFrom: revision, minutes: 60 });

  expect((await timesheetOf(employee)).entries).toMatchObject([{ taskName: "Design", minutes: 60 }]);
});

test("hours that move to another project lose their task", async ({ company: { hr, employee } }) => {
  const { id, revision } = await aTimeEntry(employee, await aTask(hr));
  const projectId = await aProject(hr, { code: "GEM", name: "Gemini" });

  await aTimeEntry(employee, { id, projectId, editedFrom: revision });

  expect((await timesheetOf(employee)).entries).toMatchObject([{ projectName: "Gemini", taskName: null }]);
});

test("copying last week keeps a task, unless it is archived", async ({ company: { hr, employee } }) => {
  await aTimeEntry(employee, await aTask(hr));
  const { projectId } = await aTimeEntry(employee, await aTask(hr, { code: "GEM", name: "Gemini" }));
  await aProject(hr, { id: projectId, code: "GEM", name: "Gemini", tasks: [] });

  await employee.send(COPY_LAST_WEEK);

  expect((await timesheetOf(employee, "2027-03-08")).entries).toMatchObject([
    { projectName: "Apollo", taskName: "Design" },
    { projectName: "Gemini", taskName: null },
  ]);
});

test("copying last week leaves out a project that the person has left", async ({
  company: { hr, employee, colleague },
}) => {
  const { projectId } = await aTimeEntry(employee, { projectId: await aProject(hr) });
  await aProject(hr, { id: projectId, memberIds: [colleague.id] });

  expect((await refusalOf(employee.send(COPY_LAST_WEEK))).code).toBe("NOTHING_TO_COPY");
});
