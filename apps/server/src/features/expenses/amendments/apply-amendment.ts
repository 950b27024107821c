import { randomUUID } from "node:crypto";
import type { Outcome } from "@hr/rules/approvals/subjects";
import { waitingRaiseOf } from "@hr/rules/expenses/amendments";
import type { OrganisationContext } from "../../../context/context.ts";
import { anyOf } from "../../../database/sql.ts";
import { loadLines } from "../expense-reports/report-queries.ts";
import { columnsOf } from "../resolve-input.ts";
import type { Amendment } from "../select-expenses.ts";
import { reportTripSpend } from "../trip-spend.ts";

export async function applyAmendment(
  context: OrganisationContext,
  expenseId: string,
  { before, after }: Pick<Amendment, "before" | "after">,
): Promise<void> {
  await context.db
    .updateTable("expenses")
    .set({ ...columnsOf(after), revision: randomUUID() })
    .where("id", "=", expenseId)
    .execute();
  await reportTripSpend(context, [before.trip?.id, after.trip?.id]);
}

/** Ends the wait of a paid report's raises. The report stays paid, whatever the outcome. */
export async function settleRaises(context: OrganisationContext, reportId: string, outcome: Outcome): Promise<void> {
  const lines = await loadLines(context.db, reportId);
  await context.db
    .updateTable("expenseAmendments")
    .set({ approval: outcome })
    .where("expenseId", "=", anyOf(lines.map(({ id }) => id)))
    .where("approval", "=", "waiting")
    .execute();
  if (outcome !== "approved") return;

  for (const line of lines) {
    const raise = waitingRaiseOf(line);
    if (raise) await applyAmendment(context, line.id, raise);
  }
}
