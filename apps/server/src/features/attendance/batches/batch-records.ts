import type { BatchKind } from "@hr/rules/attendance/grid/batches";
import { monthOf, type Period } from "@hr/rules/calendar/dates";
import { periodAround } from "@hr/rules/leave/span";
import type { MemberContext } from "../../../context/context.ts";
import { jsonb } from "../../../database/sql.ts";
import { announceChange } from "../../../live/announce.ts";
import type { MemberDay } from "../punches.ts";

/** What a batch did to one day: all that undoing it needs to know. */
export interface BatchedDay<Change> extends MemberDay {
  name: string;
  change: Change;
}

export function memberIdsOf(days: MemberDay[]): string[] {
  return [...new Set(days.map(({ memberId }) => memberId))];
}

/** Takes at least one. */
export function periodOf(days: MemberDay[]): Period {
  return periodAround(days.map(({ date }) => ({ start: date, end: date })));
}

export async function recordBatch(
  { db, member, now, organisation }: MemberContext,
  { kind, reason = "" }: { kind: BatchKind; reason?: string },
  days: BatchedDay<unknown>[],
): Promise<string> {
  const { id } = await db
    .insertInto("dayBatches")
    .values({ kind, reason, month: monthOf(periodOf(days).start), madeBy: member.id, madeAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  await db
    .insertInto("batchedDays")
    .values(days.map(({ memberId, date, change }) => ({ batchId: id, memberId, date, change: jsonb(change) })))
    .execute();
  await announceChange(db, [organisation.id]);
  return id;
}
