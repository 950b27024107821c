import type { Placement } from "@hr/rules/accounts/access";
import { allowedBatchKinds, type BatchKind } from "@hr/rules/attendance/grid/batches";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import { notAllowed } from "../../../context/permissions.ts";
import { selectPlacements } from "../../../context/scopes.ts";
import { jsonb } from "../../../database/sql.ts";
import { announceChange } from "../../../live/announce.ts";
import { memberIdsOf, type MemberDay } from "../punches.ts";
import { undoAcceptances } from "./accept-days.ts";
import type { BatchedDay } from "./batch-records.ts";
import { undoShifts } from "./change-shifts.ts";
import { undoCorrections } from "./correct-days.ts";
import { undoDecisions } from "./decide-days.ts";
import { selectBatches } from "./queries.ts";
import { undoLeave } from "./record-leave.ts";

interface Batch {
  id: string;
  kind: BatchKind;
}

/** Puts a batch's days back as they were. It keeps a day that has changed again, or that the member may not change. */
export async function undoBatch(context: MemberContext, id: string): Promise<{ undone: number; kept: number }> {
  const { db, now, organisation } = context;
  const batch = await selectBatches(context)
    .where("batch.id", "=", id)
    .forUpdate("batch")
    .executeTakeFirstOrThrow(notAllowed);
  if (batch.undoneAt) throw new Refusal("BATCH_UNDONE");

  const undone = await undoDays(context, batch);
  await db.updateTable("dayBatches").set({ undoneAt: now }).where("id", "=", id).execute();
  await sql`
    update batched_days set undone = true
    where batch_id = ${id}
      and (member_id, date) in (select * from jsonb_to_recordset(${jsonb(undone)}) as day ("memberId" uuid, date date))
  `.execute(db);
  await announceChange(db, [organisation.id]);
  return { undone: undone.length, kept: batch.days - undone.length };
}

async function undoDays(context: MemberContext, batch: Batch): Promise<MemberDay[]> {
  switch (batch.kind) {
    case "punches":
      return undoCorrections(context, await lockBatchedDays(context, batch));
    case "leave":
      return undoLeave(context, await lockBatchedDays(context, batch));
    case "shift":
      return undoShifts(context, await lockBatchedDays(context, batch));
    case "extraTime":
      return undoDecisions(context, await lockBatchedDays(context, batch));
    case "acceptance":
      return undoAcceptances(context, await lockBatchedDays(context, batch));
  }
}

/** Those of the batch's days that the member may change. Refuses if there are none. */
async function lockBatchedDays<Change>(context: MemberContext, { id, kind }: Batch): Promise<BatchedDay<Change>[]> {
  const { rows } = await sql<BatchedDay<Change> & Placement>`
    select person.*, member_id, date, change
    from batched_days join ${selectPlacements(context)} as person on person.id = member_id
    where batch_id = ${id} order by date
  `.execute(context.db);
  const days = rows.filter((person) => allowedBatchKinds(context.member, person).includes(kind));
  if (days.length === 0) throw notAllowed();

  await lockMembers(context.db, memberIdsOf(days));
  return days;
}
