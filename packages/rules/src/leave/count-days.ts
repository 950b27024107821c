import { datesOf, type CalendarDate } from "../calendar/dates.ts";
import { calendarDay, expectedMinutes, type CalendarDay, type WorkCalendar } from "../schedules/work-calendar.ts";
import { sumOf } from "../sum.ts";
import type { AbsenceCategory } from "./category.ts";
import type { LeaveSpan } from "./span.ts";

export interface LeaveDay {
  date: CalendarDate;
  /** The expected work that the leave covers. */
  minutes: number;
  /** What the day costs, in the category's unit. */
  amount: number;
}

export type Counting = Pick<AbsenceCategory, "unit" | "countsCalendarDays">;

/** The days of a span that count, each by the terms and holidays in force on it. */
export function countLeaveDays(span: LeaveSpan, counting: Counting, calendar: WorkCalendar): LeaveDay[] {
  return datesOf(span)
    .map((date) => calendarDay(calendar, date))
    .filter(({ employed }) => employed)
    .map((day) => ({ date: day.date, minutes: coveredMinutes(span, day), amount: costOf(span, counting, day) }))
    .filter(({ amount }) => amount > 0);
}

export function coveredMinutes(span: LeaveSpan, day: CalendarDay): number {
  if (day.date < span.start || day.date > span.end) return 0;
  if (span.startTime && span.endTime) {
    return Math.min(minuteOfDay(span.endTime) - minuteOfDay(span.startTime), expectedMinutes(day));
  }
  return sumOf(coveredHalves(span, day), (minutes) => minutes);
}

function costOf(span: LeaveSpan, { unit, countsCalendarDays }: Counting, day: CalendarDay): number {
  if (unit === "hours") return coveredMinutes(span, day) / 60;

  // Someone who works only mornings spends a whole day on a morning off.
  const workedHalves = [day.expected.morning, day.expected.afternoon].filter((minutes) => minutes > 0);
  if (workedHalves.length > 0) return coveredHalves(span, day).length / workedHalves.length;
  return countsCalendarDays ? 1 : 0;
}

/** The minutes of each worked half of the day that the span takes in. */
function coveredHalves({ start, end, halfStart, halfEnd }: LeaveSpan, { date, expected }: CalendarDay): number[] {
  const morning = halfStart && date === start ? 0 : expected.morning;
  const afternoon = halfEnd && date === end ? 0 : expected.afternoon;
  return [morning, afternoon].filter((minutes) => minutes > 0);
}

function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
