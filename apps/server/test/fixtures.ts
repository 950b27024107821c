import { apiUser, withApiUsers } from "@hr/testing/api-user";
import { sql } from "kysely";
import { test as base } from "vitest";
import { addMember, createCompany } from "./create-company.ts";
import { startTestServer } from "./test-server.ts";

/** Each test starts on this Monday morning. */
export const START = "2027-03-01T09:00:00+01:00";

/** A company of the test's own. The settings replace those of `createCompany`. */
export async function aCompany(server, settings = {}) {
  return withApiUsers(server.url, await createCompany(server.runtime, settings));
}

export async function aMember(server, company, key: string) {
  return apiUser(server.url, await addMember(server.runtime, { ...company, hrId: company.hr.id }, key));
}

/** An earlier test may have left a job locked, and only an unlocked one can be completed. */
async function dropJobs(db) {
  await sql`select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs))`.execute(db);
  await sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(db);
}

export const test = base.extend({
  runningServer: [
    // oxlint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],
  async server({ runningServer }, provide) {
    runningServer.setTime(START);
    Object.assign(runningServer.mailer, { sent: [], down: false });
    await dropJobs(runningServer.runtime.database.owner);
    await provide(runningServer);
  },
  async company({ server }, provide) {
    await provide(await aCompany(server));
  },
});
