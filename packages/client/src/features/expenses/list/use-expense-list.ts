import type { ExpenseGrouping } from "@hr/rules/expenses/expense";
import { groupKeyOf, matchesFilter, type ExpenseFilter } from "@hr/rules/expenses/filter";
import type { MinorUnits } from "@hr/rules/money/currency";
import { sumOf } from "@hr/rules/sum";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery, type Paged } from "../../../api/use-paged-query.ts";
import { EXPENSE, type Expense } from "../expense.ts";
import { useQueuedExpenses } from "../queued-expenses.ts";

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

const EXPENSE_GROUPS = graphql(`
  query ExpenseGroups($groupBy: ExpenseGrouping!, $filter: ExpenseFilter!) {
    expenseGroups(groupBy: $groupBy, filter: $filter) {
      key
      total
      editable {
        id
        amountBase
      }
    }
  }
`);

type Group = ResultOf<typeof EXPENSE_GROUPS>["expenseGroups"][number];

interface ExpenseList {
  expenses: Paged<Expense>;
  /** By group key, over all pages. Undefined until they have loaded. */
  totals: Map<string, MinorUnits> | undefined;
}

/** The member's expenses and their totals, as they will be once the queue has been sent. */
export function useExpenseList(groupBy: ExpenseGrouping, filter: ExpenseFilter): ExpenseList {
  const queued = useQueuedExpenses();
  const stored = usePagedQuery(EXPENSES, { groupBy, filter });
  const groups = useApiQuery(EXPENSE_GROUPS, { groupBy, filter }).data?.expenseGroups;
  const expenses = queued
    .layOver(stored.data ?? [])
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

  function totalsOf(loaded: Group[]): Map<string, MinorUnits> {
    const queuedPart = (lines: Group["editable"]): MinorUnits =>
      sumOf(lines, ({ id, amountBase }) => (queued.has(id) ? (amountBase ?? 0) : 0));
    const totals = new Map(loaded.map(({ key, total, editable }) => [key, total - queuedPart(editable)]));
    for (const expense of expenses)
      totals.set(keyOf(expense), (totals.get(keyOf(expense)) ?? 0) + queuedPart([expense]));
    return totals;
  }

  return { expenses: { ...stored, data: stored.data && inOrder(stored.data) }, totals: groups && totalsOf(groups) };
}

// `localeCompare` is slow on a phone.
function descending(a: string, b: string): number {
  return Number(a < b) - Number(a > b);
}
