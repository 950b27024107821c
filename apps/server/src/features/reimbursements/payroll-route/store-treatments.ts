import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb } from "../../../database/sql.ts";
import { loadTreatments } from "./treatments.ts";

/** Notes how payroll takes each line of a new run, so that no later amendment or limit changes the run's file. */
export async function storeTreatments(context: OrganisationContext, runId: string): Promise<void> {
  const { db } = context;
  const lines = await db
    .selectFrom("paymentLines")
    .select(["id", "sourceId"])
    .where("runId", "=", runId)
    .where("kind", "in", ["expense", "correction"])
    .execute();
  const byExpense = await loadTreatments(
    context,
    lines.map(({ sourceId }) => sourceId),
  );
  const treatments = lines.flatMap(({ id, sourceId }) => {
    const treatment = byExpense.get(sourceId);
    return treatment && treatment.claimKind !== "expenses" ? { id, ...treatment } : [];
  });

  await sql`
    update payment_lines set claim_kind = "claimKind", tax_free_limit = "taxFreeLimit"
    from jsonb_to_recordset(${jsonb(treatments)}) as treatment (id bigint, "claimKind" claim_kind, "taxFreeLimit" bigint)
    where payment_lines.id = treatment.id
  `.execute(db);
  await treatReversalsAsPaid(db, runId);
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
