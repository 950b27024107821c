import type { CalendarDate } from "../calendar/dates.ts";
import { minutesDue, type TimesheetDay } from "./fill-week.ts";
import { minutesOn, type DatedMinutes } from "./time-entry.ts";

const TOLERATED_MINUTES = 60;

interface WeekWarning {
  date: CalendarDate;
  reason: "hoursOnLeave" | "moreThanCounted";
}

/** The days that an approver should look at. Only a wholly clocked day is compared: not everyone clocks. */
export function weekWarnings(days: readonly TimesheetDay[], entries: readonly DatedMinutes[]): WeekWarning[] {
  return days.flatMap((day): WeekWarning[] => {
    const { date, leaveMinutes, countedMinutes, creditedMinutes } = day;
    const allocated = minutesOn(date, entries);
    if (allocated <= countedMinutes + TOLERATED_MINUTES) return [];
    if (leaveMinutes > 0 && allocated > minutesDue(day)) return [{ date, reason: "hoursOnLeave" }];
    return countedMinutes > 0 && creditedMinutes === 0 ? [{ date, reason: "moreThanCounted" }] : [];
  });
}
