import type { EnteredExpense, ExpenseFacts } from "./expense.ts";

export function isRefund({ amount }: Pick<ExpenseFacts, "amount">): boolean {
  return amount !== null && amount < 0;
}

/** Whatever is part of a refund is negative too, with or without a minus sign. */
export function withSignOfAmount<Entered extends EnteredExpense>(expense: Entered): Entered {
  if (!isRefund(expense)) return expense;
  return { ...expense, vat: expense.vat && -Math.abs(expense.vat) };
}
