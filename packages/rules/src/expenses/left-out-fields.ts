import type { EnteredExpense, ExpenseFacts, ExpenseInput, PaidBy } from "./expense.ts";

/** A caller that does not know a field leaves it out. Its edit must not undo what is stored there. */
export function withLeftOutFields(input: ExpenseInput, stored: ExpenseFacts | undefined): EnteredExpense {
  return { ...input, paidBy: input.paidBy ?? impliedPaidBy(input, stored) };
}

function impliedPaidBy({ prepaid }: ExpenseInput, stored: ExpenseFacts | undefined): PaidBy {
  if (prepaid) return "prepaid";
  return stored?.paidBy === "companyCard" ? "companyCard" : "employee";
}
