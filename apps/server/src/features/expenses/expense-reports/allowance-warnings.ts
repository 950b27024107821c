import { isEditable } from "@hr/rules/expenses/lifecycle";
import type { ExpenseWarning } from "@hr/rules/expenses/review";
import { allowanceWarnings } from "@hr/rules/trips/provisions";
import type { OrganisationContext } from "../../../context/context.ts";
import { anyOf } from "../../../database/sql.ts";
import { loadProvidedCosts } from "../provided-costs.ts";
import type { Expense } from "../select-expenses.ts";
import type { ReportHeading } from "./report-queries.ts";

/** By expense: where a daily allowance and a meal, a stay or a voucher pay for the same thing. */
export async function loadAllowanceWarnings(
  context: OrganisationContext,
  { id, memberId }: ReportHeading,
  lines: Expense[],
): Promise<Map<string, ExpenseWarning[]>> {
  const { db, runtime } = context;
  const dates = anyOf(lines.map(({ date }) => date));
  const tripIds = anyOf(lines.flatMap(({ trip }) => trip?.id ?? []));
  const days = await db
    .selectFrom("allowanceDays as day")
    .innerJoin("expenses", "expenses.id", "day.expenseId")
    .innerJoin("trips", "trips.id", "day.tripId")
    .select(["day.date", "day.tripId", "endDate as tripEnd", "expenseId", "cover", "reportId", "expenses.status"])
    .where("day.memberId", "=", memberId)
    .where((eb) => eb("day.date", "=", dates).or("day.tripId", "=", tripIds))
    .orderBy("day.date")
    .execute();
  if (days.length === 0) return new Map();

  const own = days.filter(({ reportId }) => reportId === id);
  const [start, end] = [own.at(0)?.date, own.at(-1)?.date];
  return allowanceWarnings(
    days.map((day) => ({ ...day, isSubmittedApart: day.reportId !== id && !isEditable(day) })),
    await loadProvidedCosts(db, memberId, days),
    start && end ? await runtime.effects.loadVoucherDates(context, memberId, { start, end }) : [],
  );
}
