import { sql } from "kysely";

/** How many connections wait for a lock. */
export async function countWaiting({ database }) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await waiting.execute(database.owner)).rows.length;
}
