import { aDelegation } from "@hr/testing/approvals";
import { noticesOf } from "@hr/testing/notifications";
import { aSite } from "@hr/testing/organisation";
import { changeTerms } from "@hr/testing/people";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { approvalRemindersJob } from "./jobs.ts";

async function remindAt(server, company, time) {
  server.setTime(time);
  await approvalRemindersJob.run({ runtime: server.runtime, orgId: company.id }, null);
}

async function remindersOf(user) {
  return (await noticesOf(user)).filter(({ topic }) => topic === "reminders").map(({ text }) => text);
}

test("one reminder counts all that has waited three working days", async ({ server, company }) => {
  await aSubmittedWeek(company.employee);
  await aSubmittedWeek(company.colleague);

  await remindAt(server, company, "2027-03-04T08:05:00+01:00");

  expect(await remindersOf(company.manager)).toEqual(["2 requests have waited for you for three working days or more"]);
});

test("an approver is reminded once a day", async ({ server, company }) => {
  await aSubmittedWeek(company.employee);

  await remindAt(server, company, "2027-03-04T08:05:00+01:00");
  await remindAt(server, company, "2027-03-04T09:05:00+01:00");
  await remindAt(server, company, "2027-03-05T08:05:00+01:00");

  expect(await remindersOf(company.manager)).toHaveLength(2);
});

test("Easter Monday at the approver's site is not a day of waiting", async ({ server, company }) => {
  server.setTime("2027-03-25T09:00:00+01:00");
  await aSubmittedWeek(company.employee);

  await remindAt(server, company, "2027-03-30T09:05:00+02:00");
  expect(await remindersOf(company.manager)).toHaveLength(0);

  await remindAt(server, company, "2027-03-31T09:05:00+02:00");
  expect(await remindersOf(company.manager)).toHaveLength(1);
});

test("a reminder waits for the morning at the approver's own site", async ({ server, company }) => {
  const { hr, manager, employee } = company;
  const siteId = await aSite(hr, { name: "Toronto", city: "Toronto", country: "CA", timeZone: "America/Toronto" });
  await changeTerms(hr, manager, { siteId });
  await aSubmittedWeek(employee);

  await remindAt(server, company, "2027-03-04T07:05:00-05:00");
  expect(await remindersOf(manager)).toHaveLength(0);

  await remindAt(server, company, "2027-03-04T08:05:00-05:00");
  expect(await remindersOf(manager)).toHaveLength(1);
});

test("the delegate is reminded in place of an approver who is away", async ({ server, company }) => {
  await aDelegation(company.manager, company.colleague);
  await aSubmittedWeek(company.employee);

  await remindAt(server, company, "2027-03-04T08:05:00+01:00");

  expect(await remindersOf(company.manager)).toEqual([]);
  expect(await remindersOf(company.colleague)).toEqual(["A request has waited for you for three working days or more"]);
});
