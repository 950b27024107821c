import { isDeepStrictEqual } from "node:util";
import { expenseFacts, type ExpenseInput } from "@hr/rules/expenses/expense";
import { frozenRates, isRaise } from "@hr/rules/expenses/price";
import { gapOf } from "@hr/rules/expenses/review";
import { checkRevision } from "@hr/rules/input/revision";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { dropApproval } from "../../approvals/drop-approval.ts";
import { startApproval } from "../../approvals/start-approval.ts";
import { moveReport } from "../expense-reports/move-report.ts";
import { reviewReport } from "../expense-reports/review-report.ts";
import { resolveInput } from "../resolve-input.ts";
import { reportTripSpend } from "../trip-spend.ts";
import { applyAmendment, lockForAmendment } from "./amendment.ts";

export async function amendExpense(context: MemberContext, input: ExpenseInput, reason: string): Promise<string> {
  const { expense, report } = await lockForAmendment(context, input.id);
  checkRevision(expense.revision, input.editedFrom);

  const frozen = frozenRates(expense, input);
  const after = await resolveInput(context, input, { ownerId: expense.memberId, stored: expense, frozen });
  const gap = gapOf(after);
  if (gap) throw gap;
  if (input.tripId && !after.trip) throw new Refusal("TRIP_NOT_OPEN", { field: "tripId" });
  if (isDeepStrictEqual(after, expenseFacts.parse(expense))) throw new Refusal("NOTHING_AMENDED");

  await applyAmendment(context, { expense, report }, { reason, after });
  await reportTripSpend(context, [expense.trip?.id, after.trip?.id]);

  // A paid report stays paid: the amendment's row carries the difference.
  if (report.status !== "reimbursed" && isRaise(expense, after)) {
    await dropApproval(context, report.id);
    await moveReport(context, report, "raise");
    await startApproval(context, (await reviewReport(context, report)).submission);
  }
  return expense.id;
}
