import { randomUUID } from "node:crypto";
import { runOnce } from "graphile-worker";
import { sql } from "kysely";
import { expect, onTestFinished, vi } from "vitest";
import { z } from "zod";
import { test } from "../../test/fixtures.ts";
import { inOrganisation } from "../context/context.ts";
import { releaseAbandonedJobs, reportAtWork } from "./abandoned-jobs.ts";
import { defineJob } from "./job.ts";
import { startWorkers } from "./start-workers.ts";
import { workerOptions } from "./worker.ts";

const PATIENTLY = { timeout: 20_000 };

function aJob({ until, ...definition } = {}) {
  const ranFor = [];
  async function run({ orgId }) {
    ranFor.push(orgId);
    await until;
  }
  return { ranFor, ...defineJob({ name: `job-${randomUUID()}`, payload: z.null(), run, ...definition }) };
}

function enqueue(server, company, job, count = 1) {
  return inOrganisation(server.runtime, company.id, (context) => job.enqueueEach(context, Array(count).fill(null)));
}

async function aJobTakenBy(poolId, server, company) {
  const job = aJob();
  await enqueue(server, company, job);
  await sql`
    update graphile_worker._private_jobs set locked_by = ${poolId}, locked_at = now() - interval '31 seconds'
    where id in (select id from graphile_worker.jobs where task_identifier = ${job.name})
  `.execute(server.runtime.database.owner);
  return job;
}

async function sweepAndRun({ runtime }, job) {
  await releaseAbandonedJobs(runtime.database.owner);
  await runOnce(workerOptions(runtime, [job]));
}

/** Schedules follow the machine's clock. */
function setMachineTime(instant) {
  vi.setSystemTime(instant);
  onTestFinished(() => vi.useRealTimers());
}

test("the job of a worker that has been silent for 30 seconds runs again", async ({ server, company }) => {
  const job = await aJobTakenBy("killed", server, company);

  await sweepAndRun(server, job);

  expect(job.ranFor).toEqual([company.id]);
});

test("a long job stays with a worker that still reports", async ({ server, company }) => {
  const job = await aJobTakenBy("alive", server, company);
  await reportAtWork(server.runtime.database.owner, ["alive"]);

  await sweepAndRun(server, job);

  expect(job.ranFor).toEqual([]);
});

test("mail goes out while exports queue up", async ({ server, company }) => {
  const finish = Promise.withResolvers();
  const [longExport, mail] = [aJob({ lane: "exports", until: finish.promise }), aJob({ lane: "mail" })];
  await enqueue(server, company, longExport, 20);
  await enqueue(server, company, mail);

  onTestFinished(await startWorkers(server.runtime, [longExport, mail]));
  onTestFinished(finish.resolve);

  await expect.poll(() => mail.ranFor, PATIENTLY).toEqual([company.id]);
});

test("a scheduled job runs for an organisation when its minute comes", async ({ server, company }) => {
  const job = aJob({ schedule: "40 2 * * *" });
  setMachineTime("2020-03-01T02:39:59.900Z");
  onTestFinished(await startWorkers(server.runtime, [job]));

  setMachineTime("2020-03-01T02:40:00Z");

  await expect.poll(() => job.ranFor, PATIENTLY).toContain(company.id);
});

test("a scheduled run that was missed while no worker was up is made up for", async ({ server, company }) => {
  const job = aJob({ schedule: "40 2 * * *" });
  const known = sql`select from graphile_worker._private_known_crontabs where identifier = ${`${job.name}Everywhere`}`;
  setMachineTime("2020-03-01T02:00:00Z");
  const stop = await startWorkers(server.runtime, [job]);
  await expect.poll(async () => (await known.execute(server.runtime.database.owner)).rows, PATIENTLY).toHaveLength(1);
  await stop();

  setMachineTime("2020-03-01T06:00:00Z");
  onTestFinished(await startWorkers(server.runtime, [job]));

  await expect.poll(() => job.ranFor, PATIENTLY).toContain(company.id);
});

test("a job can run for an organisation when a worker starts", async ({ server, company }) => {
  const job = { ...aJob(), runsAtStart: true };

  onTestFinished(await startWorkers(server.runtime, [job]));

  await expect.poll(() => job.ranFor, PATIENTLY).toContain(company.id);
});
