import type { CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { ExpenseFacts } from "@hr/rules/expenses/expense";
import { isEditable } from "@hr/rules/expenses/lifecycle";
import type { ExpenseLine, PolicyFacts } from "@hr/rules/expenses/review";
import { linesUndoing } from "@hr/rules/expenses/undone-amendments";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import type { Expense } from "../select-expenses.ts";
import type { ReportHeading } from "./report-queries.ts";

export async function loadTripsOf(db: Db, lines: Expense[]): Promise<PolicyFacts["trips"]> {
  const ids = lines.flatMap(({ trip }) => trip?.id ?? []);
  if (ids.length === 0) return [];
  return db
    .selectFrom("trips")
    .select(["id", "startDate as start", "endDate as end"])
    .where("id", "=", anyOf(ids))
    .execute();
}

/** When its owner last submitted the report. For one that they are submitting, today. */
export async function loadDayOfSubmission(
  { db, now, organisation }: OrganisationContext,
  report: ReportHeading,
): Promise<CalendarDate> {
  if (isEditable(report)) return dateInZone(now, organisation.timeZone);

  const { submittedAt } = await db
    .selectFrom("approvalRounds")
    .select("submittedAt")
    .where("subjectId", "=", report.id)
    .where("requesterId", "=", report.memberId)
    .where(sql<boolean>`increased_by_ids = '{}'`)
    .orderBy("sequence", "desc")
    .limit(1)
    .executeTakeFirstOrThrow();
  return dateInZone(submittedAt, organisation.timeZone);
}

/** Only the owner's submission can undo an amendment. After it, the lines keep the flag that they got then. */
export async function findLinesUndoingAmendments(
  db: Db,
  report: ReportHeading,
  lines: Expense[],
): Promise<ExpenseLine[]> {
  if (!isEditable(report))
    return lines.filter(({ warnings }) => warnings.some(({ kind }) => kind === "amendmentUndone"));

  const amendments = await db
    .selectFrom("expenseAmendments")
    .select(["expenseId", sql<ExpenseFacts>`before`.as("before"), sql<ExpenseFacts>`after`.as("after")])
    .where("memberId", "=", report.memberId)
    .where("expenseStatus", "=", "submitted")
    .orderBy("id")
    .execute();
  return linesUndoing(amendments, lines);
}
