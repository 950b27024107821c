import { isDeepStrictEqual } from "node:util";
import { dateInZone } from "@hr/rules/calendar/zones";
import { refusalToAmend } from "@hr/rules/expenses/amendments";
import { refusalOfDate } from "@hr/rules/expenses/dates";
import { expenseFacts, type ExpenseFacts, type ExpenseInput } from "@hr/rules/expenses/expense";
import { isApprovedExpense } from "@hr/rules/expenses/lifecycle";
import { frozenRates, isIncrease } from "@hr/rules/expenses/price";
import { gapOf } from "@hr/rules/expenses/review";
import { checkRevision } from "@hr/rules/input/revision";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { reviseApproval } from "../../approvals/revise-approval.ts";
import { restartApproval } from "../../approvals/start-approval.ts";
import { replaceReceipt, type StoredFile } from "../../receipts/store-receipt.ts";
import { reviewReport } from "../expense-reports/review-report.ts";
import { resolveInput } from "../resolve-input.ts";
import type { Expense } from "../select-expenses.ts";
import { applyAmendment } from "./apply-amendment.ts";
import { lockSubmittedExpense } from "./lock-expense.ts";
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
  const { expense, report } = await lockSubmittedExpense(context, expenseId, refusalToAmend);
  const before = expenseFacts.parse(expense);
  const after = await resolveAmended(context, expense, input);
  if (!file && isDeepStrictEqual(before, after)) throw new Refusal("NOTHING_AMENDED");

  const newReceiptId = file && (await replaceReceipt(context, { expenseId, oldReceiptId }, file));
  const amendment = { expenseId, reason, before, after, oldReceiptId, newReceiptId };
  const isIncreased = isIncrease(before, after);
  if (isIncreased && isApprovedExpense(report)) {
    // The increase waits alone, so a rejection leaves standing what was approved.
    await recordAmendment(context, report, amendment, "askedToIncrease");
  } else {
    await applyAmendment(context, expenseId, amendment);
    await recordAmendment(context, report, amendment, "amended");
  }

  await context.runtime.effects.expensesChanged(context, report.memberId);

  const { submission } = await reviewReport(context, report);
  await (isIncreased ? restartApproval(context, submission) : reviseApproval(context, submission));
  return expenseId;
}

async function resolveAmended(context: MemberContext, stored: Expense, input: ExpenseInput): Promise<ExpenseFacts> {
  checkRevision(stored.revision, input.editedFrom);
  const amended = await resolveInput(context, input, {
    ownerId: stored.memberId,
    stored,
    frozen: frozenRates(stored, input),
  });
  if (stored.charge && !amended.charge) throw new Refusal("EXPENSE_HAS_CHARGE", { field: "amount" });
  if (input.tripId && !amended.trip) throw new Refusal("TRIP_NOT_OPEN", { field: "tripId" });
  const fault = refusalOfDate(amended.date, dateInZone(context.now, context.organisation.timeZone)) ?? gapOf(amended);
  if (fault) throw fault;

  // Its project may have moved to another customer since. The expense follows only if HR names that customer.
  const isUnasked = amended.project?.id === stored.project?.id && (amended.customer?.id ?? null) !== input.customerId;
  const splits = amended.splits.map((split) => {
    const kept = stored.splits.find(({ project }) => project?.id === split.project?.id);
    return { ...split, customer: kept?.customer ?? split.customer };
  });
  return { ...amended, splits, customer: isUnasked && stored.customer ? stored.customer : amended.customer };
}
