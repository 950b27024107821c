import { onceVoided, refusalToVoid } from "@hr/rules/expenses/amendments";
import { expenseFacts } from "@hr/rules/expenses/expense";
import type { MemberContext } from "../../../context/context.ts";
import { reviseApproval } from "../../approvals/revise-approval.ts";
import { reviewReport } from "../expense-reports/review-report.ts";
import { applyAmendment } from "./apply-amendment.ts";
import { lockSubmittedExpense } from "./lock-expense.ts";
import { recordAmendment } from "./record-amendment.ts";

export async function voidExpense(context: MemberContext, expenseId: string, reason: string): Promise<string> {
  const { expense, report } = await lockSubmittedExpense(context, expenseId, refusalToVoid);

  const before = expenseFacts.parse(expense);
  const amendment = { expenseId, reason, before, after: onceVoided(before), oldReceiptId: null, newReceiptId: null };
  await applyAmendment(context, expenseId, amendment);
  await context.db.updateTable("expenses").set({ voided: true }).where("id", "=", expenseId).execute();
  await context.runtime.effects.expenseVoided(context, expenseId);
  await context.runtime.effects.expensesChanged(context, report.memberId);

  await recordAmendment(context, report, amendment, "voided");
  await reviseApproval(context, (await reviewReport(context, report)).submission);
  return expenseId;
}
