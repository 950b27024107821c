import { groupKeyOf, type ExpenseGrouping } from "@hr/rules/expenses/listing";
import type { MinorUnits } from "@hr/rules/money/currency";
import { sumOf } from "@hr/rules/sum";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import type { Expense } from "../expense.ts";

export const EXPENSE_GROUP = graphql(`
  fragment ExpenseGroup on ExpenseGroup {
    key
    total
    editable {
      id
      amountBase
    }
  }
`);

type Group = ResultOf<typeof EXPENSE_GROUP>;

interface Shown {
  expenses: Expense[];
  groupBy: ExpenseGrouping;
  isQueued: (id: string) => boolean;
}

/** Each group's total by its key, as it will be once the queue has been sent. */
export function groupTotals(loaded: Group[], { expenses, groupBy, isQueued }: Shown): Map<string, MinorUnits> {
  const queuedPart = (lines: Group["editable"]): MinorUnits =>
    sumOf(lines, ({ id, amountBase }) => (isQueued(id) ? (amountBase ?? 0) : 0));
  const totals = new Map(loaded.map(({ key, total, editable }) => [key, total - queuedPart(editable)]));
  for (const expense of expenses) {
    const key = groupKeyOf(expense, groupBy);
    totals.set(key, (totals.get(key) ?? 0) + queuedPart([expense]));
  }
  return totals;
}
