import { refusalOf } from "@hr/testing/api-user";
import { changePerson } from "@hr/testing/people";
import { aSubmittedWeek, aTimeEntry, IMPORT_WEEK, MATCH_NAME } from "@hr/testing/timesheets";
import { aTracker, importWeek, previewWeek, summaryOf } from "@hr/testing/tracker";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

test("imported lines replace earlier imported lines and keep manual ones", async ({ server, company }) => {
  const days = [1, 2, 3, 4, 5].map((day) => ({ start: `2027-03-0${day}T09:00:00+01:00`, seconds: 7.5 * 3600 }));
  const tracker = await aTracker({ server, company }, days);
  await aTimeEntry(company.employee, { minutes: 120 });

  expect(await importWeek(server, company.employee)).toEqual({ hours: 39.5, lines: 6 });
  expect(await importWeek(server, company.employee)).toEqual({ hours: 39.5, lines: 6 });
  tracker.entries[4].seconds = 6 * 3600;
  expect(await importWeek(server, company.employee)).toEqual({ hours: 38, lines: 6 });
});

test("the preview holds only the member's own hours", async ({ server, company }) => {
  await aTracker({ server, company }, [{}, { email: company.colleague.email, seconds: 7200 }]);

  expect((await previewWeek(server, company.employee)).lines).toEqual([
    { date: "2027-03-01", projectName: "Apollo", minutes: 60 },
  ]);
});

test("an unknown project is named, and nothing is imported", async ({ server, company }) => {
  await aTracker({ server, company }, [{}, { project: "Zeus" }]);

  const refusal = await refusalOf(importWeek(server, company.employee));

  expect(refusal).toMatchObject({ code: "TRACKED_PROJECT_UNKNOWN", values: { name: "Zeus (Acme)" } });
  expect(await summaryOf(company.employee)).toEqual({ hours: 0, lines: 0 });
});

test("unknown people and projects are listed for HR", async ({ server, company }) => {
  await aTracker({ server, company }, [{ email: "emma@home.example", project: "Zeus" }]);

  expect((await company.hr.send("{ trackerNames { items { kind name } } }")).items).toEqual([
    { kind: "person", name: "emma@home.example" },
    { kind: "project", name: "Zeus (Acme)" },
  ]);
});

test("hours under an address that HR has matched are the member's", async ({ server, company }) => {
  await aTracker({ server, company }, [{ email: "Emma@Home.example" }]);

  await company.hr.send(MATCH_NAME, { kind: "person", name: "emma@home.example", targetId: company.employee.id });

  expect(await importWeek(server, company.employee)).toEqual({ hours: 1, lines: 1 });
});

test("taking a colleague's address as a name does not bring their hours", async ({ server, company }) => {
  await aTracker({ server, company }, [{ email: null, name: company.employee.email }]);

  await changePerson(company.hr, company.colleague, { name: company.employee.email });

  expect((await previewWeek(server, company.colleague)).lines).toEqual([]);
});

test("a week that was submitted after the preview is not changed", async ({ server, company }) => {
  await aTracker({ server, company }, [{}]);
  const { pull } = await previewWeek(server, company.employee);
  await aSubmittedWeek(company.employee);

  const refusal = await refusalOf(company.employee.send(IMPORT_WEEK, { pullId: pull.id }));

  expect(refusal.code).toBe("IMPORTED_WEEK_LOCKED");
});

test("a tracker that is down is named as the cause, and earlier imports stay", async ({ server, company }) => {
  const tracker = await aTracker({ server, company }, [{}]);
  await importWeek(server, company.employee);
  tracker.misbehave = (reply) => reply.code(503).send();

  const { pull } = await previewWeek(server, company.employee);
  await refusalOf(company.employee.send(IMPORT_WEEK, { pullId: pull.id }));

  expect(JSON.parse(pull.refusal)).toEqual({ code: "TRACKER_DOWN", values: { status: 503 } });
  expect(await summaryOf(company.employee)).toEqual({ hours: 1, lines: 1 });
});

test("colleagues who import within two minutes share one reading", async ({ server, company }) => {
  const tracker = await aTracker({ server, company }, [{}]);
  server.setTime("2027-03-05T17:00:00+01:00");

  await previewWeek(server, company.employee);
  await previewWeek(server, company.colleague);

  expect(tracker.requests).toBe(1);
});

test("no more than two weeks are read at once", async ({ server, company }) => {
  await aTracker({ server, company }, []);
  const pull = (weekStart) => company.employee.send(`mutation { pullTrackerWeek(weekStart: "${weekStart}") }`);
  await pull("2027-02-01");
  await pull("2027-02-08");

  expect(await refusalOf(pull("2027-02-15"))).toMatchObject({ code: "TRACKER_BUSY" });
});

test("a tracker whose quota is spent is left alone until it comes back", async ({ server, company }) => {
  const tracker = await aTracker({ server, company }, [{}]);
  tracker.misbehave = (reply) => reply.code(429).header("Retry-After", 1800).send();
  server.setTime("2027-03-05T17:00:00+01:00");
  await previewWeek(server, company.employee);

  server.setTime("2027-03-05T17:20:00+01:00");
  const { pull } = await previewWeek(server, company.employee);

  expect(JSON.parse(pull.refusal)).toEqual({ code: "TRACKER_QUOTA_SPENT", values: { minutes: 10 } });
  expect(tracker.requests).toBe(1);
});
