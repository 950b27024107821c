import { nextReportStatus, type ExpenseStatus, type ReportEvent } from "@hr/rules/expenses/lifecycle";
import type { Db } from "../../../database/database.ts";

/** Marks the approved reports of a run's expenses as paid, with all their lines. The caller has locked their owners. */
export function reimburseReportsOf(db: Db, runId: string): Promise<void> {
  return moveReportsOf(db, runId, "approved", "pay");
}

/** The opposite, for a run that was marked as paid by mistake. */
export function undoReimbursementsOf(db: Db, runId: string): Promise<void> {
  return moveReportsOf(db, runId, "reimbursed", "undoPayment");
}

async function moveReportsOf(db: Db, runId: string, from: ExpenseStatus, event: ReportEvent): Promise<void> {
  const status = nextReportStatus(from, event);
  const reportIds = db
    .selectFrom("paymentLines")
    .innerJoin("expenses", "expenses.id", "paymentLines.sourceId")
    .select("reportId")
    .where("runId", "=", runId)
    .where("kind", "=", "expense");
  const movedReports = db
    .updateTable("expenseReports")
    .set({ status })
    .where("id", "in", reportIds)
    .where("status", "=", from)
    .returning("id");

  await db
    .with("moved", () => movedReports)
    .updateTable("expenses")
    .set({ status })
    .where("reportId", "in", (eb) => eb.selectFrom("moved").select("moved.id"))
    .execute();
}
