import { refusalOf } from "@hr/testing/api-user";
import { approve, aWorkflow, REASSIGN_STEP, roundsOf, SET_FALLBACK, stepOf, waitingFor } from "@hr/testing/approvals";
import { aLeaveRequest } from "@hr/testing/leave";
import { noticesOf } from "@hr/testing/notifications";
import { changePerson, changeRole, deactivate, invite } from "@hr/testing/people";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { aTripRequest } from "@hr/testing/trips";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { approvalRemindersJob } from "../jobs.ts";

test("a manager's own trip that names that manager goes to HR", async ({ company: { hr, manager } }) => {
  await aWorkflow(hr, "trip", [{ kind: "person", personId: manager.id }]);

  const trip = await aTripRequest(manager);

  expect(await waitingFor(manager)).toEqual([]);
  expect(await waitingFor(hr)).toEqual([trip]);
});

test("the only HR member's leave with an HR step goes to their manager", async ({ company: { hr, manager } }) => {
  await aWorkflow(hr, "leave", [{ kind: "hr" }]);
  await changePerson(hr, hr, { managerId: manager.id });

  const leave = await aLeaveRequest(hr);

  expect(await waitingFor(hr)).toEqual([]);
  expect(await waitingFor(manager)).toEqual([leave]);
});

test("with nobody to decide it, a request waits and says so", async ({ company: { hr } }) => {
  const rounds = await roundsOf(hr, await aSubmittedWeek(hr));

  expect(rounds).toMatchObject([{ status: "waiting", steps: [{ hasNobody: true }] }]);
});

test("naming a fallback gives them what waited for nobody", async ({ company: { hr, otherManager } }) => {
  const week = await aSubmittedWeek(hr);

  await hr.send(SET_FALLBACK, { approverId: otherManager.id });

  expect(await waitingFor(otherManager)).toEqual([week]);
});

test("someone who is given the HR role is told of what waited for nobody", async ({ company: { hr, colleague } }) => {
  const week = await aSubmittedWeek(hr);

  await changeRole(hr, colleague, "hr");

  expect(await noticesOf(colleague)).toMatchObject([{ path: `/requests/timesheet/${week}` }]);
});

test("someone who is invited to HR is mailed what waited for nobody", async ({ server, company: { hr } }) => {
  await aSubmittedWeek(hr);

  await invite(hr, { email: "nina@example.com", role: "hr" });
  await server.runJobs();

  expect(server.mailer.sent).toContainEqual(
    expect.objectContaining({ to: "nina@example.com", subject: `Timesheet from ${hr.name} is waiting for you` }),
  );
});

test("a manager who joins HR is not told again of their team's requests", async ({ company }) => {
  await aSubmittedWeek(company.employee);

  await changeRole(company.hr, company.manager, "hr");

  expect(await noticesOf(company.manager)).toHaveLength(1);
});

test("what waited for nobody reaches a new manager within the hour", async ({ server, company }) => {
  const { hr, manager } = company;
  const week = await aSubmittedWeek(hr);
  await changePerson(hr, hr, { managerId: manager.id, moveWaitingRequests: false });

  await approvalRemindersJob.run({ runtime: server.runtime, orgId: company.id }, null);

  expect(await waitingFor(manager)).toEqual([week]);
});

test("a deactivated approver's successor is given their requests, and told", async ({ company }) => {
  const { hr, manager, otherManager, employee } = company;
  const week = await aSubmittedWeek(employee);

  await deactivate(hr, manager, otherManager);

  expect(await waitingFor(otherManager)).toEqual([week]);
  expect(await noticesOf(otherManager)).toMatchObject([{ path: `/requests/timesheet/${week}` }]);
});

test("with no successor, a deactivated approver's requests go to HR", async ({
  company: { hr, manager, employee },
}) => {
  const week = await aSubmittedWeek(employee);

  await deactivate(hr, manager);

  expect(await waitingFor(hr)).toEqual([week]);
});

test("a successor does not inherit their own request", async ({ company: { hr, manager, employee } }) => {
  const week = await aSubmittedWeek(employee);
  await changeRole(hr, employee, "manager");

  await deactivate(hr, manager, employee);

  expect(await waitingFor(hr)).toEqual([week]);
});

test("a deactivated approver's later steps are handed on too", async ({ company }) => {
  const { hr, manager, otherManager, employee } = company;
  await aWorkflow(hr, "timesheet", [{ kind: "hr" }, { kind: "manager" }]);
  const week = await aSubmittedWeek(employee);
  await deactivate(hr, manager, otherManager);

  await approve(hr, week);

  expect(await waitingFor(otherManager)).toEqual([week]);
});

test("an HR member's request moves on when the rest of HR leaves", async ({ company }) => {
  const { hr, manager, otherManager: secondHr } = company;
  await changeRole(hr, secondHr, "hr");
  await hr.send(SET_FALLBACK, { approverId: manager.id });
  const week = await aSubmittedWeek(hr);

  await deactivate(hr, secondHr);

  expect(await waitingFor(manager)).toEqual([week]);
});

test("a reassigned step moves from one inbox to the other", async ({
  company: { hr, manager, employee, colleague },
}) => {
  const week = await aSubmittedWeek(employee);

  await hr.send(REASSIGN_STEP, { stepId: await stepOf(hr, week), approverId: colleague.id });

  expect(await waitingFor(manager)).toEqual([]);
  expect(await waitingFor(colleague)).toEqual([week]);
});

test("a step cannot be reassigned to its requester", async ({ company: { hr, employee } }) => {
  const stepId = await stepOf(hr, await aSubmittedWeek(employee));

  const refusal = await refusalOf(hr.send(REASSIGN_STEP, { stepId, approverId: employee.id }));

  expect(refusal).toMatchObject({ code: "APPROVER_IS_REQUESTER", field: "approverId" });
});
