import { nextReportStatus } from "@hr/rules/expenses/lifecycle";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Db } from "../../../database/database.ts";

/** Marks the approved reports of a run's expenses as paid, with all their open items. The caller has locked their owners. */
export async function reimburseReportsOf(db: Db, runId: string): Promise<void> {
  const status = nextReportStatus("approved", "pay");
  const reportIds = db
    .selectFrom("paymentLines")
    .innerJoin("expenses", "expenses.id", "paymentLines.sourceId")
    .select("reportId")
    .where("runId", "=", runId)
    .where("kind", "=", "expense");
  const paidReports = db
    .updateTable("expenseReports")
    .set({ status })
    .where("id", "in", reportIds)
    .where("status", "=", "approved")
    .returning("id");
  await db
    .with("paid", () => paidReports)
    .updateTable("expenses")
    .set({ status })
    .where("reportId", "in", (eb) => eb.selectFrom("paid").select("paid.id"))
    .execute();
}

/** The bank may already have a run's file, so a report in it cannot go back for approval. */
export async function checkNotBeingPaid(db: Db, reportId: string): Promise<void> {
  const run = await db
    .selectFrom("expenses")
    .innerJoin("paymentLines", "paymentLines.sourceId", "expenses.id")
    .innerJoin("paymentRuns", "paymentRuns.id", "paymentLines.runId")
    .select("paymentRuns.number")
    .where("reportId", "=", reportId)
    .where("paymentRuns.status", "=", "open")
    .executeTakeFirst();
  if (run) throw new Refusal("REPORT_BEING_PAID", { values: run });
}
