import { sql } from "kysely";

/** Runs the jobs that wait for a later time. Gives the minutes that the first of them had left, or null for no job. */
export async function skipToNextTry(server) {
  const { owner } = server.runtime.database;
  const { rows } = await sql`
    select round(extract(epoch from min(run_at - created_at)) / 60)::int as minutes from graphile_worker.jobs
  `.execute(owner);
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `.execute(owner);
  await server.runJobs();
  return rows[0].minutes;
}

/** The mail server is down for this many tries of what is queued. */
export async function failTries(server, count: number) {
  server.mailer.down = true;
  for (let tries = 0; tries < count; tries++) await skipToNextTry(server);
  server.mailer.down = false;
}

export async function subjectsTo(server, address) {
  await server.runJobs();
  return server.mailer.sent.filter(({ to }) => to === address).map(({ subject }) => subject);
}
