import { groupKeyOf, matchesFilter, type ExpenseFilter, type ExpenseGrouping } from "@hr/rules/expenses/listing";
import type { MinorUnits } from "@hr/rules/money/currency";
import { graphql } from "../../../api/graphql.ts";
import { Outage } from "../../../api/outage.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery, type Paged } from "../../../api/use-paged-query.ts";
import { EXPENSE, type Expense } from "../expense.ts";
import { useQueuedExpenses } from "../queued-expenses.ts";
import { useExpenseOptions } from "../use-expense-options.ts";
import { EXPENSE_GROUP, groupTotals } from "./group-totals.ts";

const EXPENSES = graphql(
  `
    query Expenses($groupBy: ExpenseGrouping!, $filter: ExpenseFilter!, $page: PageInput) {
      page: expenses(groupBy: $groupBy, filter: $filter, page: $page) {
        items {
          ...Expense
        }
        nextOffset
      }
    }
  `,
  [EXPENSE],
);

const EXPENSE_GROUPS = graphql(
  `
    query ExpenseGroups($groupBy: ExpenseGrouping!, $filter: ExpenseFilter!) {
      expenseGroups(groupBy: $groupBy, filter: $filter) {
        ...ExpenseGroup
      }
    }
  `,
  [EXPENSE_GROUP],
);

interface ExpenseList {
  expenses: Paged<Expense>;
  /** The server cannot be asked, so these are only the drafts and recent expenses that the device holds. */
  isPartial: boolean;
  /** By group key, over all pages. Undefined until they have loaded. */
  totals: Map<string, MinorUnits> | undefined;
}

/** The member's expenses and their totals, as they will be once the queue has been sent. */
export function useExpenseList(groupBy: ExpenseGrouping, filter: ExpenseFilter): ExpenseList {
  const queued = useQueuedExpenses();
  const stored = usePagedQuery(EXPENSES, { groupBy, filter });
  const groups = useApiQuery(EXPENSE_GROUPS, { groupBy, filter }).data?.expenseGroups;
  const recent = useExpenseOptions().data?.expenses ?? [];
  const isPartial = !stored.data && (stored.isPaused || stored.error instanceof Outage);
  const known = isPartial ? recent.filter((expense) => matchesFilter(expense, filter)) : stored.data;
  const expenses = queued
    .applyTo(known ?? [])
    .filter((expense) => !queued.has(expense.id) || matchesFilter(expense, filter));
  const keyOf = (expense: Expense): string => groupKeyOf(expense, groupBy);

  // Months sort by their key. Other groups keep the server's order, after any that only the queue knows.
  function inOrder(loaded: Expense[]): Expense[] {
    const keys = groupBy === "month" ? [] : [...new Set(loaded.map(keyOf))];
    const rankOf = (expense: Expense): number => keys.indexOf(keyOf(expense));
    return expenses.sort(
      (a, b) => rankOf(a) - rankOf(b) || descending(keyOf(a), keyOf(b)) || descending(a.date, b.date),
    );
  }

  return {
    expenses: { ...stored, data: known && inOrder(known) },
    isPartial,
    totals: groups && groupTotals(groups, { expenses, groupBy, isQueued: queued.has }),
  };
}

// `localeCompare` is slow on a phone.
function descending(a: string, b: string): number {
  return Number(a < b) - Number(a > b);
}
