import Big from "big.js";
import { z } from "zod";
import { parseTypedNumber, toTypedNumber, type TypedField } from "../input/typed-number.ts";
import { Refusal } from "../refusals/refusal.ts";
import { decimalsOf, toMajorUnits, type MinorUnits } from "./currency.ts";

/** Far above any claim, even in dong, and low enough that totals stay exact. */
export const MAX_AMOUNT: MinorUnits = 100_000_000_000;

export const amountField = z.int().min(0).max(MAX_AMOUNT);
export const signedAmountField = z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT);

export function checkAmount(amount: MinorUnits, currency: string, field: string): void {
  if (amount < 0) throw new Refusal("NUMBER_TOO_SMALL", { field, values: { limit: 0 } });
  if (amount > MAX_AMOUNT) {
    throw new Refusal("NUMBER_TOO_BIG", { field, values: { limit: toMajorUnits(MAX_AMOUNT, currency) } });
  }
}

export function parseTypedMoney(typed: string, currency: string, { field, locale }: TypedField): MinorUnits {
  const maxDecimals = decimalsOf(currency);
  const amount = Big(parseTypedNumber(typed, { field, locale, maxDecimals }))
    .times(10 ** maxDecimals)
    .toNumber();
  checkAmount(amount, currency, field);
  return amount;
}

/** An empty field is null. */
export function parseOptionalMoney(typed: string, currency: string, field: TypedField): MinorUnits | null {
  return typed.trim() === "" ? null : parseTypedMoney(typed, currency, field);
}

/** The same where a minus sign is allowed. */
export function parseSignedMoney(typed: string, currency: string, field: TypedField): MinorUnits | null {
  const size = parseOptionalMoney(withMinusSign(typed, false), currency, field);
  return size && hasMinusSign(typed) ? -size : size;
}

const MINUS_SIGN = /^\s*[-−]/;

export function hasMinusSign(typed: string): boolean {
  return MINUS_SIGN.test(typed);
}

/** Adds or removes it. A phone's decimal keypad has none. */
export function withMinusSign(typed: string, isWanted: boolean): string {
  return (isWanted ? "-" : "") + typed.replace(MINUS_SIGN, "");
}

/** A stored amount as the text of a field. */
export function toTypedMoney(amount: MinorUnits | null, currency: string, locale: string): string {
  if (amount === null) return "";
  return toTypedNumber(toMajorUnits(amount, currency).toFixed(decimalsOf(currency)), locale);
}
