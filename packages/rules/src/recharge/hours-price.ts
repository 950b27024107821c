import type { MinorUnits } from "../money/currency.ts";
import { sumOf } from "../sum.ts";

export const BILLING_STAGES = ["billed", "toBill", "unapproved"] as const;
export type BillingStage = (typeof BILLING_STAGES)[number];

export interface PricedTime {
  minutes: number;
  /** Null without a rate. */
  amount: MinorUnits | null;
}

/** What some billable hours come to. */
export interface HoursPrice {
  /** Null if none of them has a rate. */
  hoursAmount: MinorUnits | null;
  /** Those that have no rate, and so are not in the amount. */
  unpricedMinutes: number;
}

/** For a company that has no rates, and for a reader who may not see them. */
export const NO_PRICE: HoursPrice = { hoursAmount: null, unpricedMinutes: 0 };

export function priceOfHours(hours: readonly PricedTime[]): HoursPrice {
  const hasAmount = hours.some(({ amount }) => amount !== null);
  return {
    hoursAmount: hasAmount ? sumOf(hours, ({ amount }) => amount ?? 0) : null,
    unpricedMinutes: sumOf(hours, ({ minutes, amount }) => (amount === null ? minutes : 0)),
  };
}

/** Whether there is anything to say of rates: an amount, or that one is missing. */
export function mentionsRates({ hoursAmount, unpricedMinutes }: HoursPrice): boolean {
  return hoursAmount !== null || unpricedMinutes !== 0;
}
