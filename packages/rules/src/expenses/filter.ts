import { z } from "zod";
import { monthOf } from "../calendar/dates.ts";
import { dateField, idField, optionalText } from "../input/fields.ts";
import type { ExpenseGrouping } from "./expense.ts";
import { EXPENSE_STATUSES } from "./lifecycle.ts";
import type { ExpenseLine } from "./review.ts";

export const expenseFilter = z.object({
  search: optionalText(200).nullish(),
  status: z.enum(EXPENSE_STATUSES).nullish(),
  categoryId: idField.nullish(),
  start: dateField.nullish(),
  end: dateField.nullish(),
});
export type ExpenseFilter = z.output<typeof expenseFilter>;

/** For expenses that have not reached the server, whose query filters the rest. */
export function matchesFilter(
  expense: ExpenseLine,
  { search, status, categoryId, start, end }: ExpenseFilter,
): boolean {
  const { date, merchant, note, journey, category, project, customer, trip } = expense;
  const words = [merchant, note, journey?.from, journey?.to, category?.name, project?.name, customer?.name, trip?.name];
  return (
    (!search || words.join(" ").toLowerCase().includes(search.trim().toLowerCase())) &&
    (!status || expense.status === status) &&
    (!categoryId || category?.id === categoryId) &&
    (!start || date >= start) &&
    (!end || date <= end)
  );
}

/** The month or the id that an expense is listed under. Empty for one with no project, customer or trip. */
export function groupKeyOf(expense: ExpenseLine, grouping: ExpenseGrouping): string {
  return grouping === "month" ? monthOf(expense.date) : (expense[grouping]?.id ?? "");
}
