import { sql } from "kysely";
import type { Db } from "../../database/database.ts";

/** The reports with a claim that a company card may have paid. No run pays them until that is settled. */
export const HELD_REPORT_IDS = sql<string>`(
  select claim.report_id from match_offers join expenses as claim on claim.id = expense_id
  where not dismissed and claim.paid_by = 'employee' and claim.status = 'approved'
)`;

export async function countHeldReports(db: Db): Promise<number> {
  const { count } = await db
    .selectFrom("expenseReports")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where(sql<boolean>`id in ${HELD_REPORT_IDS}`)
    .executeTakeFirstOrThrow();
  return count;
}
