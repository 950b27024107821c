import Big from "big.js";
import { z } from "zod";
import { daysBetween, type CalendarDate } from "../calendar/dates.ts";
import { parseTypedNumber, toTypedNumber, type Decimal, type TypedField } from "../input/typed-number.ts";
import { Refusal } from "../refusals/refusal.ts";

export const RATE_SOURCES = ["hr", "centralBank"] as const;
export const CENTRAL_BANK_RATE_DAYS = 7;

const HR_RATE_WINS_DAYS = 31;
const MAX_RATE = 9_999_999;

export const currencyField = z.string().regex(/^[A-Z]{3}$/);
export const rateField = z
  .string()
  .regex(/^\d{1,7}(\.\d{1,20})?$/)
  .refine((rate) => Number(rate) > 0);

export interface CurrencyRate {
  currency: string;
  date: CalendarDate;
  source: (typeof RATE_SOURCES)[number];
  /** What one unit is worth in the accounting currency. */
  rate: Decimal;
}

/** The newest rate on or before the date. A recent one from HR wins, and an old one from the bank does not count. */
export function rateOn(rates: readonly CurrencyRate[], currency: string, date: CalendarDate): Decimal | null {
  const ageOf = (rate: CurrencyRate): number => daysBetween(rate.date, date);
  const newestFirst = rates
    .filter((rate) => rate.currency === currency && rate.date <= date)
    .sort((a, b) => ageOf(a) - ageOf(b));
  const fromHr = newestFirst.find(({ source }) => source === "hr");
  if (fromHr && ageOf(fromHr) <= HR_RATE_WINS_DAYS) return fromHr.rate;

  const fromBank = newestFirst.find((rate) => rate.source === "centralBank" && ageOf(rate) <= CENTRAL_BANK_RATE_DAYS);
  return (fromBank ?? fromHr)?.rate ?? null;
}

export function parseTypedRate(typed: string, { field, locale }: TypedField): Decimal {
  const rate = parseTypedNumber(typed, { field, locale, maxDecimals: 20 });
  if (Number(rate) <= 0) throw new Refusal("MUST_BE_ABOVE_ZERO", { field });
  if (Number(rate) > MAX_RATE) throw new Refusal("NUMBER_TOO_BIG", { field, values: { limit: MAX_RATE } });
  return rate;
}

/** For showing only: a cross rate has twenty decimals. */
export function formatRate(rate: Decimal, locale: string): string {
  const short = Big(rate).prec(6);
  return toTypedNumber(short.round(2).eq(short) ? short.toFixed(2) : short.toFixed(), locale);
}
