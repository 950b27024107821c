import type { BatchKind } from "@hr/rules/attendance/grid/batches";
import { monthOf, periodOfDays } from "@hr/rules/calendar/dates";
import type { MemberContext } from "../../../context/context.ts";
import { jsonb } from "../../../database/sql.ts";
import { announceChange } from "../../../live/announce.ts";
import type { MemberDay } from "../punches.ts";

/** What a batch did to one day: all that undoing it needs to know. */
export interface BatchedDay<Change> extends MemberDay {
  name: string;
  change: Change;
}

export async function recordBatch(
  { db, member, now, organisation }: MemberContext,
  { kind, reason = "" }: { kind: BatchKind; reason?: string },
  days: BatchedDay<unknown>[],
): Promise<string> {
  const { id } = await db
    .insertInto("dayBatches")
    .values({ kind, reason, month: monthOf(periodOfDays(days).start), madeBy: member.id, madeAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  await db
    .insertInto("batchedDays")
    .values(days.map(({ memberId, date, change }) => ({ batchId: id, memberId, date, change: jsonb(change) })))
    .execute();
  await announceChange(db, [organisation.id]);
  return id;
}
