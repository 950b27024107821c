import { addDays, daysBetween, type CalendarDate, type Period } from "../calendar/dates.ts";
import { totalMinutes, type DatedMinutes } from "./time-entry.ts";

const FARTHEST_MOVE_DAYS = 7;

/** The first and last date of the file that gave a line. */
export interface FileDates {
  fileStart: CalendarDate | null;
  fileEnd: CalendarDate | null;
}

/** All the dates from which a file may have moved hours. */
export function reachOfFile({ start, end }: Period): Period {
  return { start: addDays(start, -FARTHEST_MOVE_DAYS), end: addDays(end, FARTHEST_MOVE_DAYS) };
}

/**
 * The dates on which a file replaces what earlier files gave one person. As a rule they are its own. But moving the hours
 * of a file's first or last day makes the corrected file shorter, and it must still replace the whole of the earlier one.
 */
export function replacedPeriod(period: Period, minutes: number, earlier: (DatedMinutes & FileDates)[]): Period {
  const reach = reachOfFile(period);
  const whole = earlier
    .flatMap(({ fileStart: start, fileEnd: end }) => (start && end ? { start, end } : []))
    .find((file) => contains(file, period) && !contains(period, file) && contains(reach, file));
  if (!whole) return period;

  const minutesIn = ({ start, end }: Period): number =>
    totalMinutes(earlier.filter(({ date }) => start <= date && date <= end));
  const leftOut = minutesIn(whole) - minutesIn(period);
  const gained = minutes - minutesIn(period);
  // A file that corrects only some days does not gain the hours of the others.
  const hasMovedHours = gained === leftOut || (2 * gained > leftOut && 2 * daysIn(period) > daysIn(whole));
  return hasMovedHours ? whole : period;
}

function contains(outer: Period, inner: Period): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

function daysIn({ start, end }: Period): number {
  return daysBetween(start, end) + 1;
}
