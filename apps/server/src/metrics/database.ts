import { setTimeout } from "node:timers/promises";
import { sql } from "kysely";
import { Gauge, type Registry } from "prom-client";
import type { Database, Db } from "../database/database.ts";

/** Well within Prometheus's ten seconds, so that a database that hangs does not hide the other figures. */
const LONGEST_WAIT_MS = 3000;

interface JobGroup {
  task: string;
  state: "running" | "given_up" | "due" | "scheduled";
  count: number;
  waitSeconds: number;
}

export function measurePools({ ownerPool, tenantPool }: Database, registry: Registry): void {
  const connections = new Gauge({
    name: "hr_database_connections",
    help: "This process's connections. Waiting are the callers for whom none is free.",
    labelNames: ["pool", "state"],
    registers: [],
    collect() {
      for (const [name, pool] of Object.entries({ owner: ownerPool, requests: tenantPool })) {
        this.set({ pool: name, state: "busy" }, pool.totalCount - pool.idleCount);
        this.set({ pool: name, state: "idle" }, pool.idleCount);
        this.set({ pool: name, state: "waiting" }, pool.waitingCount);
      }
    },
  });
  registry.registerMetric(connections);
}

async function countJobs(db: Db): Promise<JobGroup[]> {
  const { rows } = await sql<JobGroup>`
    select task_identifier as task,
      case
        when locked_at is not null then 'running'
        when attempts >= max_attempts then 'given_up'
        when run_at <= now() then 'due'
        else 'scheduled'
      end as state,
      count(*), extract(epoch from now() - min(run_at))::float as wait_seconds
    from graphile_worker.jobs
    group by task, state
  `.execute(db);
  return rows;
}

/** Returns the function that reads the queue, which all servers share, before each scrape. */
export function measureJobs({ owner }: Database, registry: Registry): () => Promise<void> {
  const gauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const up = gauge("hr_database_up", "1 if the database answered this scrape.");
  const jobs = gauge("hr_jobs", "Jobs in the queue.", ["task", "state"]);
  const waits = gauge("hr_job_wait_seconds", "How long the oldest due job has waited.", ["task"]);

  return async () => {
    const tooLate = setTimeout(LONGEST_WAIT_MS, null, { ref: false });
    const groups = await Promise.race([countJobs(owner).catch(() => null), tooLate]);
    up.set(groups ? 1 : 0);
    jobs.reset();
    waits.reset();
    for (const { task, state, count, waitSeconds } of groups ?? []) {
      jobs.set({ task, state }, count);
      if (state === "due") waits.set({ task }, waitSeconds);
    }
  };
}
