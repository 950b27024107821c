import type { DecisionInput } from "@hr/rules/approvals/decision";
import type { SendBackInput } from "@hr/rules/expenses/expense";
import { isApprovedExpense } from "@hr/rules/expenses/lifecycle";
import { totalsOf } from "@hr/rules/expenses/price";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed } from "../../../context/permissions.ts";
import { anyOf } from "../../../database/sql.ts";
import { translatedAmount } from "../../../translated.ts";
import { decide, lockStepToDecide } from "../../approvals/decide.ts";
import { rejectPart } from "../../approvals/reject-part.ts";
import { reviseApproval } from "../../approvals/revise-approval.ts";
import type { Submission } from "../../approvals/start-approval.ts";
import type { Expense } from "../select-expenses.ts";
import { loadHeading, loadLines, type ReportHeading } from "./report-queries.ts";
import { reviewReport } from "./review-report.ts";

/**
 * Approves a report without some of its lines. Those become a rejected report of their own, whose id is given.
 * With no line left to approve, the report itself is rejected.
 */
export async function sendBackExpenses(
  context: MemberContext,
  { stepId, expenseIds, comment }: SendBackInput,
): Promise<string> {
  const { db } = context;
  const rejection: DecisionInput = { stepId, decision: "rejected", comment };
  const step = await lockStepToDecide(context, rejection);
  if (step.round.subject !== "expense") throw notAllowed();

  const report = await loadHeading(db, step.round.subjectId);
  if (isApprovedExpense(report)) throw new Refusal("INCREASE_NOT_IN_PARTS");
  const lines = await loadLines(db, report.id);
  const sentBack = lines.filter(({ id }) => expenseIds.includes(id));
  if (sentBack.length !== new Set(expenseIds).size) throw notAllowed();
  if (sentBack.length === lines.length) {
    await decide(context, rejection);
    return report.id;
  }
  // The report's approvers were chosen by its amount, so the rest may not come to more.
  const { total, due } = totalsOf(sentBack);
  if (total < 0 || due < 0) throw new Refusal("REFUND_NOT_SENT_BACK");

  const part = await splitOff(context, report, sentBack);
  await rejectPart(context, step, part, comment);
  await reviseApproval(context, (await reviewReport(context, report)).submission);
  await decide(context, { stepId, decision: "approved", comment: noteOnRest(context, sentBack, comment) });
  return part.id;
}

/** The lines come in order of date. */
async function splitOff(
  { db, now }: MemberContext,
  { memberId, title, status }: ReportHeading,
  lines: Expense[],
): Promise<Submission> {
  const [start, end] = [lines.at(0)?.date, lines.at(-1)?.date];
  if (!start || !end) throw new Refusal("REPORT_EMPTY");

  const { id } = await db
    .insertInto("expenseReports")
    .values({ memberId, title, status, createdAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  await db
    .updateTable("expenses")
    .set({ reportId: id })
    .where("id", "=", anyOf(lines.map((line) => line.id)))
    .execute();
  return {
    subject: "expense",
    id,
    requesterId: memberId,
    title,
    period: { start, end },
    amount: totalsOf(lines).total,
  };
}

/** Tells the owner and later approvers why the report is smaller than it was. */
function noteOnRest({ member, organisation }: MemberContext, sentBack: Expense[], comment: string): string {
  const { en, it } = translatedAmount(totalsOf(sentBack).total, organisation.currency);
  const note = { en: `Sent back ${en}: ${comment}`, it: `Rimandati indietro ${it}: ${comment}` };
  return note[member.language];
}
