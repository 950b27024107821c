import { nextReportStatus, type ExpenseStatus, type ReportEvent } from "@hr/rules/expenses/lifecycle";
import type { OrganisationContext } from "../../../context/context.ts";
import { reportTripSpend } from "../trip-spend.ts";

/** Its lines follow it. Their owner has vouched for them by submitting, so no receipt fills them in from then on. */
export async function moveReport(
  context: OrganisationContext,
  report: { id: string; status: ExpenseStatus },
  event: ReportEvent,
): Promise<void> {
  const status = nextReportStatus(report.status, event);
  const lines = await context.db
    .with("moved", (db) => db.updateTable("expenseReports").set({ status }).where("id", "=", report.id))
    .updateTable("expenses")
    .set({ status, untouched: [] })
    .where("reportId", "=", report.id)
    .returning("tripId")
    .execute();
  await reportTripSpend(
    context,
    lines.map(({ tripId }) => tripId),
  );
}
