import { refusalOf } from "@hr/testing/api-user";
import { approve, aWorkflow, DECIDE, reject, roundsOf, stepOf, waitingFor, withdraw } from "@hr/testing/approvals";
import { noticesOf } from "@hr/testing/notifications";
import { changeRole } from "@hr/testing/people";
import { aSubmittedWeek, timesheetOf } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const MANAGER_THEN_HR = [{ kind: "manager" }, { kind: "hr" }];

test("a request is approved only by its last step", async ({ company: { hr, manager, employee } }) => {
  await aWorkflow(hr, "timesheet", MANAGER_THEN_HR);
  const week = await aSubmittedWeek(employee);

  await approve(manager, week);
  expect((await timesheetOf(employee)).status).toBe("submitted");

  await approve(hr, week);
  expect((await timesheetOf(employee)).status).toBe("approved");
});

test("a step's approver is told once the step before it is approved", async ({
  company: { hr, manager, employee },
}) => {
  await aWorkflow(hr, "timesheet", MANAGER_THEN_HR);
  const week = await aSubmittedWeek(employee);
  expect(await noticesOf(hr)).toEqual([]);

  await approve(manager, week);

  expect(await noticesOf(hr)).toMatchObject([{ text: "Timesheet from Emma Employee is waiting for you" }]);
});

test("a later step cannot be decided early", async ({ company: { hr, employee } }) => {
  await aWorkflow(hr, "timesheet", MANAGER_THEN_HR);
  const [{ steps }] = await roundsOf(hr, await aSubmittedWeek(employee));

  const refusal = await refusalOf(hr.send(DECIDE, { stepId: steps[1].id, decision: "approved" }));

  expect(refusal.code).toBe("STEP_NOT_REACHED");
});

test("any rejection ends the workflow", async ({ company: { hr, manager, employee } }) => {
  await aWorkflow(hr, "timesheet", MANAGER_THEN_HR);
  const week = await aSubmittedWeek(employee);

  await reject(manager, week);

  expect(await roundsOf(employee, week)).toMatchObject([
    { status: "rejected", steps: [{ status: "rejected" }, { status: "dropped" }] },
  ]);
});

test("a rejection needs a comment", async ({ company: { manager, employee } }) => {
  const refusal = await refusalOf(reject(manager, await aSubmittedWeek(employee), "  "));

  expect(refusal).toMatchObject({ code: "COMMENT_REQUIRED", field: "comment" });
});

test("HR cannot decide their own request", async ({ company: { hr } }) => {
  const [{ steps }] = await roundsOf(hr, await aSubmittedWeek(hr));

  const refusal = await refusalOf(hr.send(DECIDE, { stepId: steps[0].id, decision: "approved" }));

  expect(refusal.code).toBe("NOT_ALLOWED");
});

test("two HR members who decide at once make one decision and one notice", async ({ company }) => {
  const { hr, otherManager: secondHr, employee } = company;
  await changeRole(hr, secondHr, "hr");
  const stepId = await stepOf(hr, await aSubmittedWeek(employee));

  const results = await Promise.allSettled([
    hr.send(DECIDE, { stepId, decision: "approved" }),
    secondHr.send(DECIDE, { stepId, decision: "rejected", comment: "Too few hours." }),
  ]);

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(["ALREADY_DECIDED"]);
  expect(await noticesOf(employee)).toHaveLength(1);
});

test("resubmitting starts a new round and keeps the history", async ({ company: { manager, employee } }) => {
  await reject(manager, await aSubmittedWeek(employee), "Friday is missing.");

  const week = await aSubmittedWeek(employee);

  expect(await roundsOf(employee, week)).toMatchObject([
    { status: "waiting", steps: [{ status: "waiting", approverName: "Mara Manager" }] },
    { status: "rejected", steps: [{ decidedByName: "Mara Manager", comment: "Friday is missing." }] },
  ]);
});

test("a withdrawn request leaves the inbox and goes back to its owner", async ({ company: { manager, employee } }) => {
  await withdraw(employee, await aSubmittedWeek(employee));

  expect(await waitingFor(manager)).toEqual([]);
  expect((await timesheetOf(employee)).status).toBe("draft");
});

test("an approver who comes after a withdrawal is told so", async ({ company: { manager, employee } }) => {
  const week = await aSubmittedWeek(employee);
  const stepId = await stepOf(manager, week);
  await withdraw(employee, week);

  const refusal = await refusalOf(manager.send(DECIDE, { stepId, decision: "approved" }));

  expect(refusal.code).toBe("NO_LONGER_WAITING");
});

test("a decided request cannot be withdrawn", async ({ company: { manager, employee } }) => {
  const week = await aSubmittedWeek(employee);
  await approve(manager, week);

  expect((await refusalOf(withdraw(employee, week))).code).toBe("ALREADY_DECIDED");
});
