import { dateInZone } from "@hr/rules/calendar/zones";
import { sql, type NotNull, type RawBuilder } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { employedIn } from "./employments.ts";
import { enqueueInvitations } from "./invitation-mail.ts";
import { MAIL_STATUS, STATUS } from "./queries.ts";

/** Staff lists often include people who have left, and they should get no e-mail. Nor should a refused address. */
function awaitsInvitation({ now, organisation }: MemberContext): RawBuilder<boolean> {
  const today = dateInZone(now, organisation.timeZone);
  return sql`${STATUS} = 'notInvited' and email is not null and ${MAIL_STATUS} is distinct from 'refused'
    and (not employed or ${employedIn({ start: today, end: "infinity" })})`;
}

export async function countUninvited(context: MemberContext): Promise<number> {
  requirePermission(context.member, "people.import");
  const { count } = await context.db
    .selectFrom("members")
    .select(sql<number>`count(*)::int`.as("count"))
    .where(awaitsInvitation(context))
    .executeTakeFirstOrThrow();
  return count;
}

/** Invites all who have never been invited, and gives their number. */
export async function inviteEveryone(context: MemberContext): Promise<number> {
  const { db, member, now } = context;
  requirePermission(member, "people.import");
  await lockOrganisation(db);

  const people = await db
    .updateTable("members")
    .set({ invitedAt: now })
    .where(awaitsInvitation(context))
    .returning(["id", "email", "language"])
    .$narrowType<{ email: NotNull }>()
    .execute();
  if (people.length === 0) return 0;

  await enqueueInvitations(context, people);
  await recordAudit(context, {
    topic: "people",
    summary: { en: "Invited everyone who was not yet invited", it: "Ha invitato chi non aveva ancora un invito" },
    changes: [{ label: { en: "Invitations", it: "Inviti" }, before: null, after: people.length }],
  });
  return people.length;
}
