import { Refusal } from "@hr/rules/refusals/refusal";
import { runOnce } from "graphile-worker";
import { sql } from "kysely";
import { pino } from "pino";
import { expect } from "vitest";
import { z } from "zod";
import { test } from "../../test/fixtures.ts";
import { onBehalfOf } from "../context/context.ts";
import { workerOptions } from "../jobs/worker.ts";
import { defineExport } from "./define-export.ts";

const MAKE_ALL_DUE = sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`;

/** How an export ends whose first attempts fail in these ways. */
async function statusAfter(server, company, failures) {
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

test("an export that is refused is not tried again", async ({ server, company }) => {
  expect(await statusAfter(server, company, [new Refusal("NOT_ALLOWED")])).toBe("failed");
});
