import type { Translated } from "@hr/rules/language";
import type { OrganisationContext } from "../../context/context.ts";
import { anyOf, jsonb } from "../../database/sql.ts";
import { announceChange } from "../../live/announce.ts";
import { mailJob } from "../../mail/mail-job.ts";

export interface Notice {
  topic: "approvals" | "decisions" | "reminders" | "changes";
  /** One sentence. It also goes out by e-mail, so it names no absence category, note or amount. */
  text: Translated;
  /** The screen that it opens, as in `/timesheet`. */
  path: string;
}

/** Tells people in the app at once, and by e-mail as a job: a mail server that is down holds nothing back. */
export async function notify(
  context: OrganisationContext,
  memberIds: string[],
  { topic, text, path }: Notice,
): Promise<void> {
  const { db, now, runtime } = context;
  const readers = await db
    .selectFrom("members")
    .select(["id", "email", "language"])
    .where("id", "=", anyOf(memberIds))
    .where("active", "=", true)
    .execute();

  for (const { id, email, language } of readers) {
    await db
      .insertInto("notices")
      .values({ memberId: id, topic, text: jsonb(text), path, createdAt: now })
      .execute();
    await mailJob.enqueue(context, {
      to: email,
      subject: text[language],
      text: `${text[language]}\n\n${runtime.publicUrl}${path}`,
    });
  }
  await announceChange(db, memberIds);
}
