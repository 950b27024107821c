import { addMinutes, MINUTES_IN_A_DAY } from "@hr/rules/calendar/instants";
import { sql } from "kysely";
import type { Services } from "../services.ts";

/** Long enough for an operator to send the mail of a weekend's outage again. */
const DEAD_JOB_DAYS = 7;

/** Removes what has expired outside any organisation: codes, sessions, counted tries, and jobs that were given up. */
export async function removeSharedLeftovers({ database: { owner }, clock }: Services): Promise<void> {
  const now = clock();
  // The margin covers servers whose clocks differ.
  const yesterday = addMinutes(now, -MINUTES_IN_A_DAY);
  await owner.deleteFrom("signInCodes").where("expiresAt", "<", yesterday).execute();
  await owner.deleteFrom("waitingSignIns").where("expiresAt", "<", yesterday).execute();
  await owner.deleteFrom("secondFactorSetups").where("expiresAt", "<", yesterday).execute();
  await owner.deleteFrom("sessions").where("expiresAt", "<", yesterday).execute();
  await owner.deleteFrom("rateLimits").where("expire", "<", yesterday.getTime()).execute();
  await sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and run_at < ${addMinutes(now, -DEAD_JOB_DAYS * MINUTES_IN_A_DAY)}
    ))
  `.execute(owner);
}
