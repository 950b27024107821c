import { refusalOf } from "@hr/testing/api-user";
import { aProject } from "@hr/testing/organisation";
import { aSubmittedWeek, aTimeEntry, REMOVE_TIME_ENTRY, SUBMIT_WEEK, timesheetOf } from "@hr/testing/timesheets";
import { anApprovedTrip, aTripRequest, CLOSE_TRIP } from "@hr/testing/trips";
import { expect } from "vitest";
import { aCompany, test } from "../../../test/fixtures.ts";

function remove(user, { id, date, revision }) {
  return user.send(REMOVE_TIME_ENTRY, { write: user.newWrite(), id, date, editedFrom: revision });
}

test("an edit replaces the entry that it started from", async ({ company: { employee } }) => {
  const { id, revision } = await aTimeEntry(employee);

  await aTimeEntry(employee, { id, editedFrom: revision, minutes: 450 });

  expect((await timesheetOf(employee)).entries).toMatchObject([{ id, minutes: 450 }]);
});

test("a stale edit does not overwrite a newer one", async ({ company: { employee } }) => {
  const { id, revision } = await aTimeEntry(employee);
  await aTimeEntry(employee, { id, editedFrom: revision, minutes: 450 });

  const refusal = await refusalOf(aTimeEntry(employee, { id, editedFrom: revision, minutes: 60 }));

  expect(refusal.code).toBe("STALE_EDIT");
});

test("of two entries at once that pass 24 hours together, one is refused", async ({ company: { employee } }) => {
  await Promise.allSettled([aTimeEntry(employee, { minutes: 780 }), aTimeEntry(employee, { minutes: 780 })]);

  expect((await timesheetOf(employee)).entries).toHaveLength(1);
});

test("a removed entry leaves the week", async ({ company: { employee } }) => {
  await remove(employee, await aTimeEntry(employee));

  expect((await timesheetOf(employee)).entries).toEqual([]);
});

test("an entry of a submitted week cannot be removed", async ({ company: { employee } }) => {
  const entry = await aTimeEntry(employee);
  await employee.send(SUBMIT_WEEK, { weekStart: entry.date });

  expect(await refusalOf(remove(employee, entry))).toMatchObject({ code: "WEEK_LOCKED" });
});

test("a colleague cannot overwrite an entry by its id", async ({ company: { employee, colleague } }) => {
  const { id } = await aTimeEntry(employee);

  expect(await refusalOf(aTimeEntry(colleague, { id }))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("a colleague cannot remove an entry by its id", async ({ company: { employee, colleague } }) => {
  await remove(colleague, await aTimeEntry(employee));

  expect((await timesheetOf(employee)).entries).toHaveLength(1);
});

test("an archived project takes no new hours", async ({ company: { hr, employee } }) => {
  const projectId = await aProject(hr, { active: false });

  expect(await refusalOf(aTimeEntry(employee, { projectId }))).toMatchObject({ code: "HOURS_ON_ARCHIVED_PROJECT" });
});

test("another organisation's project takes no hours", async ({ server, company: { employee } }) => {
  const projectId = await aProject((await aCompany(server)).hr);

  expect(await refusalOf(aTimeEntry(employee, { projectId }))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("a trip's hours take its project", async ({ company }) => {
  const tripId = await anApprovedTrip(company, { projectId: await aProject(company.hr) });

  await aTimeEntry(company.employee, { tripId, kind: "travel" });

  expect((await timesheetOf(company.employee)).entries).toMatchObject([{ tripId, projectName: "Apollo" }]);
});

test("a trip that waits for approval takes no hours", async ({ company: { employee } }) => {
  const tripId = await aTripRequest(employee);

  expect(await refusalOf(aTimeEntry(employee, { tripId }))).toMatchObject({ code: "TRIP_TAKES_NO_HOURS" });
});

test("a closed trip takes no hours", async ({ company }) => {
  const tripId = await anApprovedTrip(company);
  await company.employee.send(CLOSE_TRIP, { id: tripId });

  expect(await refusalOf(aTimeEntry(company.employee, { tripId }))).toMatchObject({ code: "TRIP_TAKES_NO_HOURS" });
});

test("somebody else's trip takes no hours", async ({ company }) => {
  const tripId = await anApprovedTrip(company);

  expect(await refusalOf(aTimeEntry(company.colleague, { tripId }))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("a locked week refuses a trip's hours too", async ({ company }) => {
  const tripId = await anApprovedTrip(company);
  await aSubmittedWeek(company.employee);

  expect(await refusalOf(aTimeEntry(company.employee, { tripId }))).toMatchObject({ code: "WEEK_LOCKED" });
});

test("a trip whose project is archived takes hours on no project", async ({ company }) => {
  const projectId = await aProject(company.hr);
  const tripId = await anApprovedTrip(company, { projectId });
  await aProject(company.hr, { id: projectId, active: false });

  await aTimeEntry(company.employee, { tripId });

  expect((await timesheetOf(company.employee)).entries).toMatchObject([{ tripId, projectName: null }]);
});
