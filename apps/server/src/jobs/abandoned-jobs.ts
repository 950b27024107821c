// By itself, graphile-worker leaves the job of a killed worker locked for four hours.
import { sql } from "kysely";
import type { Db } from "../database/database.ts";

const LONGEST_SILENCE = "30 seconds";

/** Only pools with a job in hand report. So a lock whose job never reached a living worker is released too. */
export async function reportAtWork(db: Db, poolIds: string[]): Promise<void> {
  await sql`
    insert into busy_workers select unnest(${poolIds}::text[]), now()
    on conflict (pool_id) do update set seen_at = now()
  `.execute(db);
}

export async function releaseAbandonedJobs(db: Db): Promise<void> {
  await sql`delete from busy_workers where seen_at < now() - ${LONGEST_SILENCE}::interval`.execute(db);
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - ${LONGEST_SILENCE}::interval and locked_by not in (select pool_id from busy_workers)
    having count(*) > 0
  `.execute(db);
}
