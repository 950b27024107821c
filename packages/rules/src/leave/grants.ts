import { addMonths, daysBetween, periodOfMonth, type CalendarDate, type Period } from "../calendar/dates.ts";
import { employedParts } from "../people/employment.ts";
import { sumOf } from "../sum.ts";
import { allowanceIn, type LeaveAccount } from "./account.ts";
import { roundAmount } from "./amounts.ts";
import { policyIn } from "./category.ts";

interface Grant {
  kind: "grant" | "earned";
  date: CalendarDate;
  amount: number;
}

interface EmployedMonth extends Period {
  /** How much of the month lies within employment, from 0 to 1. */
  share: number;
}

/** What the allowance gives a person in one year. */
export function grantsOf(account: LeaveAccount, year: number): Grant[] {
  const { unit, policies } = account.category;
  const { accrual } = policyIn(policies, year);
  const allowance = allowanceIn(account, year);
  const months = employedMonths(account, year);
  const dueAfter = (count: number): number =>
    roundAmount((allowance * sumOf(months.slice(0, count), ({ share }) => share)) / 12, unit);

  if (accrual === "grantedYearly") return [{ kind: "grant", date: `${year}-01-01`, amount: dueAfter(months.length) }];
  if (accrual === "lapsesMonthly")
    return months.map(({ start }) => ({ kind: "grant", date: start, amount: allowance }));
  // The running total is rounded, not each month, so that twelve months make exactly the allowance.
  return months.map(({ end }, index) => ({ kind: "earned", date: end, amount: dueAfter(index + 1) - dueAfter(index) }));
}

// Every ledger of a company asks for the same few years.
const monthsByYear = new Map<number, Period[]>();

export function monthsOfYear(year: number): Period[] {
  const months =
    monthsByYear.get(year) ?? Array.from({ length: 12 }, (_, index) => periodOfMonth(addMonths(`${year}-01`, index)));
  monthsByYear.set(year, months);
  return months;
}

function employedMonths({ employments }: LeaveAccount, year: number): EmployedMonth[] {
  return monthsOfYear(year).flatMap((month) => {
    const parts = employedParts(employments, month);
    const [first, last] = [parts[0], parts.at(-1)];
    return first && last ? { start: first.start, end: last.end, share: sumOf(parts, lengthOf) / lengthOf(month) } : [];
  });
}

function lengthOf({ start, end }: Period): number {
  return daysBetween(start, end) + 1;
}
