import type { Outcome } from "@hr/rules/approvals/subjects";
import { waitingIncreaseOf } from "@hr/rules/expenses/amendments";
import type { MemberContext, OrganisationContext } from "../../../context/context.ts";
import { reviseApproval } from "../../approvals/revise-approval.ts";
import { restoreReceipt } from "../../receipts/store-receipt.ts";
import { loadLines, type ReportHeading } from "../expense-reports/report-queries.ts";
import { reviewReport } from "../expense-reports/review-report.ts";
import type { Amendment } from "../select-expenses.ts";
import { applyAmendment } from "./apply-amendment.ts";

/** Ends the wait of an approved report's increases. The report stands, whatever the outcome. */
export async function settleIncreases(context: MemberContext, report: ReportHeading, outcome: Outcome): Promise<void> {
  for (const line of await loadLines(context.db, report.id)) {
    const increase = waitingIncreaseOf(line);
    if (increase) await settleIncrease(context, line.id, increase, outcome);
  }
  await context.runtime.effects.expensesChanged(context, report.memberId);

  // Its total and its warnings were those of the increased amounts.
  if (outcome !== "approved") await reviseApproval(context, (await reviewReport(context, report)).submission);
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
