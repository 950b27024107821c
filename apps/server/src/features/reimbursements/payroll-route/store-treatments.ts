import { treatmentOf, type Claim } from "@hr/rules/reimbursements/treatment";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb } from "../../../database/sql.ts";
import { loadTaxFreeLimits } from "./tax-free-limits.ts";

const PARTS = sql<Claim["parts"]>`(
  select json_agg(json_build_object('amountBase', amount_base, 'needsTraceablePayment', needs_traceable_payment))
  from expense_parts as part join expense_categories on expense_categories.id = part.category_id
  where part.id = line.source_id
)`;

/** Notes how payroll takes each line of a new run, so that no later amendment or limit changes the run's file. */
export async function storeTreatments(context: OrganisationContext, runId: string): Promise<void> {
  const { db, organisation } = context;
  const limits = await loadTaxFreeLimits(context);
  const claims = await loadClaims(db, runId);
  const treatments = claims
    .map((claim) => ({ id: claim.id, ...treatmentOf(claim, limits, organisation.currency) }))
    .filter(({ claimKind }) => claimKind !== "expenses");

  await sql`
    update payment_lines set claim_kind = "claimKind", tax_free_limit = "taxFreeLimit"
    from jsonb_to_recordset(${jsonb(treatments)}) as treatment (id bigint, "claimKind" claim_kind, "taxFreeLimit" bigint)
    where payment_lines.id = treatment.id
  `.execute(db);
  await treatReversalsAsPaid(db, runId);
}

async function loadClaims(db: Db, runId: string): Promise<(Claim & { id: number })[]> {
  const rows = await db
    .selectFrom("paymentLines as line")
    .innerJoin("expenses", "expenses.id", "line.sourceId")
    .innerJoin("expenseCategories as category", "category.id", "line.categoryId")
    .leftJoin("trips", "trips.id", "expenses.tripId")
    .leftJoin("allowanceDays as day", "day.expenseId", "expenses.id")
    .select(["line.id", "line.date", "expenses.currency", "expenses.paymentMethod", "trips.abroad", "day.cover"])
    .select(["category.kind", "category.needsTraceablePayment"])
    .select(PARTS.as("parts"))
    .where("line.runId", "=", runId)
    .where("line.kind", "in", ["expense", "correction"])
    .execute();

  return rows.map(({ kind, needsTraceablePayment, abroad, cover, ...line }) => ({
    ...line,
    category: { kind, needsTraceablePayment },
    trip: abroad === null ? null : { abroad },
    cover: cover ?? "nothing",
  }));
}

/** A reversal takes money back under the code that it was last paid with, whatever the expense says now. */
async function treatReversalsAsPaid(db: Db, runId: string): Promise<void> {
  await sql`
    update payment_lines as reversal set (claim_kind, tax_free_limit) = (
      select claim_kind, tax_free_limit from payment_lines as paid
      where source_id = reversal.source_id and kind <> 'reversal' and run_id <> reversal.run_id
      order by id desc limit 1
    )
    where run_id = ${runId} and kind = 'reversal'
  `.execute(db);
}
