import { EventEmitter } from "node:events";
import { setTimeout } from "node:timers/promises";
import { run, type Runner, type Worker, type WorkerEvents } from "graphile-worker";
import type { Runtime } from "../services.ts";
import { releaseAbandonedJobs, reportAtWork } from "./abandoned-jobs.ts";
import { LANES, type Job, type Lane } from "./job.ts";
import { enqueueEverywhere, workerOptions } from "./worker.ts";

const JOBS_AT_ONCE: Record<Lane, number> = { mail: 3, exports: 2, reading: 1, general: 3 };
const ROUND_MS = 5000;

/** Runs jobs until the function that it returns is called, which waits for those under way. */
export async function startWorkers(runtime: Runtime, jobs: Job[]): Promise<() => Promise<void>> {
  const runners = new Map<Lane, Runner>();
  const atWork = new Set<Worker>();
  const stopping = new AbortController();
  const events: WorkerEvents = new EventEmitter();
  events.on("job:start", ({ worker }) => atWork.add(worker));
  events.on("job:complete", ({ worker }) => atWork.delete(worker));

  // A runner gives up during a long outage of the database, so each round starts those that are missing.
  async function startMissingRunners(): Promise<void> {
    for (const lane of LANES.filter((candidate) => !runners.has(candidate))) {
      const runner = await run({
        ...workerOptions(runtime, jobs, lane),
        concurrency: JOBS_AT_ONCE[lane],
        events,
      });
      runners.set(lane, runner);
      const forget = (): boolean => runners.delete(lane);
      runner.promise.then(forget, forget);
    }
  }

  async function round(): Promise<void> {
    const poolIds = new Set(Array.from(atWork, (worker) => worker.workerPool.id));
    await reportAtWork(runtime.database.owner, [...poolIds]);
    await releaseAbandonedJobs(runtime.database.owner);
    await startMissingRunners();
  }

  async function makeRounds(): Promise<void> {
    while (await setTimeout(ROUND_MS, true, stopping).catch(() => false)) {
      await round().catch((error: unknown) => runtime.log.warn({ err: error }, "The job queue is out of reach."));
    }
  }

  for (const job of jobs) if (job.runsAtStart) await enqueueEverywhere(runtime, job, { goesLast: true });
  await round();
  const rounds = makeRounds();
  return async () => {
    stopping.abort();
    await rounds;
    await Promise.all(Array.from(runners.values(), (runner) => runner.stop()));
  };
}
