import {
  splitInputOf,
  type EnteredExpense,
  type ExpenseFacts,
  type ExpenseInput,
  type PaidBy,
  type SplitInput,
} from "./expense.ts";
import { totalOfVat } from "./vat.ts";

/** A caller that does not know a field leaves it out. Its edit must not undo what is stored there. */
export function withLeftOutFields(
  input: ExpenseInput,
  stored: ExpenseFacts | undefined,
): Omit<EnteredExpense, "splits"> & { splits: SplitInput[] } {
  const { vatCountry = stored?.vatCountry ?? null, documentKind = stored?.documentKind ?? null } = input;
  const vatLines = input.vatLines ?? (stored?.vat === input.vat ? stored.vatLines : []);
  return {
    ...input,
    paidBy: input.paidBy ?? impliedPaidBy(input, stored),
    vat: vatLines.length > 0 ? totalOfVat(vatLines) : input.vat,
    vatLines,
    vatCountry,
    documentKind,
    splits: input.splits ?? stored?.splits.map(splitInputOf) ?? [],
  };
}

function impliedPaidBy({ prepaid }: ExpenseInput, stored: ExpenseFacts | undefined): PaidBy {
  if (prepaid) return "prepaid";
  return stored?.paidBy === "companyCard" ? "companyCard" : "employee";
}
