import { daysBetween } from "../calendar/dates.ts";
import type { ExpenseLine } from "../expenses/review.ts";
import type { MinorUnits } from "../money/currency.ts";
import { amountsIn, moneyOnReceipt, type ChargeFacts } from "./charge.ts";
import { compareMerchants, type MerchantLikeness } from "./merchants.ts";

export interface Purchase extends Pick<ExpenseLine, "date" | "merchant" | "currency" | "amountBase"> {
  amount: MinorUnits;
}

export interface Likeness {
  /** `near` allows for a tip and for the card's exchange rate. It is `unknown` while the expense has no rate. */
  amount: "same" | "near" | "unknown";
  merchant: MerchantLikeness;
  /** How long after the expense the charge is dated. */
  days: number;
}

export const MAX_DAYS_APART = 10;
const LARGEST_TIP = 0.25;
const RATE_SPREAD = 0.05;

function compareAmounts(charge: ChargeFacts, purchase: Purchase): Likeness["amount"] | null {
  if (Math.sign(charge.amount) !== Math.sign(purchase.amount)) return null;
  const nearIf = (ratio: number, spread: number): "near" | null =>
    ratio >= 1 - spread && ratio <= 1 + LARGEST_TIP + spread ? "near" : null;

  const charged = amountsIn(charge, purchase.currency);
  if (charged.includes(purchase.amount)) return "same";
  if (charged[0] !== undefined) return nearIf(charged[0] / purchase.amount, 0);

  const isInThirdCurrency = moneyOnReceipt(charge).currency !== charge.currency;
  if (isInThirdCurrency) return null;
  return purchase.amountBase === null ? "unknown" : nearIf(charge.amountBase / purchase.amountBase, RATE_SPREAD);
}

/** Null if they cannot be one payment. */
export function likenessOf(charge: ChargeFacts, purchase: Purchase): Likeness | null {
  const days = daysBetween(purchase.date, charge.date);
  const amount = Math.abs(days) <= MAX_DAYS_APART ? compareAmounts(charge, purchase) : null;
  if (!amount) return null;

  const merchant = compareMerchants(charge.merchant, purchase.merchant);
  if (amount === "near" && merchant === "different") return null;
  if (amount === "unknown" && merchant !== "same") return null;
  return { amount, merchant, days };
}
