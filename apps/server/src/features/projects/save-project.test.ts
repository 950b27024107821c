import { refusalOf } from "@hr/testing/api-user";
import { aProject } from "@hr/testing/organisation";
import { aTask, projectOf } from "@hr/testing/projects";
import { aTimeEntry } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";

const PROJECTS = `query ($search: String! = "") { projects(search: $search) { items { name } } }`;

test("a project code is taken whatever its letter case", async ({ company: { hr } }) => {
  await aProject(hr, { code: "APO" });

  const refusal = await refusalOf(aProject(hr, { code: "apo" }));

  expect(refusal).toMatchObject({ code: "PROJECT_CODE_TAKEN", field: "code" });
});

test("an archived project is no longer offered", async ({ company: { hr, employee } }) => {
  await aProject(hr, { active: false });

  expect(await employee.send(PROJECTS)).toEqual({ items: [] });
});

test("a percent sign in a search stands for itself", async ({ company: { hr } }) => {
  await aProject(hr, { code: "A", name: "100% recycled" });
  await aProject(hr, { code: "B", name: "1000 trees" });

  expect(await hr.send(PROJECTS, { search: "100%" })).toEqual({ items: [{ name: "100% recycled" }] });
});

test("another organisation's projects are not listed", async ({ server, company }) => {
  await aProject(company.hr);
  const other = await aCompany(server);

  expect(await other.hr.send(PROJECTS)).toEqual({ items: [] });
});

test("a save that leaves out the lead, members, tasks and budget keeps them", async ({
  company: { hr, employee, colleague },
}) => {
  const { projectId } = await aTask(hr, { leadId: employee.id, memberIds: [colleague.id], budgetMinutes: 6000 });

  await aProject(hr, { id: projectId, name: "Apollo 2" });

  expect(await projectOf(hr, projectId)).toMatchObject({
    leadName: "Emma Employee",
    members: [{ name: "Carlo Colleague" }],
    tasks: [{ name: "Design", active: true }],
    budgetMinutes: 6000,
  });
});

test("a project with members is offered only to them and its lead", async ({
  company: { hr, employee, colleague, manager },
}) => {
  const id = await aProject(hr, { leadId: employee.id, memberIds: [colleague.id] });

  const seen = await Promise.all([employee, colleague, manager].map((user) => projectOf(user, id)));

  expect(seen.map(({ bookable }) => bookable)).toEqual([true, true, false]);
});

test("the lead sees the budget, and a colleague does not", async ({ company: { hr, employee, colleague } }) => {
  const id = await aProject(hr, { leadId: employee.id, budgetAmount: 5000_00 });

  expect((await projectOf(employee, id)).budgetAmount).toBe(5000_00);
  expect((await projectOf(colleague, id)).budgetAmount).toBeNull();
});

test("a budget in money replaces one in hours", async ({ company: { hr } }) => {
  const id = await aProject(hr, { budgetMinutes: 6000 });

  await aProject(hr, { id, budgetAmount: 5000_00 });

  expect(await projectOf(hr, id)).toMatchObject({ budgetMinutes: null, budgetAmount: 5000_00 });
});

test("someone who is not employed cannot lead", async ({ company: { hr, consultant } }) => {
  const refusal = await refusalOf(aProject(hr, { leadId: consultant.id }));

  expect(refusal).toMatchObject({ code: "PROJECT_PERSON_NOT_EMPLOYED", field: "leadId" });
});

test("a removed task is archived if it has hours, and otherwise deleted", async ({ company: { hr, employee } }) => {
  const task = await aTask(hr, { tasks: [{ name: "Design" }, { name: "Test" }] });
  await aTimeEntry(employee, task);

  await aProject(hr, { id: task.projectId, tasks: [] });

  expect((await projectOf(hr, task.projectId)).tasks).toEqual([{ id: task.taskId, name: "Design", active: false }]);
});

test("an archived task comes back when its name is listed again", async ({ company: { hr, employee } }) => {
  const { projectId, taskId } = await aTimeEntry(employee, await aTask(hr));
  await aProject(hr, { id: projectId, tasks: [] });

  await aProject(hr, { id: projectId, tasks: [{ name: "design" }] });

  expect((await projectOf(hr, projectId)).tasks).toEqual([{ id: taskId, name: "design", active: true }]);
});

test("a task cannot be listed twice", async ({ company: { hr } }) => {
  const refusal = await refusalOf(aProject(hr, { tasks: [{ name: "Design" }, { name: "DESIGN" }] }));

  expect(refusal).toMatchObject({ code: "TASK_REPEATED", field: "tasks[1].name" });
});
