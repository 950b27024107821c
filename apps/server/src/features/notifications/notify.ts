import type { Translated } from "@hr/rules/language";
import type { NoticeTopic } from "@hr/rules/notifications/topics";
import { sql } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import { jsonb } from "../../database/sql.ts";
import { announceChange } from "../../live/announce.ts";
import { mailJob } from "../../mail/mail-job.ts";

export interface Notice {
  topic: NoticeTopic;
  /** One sentence. It also goes out by e-mail, so it names no absence category, note or amount. */
  text: Translated;
  /** The screen that it opens, as in `/timesheet`. */
  path: string;
}

/** Tells people in the app at once, and by e-mail as a job: a mail server that is down holds nothing back. */
export function notify(context: OrganisationContext, memberIds: string[], notice: Notice): Promise<void> {
  return notifyEach(
    context,
    [...new Set(memberIds)].map((memberId) => ({ ...notice, memberId })),
  );
}

/** As `notify`, with a notice of their own for each reader. Three statements serve any number. */
export async function notifyEach(
  context: OrganisationContext,
  notices: (Notice & { memberId: string })[],
): Promise<void> {
  const { db, now, runtime } = context;
  if (notices.length === 0) return;

  const { rows: toMail } = await sql<{ email: string; sentence: string; path: string }>`
    with saved as (
      insert into notices (member_id, topic, text, path, created_at)
      select "memberId", topic, text, path, ${now}
      from jsonb_to_recordset(${jsonb(notices)}) as notice ("memberId" uuid, topic notice_topic, text jsonb, path text)
      where (select active from members where id = "memberId")
      returning member_id, topic, text, path
    )
    select email, text ->> language::text as sentence, path
    from saved join members on members.id = saved.member_id
    where not exists (select from muted_topics as muted where (muted.member_id, muted.topic) = (members.id, saved.topic))
  `.execute(db);

  await mailJob.enqueueEach(
    context,
    toMail.map(({ email, sentence, path }) => ({
      to: email,
      subject: sentence,
      text: `${sentence}\n\n${runtime.publicUrl}${path}`,
    })),
  );
  await announceChange(
    db,
    notices.map(({ memberId }) => memberId),
  );
}
