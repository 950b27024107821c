import { addMinutes } from "@hr/rules/calendar/instants";
import { refusalOf } from "@hr/testing/api-user";
import { importDocument } from "@hr/testing/imports";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { organisationJobs } from "./jobs.ts";

// The disk dates a file by the real clock.
async function importAfterNightlyJobs(server, { id, hr }, hoursLater) {
  const uploadId = await hr.upload("Customer\nGlobex");
  server.setTime(addMinutes(new Date(), hoursLater * 60).toISOString());
  for (const job of organisationJobs) await job.run({ runtime: server.runtime, orgId: id }, null);
  return hr.send(importDocument("importCustomers"), { input: { uploadId, apply: true } });
}

test("an upload from the last day is kept", async ({ server, company }) => {
  expect(await importAfterNightlyJobs(server, company, 23)).toMatchObject({ status: "applied" });
});

test("an older upload is removed", async ({ server, company }) => {
  expect(await refusalOf(importAfterNightlyJobs(server, company, 25))).toMatchObject({ code: "UPLOAD_MISSING" });
});
