import type { MinorUnits } from "../money/currency.ts";
import type { EnteredExpense, ExpenseFacts } from "./expense.ts";

export function isRefund({ amount }: Pick<ExpenseFacts, "amount">): boolean {
  return amount !== null && amount < 0;
}

/** Whatever is part of a refund is negative too, with or without a minus sign. */
export function withSignOfAmount<Entered extends EnteredExpense>(expense: Entered): Entered {
  if (!isRefund(expense)) return expense;
  const negative = <Part extends { amount: MinorUnits }>(part: Part): Part => ({
    ...part,
    amount: part.amount && -Math.abs(part.amount),
  });
  return {
    ...expense,
    vat: expense.vat && -Math.abs(expense.vat),
    vatLines: expense.vatLines.map(negative),
    splits: expense.splits.map(negative),
  };
}
