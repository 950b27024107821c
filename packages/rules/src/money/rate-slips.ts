import Big from "big.js";
import type { Decimal } from "../input/typed-number.ts";

/** The dearest unit in use, Kuwait's dinar, is worth about three of any of these. */
const STRONG_CURRENCIES = ["EUR", "USD", "GBP", "CHF"];
const MAX_RATE_IN_STRONG_CURRENCY = 5;

/** About ten times a usual rate for a car. */
const MAX_PER_KM_IN_STRONG_CURRENCY = 4;

const LIKELY_FACTOR = 1.1;
const INVERSE_FACTOR = 1.25;
const IMPOSSIBLE_FACTOR = 2;

function factorBetween(a: number, b: number): number {
  return Math.max(a / b, b / a);
}

/** Banks quote how many foreign units one of their own buys, which is the inverse of our rate. */
export function looksInverted(rate: Decimal, known: Decimal): boolean {
  const fromInverse = factorBetween(Number(rate), 1 / Number(known));
  return fromInverse <= INVERSE_FACTOR && fromInverse < factorBetween(Number(rate), Number(known));
}

/** `known` is a rate for the same currency from a table, if there is one. */
export function isImpossibleRate(rate: Decimal, known: Decimal | null, accountingCurrency: string): boolean {
  if (STRONG_CURRENCIES.includes(accountingCurrency) && Number(rate) > MAX_RATE_IN_STRONG_CURRENCY) return true;
  return (
    known !== null && looksInverted(rate, known) && factorBetween(Number(rate), Number(known)) >= IMPOSSIBLE_FACTOR
  );
}

export function isUnlikelyRate(rate: Decimal, known: Decimal): boolean {
  return factorBetween(Number(rate), Number(known)) > LIKELY_FACTOR;
}

/** People think of a mileage rate in cents, and type 40 for 0.40. */
export function isUnlikelyMileageRate(perKm: Decimal, currency: string): boolean {
  return STRONG_CURRENCIES.includes(currency) && Number(perKm) > MAX_PER_KM_IN_STRONG_CURRENCY;
}

export function inverseOf(rate: Decimal): Decimal {
  return Big(1).div(rate).prec(8).toFixed();
}
