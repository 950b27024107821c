import type { Outcome } from "@hr/rules/approvals/subjects";
import { waitingRaiseOf } from "@hr/rules/expenses/amendments";
import type { OrganisationContext } from "../../../context/context.ts";
import { restoreReceipt } from "../../receipts/store-receipt.ts";
import { loadLines, type ReportHeading } from "../expense-reports/report-queries.ts";
import { reviewReport } from "../expense-reports/review-report.ts";
import type { Amendment } from "../select-expenses.ts";
import { applyAmendment } from "./apply-amendment.ts";

/** Ends the wait of a paid report's raises. The report stays paid, whatever the outcome. */
export async function settleRaises(
  context: OrganisationContext,
  report: ReportHeading,
  outcome: Outcome,
): Promise<void> {
  for (const line of await loadLines(context.db, report.id)) {
    const raise = waitingRaiseOf(line);
    if (raise) await settleRaise(context, line.id, raise, outcome);
  }
  // Its warnings were those of the raised amounts.
  if (outcome !== "approved") await reviewReport(context, report);
}

async function settleRaise(
  context: OrganisationContext,
  expenseId: string,
  raise: Amendment,
  outcome: Outcome,
): Promise<void> {
  const { db } = context;
  await db
    .updateTable("expenseAmendments")
    .set({ approval: outcome })
    .where("expenseId", "=", expenseId)
    .where("approval", "=", "waiting")
    .execute();

  if (outcome === "approved") await applyAmendment(context, expenseId, raise);
  else if (raise.newReceiptId) await restoreReceipt(db, raise.oldReceipt?.id, raise.newReceiptId);
}
