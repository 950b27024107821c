import { yearOf, type CalendarDate } from "../calendar/dates.ts";
import type { Employment } from "../people/employment.ts";
import { Refusal } from "../refusals/refusal.ts";
import { policyIn, type AbsenceCategory } from "./category.ts";
import type { LeaveDay } from "./count-days.ts";

/** All that one person's balance in one category is worked out from. */
export interface LeaveAccount {
  category: AbsenceCategory;
  addedOn: CalendarDate;
  employments: Employment[];
  /** In order of year. Each holds until the next, and null goes back to the category's. */
  allowances: { year: number; allowance: number | null }[];
  adjustments: { kind: "opening" | "adjustment" | "banked"; date: CalendarDate; amount: number; reason: string }[];
  /** The days of approved and waiting requests. */
  booked: { request: string | null; date: CalendarDate; amount: number; pending: boolean }[];
}

/** A ledger starts once the person has been added and the category keeps a balance. */
export function firstYearOf({ addedOn, category }: Pick<LeaveAccount, "addedOn" | "category">): number {
  return Math.max(yearOf(addedOn), category.policies.find(({ deducts }) => deducts)?.year ?? 0);
}

export function keepsBalanceIn(account: LeaveAccount, year: number): boolean {
  return year >= firstYearOf(account) && policyIn(account.category.policies, year).deducts;
}

export function personalAllowanceIn({ allowances }: LeaveAccount, year: number): number | null {
  return allowances.findLast((personal) => personal.year <= year)?.allowance ?? null;
}

export function allowanceIn(account: LeaveAccount, year: number): number {
  return personalAllowanceIn(account, year) ?? policyIn(account.category.policies, year).allowance;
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
