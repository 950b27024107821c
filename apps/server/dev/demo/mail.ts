import { sql } from "kysely";
import { invitePerson } from "../../src/features/people/invite-person.ts";
import { mailJob } from "../../src/mail/mail-job.ts";
import { FOUNDER } from "./cast.ts";
import { act, personNamed, type Demo } from "./demo.ts";

/** Weeks of old e-mails would bury the ones that matter. Only an invitation to a wrong address is left to send. */
export async function seedMail(demo: Demo): Promise<void> {
  const { database, clock } = demo.runtime;
  const queued = sql`array(select id from graphile_worker.jobs where task_identifier = ${mailJob.name})`;
  await sql`select graphile_worker.complete_jobs(${queued})`.execute(database.owner);
  await database.owner.deleteFrom("unsentMail").execute();

  await act(demo, personNamed(demo, FOUNDER.name), clock(), async (context) => {
    await invitePerson(context, {
      givenName: "Carla",
      surname: "Amato",
      email: "carla@studio-amato.invalid",
      role: "finance",
      employed: false,
      language: "it",
    });
  });
}
