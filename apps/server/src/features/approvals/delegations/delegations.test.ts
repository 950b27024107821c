import { refusalOf } from "@hr/testing/api-user";
import { aDelegation, approve, DECIDE, END_DELEGATION, roundsOf, stepOf, waitingFor } from "@hr/testing/approvals";
import { noticesOf } from "@hr/testing/notifications";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

const AUGUST = { start: "2027-08-02", end: "2027-08-20" };

test("a delegate decides a teammate's request on the approver's behalf", async ({ server, company }) => {
  const { manager, employee, colleague: delegate } = company;
  await aDelegation(manager, delegate, AUGUST);
  server.setTime("2027-08-03T09:00:00+02:00");
  const week = await aSubmittedWeek(employee);

  await approve(delegate, week);

  expect(await roundsOf(employee, week)).toMatchObject([
    { status: "approved", steps: [{ decidedByName: "Carlo Colleague", onBehalfOfName: "Mara Manager" }] },
  ]);
});

test("a delegate's own request goes to HR", async ({ server, company: { hr, manager, colleague: delegate } }) => {
  await aDelegation(manager, delegate, AUGUST);
  server.setTime("2027-08-03T09:00:00+02:00");

  const week = await aSubmittedWeek(delegate);

  expect(await waitingFor(delegate)).toEqual([]);
  expect(await waitingFor(hr)).toEqual([week]);
});

test("a request that the delegate made earlier goes to HR too", async ({ company: { hr, manager, colleague } }) => {
  const week = await aSubmittedWeek(colleague);

  await aDelegation(manager, colleague);

  expect(await waitingFor(hr)).toEqual([week]);
});

test.for([
  ["2027-08-01T23:59:00+02:00", 0],
  ["2027-08-02T00:00:00+02:00", 1],
  ["2027-08-20T23:59:00+02:00", 1],
  ["2027-08-21T00:00:00+02:00", 0],
])("at %s a delegate for 2 to 20 August has %i to decide", async ([time, count], { server, company }) => {
  await aDelegation(company.manager, company.colleague, AUGUST);
  await aSubmittedWeek(company.employee);

  server.setTime(time);

  expect(await waitingFor(company.colleague)).toHaveLength(count);
});

test("after the last day a delegate may neither decide nor read a request", async ({ server, company }) => {
  const { manager, employee, colleague: delegate } = company;
  await aDelegation(manager, delegate, AUGUST);
  server.setTime("2027-08-20T09:00:00+02:00");
  const week = await aSubmittedWeek(employee);
  const [{ steps }] = await roundsOf(delegate, week);

  server.setTime("2027-08-21T09:00:00+02:00");

  await expect(delegate.send(DECIDE, { stepId: steps[0].id, decision: "approved" })).rejects.toThrow("NOT_ALLOWED");
  await expect(roundsOf(delegate, week)).rejects.toThrow("NOT_ALLOWED");
});

test("a delegate cannot read what the approver decided before", async ({
  company: { manager, employee, colleague },
}) => {
  const week = await aSubmittedWeek(employee);
  await approve(manager, week);

  await aDelegation(manager, colleague);

  await expect(roundsOf(colleague, week)).rejects.toThrow("NOT_ALLOWED");
});

test("a delegate is told of the delegation and of each new request", async ({ company }) => {
  await aDelegation(company.manager, company.colleague);

  await aSubmittedWeek(company.employee);

  expect(await noticesOf(company.colleague)).toMatchObject([
    { text: "Timesheet from Emma Employee is waiting for you" },
    { text: "Mara Manager has asked you to approve in their place: 1 Mar – 12 Mar 2027" },
  ]);
});

test("a delegate cannot pass the right on", async ({ company: { manager, otherManager, employee, colleague } }) => {
  await aDelegation(manager, otherManager);
  await aDelegation(otherManager, colleague);

  await aSubmittedWeek(employee);

  expect(await waitingFor(colleague)).toEqual([]);
});

test("an HR member's delegate decides HR's steps, but not that member's own", async ({ company }) => {
  const { hr, manager, colleague: delegate } = company;
  await aDelegation(hr, delegate);

  await aSubmittedWeek(hr);
  const managersWeek = await aSubmittedWeek(manager);

  expect(await waitingFor(delegate)).toEqual([managersWeek]);
});

test("ending a delegation takes the right away at once", async ({ company: { manager, employee, colleague } }) => {
  const id = await aDelegation(manager, colleague);
  const stepId = await stepOf(colleague, await aSubmittedWeek(employee));

  await manager.send(END_DELEGATION, { id });

  expect((await refusalOf(colleague.send(DECIDE, { stepId, decision: "approved" }))).code).toBe("NOT_ALLOWED");
});
