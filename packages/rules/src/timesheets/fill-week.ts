import { weekdayOf, type CalendarDate } from "../calendar/dates.ts";
import { MINUTES_IN_A_DAY } from "../calendar/instants.ts";
import { roundToQuarterHour } from "./hours.ts";
import { minutesOn, totalMinutes, type DatedMinutes } from "./time-entry.ts";

/** What attendance knows about one day of a timesheet. */
export interface TimesheetDay {
  date: CalendarDate;
  holiday: string | null;
  expectedMinutes: number;
  leaveMinutes: number;
  countedMinutes: number;
  /** The part of the counted time that was not clocked. */
  creditedMinutes: number;
}

/** The time that is left to work once leave is taken off. */
export function minutesDue({ expectedMinutes, leaveMinutes }: TimesheetDay): number {
  return Math.max(0, expectedMinutes - leaveMinutes);
}

/** Each day's counted time that no entry accounts for yet, to the nearest quarter of an hour. */
export function unallocatedTime(days: readonly TimesheetDay[], entries: readonly DatedMinutes[]): DatedMinutes[] {
  return days
    .map(({ date, countedMinutes }) => ({
      date,
      minutes: Math.min(roundToQuarterHour(countedMinutes), MINUTES_IN_A_DAY) - minutesOn(date, entries),
    }))
    .filter(({ minutes }) => minutes > 0);
}

/** Moves an earlier week's entries to the same weekdays, where these are still empty and not taken off. */
export function copyToEmptyDays<Entry extends DatedMinutes>(
  earlier: readonly Entry[],
  days: readonly TimesheetDay[],
  present: readonly DatedMinutes[],
): Entry[] {
  return days
    .filter(({ date }) => minutesOn(date, present) === 0)
    .flatMap((day) => {
      const copies = earlier
        .filter(({ date }) => weekdayOf(date) === weekdayOf(day.date))
        .map((entry) => ({ ...entry, date: day.date }));
      const hasTimeOff = day.holiday !== null || day.leaveMinutes > 0;
      return hasTimeOff ? shrinkTo(minutesDue(day), copies) : copies;
    });
}

/** Shortens entries in proportion. Rounding the running total keeps their sum right. */
function shrinkTo<Entry extends DatedMinutes>(limit: number, entries: Entry[]): Entry[] {
  const scale = Math.min(1, limit / totalMinutes(entries));
  const totalOfFirst = (count: number): number => roundToQuarterHour(totalMinutes(entries.slice(0, count)) * scale);
  return entries
    .map((entry, index) => ({ ...entry, minutes: totalOfFirst(index + 1) - totalOfFirst(index) }))
    .filter(({ minutes }) => minutes > 0);
}
