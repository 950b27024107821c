import type { Period } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../context/context.ts";
import { batchesOf } from "../../database/batches.ts";
import type { Db } from "../../database/database.ts";

export const LEAVE_CHANGE_KINDS = ["entered", "shortened", "cancelled", "corrected"] as const;
export type LeaveChangeKind = (typeof LEAVE_CHANGE_KINDS)[number];

/** Something that happened to leave outside its approval. The dates are those that it had before. */
export interface LeaveChange extends Period {
  kind: LeaveChangeKind;
  actorName: string;
  at: Date;
}

export async function recordLeaveChanges(
  { db, member, now }: MemberContext,
  leave: (Period & { id: string })[],
  kind: LeaveChangeKind,
): Promise<void> {
  const rows = leave.map(({ id, start, end }) => ({
    requestId: id,
    kind,
    actorId: member.id,
    at: now,
    startDate: start,
    endDate: end,
  }));
  for (const batch of batchesOf(rows)) await db.insertInto("leaveChanges").values(batch).execute();
}

export function loadLeaveChanges(db: Db, requestId: string): Promise<LeaveChange[]> {
  return db
    .selectFrom("leaveChanges")
    .innerJoin("members", "members.id", "leaveChanges.actorId")
    .select(["kind", "members.name as actorName", "at", "startDate as start", "endDate as end"])
    .where("requestId", "=", requestId)
    .orderBy("leaveChanges.id")
    .execute();
}
