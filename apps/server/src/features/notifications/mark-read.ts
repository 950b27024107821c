import { sql } from "kysely";
import type { MemberContext, OrganisationContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { anyOf, jsonb } from "../../database/sql.ts";
import { announceChange } from "../../live/announce.ts";

export async function markNoticeRead({ db, member, now }: MemberContext, id: string): Promise<string> {
  await db
    .updateTable("notices")
    .set({ readAt: now })
    .where("id", "=", id)
    .where("memberId", "=", member.id)
    .returning("id")
    .executeTakeFirstOrThrow(notAllowed);
  await announceChange(db, [member.id], ["notices"]);
  return id;
}

/** Whatever came after the newest notice that the member was shown stays unread. Gives how many were marked. */
export async function markNoticesRead({ db, member, now }: MemberContext, upTo: Date): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable("notices")
    .set({ readAt: now })
    .where("memberId", "=", member.id)
    .where("readAt", "is", null)
    .where("createdAt", "<=", upTo)
    .executeTakeFirst();
  await announceChange(db, [member.id], ["notices"]);
  return Number(numUpdatedRows);
}

/** A request that has moved on is no news to those who were asked about it. */
export async function markApprovalNoticesRead(
  { db, now }: OrganisationContext,
  paths: string[],
  stillAsked: { memberId: string; path: string }[] = [],
): Promise<void> {
  const kept = sql`select * from jsonb_to_recordset(${jsonb(stillAsked)}) as kept ("memberId" uuid, path text)`;
  await db
    .updateTable("notices")
    .set({ readAt: now })
    .where("path", "=", anyOf(paths))
    .where("topic", "=", sql.lit("approvals"))
    .where("readAt", "is", null)
    .where(sql<boolean>`(member_id, path) not in (${kept})`)
    .execute();
}
