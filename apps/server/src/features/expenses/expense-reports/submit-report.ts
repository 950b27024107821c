import { titleOf } from "@hr/rules/expenses/listing";
import { blockerOf } from "@hr/rules/expenses/review";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed } from "../../../context/permissions.ts";
import { startApproval } from "../../approvals/start-approval.ts";
import { repriceDrafts } from "../rates/reprice-drafts.ts";
import { findExpense } from "../select-expenses.ts";
import { moveReport } from "./move-report.ts";
import { lockOwnReport } from "./own-report.ts";
import { reviewReport } from "./review-report.ts";
import { saveReport } from "./save-report.ts";

export async function submitReport(context: MemberContext, id: string): Promise<string> {
  const report = await lockOwnReport(context, id);

  // This is the last time that its rates change.
  await repriceDrafts(context, id);
  const { lines, policyFacts, submission } = await reviewReport(context, report);
  for (const line of lines) {
    const blocker = blockerOf(line, policyFacts);
    if (blocker) throw blocker;
  }

  await moveReport(context, report, "submit");
  await startApproval(context, submission);
  return id;
}

/** Submits the report that holds the expense, after wrapping a lone one in a report of its own. Gives the report's id. */
export async function submitExpense(context: MemberContext, id: string): Promise<string> {
  const expense = await findExpense(context.db, id);
  if (expense?.memberId !== context.member.id) throw notAllowed();
  const reportId = expense.reportId ?? (await saveReport(context, { title: titleOf(expense), expenseIds: [id] }));
  return submitReport(context, reportId);
}
