import type { Costs } from "@hr/rules/recharge/project-spend";
import { sql } from "kysely";
import type { Db } from "../../../database/database.ts";
import { bySurname } from "../../../database/orders.ts";
import { anyOf } from "../../../database/sql.ts";

const MAX_NAMES = 10;

export interface ProjectCosts extends Costs {
  uncostedNames: string[];
}

/** Every logged hour at its person's cost rate, and every approved expense. Null in a company without cost rates. */
export async function loadCosts(db: Db, projectId: string): Promise<ProjectCosts | null> {
  const anyRate = await db.selectFrom("costRates").select("id").limit(1).executeTakeFirst();
  if (!anyRate) return null;

  const expenses = sql<number>`(
    select coalesce(sum(amount_base), 0)::bigint from expense_parts
    where project_id = ${projectId} and not voided and status in ('approved', 'reimbursed')
  )`;
  const { uncostedIds, ...costs } = await db
    .selectFrom("timeEntries as entry")
    .leftJoin("costRatesInForce as rate", (join) =>
      join.onRef("rate.memberId", "=", "entry.memberId").on(sql<boolean>`rate.days @> entry.date`),
    )
    .select([
      sql<number | null>`round(sum(minutes * per_hour) / 60.0)::bigint`.as("hoursCost"),
      sql<number>`coalesce(sum(minutes) filter (where per_hour is null), 0)`.as("uncostedMinutes"),
      sql<string[] | null>`array_agg(distinct entry.member_id) filter (where per_hour is null)`.as("uncostedIds"),
      expenses.as("expenses"),
    ])
    .where("entry.projectId", "=", projectId)
    .executeTakeFirstOrThrow();
  return { ...costs, uncostedNames: uncostedIds ? await loadSomeNames(db, uncostedIds) : [] };
}

async function loadSomeNames(db: Db, memberIds: string[]): Promise<string[]> {
  const people = await db
    .selectFrom("members")
    .select("name")
    .where("id", "=", anyOf(memberIds))
    .orderBy(bySurname())
    .limit(MAX_NAMES)
    .execute();
  return people.map(({ name }) => name);
}
