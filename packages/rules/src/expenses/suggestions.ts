import Big from "big.js";
import { roundToMinorUnits } from "../money/convert.ts";
import type { Findings } from "../receipts/findings.ts";
import type { ExpenseInput, SuggestedField } from "./expense.ts";

/** What a receipt says, and the category that its owner last chose for that merchant. */
type Suggestions = Findings & { categoryId: string | null };

type Draft = Pick<ExpenseInput, "untouched" | "currency" | "vat" | "rateOverride" | "journey">;

/** The fields that a receipt in this currency may fill in. No figure ends up beside another currency than its own. */
export function fieldsToFill(
  { untouched, currency, vat, rateOverride, journey }: Draft,
  printed: string,
): SuggestedField[] {
  if (journey) return [];
  const isMoneyUntouched =
    untouched.includes("amount") && untouched.includes("currency") && vat === null && rateOverride === null;
  if (isMoneyUntouched || printed === currency) return untouched;
  return untouched.filter((field) => field !== "amount" && field !== "currency");
}

export function withSuggestions(draft: ExpenseInput, suggestions: Suggestions): ExpenseInput {
  const fields = fieldsToFill(draft, suggestions.currency ?? draft.currency);
  const offer = (field: Exclude<SuggestedField, "amount">): string | null =>
    fields.includes(field) ? suggestions[field] : null;

  const currency = offer("currency") ?? draft.currency;
  const total = roundToMinorUnits(Big(suggestions.total ?? 0), currency);
  return {
    ...draft,
    currency,
    amount: fields.includes("amount") && total > (draft.vat ?? 0) ? total : draft.amount,
    date: offer("date") ?? draft.date,
    merchant: offer("merchant") ?? draft.merchant,
    categoryId: offer("categoryId") ?? draft.categoryId,
  };
}
