import type { Access } from "../accounts/access.ts";
import type { CalendarDate, CalendarMonth } from "../calendar/dates.ts";
import { epochMinuteOf, toEpochMinute } from "../calendar/site-clock.ts";
import { Refusal } from "../refusals/refusal.ts";
import { expectedMinutes, type PlannedDay } from "../schedules/planned-day.ts";
import { contractOn, type WorkCalendar } from "../schedules/work-calendar.ts";

export interface SmartWorkingBalance {
  month: CalendarMonth;
  allowedDays: number;
  usedDays: number;
}

export function smartWorkingDaysLeft({ allowedDays, usedDays }: SmartWorkingBalance): number {
  return Math.max(0, allowedDays - usedDays);
}

export function checkSmartWorkingLeft(balance: SmartWorkingBalance): void {
  if (smartWorkingDaysLeft(balance) === 0)
    throw new Refusal("SMART_WORKING_USED_UP", { values: { month: balance.month } });
}

/** Whether a declared day counts. The calendar may have changed since it was declared. */
export function canBeSmartWorking(day: PlannedDay, calendar: WorkCalendar): boolean {
  return day.employed && (expectedMinutes(day) > 0 || contractOn(calendar, day.date).smartWorkingOnDaysOff);
}

/** Taking back a past day would earn its voucher and free a day of the allowance, so only HR may. */
export function checkTakingBack(date: CalendarDate, today: CalendarDate, { permissions }: Access): void {
  if (date < today && !permissions.includes("attendance.manage")) throw new Refusal("SMART_WORKING_DAY_PASSED");
}

const NOON = 12 * 60;

/** A day that is declared after its planned start, or after noon if it has no times, needs approval. */
export function isDeclaredLate(day: PlannedDay, now: Date): boolean {
  return epochMinuteOf(now) > (day.intervals[0]?.start ?? toEpochMinute(day, NOON));
}
