import { isDeepStrictEqual } from "node:util";
import { refusalToAmend } from "@hr/rules/expenses/amendments";
import { expenseFacts, type ExpenseFacts, type ExpenseInput } from "@hr/rules/expenses/expense";
import { frozenRates, isIncrease } from "@hr/rules/expenses/price";
import { gapOf } from "@hr/rules/expenses/review";
import { checkRevision } from "@hr/rules/input/revision";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { lockMember } from "../../../context/lock-member.ts";
import { loadAccess, notAllowed, requirePermission } from "../../../context/permissions.ts";
import { reviseApproval } from "../../approvals/revise-approval.ts";
import { restartApproval } from "../../approvals/start-approval.ts";
import { replaceReceipt, type StoredFile } from "../../receipts/store-receipt.ts";
import { moveReport } from "../expense-reports/move-report.ts";
import { checkNotBeingPaid } from "../expense-reports/reimburse-reports.ts";
import { loadHeading, type ReportHeading } from "../expense-reports/report-queries.ts";
import { reviewReport } from "../expense-reports/review-report.ts";
import { resolveInput } from "../resolve-input.ts";
import { findExpense, type Expense } from "../select-expenses.ts";
import { applyAmendment } from "./apply-amendment.ts";
import { recordAmendment } from "./record-amendment.ts";

interface AmendmentRequest {
  input: ExpenseInput;
  reason: string;
  /** A file to put in place of a receipt, or with no `oldReceiptId` to add. */
  file?: StoredFile | null;
  oldReceiptId?: string | null;
}

export async function amendExpense(
  context: MemberContext,
  { input, reason, file = null, oldReceiptId = null }: AmendmentRequest,
): Promise<string> {
  const expenseId = input.id;
  requirePermission(context.member, "expenses.amend");

  const { expense, report } = await lockAmendable(context, expenseId);
  const before = expenseFacts.parse(expense);
  const after = await resolveAmended(context, expense, input);
  if (!file && isDeepStrictEqual(before, after)) throw new Refusal("NOTHING_AMENDED");

  const newReceiptId = file && (await replaceReceipt(context, { expenseId, oldReceiptId }, file));
  const amendment = { expenseId, reason, before, after, oldReceiptId, newReceiptId };
  const isIncreased = isIncrease(before, after);
  if (isIncreased && report.status === "reimbursed") {
    // A paid report cannot go back to its owner, so the increase waits alone and a rejection undoes nothing.
    await recordAmendment(context, report, { ...amendment, approval: "waiting" });
    await restartApproval(context, (await reviewReport(context, report)).submission);
  } else {
    await applyAmendment(context, expenseId, amendment);
    await recordAmendment(context, report, { ...amendment, approval: null });
    await updateApproval(context, report, isIncreased);
  }
  return expenseId;
}

async function lockAmendable(context: MemberContext, id: string): Promise<{ expense: Expense; report: ReportHeading }> {
  const { db } = context;
  const { memberId } = await db
    .selectFrom("expenses")
    .select("memberId")
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  await lockMember(db, memberId);

  const expense = await findExpense(db, id);
  const blocker = expense && refusalToAmend(expense, await loadAccess(context, memberId));
  if (blocker) throw blocker;
  if (!expense?.reportId) throw notAllowed();
  return { expense, report: await loadHeading(db, expense.reportId) };
}

async function resolveAmended(context: MemberContext, stored: Expense, input: ExpenseInput): Promise<ExpenseFacts> {
  checkRevision(stored.revision, input.editedFrom);
  const amended = await resolveInput(context, input, {
    ownerId: stored.memberId,
    stored,
    frozen: frozenRates(stored, input),
  });
  if (input.tripId && !amended.trip) throw new Refusal("TRIP_NOT_OPEN", { field: "tripId" });
  const gap = gapOf(amended);
  if (gap) throw gap;
  return amended;
}

async function updateApproval(context: MemberContext, report: ReportHeading, isIncreased: boolean): Promise<void> {
  const { submission } = await reviewReport(context, report);
  if (isIncreased) {
    await checkNotBeingPaid(context.db, report.id);
    await moveReport(context, report, "increase");
    await restartApproval(context, submission);
  } else {
    await reviseApproval(context, submission);
  }
}
