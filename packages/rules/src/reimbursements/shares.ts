import type { ExpenseFacts, SplitInput } from "../expenses/expense.ts";
import { divideAmong } from "../expenses/splits.ts";
import { countryOfVat, vatLinesOf, type Home } from "../expenses/vat.ts";
import { proportionOf } from "../money/convert.ts";
import type { MinorUnits } from "../money/currency.ts";
import { sumOf } from "../sum.ts";

/** What an expense puts on one of the ledger's accounts. */
export interface Share {
  /** An expense category's id, or one of `FIXED_ACCOUNTS`. */
  account: string;
  projectId: string | null;
  /** A debit is positive and a credit negative. */
  amount: MinorUnits;
  vatRate?: number | null;
  vatCountry?: string | null;
  documentKind?: ExpenseFacts["documentKind"];
}

export interface ExpenseToBook extends Pick<
  ExpenseFacts,
  "currency" | "vat" | "vatLines" | "vatCountry" | "documentKind" | "paidBy"
> {
  categoryId: string;
  projectId: string | null;
  splits: SplitInput[];
  trip: { abroad: boolean } | null;
  amount: MinorUnits;
  amountBase: MinorUnits;
}

/** They add up to the expense's amount in the accounting currency. */
export function sharesOf(expense: ExpenseToBook, home: Home): Share[] {
  const { projectId, splits, amount, amountBase, vatCountry, documentKind } = expense;
  const isDomestic = countryOfVat(expense, home) === home.country;

  const taxes = vatLinesOf(expense).map((line) => ({
    account: isDomestic ? "vat" : "foreignVat",
    projectId,
    // VAT is entered in the expense's own currency, and is the same share of the converted amount.
    amount: proportionOf(amountBase, line.amount, amount),
    vatRate: line.rate,
    vatCountry,
  }));
  const net = divideAmong(amountBase - sumOf(taxes, (tax) => tax.amount), amount, splits);
  const costs = [expense, ...splits].map((part, index) => ({
    account: part.categoryId,
    projectId: part.projectId ?? projectId,
    amount: net[index] ?? 0,
  }));

  return [...costs, ...taxes].filter((share) => share.amount !== 0).map((share) => ({ ...share, documentKind }));
}

export function areSameShares(some: readonly Share[], others: readonly Share[]): boolean {
  const facts = ["account", "projectId", "amount", "vatRate", "vatCountry", "documentKind"] as const;
  const textOf = (shares: readonly Share[]): string =>
    JSON.stringify(shares.map((share) => facts.map((fact) => share[fact])));
  return textOf(some) === textOf(others);
}
