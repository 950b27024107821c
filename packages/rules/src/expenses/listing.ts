import { z } from "zod";
import { monthOf } from "../calendar/dates.ts";
import { groupBy } from "../group-by.ts";
import { dateField, idField, optionalText } from "../input/fields.ts";
import { matchesSearch } from "../search.ts";
import type { ExpenseFacts } from "./expense.ts";
import { EXPENSE_STATUSES, isEditable } from "./lifecycle.ts";
import type { ExpenseLine } from "./review.ts";

export const EXPENSE_GROUPINGS = ["month", "project", "customer", "trip"] as const;
export type ExpenseGrouping = (typeof EXPENSE_GROUPINGS)[number];

/** The month or the id that an expense is listed under. Empty for one with no project, customer or trip. */
export function groupKeyOf(expense: ExpenseLine, grouping: ExpenseGrouping): string {
  return grouping === "month" ? monthOf(expense.date) : (expense[grouping]?.id ?? "");
}

/** For expenses that have not reached the server, whose query filters the rest. A test holds the two together. */
export function matchesFilter(
  expense: ExpenseLine,
  { search, status, categoryId, start, end }: ExpenseFilter,
): boolean {
  const { date, merchant, note, journey, category, project, customer, trip } = expense;
  const words = [merchant, note, journey?.from, journey?.to, category?.name, project?.name, customer?.name, trip?.name];
  return (
    (!search || matchesSearch(search, ...words)) &&
    (!status || expense.status === status) &&
    (!categoryId || category?.id === categoryId) &&
    (!start || date >= start) &&
    (!end || date <= end)
  );
}

/** The route, the merchant or the category. Empty for a draft that has none of them. */
export function titleOf({
  journey,
  merchant,
  category,
}: Pick<ExpenseFacts, "journey" | "merchant"> & { category: { name: string } | null }): string {
  const route = [journey?.from, journey?.to].filter(Boolean).join(" – ");
  return route || merchant || (category?.name ?? "");
}

export function isRateMissing({
  amount,
  journey,
  amountBase,
}: Pick<ExpenseFacts, "amount" | "journey" | "amountBase">): boolean {
  return amountBase === null && (amount !== null || journey !== null);
}

export const expenseFilter = z.object({
  search: optionalText(200).nullish(),
  status: z.enum(EXPENSE_STATUSES).nullish(),
  categoryId: idField.nullish(),
  start: dateField.nullish(),
  end: dateField.nullish(),
});
export type ExpenseFilter = z.output<typeof expenseFilter>;

/** Those that a report may take: they are in none, or alone in one that can be edited, as after a withdrawal. */
export function freeExpenses<Line extends Pick<ExpenseLine, "status" | "reportId">>(expenses: Line[]): Line[] {
  const editable = expenses.filter(isEditable);
  const byReport = groupBy(editable, ({ reportId }) => reportId);
  return editable.filter(({ reportId }) => reportId === null || byReport.get(reportId)?.length === 1);
}
