import type { Topics } from "@hr/rules/change-topics";
import type { Translated } from "@hr/rules/language";
import { memberLink } from "@hr/rules/notifications/member-link";
import { PUSHED_TOPICS, type NoticeTopic } from "@hr/rules/notifications/topics";
import { sql } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import { jsonb } from "../../database/sql.ts";
import { announceChange } from "../../live/announce.ts";
import { mailJob } from "../../mail/mail-job.ts";
import { pushJob } from "./push/jobs.ts";

export interface Notice {
  topic: NoticeTopic;
  /** One sentence. It also goes out by e-mail and push, so it names no absence category, note or amount. */
  text: Translated;
  /** The screen that it opens, as in `/timesheet`. */
  path: string;
  /** It also reaches someone who has been deactivated, because it is about their money. */
  evenAfterLeaving?: boolean;
}

interface SavedNotice {
  memberId: string;
  topic: NoticeTopic;
  /** In its reader's language. */
  sentence: string;
  path: string;
  email: string;
  wantsEmail: boolean;
  phoneSessionIds: string[];
}

/** Tells people in the app at once, and by e-mail and push as jobs: a service that is down holds nothing back. */
export function notify(context: OrganisationContext, memberIds: string[], notice: Notice): Promise<void> {
  return notifyEach(
    context,
    [...new Set(memberIds)].map((memberId) => ({ ...notice, memberId })),
  );
}

/**
 * As `notify`, with a notice of their own for each reader. Four statements serve any number.
 * Urgent notices are pushed whatever their topic.
 */
export async function notifyEach(
  context: OrganisationContext,
  notices: (Notice & { memberId: string })[],
  { urgent = false }: { urgent?: boolean } = {},
): Promise<void> {
  const { db, now } = context;
  if (notices.length === 0) return;

  // A newcomer's first e-mail must be their invitation.
  const isInvited = sql`account_id is not null or invited_at is not null`;

  // Each reader is looked up. With a plain join, the planner may read every member for a single notice.
  const { rows: saved } = await sql<SavedNotice>`
    with saved as (
      insert into notices (member_id, topic, text, path, created_at)
      select "memberId", topic, text, path, ${now}
      from jsonb_to_recordset(${jsonb(notices)})
        as notice ("memberId" uuid, topic notice_topic, text jsonb, path text, "evenAfterLeaving" boolean)
      where "evenAfterLeaving" or (select active from members where id = "memberId")
      returning member_id, topic, text, path
    )
    select member_id, topic, text ->> language::text as sentence, path, email,
      email is not null and is_invited
        and topic not in (select topic from muted_topics where member_id = members.id) as wants_email,
      sessions_to_push(members.id, ${now}) as phone_session_ids
    from saved, lateral (
      select id, email, language, ${isInvited} as is_invited from members where id = saved.member_id limit 1
    ) as members
  `.execute(db);

  await enqueueEmails(context, saved);
  await enqueuePushes(
    context,
    saved.filter(({ topic }) => urgent || PUSHED_TOPICS.includes(topic)),
  );
  // Any other notice says that something of its reader's has changed.
  const topics: Topics = notices.every(({ topic }) => topic === "approvals") ? ["notices"] : null;
  await announceChange(
    db,
    notices.map(({ memberId }) => memberId),
    topics,
  );
}

async function enqueueEmails(context: OrganisationContext, notices: SavedNotice[]): Promise<void> {
  const emails = notices
    .filter(({ wantsEmail }) => wantsEmail)
    .map(({ email, sentence, path, memberId }) => ({
      to: email,
      subject: sentence,
      text: `${sentence}\n\n${context.runtime.publicUrl}${memberLink(path, memberId)}`,
    }));
  if (emails.length > 0) await mailJob.enqueueEach(context, emails);
}

async function enqueuePushes(context: OrganisationContext, notices: SavedNotice[]): Promise<void> {
  const title = context.organisation.name;
  const pushes = notices.flatMap(({ phoneSessionIds, sentence, path, memberId }) =>
    phoneSessionIds.map((sessionId) => ({ sessionId, title, body: sentence, path: memberLink(path, memberId) })),
  );
  if (pushes.length > 0) await pushJob.enqueueEach(context, pushes);
}
