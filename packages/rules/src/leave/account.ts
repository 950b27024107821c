import type { Dated } from "../calendar/dated.ts";
import { yearOf, type CalendarDate } from "../calendar/dates.ts";
import type { Employment } from "../people/employment.ts";
import { Refusal } from "../refusals/refusal.ts";
import { policyIn, type AbsenceCategory } from "./category.ts";
import type { LeaveDay } from "./count-days.ts";
import { firstDayAfterOpening, type OpeningBalance } from "./opening-balance.ts";
import type { UsualWeek } from "./usual-week.ts";

/** All that one person's balance in one category is worked out from. */
export interface LeaveAccount {
  category: AbsenceCategory;
  addedOn: CalendarDate;
  employments: Employment[];
  weeks: Dated<UsualWeek>[];
  /** The calendar days of approved unpaid leave. */
  unpaidDates: CalendarDate[];
  opening: OpeningBalance | null;
  /** In order of year. Each holds until the next, and null goes back to the usual one. */
  allowances: { year: number; allowance: number | null }[];
  adjustments: { kind: "adjustment" | "banked"; date: CalendarDate; amount: number; reason: string }[];
  /** The days of approved and waiting requests. */
  booked: { request: string | null; date: CalendarDate; amount: number; pending: boolean }[];
}

/** A ledger starts with its opening balance, or else once the person has been added and the category keeps a balance. */
export function firstYearOf({ opening, addedOn, category }: LeaveAccount): number {
  if (opening) return yearOf(opening.date);
  return Math.max(yearOf(addedOn), category.policies.find(({ deducts }) => deducts)?.year ?? 0);
}

export function keepsBalanceIn(account: LeaveAccount, year: number): boolean {
  return year >= firstYearOf(account) && policyIn(account.category.policies, year).deducts;
}

export function personalAllowanceIn({ allowances }: LeaveAccount, year: number): number | null {
  return allowances.findLast((personal) => personal.year <= year)?.allowance ?? null;
}

/** What happened earlier is part of the opening balance. */
export function sinceOpening<Item extends { date: CalendarDate }>({ opening }: LeaveAccount, items: Item[]): Item[] {
  if (!opening) return items;
  const firstDay = firstDayAfterOpening(opening.date);
  return items.filter(({ date }) => date >= firstDay);
}

/** The account as it would be if these days were asked for too. */
export function withRequested(account: LeaveAccount, days: LeaveDay[]): LeaveAccount {
  const requested = days.map(({ date, amount }) => ({ request: null, date, amount, pending: true }));
  return { ...account, booked: [...account.booked, ...requested] };
}

export function checkWithinLedger(account: LeaveAccount, year: number, field: string): void {
  const firstYear = firstYearOf(account);
  if (year < firstYear) throw new Refusal("BEFORE_LEDGER_START", { field, values: { year: firstYear } });
}

export function checkSinceOpening({ opening }: LeaveAccount, date: CalendarDate): void {
  if (opening && date < firstDayAfterOpening(opening.date)) {
    throw new Refusal("BEFORE_OPENING_BALANCE", { field: "date", values: { date: opening.date } });
  }
}
