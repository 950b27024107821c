import { importFile } from "@hr/testing/imports";
import { startLoopbackTracker } from "@hr/testing/loopback-tracker";
import { noticesOf } from "@hr/testing/notifications";
import { aSubmittedWeek, aTimeEntry, connectTracker, timesheetOf } from "@hr/testing/timesheets";
import { aTracker, importWeek, summaryOf } from "@hr/testing/tracker";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";
import { nightlyImportJob } from "../jobs.ts";

async function runNight({ server, company }) {
  await nightlyImportJob.run({ runtime: server.runtime, orgId: company.id }, null);
  await server.runJobs();
}

test("fills this week and the last for everyone", async ({ server, company }) => {
  const entries = [{}, { email: company.colleague.email, start: "2027-02-26T09:00:00+01:00" }];
  await aTracker({ server, company }, entries, { nightly: true });

  await runNight({ server, company });

  expect(await summaryOf(company.employee)).toEqual({ hours: 1, lines: 1 });
  expect(await summaryOf(company.colleague, "2027-02-22")).toEqual({ hours: 1, lines: 1 });
});

const REMOVE_IMPORTED = `mutation { removeImportedHours(weekStart: "2027-03-01") }`;
const MONDAY_AND_TUESDAY = [{ start: "2027-03-01T09:00:00+01:00" }, { start: "2027-03-02T09:00:00+01:00" }];

test("keeps a file's hours, and adds none to their day and project", async ({ server, company }) => {
  await aTracker({ server, company }, MONDAY_AND_TUESDAY, { nightly: true });
  await importFile(company.employee, "importHours", "Date,Project,Hours\n2027-03-02,Apollo,4\n2027-03-03,Apollo,8");

  await runNight({ server, company });

  expect(await summaryOf(company.employee)).toEqual({ hours: 13, lines: 3 });
});

test("its hours give way to a file only on the same day and project", async ({ server, company }) => {
  await aTracker({ server, company }, MONDAY_AND_TUESDAY, { nightly: true });
  await runNight({ server, company });

  await importFile(company.employee, "importHours", "Date,Project,Hours\n2027-03-01,,8\n2027-03-02,Apollo,4");

  expect(await summaryOf(company.employee)).toEqual({ hours: 13, lines: 3 });
});

test("does not bring back hours that were removed and typed again", async ({ server, company }) => {
  await aTracker({ server, company }, MONDAY_AND_TUESDAY, { nightly: true });
  await runNight({ server, company });
  await company.employee.send(REMOVE_IMPORTED);
  await aTimeEntry(company.employee);

  await runNight({ server, company });

  expect(await summaryOf(company.employee)).toEqual({ hours: 8, lines: 1 });
});

test("still fills the days after the removed hours", async ({ server, company }) => {
  await aTracker({ server, company }, MONDAY_AND_TUESDAY, { nightly: true });
  await importFile(company.employee, "importHours", "Date,Hours\n2027-03-01,8");
  await company.employee.send(REMOVE_IMPORTED);

  await runNight({ server, company });

  expect((await timesheetOf(company.employee)).entries).toMatchObject([{ date: "2027-03-02" }]);
});

test("keeps removed hours that the person has imported again", async ({ server, company }) => {
  await aTracker({ server, company }, MONDAY_AND_TUESDAY, { nightly: true });
  await runNight({ server, company });
  await company.employee.send(REMOVE_IMPORTED);
  await importWeek(server, company.employee);

  await runNight({ server, company });

  expect(await summaryOf(company.employee)).toEqual({ hours: 2, lines: 2 });
});

const LAST_FRIDAY = "2027-02-26T09:00:00+01:00";
const THIS_MONDAY = "2027-03-01T09:00:00+01:00";

test.for([
  [LAST_FRIDAY, THIS_MONDAY],
  [THIS_MONDAY, LAST_FRIDAY],
])("an hour that is moved from %s to %s counts once", async ([from, to], { server, company }) => {
  const tracker = await aTracker({ server, company }, [{ start: from }], { nightly: true });
  await runNight({ server, company });
  tracker.entries[0].start = to;

  await runNight({ server, company });

  const weeks = [await timesheetOf(company.employee, "2027-02-22"), await timesheetOf(company.employee)];
  expect(weeks.flatMap(({ entries }) => entries)).toMatchObject([{ date: to.slice(0, 10) }]);
});

test("keeps the hours of someone whom the tracker no longer shows", async ({ server, company }) => {
  const tracker = await aTracker({ server, company }, [{}], { nightly: true });
  await runNight({ server, company });
  tracker.entries = [{ email: company.colleague.email }];

  await runNight({ server, company });

  expect(await summaryOf(company.employee)).toEqual({ hours: 1, lines: 1 });
});

test("keeps last week's hours after a move to another tracker", async ({ server, company }) => {
  await aTracker({ server, company }, [{ start: LAST_FRIDAY }], { nightly: true });
  await runNight({ server, company });
  const other = await startLoopbackTracker([{ email: company.employee.email, start: THIS_MONDAY }]);
  await connectTracker(company.hr, { ...other.connection("kimai"), nightly: true });

  await runNight({ server, company });

  expect(await summaryOf(company.employee, "2027-02-22")).toEqual({ hours: 1, lines: 1 });
});

test("does nothing unless HR has switched it on", async ({ server, company }) => {
  const tracker = await aTracker({ server, company }, [{}]);

  await runNight({ server, company });

  expect(tracker.requests).toBe(0);
});

test("leaves a submitted week as it is", async ({ server, company }) => {
  await aTracker({ server, company }, [{}], { nightly: true });
  await aSubmittedWeek(company.employee);

  await runNight({ server, company });

  expect(await timesheetOf(company.employee)).toMatchObject({ status: "submitted", entries: [{ minutes: 480 }] });
});

test("imports no part of a week that has an unknown project", async ({ server, company }) => {
  await aTracker({ server, company }, [{}, { project: "Zeus" }], { nightly: true });

  await runNight({ server, company });

  expect(await summaryOf(company.employee)).toEqual({ hours: 0, lines: 0 });
});

test("an unknown project holds back only its own week", async ({ server, company }) => {
  await aTracker({ server, company }, [{ start: LAST_FRIDAY, project: "Zeus" }, {}], { nightly: true });

  await runNight({ server, company });

  expect(await summaryOf(company.employee)).toEqual({ hours: 1, lines: 1 });
});

test("tells HR once when it fails", async ({ server, company }) => {
  const tracker = await aTracker({ server, company }, [], { nightly: true });
  tracker.misbehave = (reply) => reply.code(500).send();

  await runNight({ server, company });

  expect(await noticesOf(company.hr)).toMatchObject([
    { text: "The nightly import from the time tracker did not succeed." },
  ]);
});
