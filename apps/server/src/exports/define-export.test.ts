import { Refusal } from "@hr/rules/refusals/refusal";
import { refusalOf } from "@hr/testing/api-user";
import { changeRole, deactivate } from "@hr/testing/people";
import { runOnce } from "graphile-worker";
import { sql } from "kysely";
import { pino } from "pino";
import { expect } from "vitest";
import { z } from "zod";
import { test } from "../../test/fixtures.ts";
import { onBehalfOf } from "../context/context.ts";
import { workerOptions } from "../jobs/worker.ts";
import { defineExport, exportKey } from "./define-export.ts";

const MAKE_ALL_DUE = sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`;

/** How an export ends whose first attempts fail in these ways. */
async function statusAfter(server, company, failures, { killedWorkers = 0 } = {}) {
  const runtime = { ...server.runtime, log: pino({ level: "silent" }) };
  const job = defineExport({
    name: "exportSomething",
    request: z.null(),
    async produce() {
      if (failures.length > 0) throw failures.shift();
      return { fileName: "something.csv", bytes: Buffer.from("a,b") };
    },
  });
  const id = await onBehalfOf(runtime, { orgId: company.id, memberId: company.hr.id }, (context) =>
    job.start(context, null),
  );
  // All that a killed worker leaves behind is a used attempt.
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), attempts => ${killedWorkers})
  `.execute(runtime.database.owner);
  for (let attempt = 0; attempt < 4; attempt++) {
    await MAKE_ALL_DUE.execute(runtime.database.owner);
    await runOnce(workerOptions(runtime, [job]));
  }
  return (await company.hr.send("query ($id: Id!) { export(id: $id) { status } }", { id })).status;
}

const faults = (count) => Array.from({ length: count }, () => new Error("Connection terminated"));

test("an export outlives two passing faults", async ({ server, company }) => {
  expect(await statusAfter(server, company, faults(2))).toBe("ready");
});

test("an export fails at its third fault", async ({ server, company }) => {
  expect(await statusAfter(server, company, faults(3))).toBe("failed");
});

test.for([
  [2, "ready"],
  [3, "failed"],
])("an export whose worker was killed %i times ends as %s", async ([killedWorkers, status], { server, company }) => {
  expect(await statusAfter(server, company, [], { killedWorkers })).toBe(status);
});

test("an export that is refused is not tried again", async ({ server, company }) => {
  expect(await statusAfter(server, company, [new Refusal("NOT_ALLOWED")])).toBe("failed");
});

async function anExportByASecondHrMember({ hr, colleague, employee }) {
  await changeRole(hr, colleague, "hr");
  return colleague.send("mutation ($id: Id!) { exportPersonalData(id: $id) }", { id: employee.id });
}

test.for([
  ["has lost the role", (hr, person) => changeRole(hr, person, "employee")],
  ["is deactivated", deactivate],
])("no file is made for someone who %s before their export starts", async ([, takeRights], { server, company }) => {
  const id = await anExportByASecondHrMember(company);

  await takeRights(company.hr, company.colleague);
  await server.runJobs();

  expect(await server.runtime.files.read(exportKey(company.id, id))).toBeNull();
});

test("a finished export is closed to someone who has since lost the role", async ({ server, company }) => {
  const id = await anExportByASecondHrMember(company);
  await server.runJobs();

  await changeRole(company.hr, company.colleague, "employee");

  const refusal = await refusalOf(company.colleague.send("query ($id: Id!) { export(id: $id) { status } }", { id }));
  expect(refusal.code).toBe("NOT_ALLOWED");
});
