import type { Treatment } from "@hr/rules/reimbursements/payroll-parts";
import { treatmentOf, type Claim } from "@hr/rules/reimbursements/treatment";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { loadTaxFreeLimits } from "./tax-free-limits.ts";

const PARTS = sql<Claim["parts"]>`(
  select json_agg(json_build_object('amountBase', amount_base, 'needsTraceablePayment', needs_traceable_payment))
  from expense_parts as part join expense_categories on expense_categories.id = part.category_id
  where part.id = expenses.id
)`;

/** How payroll would take each of these expenses as it is now. */
export async function loadTreatments(
  context: OrganisationContext,
  expenseIds: string[],
): Promise<Map<string, Treatment>> {
  if (expenseIds.length === 0) return new Map();
  const limits = await loadTaxFreeLimits(context);
  const claims = await loadClaims(context.db, expenseIds);
  return new Map(claims.map((claim) => [claim.id, treatmentOf(claim, limits, context.organisation.currency)]));
}

async function loadClaims(db: Db, expenseIds: string[]): Promise<(Claim & { id: string })[]> {
  const rows = await db
    .selectFrom("expenses")
    .innerJoin("expenseCategories as category", "category.id", "expenses.categoryId")
    .leftJoin("trips", "trips.id", "expenses.tripId")
    .leftJoin("allowanceDays as day", "day.expenseId", "expenses.id")
    .select([
      "expenses.id",
      "expenses.date",
      "expenses.currency",
      "expenses.paymentMethod",
      "trips.abroad",
      "day.cover",
    ])
    .select(["category.kind", "category.needsTraceablePayment"])
    .select(PARTS.as("parts"))
    .where("expenses.id", "=", anyOf(expenseIds))
    .execute();

  return rows.map(({ kind, needsTraceablePayment, abroad, cover, ...expense }) => ({
    ...expense,
    category: { kind, needsTraceablePayment },
    trip: abroad === null ? null : { abroad },
    cover: cover ?? "nothing",
  }));
}
