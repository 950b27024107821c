import type { ExpenseFacts } from "@hr/rules/expenses/expense";
import { partsOf } from "@hr/rules/expenses/splits";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";

/** A line for each part of a split expense. Empty for any other. */
export function useSplitText(expense: ExpenseFacts): string {
  const money = useAccountingMoney();
  if (expense.splits.length === 0) return "";

  return partsOf(expense)
    .map(({ category, project, amountBase }) =>
      [category?.name, project?.name, money.format(amountBase)].filter(Boolean).join(" · "),
    )
    .join("\n");
}
