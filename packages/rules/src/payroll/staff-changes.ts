import { addDays, yearOf, type CalendarDate, type Period } from "../calendar/dates.ts";
import type { Translated } from "../language.ts";
import type { LeaveAccount } from "../leave/account.ts";
import type { LeaveUnit } from "../leave/amounts.ts";
import { policyIn } from "../leave/category.ts";
import { ledgerOf, leftAfter } from "../leave/ledger.ts";
import { usualWeeksOf } from "../leave/usual-week.ts";
import { employmentOn } from "../people/employment.ts";
import { usualWeekMinutes, type WorkCalendar } from "../schedules/work-calendar.ts";

export interface LeaveLeft {
  categoryId: string;
  name: Translated;
  unit: LeaveUnit;
  /** Below zero if more was taken than earned. */
  amount: number;
}

export type StaffChange =
  | { kind: "joined"; date: CalendarDate; weekMinutes: number }
  | { kind: "newHours"; date: CalendarDate; weekMinutes: number; weekMinutesBefore: number }
  | { kind: "left"; date: CalendarDate; leaveLeft: LeaveLeft[] };

/** In order of date. Only a leaver needs their leave accounts. */
export function staffChangesOf(calendar: WorkCalendar, accounts: LeaveAccount[], period: Period): StaffChange[] {
  const joinings = calendar.employments
    .filter(({ hireDate }) => isIn(period, hireDate))
    .map(({ hireDate: date }): StaffChange => ({
      kind: "joined",
      date,
      weekMinutes: usualWeekMinutes(calendar, date),
    }));
  const leavings = leavingDatesIn(period, calendar).map((date): StaffChange => ({
    kind: "left",
    date,
    leaveLeft: accounts.flatMap((account) => leaveLeftOn(date, account)),
  }));
  return [...joinings, ...newHoursIn(period, calendar), ...leavings].sort((one, other) =>
    one.date.localeCompare(other.date),
  );
}

export function leavingDatesIn(period: Period, { employments }: WorkCalendar): CalendarDate[] {
  return employments.flatMap(({ leavingDate }) => (leavingDate && isIn(period, leavingDate) ? leavingDate : []));
}

function isIn({ start, end }: Period, date: CalendarDate): boolean {
  return start <= date && date <= end;
}

function newHoursIn(period: Period, calendar: WorkCalendar): StaffChange[] {
  return usualWeeksOf(calendar).flatMap(({ validFrom: date, minutes: weekMinutes }): StaffChange[] => {
    const employment = employmentOn(calendar.employments, date);
    if (!isIn(period, date) || !employment || employment.hireDate === date) return [];

    const weekMinutesBefore = usualWeekMinutes(calendar, addDays(date, -1));
    return weekMinutes === weekMinutesBefore ? [] : [{ kind: "newHours", date, weekMinutes, weekMinutesBefore }];
  });
}

/** What a last payslip settles. Leave that lapses each month is never paid out. */
function leaveLeftOn(lastDay: CalendarDate, account: LeaveAccount): LeaveLeft[] {
  const { id, names, unit, policies } = account.category;
  if (policyIn(policies, yearOf(lastDay)).accrual === "lapsesMonthly") return [];

  // A year's grant would also hold what a later employment earns.
  const employments = account.employments.filter(({ hireDate }) => hireDate <= lastDay);
  const booked = account.booked.filter(({ pending }) => !pending);
  const lines = ledgerOf({ ...account, employments, booked }, yearOf(lastDay)).filter(
    ({ kind, date }) => kind !== "expiry" || date < lastDay,
  );
  const amount = leftAfter(lastDay, lines, unit);
  return amount === 0 ? [] : [{ categoryId: id, name: names, unit, amount }];
}
