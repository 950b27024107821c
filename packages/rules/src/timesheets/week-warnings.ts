import type { CalendarDate } from "../calendar/dates.ts";
import { minutesDue, type TimesheetDay } from "./fill-week.ts";
import { minutesOn, type DatedMinutes } from "./time-entry.ts";

const TOLERATED_MINUTES = 60;

interface WeekWarning {
  date: CalendarDate;
  reason: "hoursOnLeave" | "moreThanClocked";
}

/** The days that an approver should look at. A day without punches is not compared: not everyone clocks. */
export function weekWarnings(days: readonly TimesheetDay[], entries: readonly DatedMinutes[]): WeekWarning[] {
  return days.flatMap((day): WeekWarning[] => {
    const { date, leaveMinutes, workedMinutes } = day;
    const allocated = minutesOn(date, entries);
    if (allocated <= workedMinutes + TOLERATED_MINUTES) return [];
    if (leaveMinutes > 0 && allocated > minutesDue(day)) return [{ date, reason: "hoursOnLeave" }];
    return workedMinutes > 0 ? [{ date, reason: "moreThanClocked" }] : [];
  });
}
