import { proportionOf } from "../money/convert.ts";
import type { MinorUnits } from "../money/currency.ts";
import { sumOf } from "../sum.ts";
import type { ExpenseFacts } from "./expense.ts";

/** The total in the proportions of the splits, after what they leave of it. The view `expense_parts` divides alike. */
export function divideAmong(
  total: MinorUnits,
  amount: MinorUnits,
  splits: readonly { amount: MinorUnits }[],
): MinorUnits[] {
  const parts = splits.map((split) => proportionOf(total, split.amount, amount));
  return [total - sumOf(parts, Number), ...parts];
}

export interface ExpensePart extends Pick<ExpenseFacts, "category" | "project"> {
  amountBase: MinorUnits;
}

/** What the expense comes to for each of its categories and projects, its own first. */
export function partsOf(expense: ExpenseFacts): ExpensePart[] {
  const amounts = divideAmong(expense.amountBase ?? 0, expense.amount ?? 0, expense.splits);
  return [expense, ...expense.splits].map(({ category, project }, index) => ({
    category,
    project: project ?? expense.project,
    amountBase: amounts[index] ?? 0,
  }));
}
