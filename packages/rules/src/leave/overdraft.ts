import { yearOf, type CalendarDate } from "../calendar/dates.ts";
import { Refusal } from "../refusals/refusal.ts";
import { keepsBalanceIn, sinceOpening, withRequested, type LeaveAccount } from "./account.ts";
import { totalOf } from "./amounts.ts";
import { balanceOn } from "./balance.ts";
import { allowanceEnd } from "./category.ts";
import type { LeaveDay } from "./count-days.ts";
import { ledgerOf, leftAfter } from "./ledger.ts";

/** What a request takes from one year, and what is left once it has been taken. */
export interface Charge {
  year: number;
  amount: number;
  left: number;
}

/** Takes an account in which these days are already booked. */
export function chargesOf(account: LeaveAccount, days: LeaveDay[], today: CalendarDate): Charge[] {
  const charged = sinceOpening(account, days);
  const lastDateByYear = new Map(charged.map(({ date }) => [yearOf(date), date]));
  return [...lastDateByYear]
    .filter(([year]) => keepsBalanceIn(account, year))
    .map(([year, lastDate]) => ({
      year,
      amount: totalOf(inYear(charged, year), account.category.unit),
      left: balanceOn(account, dueDate(account, lastDate, today)).left,
    }));
}

/** By how much these days would overdraw the account: when they are taken, or when later leave is. */
export function shortfallOf(account: LeaveAccount, days: LeaveDay[], today: CalendarDate): number {
  const [first] = sinceOpening(account, days);
  if (!first || !account.category.deducts) return 0;
  const after = withRequested(account, days);
  const affected = after.booked.filter(({ date }) => date >= first.date);

  const shortfalls = [...new Set(affected.map(({ date }) => yearOf(date)))].flatMap((year) => {
    const lines = ledgerOf(after, year);
    return inYear(affected, year).map(
      ({ date }) => -leftAfter(dueDate(after, date, today), lines, after.category.unit),
    );
  });
  return Math.max(0, ...shortfalls);
}

export function checkNoOverdraft(account: LeaveAccount, days: LeaveDay[], today: CalendarDate): void {
  const shortfall = shortfallOf(account, days, today);
  if (shortfall === 0) return;
  const code = account.category.unit === "days" ? "LEAVE_DAYS_OVERDRAWN" : "LEAVE_HOURS_OVERDRAWN";
  throw new Refusal(code, { field: "end", values: { shortfall } });
}

/** When a day of leave must be covered. A past day may use what its year or month has brought since. */
function dueDate({ category }: LeaveAccount, date: CalendarDate, today: CalendarDate): CalendarDate {
  if (date >= today) return date;
  const end = allowanceEnd(category, date);
  return end < today ? end : today;
}

function inYear<Day extends { date: CalendarDate }>(days: Day[], year: number): Day[] {
  return days.filter(({ date }) => yearOf(date) === year);
}
