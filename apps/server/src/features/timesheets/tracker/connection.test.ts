import { refusalOf } from "@hr/testing/api-user";
import { startLoopbackTracker } from "@hr/testing/loopback-tracker";
import { connectTracker, TRY_TRACKER } from "@hr/testing/timesheets";
import { aTracker, importWeek } from "@hr/testing/tracker";
import { expect } from "vitest";
import { test } from "../../../../test/fixtures.ts";

test("a test counts the entries and people that the token can see", async ({ company: { hr } }) => {
  const tracker = await startLoopbackTracker([{}, { email: "carlo@example.com" }]);

  expect(await hr.send(TRY_TRACKER, { input: tracker.connection("clockify") })).toEqual({ entries: 2, people: 2 });
});

test("the token is not stored as it was typed", async ({ server, company }) => {
  await connectTracker(company.hr, { token: "plain-secret" });

  const stored = await server.runtime.database.owner
    .selectFrom("timeTrackers")
    .selectAll()
    .where("orgId", "=", company.id)
    .executeTakeFirstOrThrow();

  expect(JSON.stringify(stored)).not.toContain("plain-secret");
});

test("saving without a token keeps the stored one", async ({ server, company }) => {
  const tracker = await aTracker({ server, company }, [{}]);

  await connectTracker(company.hr, { ...tracker.connection("kimai"), token: "" });

  expect(await importWeek(server, company.employee)).toEqual({ hours: 1, lines: 1 });
});

test("the stored token is not sent to a new address", async ({ server, company }) => {
  await aTracker({ server, company }, []);
  const elsewhere = await startLoopbackTracker();

  const refusal = await refusalOf(
    company.hr.send(TRY_TRACKER, { input: { ...elsewhere.connection("kimai"), token: "" } }),
  );

  expect(refusal).toMatchObject({ code: "REQUIRED", field: "token" });
});
