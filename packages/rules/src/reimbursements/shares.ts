import type { ExpenseFacts } from "../expenses/expense.ts";
import { proportionOf } from "../money/convert.ts";
import type { MinorUnits } from "../money/currency.ts";

/** What an expense puts on one of the ledger's accounts. */
export interface Share {
  /** An expense category's id, or one of `FIXED_ACCOUNTS`. */
  account: string;
  projectId: string | null;
  /** A debit is positive and a credit negative. */
  amount: MinorUnits;
}

export interface ExpenseToBook extends Pick<ExpenseFacts, "vat" | "paidBy"> {
  categoryId: string;
  projectId: string | null;
  amount: MinorUnits;
  amountBase: MinorUnits;
}

/** They add up to the expense's amount in the accounting currency. */
export function sharesOf({ categoryId, projectId, amount, amountBase, vat }: ExpenseToBook): Share[] {
  // VAT is entered in the expense's own currency, and is the same share of the converted amount.
  const tax = proportionOf(amountBase, vat ?? 0, amount);
  return [
    { account: categoryId, projectId, amount: amountBase - tax },
    { account: "vat", projectId, amount: tax },
  ].filter((share) => share.amount !== 0);
}

export function areSameShares(some: readonly Share[], others: readonly Share[]): boolean {
  const textOf = (shares: readonly Share[]): string =>
    JSON.stringify(shares.map(({ account, projectId, amount }) => [account, projectId, amount]));
  return textOf(some) === textOf(others);
}
