import type { Acceptance } from "@hr/rules/attendance/grid/problems";
import type { Period } from "@hr/rules/calendar/dates";
import { sql } from "kysely";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";

/** By member id. An acceptance is nothing but its day in a batch. */
export async function loadAcceptances(
  db: Db,
  memberIds: string[],
  { start, end }: Period,
): Promise<Map<string, Acceptance[]>> {
  const acceptances = await db
    .selectFrom("batchedDays")
    .innerJoin("dayBatches", "dayBatches.id", "batchedDays.batchId")
    .select(["memberId", "date"])
    .select([sql<Acceptance["kinds"]>`change -> 'kinds'`.as("kinds"), sql<string>`change ->> 'state'`.as("state")])
    .where("kind", "=", "acceptance")
    .where("undone", "=", false)
    .where("memberId", "=", anyOf(memberIds))
    .where("date", ">=", start)
    .where("date", "<=", end)
    .execute();
  return Map.groupBy(acceptances, ({ memberId }) => memberId);
}
