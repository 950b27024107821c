import type { Outcome } from "@hr/rules/approvals/subjects";
import { waitingIncreaseOf } from "@hr/rules/expenses/amendments";
import type { OrganisationContext } from "../../../context/context.ts";
import { restoreReceipt } from "../../receipts/store-receipt.ts";
import { loadLines, type ReportHeading } from "../expense-reports/report-queries.ts";
import { reviewReport } from "../expense-reports/review-report.ts";
import type { Amendment } from "../select-expenses.ts";
import { applyAmendment } from "./apply-amendment.ts";

/** Ends the wait of a paid report's increases. The report stays paid, whatever the outcome. */
export async function settleIncreases(
  context: OrganisationContext,
  report: ReportHeading,
  outcome: Outcome,
): Promise<void> {
  for (const line of await loadLines(context.db, report.id)) {
    const increase = waitingIncreaseOf(line);
    if (increase) await settleIncrease(context, line.id, increase, outcome);
  }
  // Its warnings were those of the increased amounts.
  if (outcome !== "approved") await reviewReport(context, report);
}

async function settleIncrease(
  context: OrganisationContext,
  expenseId: string,
  increase: Amendment,
  outcome: Outcome,
): Promise<void> {
  const { db } = context;
  await db
    .updateTable("expenseAmendments")
    .set({ approval: outcome })
    .where("expenseId", "=", expenseId)
    .where("approval", "=", "waiting")
    .execute();

  if (outcome === "approved") await applyAmendment(context, expenseId, increase);
  else if (increase.newReceiptId) await restoreReceipt(db, increase.oldReceipt?.id, increase.newReceiptId);
}
