import { canForEveryone } from "@hr/rules/accounts/access";
import type { BatchKind } from "@hr/rules/attendance/grid/batches";
import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermissionForOthers } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";
import type { MemberDay } from "../punches.ts";
import { loadVisiblePerson } from "../visible-people.ts";

interface DayChange {
  id: string;
  kind: BatchKind;
  reason: string;
  madeByName: string;
  madeAt: Date;
}

interface BatchSize {
  days: number;
  people: number;
  firstName: string;
  start: string;
  end: string;
}

interface ListedBatch extends DayChange, BatchSize {
  undoneAt: Date | null;
}

const SIZE = sql<BatchSize>`(
  select count(*)::int as days, count(distinct member_id)::int as people, min(name) as first_name,
    min(date) as start, max(date) as end
  from batched_days join members on members.id = member_id where batch_id = batch.id
)`;

function selectChanges(db: Db) {
  return db
    .selectFrom("dayBatches as batch")
    .innerJoin("members as maker", "maker.id", "batch.madeBy")
    .select(["batch.id", "kind", "reason", "maker.name as madeByName", "madeAt"])
    .orderBy("sequence", "desc");
}

/** The member's own batches, and for HR everyone's. */
export function selectBatches({ db, member }: MemberContext) {
  requirePermissionForOthers(member, "attendance.view");
  return selectChanges(db)
    .crossJoinLateral(SIZE.as("size"))
    .selectAll("size")
    .select("undoneAt")
    .$if(!canForEveryone(member, "attendance.manage"), (batches) => batches.where("madeBy", "=", member.id));
}

export function listBatches(
  context: MemberContext,
  month: CalendarMonth,
  page: PageRequest,
): Promise<Page<ListedBatch>> {
  return loadPage(selectBatches(context).where("month", "=", month), page);
}

/** Whoever may see a day may see who changed it, and why. They learn nothing of the batch's other days. */
export async function listDayChanges(context: MemberContext, { memberId, date }: MemberDay): Promise<DayChange[]> {
  const { id } = await loadVisiblePerson(context, memberId);
  return selectChanges(context.db)
    .innerJoin("batchedDays", "batchedDays.batchId", "batch.id")
    .where("memberId", "=", id)
    .where("date", "=", date)
    .where("undone", "=", false)
    .execute();
}
