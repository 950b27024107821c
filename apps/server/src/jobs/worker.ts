import { Logger, parseCronItems, type CronItem, type RunnerOptions, type TaskList } from "graphile-worker";
import { sql } from "kysely";
import { z } from "zod";
import type { Runtime } from "../services.ts";
import { DEFAULT_ATTEMPTS, type Job } from "./job.ts";

const envelope = z.object({ orgId: z.string(), payload: z.unknown() });

/** What graphile-worker needs to run our jobs. */
export function workerOptions(runtime: Runtime, jobs: Job[]): RunnerOptions {
  const taskList: TaskList = {};
  const cronItems: CronItem[] = [];

  for (const job of jobs) {
    taskList[job.name] = (stored) => {
      const { orgId, payload } = envelope.parse(stored);
      return job.run({ runtime, orgId }, payload);
    };
    if (job.schedule) {
      const task = `${job.name}Everywhere`;
      taskList[task] = () => enqueueForEveryOrganisation(runtime, job);
      cronItems.push({ task, match: job.schedule });
    }
  }

  return {
    pgPool: runtime.database.ownerPool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (String(level) === "error") runtime.log.error(message);
    }),
  };
}

async function enqueueForEveryOrganisation({ database }: Runtime, job: Job): Promise<void> {
  await sql`
    select enqueue_jobs(${job.name}, json_agg(json_build_object('orgId', id, 'payload', null)), ${DEFAULT_ATTEMPTS})
    from organisations
  `.execute(database.owner);
}
