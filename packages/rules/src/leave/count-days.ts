import type { CalendarDate } from "../calendar/dates.ts";
import type { PlannedDay } from "../schedules/planned-day.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";
import type { AbsenceCategory } from "./category.ts";
import { coveredDays, coveredHalves, coveredMinutes } from "./cover.ts";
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
  return coveredDays(span, calendar)
    .filter(({ employed }) => employed)
    .map((day) => ({ date: day.date, minutes: coveredMinutes(span, day), amount: costOf(span, counting, day) }))
    .filter(({ amount }) => amount > 0);
}

function costOf(span: LeaveSpan, { unit, countsCalendarDays }: Counting, day: PlannedDay): number {
  if (unit === "hours") return coveredMinutes(span, day) / 60;

  // Someone who works only mornings spends a whole day on a morning off.
  const workedHalves = [day.expected.morning, day.expected.afternoon].filter((minutes) => minutes > 0);
  if (workedHalves.length > 0) return coveredHalves(span, day).length / workedHalves.length;
  return countsCalendarDays ? 1 : 0;
}
