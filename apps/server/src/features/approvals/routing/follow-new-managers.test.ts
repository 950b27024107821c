import { aWorkflow, REASSIGN_STEP, stepOf, waitingFor } from "@hr/testing/approvals";
import { changePerson } from "@hr/testing/people";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

test("a waiting request moves to the new manager", async ({ company: { hr, manager, otherManager, employee } }) => {
  const week = await aSubmittedWeek(employee);

  await changePerson(hr, employee, { managerId: otherManager.id });

  expect([await waitingFor(manager), await waitingFor(otherManager)]).toEqual([[], [week]]);
});

test("HR can leave it with the old manager", async ({ company: { hr, manager, otherManager, employee } }) => {
  const week = await aSubmittedWeek(employee);

  await changePerson(hr, employee, { managerId: otherManager.id, moveWaitingRequests: false });

  expect(await waitingFor(manager)).toEqual([week]);
});

test("what went to HR for lack of a manager moves to the first one", async ({ company }) => {
  const { hr, manager, otherManager } = company;
  const week = await aSubmittedWeek(otherManager);

  await changePerson(hr, otherManager, { managerId: manager.id });

  expect(await waitingFor(manager)).toEqual([week]);
});

test("a step that also names the old manager in person stays with them", async ({ company }) => {
  const { hr, manager, otherManager, employee } = company;
  await aWorkflow(hr, "timesheet", [{ kind: "manager" }, { kind: "person", personId: manager.id }]);
  const week = await aSubmittedWeek(employee);

  await changePerson(hr, employee, { managerId: otherManager.id });

  expect(await waitingFor(manager)).toEqual([week]);
});

test("a step that HR has reassigned stays where it is", async ({ company }) => {
  const { hr, otherManager, employee, colleague } = company;
  const week = await aSubmittedWeek(employee);
  await hr.send(REASSIGN_STEP, { stepId: await stepOf(hr, week), approverId: colleague.id });

  await changePerson(hr, employee, { managerId: otherManager.id });

  expect(await waitingFor(colleague)).toEqual([week]);
});
