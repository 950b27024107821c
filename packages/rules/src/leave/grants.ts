import { inForceOn } from "../calendar/dated.ts";
import {
  addMonths,
  datesOf,
  periodOfMonth,
  periodOfYear,
  yearOf,
  type CalendarDate,
  type Period,
} from "../calendar/dates.ts";
import { employedParts } from "../people/employment.ts";
import type { ContractRules } from "../schedules/contract.ts";
import { sumOf } from "../sum.ts";
import { personalAllowanceIn, type LeaveAccount } from "./account.ts";
import { usualAllowanceFor } from "./allowance.ts";
import { roundAmount } from "./amounts.ts";
import { policyIn } from "./category.ts";

interface Grant {
  kind: "grant" | "earned";
  date: CalendarDate;
  amount: number;
}

/** From a month's first day that earns leave to its last. */
interface EarningMonth extends Period {
  /** The average over those days. */
  allowance: number;
  /** How much of the month's twelfth is due, from 0 to 1. */
  share: number;
}

interface Month extends Period {
  dates: CalendarDate[];
}

/** What the allowance gives a person in one year, beyond what their opening balance holds of it. */
export function grantsOf(account: LeaveAccount, year: number): Grant[] {
  const { category, opening } = account;
  const { accrual } = policyIn(category.policies, year);
  const months = earningMonths(account, year);
  const dueAfter = (count: number): number =>
    roundAmount(sumOf(months.slice(0, count), ({ allowance, share }) => allowance * share) / 12, category.unit);

  if (accrual === "grantedYearly") {
    const date = opening && yearOf(opening.date) === year ? opening.date : periodOfYear(year).start;
    return [{ kind: "grant", date, amount: dueAfter(months.length) }];
  }
  if (accrual === "lapsesMonthly") {
    return months
      .filter(({ start }) => !isInOpening(account, start))
      .map(({ start, allowance }) => ({ kind: "grant", date: start, amount: allowance }));
  }
  // The running total is rounded, not each month, so that twelve months make exactly the allowance.
  return months.map(({ end }, index) => ({ kind: "earned", date: end, amount: dueAfter(index + 1) - dueAfter(index) }));
}

// Every ledger of a company asks for the same few years.
const monthsByYear = new Map<number, Month[]>();

export function monthsOfYear(year: number): Month[] {
  const months =
    monthsByYear.get(year) ??
    Array.from({ length: 12 }, (_, index) => {
      const period = periodOfMonth(addMonths(`${year}-01`, index));
      return { ...period, dates: datesOf(period) };
    });
  monthsByYear.set(year, months);
  return months;
}

function earningMonths(account: LeaveAccount, year: number): EarningMonth[] {
  const { category, employments } = account;
  const followsTerms = year >= category.followsTermsFrom;
  const unpaid = new Set(followsTerms ? account.unpaidDates : []);
  const employed = employedParts(employments, periodOfYear(year));
  const earnsLeave = (date: CalendarDate): boolean =>
    !unpaid.has(date) && employed.some(({ start, end }) => start <= date && date <= end);
  const rates = account.weeks.map((week) => ({
    validFrom: week.validFrom,
    allowance: personalAllowanceIn(account, year) ?? usualAllowanceFor(week, category, year),
    partMonth: followsTerms ? week.contract.leavePartMonth : "byDays",
  }));

  return monthsOfYear(year).flatMap(({ dates }) => {
    const earning = dates.filter(earnsLeave);
    const [start, end] = [earning[0], earning.at(-1)];
    if (!start || !end) return [];

    const allowance = sumOf(earning, (date) => inForceOn(rates, date).allowance) / earning.length;
    const share = shareOfMonth(earning.length, dates.length, inForceOn(rates, end).partMonth);
    const stillDue = earning.filter((date) => !isInOpening(account, date)).length / earning.length;
    return { start, end, allowance, share: share * stillDue };
  });
}

function shareOfMonth(days: number, daysInMonth: number, rule: ContractRules["leavePartMonth"]): number {
  if (rule === "fromFifteenDays") return days >= 15 ? 1 : 0;
  if (rule === "overFifteenDays") return days > 15 ? 1 : 0;
  return days / daysInMonth;
}

function isInOpening({ opening }: LeaveAccount, date: CalendarDate): boolean {
  return opening !== null && date < opening.earnsFrom;
}
