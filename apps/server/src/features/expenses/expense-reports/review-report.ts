import { monthOf, periodOfMonth } from "@hr/rules/calendar/dates";
import { waitingIncreaseOf } from "@hr/rules/expenses/amendments";
import { totalsOf } from "@hr/rules/expenses/price";
import { warningsOf, type ExpenseWarning, type PolicyFacts } from "@hr/rules/expenses/review";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sumOf } from "@hr/rules/sum";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import { jsonb } from "../../../database/sql.ts";
import type { Submission } from "../../approvals/start-approval.ts";
import { loadPoliciesOf } from "../policies.ts";
import { selectExpenses, type Expense } from "../select-expenses.ts";
import { loadAllowanceWarnings } from "./allowance-warnings.ts";
import { loadLines, type ReportHeading } from "./report-queries.ts";
import { findLinesUndoingAmendments, loadDayOfSubmission, loadTripsOf } from "./review-facts.ts";

const AMENDMENT_UNDONE: ExpenseWarning = { kind: "amendmentUndone", limit: null };

interface Review {
  lines: Expense[];
  policyFacts: PolicyFacts;
  submission: Submission;
}

/**
 * Measures a report's lines against their owner's policies, and stores the warnings for its approvers.
 * A line with a waiting increase is measured as it would be once increased.
 */
export async function reviewReport(context: OrganisationContext, report: ReportHeading): Promise<Review> {
  const { db, organisation } = context;
  const { id, memberId, title } = report;
  const lines = (await loadLines(db, id)).map(onceIncreased);
  const dates = lines.map(({ date }) => date).toSorted();
  const [start, end] = [dates.at(0), dates.at(-1)];
  if (!start || !end) throw new Refusal("REPORT_EMPTY");

  const ofSameMonths = await selectExpenses(db)
    .where("expenses.memberId", "=", memberId)
    .where("date", ">=", periodOfMonth(monthOf(start)).start)
    .where("date", "<=", periodOfMonth(monthOf(end)).end)
    .execute();
  const policyFacts = {
    accountingCurrency: organisation.currency,
    policies: await loadPoliciesOf(db, memberId),
    expenses: ofSameMonths.map(onceIncreased),
    trips: await loadTripsOf(db, lines),
    today: await loadDayOfSubmission(context, report),
  };
  const undoing = await findLinesUndoingAmendments(db, report, lines);
  const ofAllowances = await loadAllowanceWarnings(context, report, lines);
  const reviewed = lines.map((line) => ({
    id: line.id,
    warnings: line.voided
      ? []
      : [
          ...warningsOf(line, policyFacts),
          ...(ofAllowances.get(line.id) ?? []),
          ...(undoing.includes(line) ? [AMENDMENT_UNDONE] : []),
        ],
  }));
  await sql`
    update expenses set warnings = reviewed.warnings
    from jsonb_to_recordset(${jsonb(reviewed)}) as reviewed (id uuid, warnings jsonb)
    where expenses.id = reviewed.id and report_id = ${id}
  `.execute(db);

  const overrides = lines.filter(({ rateOverride, voided }) => rateOverride !== null && !voided);
  const increases = lines.filter(waitingIncreaseOf);
  const { total, due } = totalsOf(lines);
  const submission: Submission = {
    subject: "expense",
    id,
    requesterId: memberId,
    title,
    period: { start, end },
    amount: total,
    // A refund to the company must not hide what the employee is paid.
    measuredAmount: Math.max(total, due),
    warnings: sumOf(reviewed, ({ warnings }) => warnings.length) + overrides.length + increases.length,
  };
  return { lines, policyFacts, submission };
}

function onceIncreased(expense: Expense): Expense {
  return { ...expense, ...waitingIncreaseOf(expense)?.after };
}
