import Big from "big.js";
import type { CalendarDate } from "../calendar/dates.ts";
import type { Decimal } from "../input/typed-number.ts";
import { convert, roundToMinorUnits } from "../money/convert.ts";
import type { MinorUnits } from "../money/currency.ts";
import { isImpossibleRate } from "../money/rate-slips.ts";
import { rateOn, type CurrencyRate } from "../money/rates.ts";
import { sumOf } from "../sum.ts";
import type { EnteredExpense, ExpenseFacts, PaidBy } from "./expense.ts";

export interface MileageRate {
  vehicle: string;
  perKm: Decimal;
  validFrom: CalendarDate;
}

export interface RateTables {
  currencyRates: readonly CurrencyRate[];
  mileageRates: readonly MileageRate[];
}

export type Unpriced = Pick<ExpenseFacts, "date" | "amount" | "currency" | "rateOverride" | "journey">;
export type AppliedRates = Pick<ExpenseFacts, "tableRate" | "perKm">;
export type Price = AppliedRates & Pick<ExpenseFacts, "amount" | "amountBase">;

export function isSameVehicle(one = "", other = ""): boolean {
  return one.toLowerCase() === other.toLowerCase();
}

export function ratesFor({ date, currency, journey }: Unpriced, tables: RateTables): AppliedRates {
  const [mileageRate] = tables.mileageRates
    .filter(({ vehicle, validFrom }) => isSameVehicle(vehicle, journey?.vehicle) && validFrom <= date)
    .sort((a, b) => b.validFrom.localeCompare(a.validFrom));
  return { tableRate: rateOn(tables.currencyRates, currency, date), perKm: mileageRate?.perKm ?? null };
}

/** What an expense comes to. `amountBase` is null while its amount or its rate is missing, or its own rate cannot be right. */
export function priceOf(
  expense: Unpriced & Partial<Pick<ExpenseFacts, "charge">>,
  { tableRate, perKm }: AppliedRates,
  accountingCurrency: string,
): Price {
  const { amount, currency, rateOverride, journey, charge } = expense;
  if (charge) return { amount, amountBase: charge.amount, tableRate: null, perKm: null };
  if (journey) {
    const km = Big(journey.km).times(journey.roundTrip ? 2 : 1);
    const refund = perKm === null ? null : roundToMinorUnits(km.times(perKm), accountingCurrency);
    return { amount: refund, amountBase: refund, tableRate: null, perKm };
  }
  if (currency === accountingCurrency) return { amount, amountBase: amount, tableRate: null, perKm: null };

  const rate = rateOverride ?? tableRate;
  const isSlip = rateOverride !== null && isImpossibleRate(rateOverride, tableRate, accountingCurrency);
  if (amount === null || rate === null || isSlip) return { amount, amountBase: null, tableRate, perKm: null };
  return {
    amount,
    amountBase: convert(amount, { from: currency, to: accountingCurrency, rate }),
    tableRate,
    perKm: null,
  };
}

/** An edit keeps the expense's charge for as long as it still describes that payment. */
export function chargeAfterEdit(stored: ExpenseFacts | undefined, edited: EnteredExpense): ExpenseFacts["charge"] {
  if (!stored || edited.paidBy !== "companyCard") return null;
  return edited.amount === stored.amount && edited.currency === stored.currency ? stored.charge : null;
}

type Line = Pick<ExpenseFacts, "amountBase" | "paidBy">;

/** A total is the sum of its printed lines. What the company paid itself is not due to the employee. */
export function totalsOf(lines: readonly Line[]): { total: MinorUnits; due: MinorUnits } {
  return {
    total: sumOf(lines, ({ amountBase }) => amountBase ?? 0),
    due: totalPaidBy("employee", lines),
  };
}

export function totalPaidBy(payer: PaidBy, lines: readonly Line[]): MinorUnits {
  return sumOf(lines, ({ amountBase, paidBy }) => (paidBy === payer ? (amountBase ?? 0) : 0));
}

/** Whether an amendment makes the line cost more, or owes the employee more. */
export function isIncrease(before: Line, after: Line): boolean {
  const [old, amended] = [totalsOf([before]), totalsOf([after])];
  return amended.total > old.total || amended.due > old.due;
}

/** Rates freeze at submission. An amendment keeps them, unless it changes what they were chosen by. */
export function frozenRates(submitted: ExpenseFacts, amended: Unpriced): Partial<AppliedRates> {
  if (amended.date !== submitted.date) return {};
  return {
    ...(amended.currency === submitted.currency && { tableRate: submitted.tableRate }),
    ...(isSameVehicle(amended.journey?.vehicle, submitted.journey?.vehicle) && { perKm: submitted.perKm }),
  };
}
