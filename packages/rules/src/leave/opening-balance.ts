import { addDays, dayOfMonth, periodOfYear, yearOf, type CalendarDate } from "../calendar/dates.ts";
import { roundAmount } from "./amounts.ts";
import { allowanceEnd, type AbsenceCategory } from "./category.ts";

/** Where a ledger starts. */
export interface OpeningBalance {
  date: CalendarDate;
  /** Before `taken` comes off. */
  amount: number;
  taken: number;
  /** The allowance of earlier days is part of the amount. */
  earnsFrom: CalendarDate;
}

/**
 * What an imported balance holds: only what is left from earlier years; what has been earned up to its date, less what
 * was taken; or the whole year's allowance, less what was taken.
 */
export const BALANCE_MEANINGS = ["earlierYears", "earnedSoFar", "wholeYear"] as const;
export type BalanceMeaning = (typeof BALANCE_MEANINGS)[number];

export interface ImportedFigures {
  balance: number;
  /** In the year so far. Null if the file does not say. */
  earned: number | null;
  taken: number;
}

/** Figures stand at the start of their date. On a month's last day they stand at its end, as a payslip's do. */
export function firstDayAfterOpening(date: CalendarDate): CalendarDate {
  const next = addDays(date, 1);
  return dayOfMonth(next) === 1 ? next : date;
}

export function openingBalanceOf(
  { balance, earned, taken }: ImportedFigures,
  { date, meaning }: { date: CalendarDate; meaning: BalanceMeaning },
  category: AbsenceCategory,
): OpeningBalance {
  const firstDay = firstDayAfterOpening(date);
  function opening(amount: number, earnsFrom: CalendarDate): OpeningBalance {
    return { date, amount: roundAmount(amount, category.unit), taken: roundAmount(taken, category.unit), earnsFrom };
  }

  if (meaning === "wholeYear") return opening(balance + taken, addDays(allowanceEnd(category, date), 1));
  if (meaning === "earnedSoFar") return opening(balance + taken, firstDay);
  if (earned !== null && !isNewYear(date)) return opening(balance + earned, firstDay);
  return opening(balance, periodOfYear(yearOf(firstDay)).start);
}

export function isNewYear(date: CalendarDate): boolean {
  return date === periodOfYear(yearOf(date)).start;
}

/** More than this year can have given, with a month to spare. Such a figure is probably from last December's payslip. */
export function isEarnedTooSoon(earned: number, yearlyAllowance: number, today: CalendarDate): boolean {
  const monthsBegun = Number(today.slice(5, 7));
  return earned > (yearlyAllowance * (monthsBegun + 1)) / 12;
}
