import { Logger, parseCronItems, type CronItem, type RunnerOptions, type TaskList } from "graphile-worker";
import { sql } from "kysely";
import { z } from "zod";
import { removeSharedLeftovers } from "../expiry/shared-leftovers.ts";
import type { Runtime } from "../services.ts";
import { DEFAULT_ATTEMPTS, type Job, type Lane } from "./job.ts";

const envelope = z.object({ orgId: z.string(), payload: z.unknown() });
const failedJob = z.object({ id: z.coerce.string(), task_identifier: z.string(), attempts: z.number() });

/** A run that was missed while no worker was up is made up for, once, if it is no older than this. */
const CATCH_UP_MS = 24 * 60 * 60 * 1000;

/** What graphile-worker needs to run the jobs of one lane, or of all. */
export function workerOptions(runtime: Runtime, jobs: Job[], onlyLane?: Lane): RunnerOptions {
  const taskList: TaskList = {};
  const cronItems: CronItem[] = [];
  const serves = (lane: Lane): boolean => lane === (onlyLane ?? lane);

  function addScheduled(task: string, match: string, work: () => Promise<void>): void {
    taskList[task] = work;
    cronItems.push({ task, match, options: { backfillPeriod: CATCH_UP_MS, jobKey: task } });
  }

  for (const job of jobs.filter(({ lane }) => serves(lane))) {
    taskList[job.name] = (stored, helpers) => {
      const { orgId, payload } = envelope.parse(stored);
      return job.run({ runtime, orgId, attempt: helpers.job.attempts }, payload);
    };
    if (job.schedule) addScheduled(`${job.name}Everywhere`, job.schedule, () => enqueueEverywhere(runtime, job));
  }
  if (serves("general")) addScheduled("removeSharedLeftovers", "50 * * * *", () => removeSharedLeftovers(runtime));

  return {
    pgPool: runtime.database.ownerPool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    noHandleSignals: true,
    // Only in batches does it retry recording a job's outcome over a cut connection, and wait for that when it stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    // Its own messages quote the error's, which may name a person.
    logger: new Logger(() => (level, _message, details) => {
      if (String(level) !== "error") return;
      const job = failedJob.safeParse(details?.job).data;
      runtime.log.error({ err: details?.error, job }, job ? "A job failed." : "The job queue had a fault.");
    }),
  };
}

export async function enqueueEverywhere({ database }: Runtime, job: Job, { goesLast = false } = {}): Promise<void> {
  const envelopes = sql`json_agg(json_build_object('orgId', id, 'payload', null))`;
  await sql`
    select enqueue_jobs(${job.name}, ${envelopes}, ${DEFAULT_ATTEMPTS}, priority => ${goesLast ? 1 : 0})
    from organisations
  `.execute(database.owner);
}
