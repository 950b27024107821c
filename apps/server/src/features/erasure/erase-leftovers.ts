import { deserialize, serialize } from "node:v8";
import { addMinutes } from "@hr/rules/calendar/instants";
import { sql, type NotNull } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import { uploadsFolder } from "../../files/uploads.ts";
import { mailJob } from "../../mail/mail-job.ts";
import { pushJob } from "../notifications/push/jobs.ts";
import type { MentionSearch } from "./mention-search.ts";

/** Most answers are only an id or a number, which takes fewer bytes than this. */
const SHORTEST_ANSWER_WITH_TEXT = 41;

/** A younger upload may be a colleague's receipt on its way. */
const UPLOAD_IN_USE_MINUTES = 2;

/** Searches the stored answers and the queued messages. It needs the owner's rights. */
export async function eraseLeftovers(context: OrganisationContext, mentions: MentionSearch): Promise<void> {
  await replaceInAnswers(context, mentions);
  await dropQueuedMessages(context, mentions);
}

/** An import answers with the names in its file. Deleting the attempt would let a repeat import it again. */
async function replaceInAnswers({ db, organisation }: OrganisationContext, mentions: MentionSearch): Promise<void> {
  const attempts = await db
    .selectFrom("attempts")
    .select(["memberId", "id", "answer"])
    .where("orgId", "=", organisation.id)
    .where(sql`octet_length(answer)`, ">=", SHORTEST_ANSWER_WITH_TEXT)
    .$narrowType<{ answer: NotNull }>()
    .execute();

  for (const { answer, ...key } of attempts) {
    const stored: unknown = deserialize(answer);
    if (!mentions.isIn(stored)) continue;
    await db
      .updateTable("attempts")
      .set({ answer: serialize(mentions.replaceIn(stored)) })
      .where((eb) => eb.and(key))
      .execute();
  }
}

/** The queue's public view leaves out the payloads, so its table is read. */
async function dropQueuedMessages({ db, organisation }: OrganisationContext, mentions: MentionSearch): Promise<void> {
  const { rows } = await sql<{ id: number; message: unknown }>`
    select id, payload -> 'payload' as message
    from graphile_worker.jobs join graphile_worker._private_jobs using (id)
    where task_identifier in (${mailJob.name}, ${pushJob.name}) and payload ->> 'orgId' = ${organisation.id}
  `.execute(db);
  const ids = rows.filter(({ message }) => mentions.isIn(message)).map(({ id }) => id);
  await sql`select from graphile_worker.complete_jobs(${ids}::bigint[])`.execute(db);
}

/** A staff list or a statement that was uploaded today may name anyone. */
export async function listIdleUploads({ now, organisation, runtime }: OrganisationContext): Promise<string[]> {
  const uploads = await runtime.files.list(uploadsFolder(organisation.id));
  return uploads.filter(({ writtenAt }) => writtenAt < addMinutes(now, -UPLOAD_IN_USE_MINUTES)).map(({ key }) => key);
}
