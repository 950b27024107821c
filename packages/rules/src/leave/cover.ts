import { datesOf, withNeighbours } from "../calendar/dates.ts";
import { clockRangeOf, toEpochMinute, toEpochStretch } from "../calendar/site-clock.ts";
import { intersect, minutesIn, type Stretch } from "../calendar/stretches.ts";
import { expectedMinutes, type PlannedDay, plannedDay } from "../schedules/planned-day.ts";
import { MIDDAY } from "../schedules/shift.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";
import { sumOf } from "../sum.ts";
import type { LeaveSpan } from "./span.ts";

/** The work days that leave is taken from. Hours after midnight may belong to the shift of the day before. */
export function coveredDays(span: LeaveSpan, calendar: WorkCalendar): PlannedDay[] {
  const days = datesOf(span.startTime ? withNeighbours(span) : span)
    .map((date) => plannedDay(calendar, date))
    .filter((day) => coveredStretch(span, day));
  const timed = days.filter(({ intervals }) => intervals.length > 0);
  return span.startTime && timed.length > 0 ? timed : days;
}

/** The part of a work day that leave covers, in epoch minutes. It has no end on a side where the leave goes on. */
export function coveredStretch(span: LeaveSpan, day: PlannedDay): Stretch | null {
  const { date, zone, intervals } = day;
  if (span.startTime && span.endTime) {
    const range = toEpochStretch({ date: span.start, zone }, clockRangeOf(span.startTime, span.endTime));
    const isOnDay = intervals.length > 0 ? intersect(intervals, [range]).length > 0 : date === span.start;
    return isOnDay ? range : null;
  }

  if (date < span.start || date > span.end) return null;
  return {
    start: span.halfStart && date === span.start ? middayOf(day) : -Infinity,
    end: span.halfEnd && date === span.end ? middayOf(day) : Infinity,
  };
}

/** A flexible day has no times, so for it this only decides which half a range of hours collides with. */
function middayOf(day: PlannedDay): number {
  const [first] = day.intervals;
  return first ? first.start + day.expected.morning : toEpochMinute(day, MIDDAY);
}

/** The expected time that leave covers. On a timed shift, a range of hours counts only what is planned. */
export function coveredMinutes(span: LeaveSpan, day: PlannedDay): number {
  const covered = coveredStretch(span, day);
  if (!covered) return 0;
  if (!span.startTime) return sumOf(coveredHalves(span, day), (minutes) => minutes);

  const planned = day.intervals.length > 0 ? intersect(day.intervals, [covered]) : [covered];
  return Math.min(minutesIn(planned), expectedMinutes(day));
}

/** The same, less what other leave has taken of that time. */
export function minutesLeftFor(
  span: LeaveSpan,
  day: PlannedDay,
  taken: { span: LeaveSpan; minutes: number }[],
): number {
  const lost = sumOf(taken, (other) => Math.min(other.minutes, sharedMinutes(span, other.span, day)));
  const stillDue = expectedMinutes(day) - sumOf(taken, ({ minutes }) => minutes);
  return Math.max(0, Math.min(coveredMinutes(span, day) - lost, stillDue));
}

/** Infinite where both take the same half of a flexible day. */
export function sharedMinutes(one: LeaveSpan, other: LeaveSpan, day: PlannedDay): number {
  const [first, second] = [coveredStretch(one, day), coveredStretch(other, day)];
  const shared = first && second ? intersect([first], [second]) : [];
  return minutesIn(day.intervals.length > 0 ? intersect(day.intervals, shared) : shared);
}

/** The minutes of each worked half of the day that the span takes in. */
function coveredHalves({ start, end, halfStart, halfEnd }: LeaveSpan, { date, expected }: PlannedDay): number[] {
  const morning = halfStart && date === start ? 0 : expected.morning;
  const afternoon = halfEnd && date === end ? 0 : expected.afternoon;
  return [morning, afternoon].filter((minutes) => minutes > 0);
}
