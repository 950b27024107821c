import { aCodeFor, signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { PUNCH } from "@hr/testing/attendance";
import { anExpense, aSubmittedReport } from "@hr/testing/expenses";
import { noticesOf } from "@hr/testing/notifications";
import { sql } from "kysely";
import { expect } from "vitest";
import { START, test } from "../../test/fixtures.ts";
import { exportKey } from "../exports/define-export.ts";
import { expiryJob } from "./expiry-job.ts";
import { removeSharedLeftovers } from "./shared-leftovers.ts";

/** Files, jobs and counted tries carry the machine's time. */
const daysFromNow = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

async function expireAt(server, company, instant) {
  server.setTime(instant);
  await removeSharedLeftovers(server.runtime);
  await expiryJob.run({ runtime: server.runtime, orgId: company.id }, null);
}

async function count(server, query) {
  return (await query.execute(server.runtime.database.owner)).rows.length;
}

test("a code that nobody used goes, and its address with it", async ({ server, company }) => {
  await aCodeFor(server, company.employee.email);

  await expireAt(server, company, "2027-03-03T09:00:00Z");

  expect(await count(server, sql`select from sign_in_codes where email = ${company.employee.email}`)).toBe(0);
});

test("a lapsed session goes, and a current one stays", async ({ server, company }) => {
  await signInByCode(server, company.employee.email);

  await expireAt(server, company, "2027-04-02T09:00:00Z");

  expect(await count(server, sql`select from sessions where member_id = ${company.employee.id}`)).toBe(1);
});

test("counted tries go", async ({ server, company }) => {
  await aCodeFor(server, company.employee.email);

  await expireAt(server, company, daysFromNow(2));

  expect(await count(server, sql`select from rate_limits`)).toBe(0);
});

test.for([
  [6, 1],
  [8, 0],
])("%i days after a mail was given up, %i of it is left", async ([days, left], { server, company }) => {
  const { rows } = await sql`
    select id from graphile_worker.permanently_fail_jobs(array(
      select id from graphile_worker.jobs where task_identifier = 'sendMail' limit 1))
  `.execute(server.runtime.database.owner);

  await expireAt(server, company, daysFromNow(days));

  expect(await count(server, sql`select from graphile_worker.jobs where id = ${rows[0].id}`)).toBe(left);
});

test("an export and its file go after a day", async ({ server, company }) => {
  server.setTime(daysFromNow(0));
  const id = await company.hr.send("mutation ($id: Id!) { exportPersonalData(id: $id) }", { id: company.employee.id });
  await server.runJobs();

  await expireAt(server, company, daysFromNow(2));

  const refusal = await refusalOf(company.hr.send("query ($id: Id!) { export(id: $id) { status } }", { id }));
  expect(refusal.code).toBe("NOT_ALLOWED");
  expect(await server.runtime.files.read(exportKey(company.id, id))).toBeNull();
});

test.for([
  ["2028-02-28", 1],
  ["2028-03-01", 0],
])("a notice stays for a year: on %s there is %i", async ([day, left], { server, company }) => {
  await aSubmittedReport(company.employee, [await anExpense(company.employee)]);

  await expireAt(server, company, `${day}T09:00:00Z`);

  expect(await noticesOf(company.manager)).toHaveLength(left);
});

test("a write that is repeated after ten years is still known", async ({ server, company }) => {
  const punch = { write: company.employee.newWrite(), kind: "in", at: START, sentAt: START };
  await company.employee.send(PUNCH, punch);

  await expireAt(server, company, "2037-03-01T09:00:00Z");

  expect(await company.employee.send(PUNCH, punch)).toBe(punch.write.id);
  expect(await count(server, sql`select from punches where member_id = ${company.employee.id}`)).toBe(1);
});
