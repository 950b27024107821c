import Big from "big.js";
import { daysBetween } from "../calendar/dates.ts";
import { roundToMinorUnits } from "../money/convert.ts";
import type { Findings } from "../receipts/findings.ts";
import { LIKELY_DAYS_BACK } from "./dates.ts";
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
  const hasTypedVat = vat !== null && !untouched.includes("vat");
  const isMoneyUntouched =
    untouched.includes("amount") && untouched.includes("currency") && !hasTypedVat && rateOverride === null;
  if (isMoneyUntouched || printed === currency) return untouched;
  return untouched.filter((field) => field !== "amount" && field !== "currency");
}

export function withSuggestions(draft: ExpenseInput, suggestions: Suggestions): ExpenseInput {
  const fields = fieldsToFill(draft, suggestions.currency ?? draft.currency);
  const offer = <Field extends Exclude<SuggestedField, "amount">>(field: Field): Suggestions[Field] | null =>
    fields.includes(field) ? suggestions[field] : null;

  const currency = offer("currency") ?? draft.currency;
  const total = roundToMinorUnits(Big(suggestions.total ?? 0), currency);
  const typedVat = fields.includes("vat") ? null : draft.vat;
  const amount = fields.includes("amount") && total > (typedVat ?? 0) ? total : draft.amount;
  // The printed VAT is that of the printed total, and of no other amount.
  const isPrintedTotal = amount === total && currency === (suggestions.currency ?? currency);
  // VAT of an unknown country would be booked as domestic.
  const country = suggestions.vatNumber?.slice(0, 2);
  const vat = isPrintedTotal && country ? offer("vat") : null;
  // A date from long ago is likely misread. The form offers it instead.
  const date = offer("date");
  return {
    ...draft,
    currency,
    amount,
    vat: vat === null ? typedVat : roundToMinorUnits(Big(vat), currency),
    vatCountry: vat === null ? draft.vatCountry : (draft.vatCountry ?? country),
    paymentMethod: offer("paymentMethod") ?? draft.paymentMethod,
    date: date && daysBetween(date, draft.date) <= LIKELY_DAYS_BACK ? date : draft.date,
    merchant: offer("merchant") ?? draft.merchant,
    categoryId: offer("categoryId") ?? draft.categoryId,
  };
}
