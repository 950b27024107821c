import type { Outcome } from "@hr/rules/approvals/subjects";
import { isApprovedExpense } from "@hr/rules/expenses/lifecycle";
import type { MemberContext } from "../../context/context.ts";
import { settleIncreases } from "./amendments/settle-increases.ts";
import { moveReport } from "./expense-reports/move-report.ts";
import { loadHeading } from "./expense-reports/report-queries.ts";
import { repriceDrafts } from "./rates/reprice-drafts.ts";

export async function settleReport(context: MemberContext, id: string, outcome: Outcome): Promise<void> {
  const report = await loadHeading(context.db, id);
  if (isApprovedExpense(report)) {
    await settleIncreases(context, report, outcome);
    return;
  }

  await moveReport(context, report, outcome);
  if (outcome !== "approved") await repriceDrafts(context, id);
}
