import type { CalendarDate } from "../calendar/dates.ts";
import type { MinorUnits } from "../money/currency.ts";

/** One line of a statement. A refund has negative amounts. */
export interface ChargeFacts {
  date: CalendarDate;
  merchant: string;
  /** As billed. */
  amount: MinorUnits;
  currency: string;
  /** As the merchant asked for it, if the file says. */
  originalAmount: MinorUnits | null;
  originalCurrency: string | null;
  /** What was billed, in the accounting currency. */
  amountBase: MinorUnits;
}

export const CHARGE_STATES = ["toCheck", "toSubmit", "submitted", "private", "setAside"] as const;
export type ChargeState = (typeof CHARGE_STATES)[number];
export const UNEXPLAINED_STATES: readonly ChargeState[] = ["toCheck", "toSubmit"];

/** What the charge is known to have come to in a currency: as billed, and before any fee. */
export function amountsIn(charge: ChargeFacts, currency: string): MinorUnits[] {
  const billed = charge.currency === currency ? charge.amount : null;
  const original = charge.originalCurrency === currency ? charge.originalAmount : null;
  return [billed, original].filter((amount) => amount !== null);
}

/** The amount and currency that its receipt should show. */
export function moneyOnReceipt(charge: ChargeFacts): { amount: MinorUnits; currency: string } {
  const currency = charge.originalCurrency ?? charge.currency;
  const [amount = charge.amount] = amountsIn(charge, currency);
  return { amount, currency };
}
