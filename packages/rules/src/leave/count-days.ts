import { yearOf, type CalendarDate } from "../calendar/dates.ts";
import { expectedMinutes, type PlannedDay } from "../schedules/planned-day.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";
import { policyIn, type AbsenceCategory } from "./category.ts";
import { coveredDays, minutesLeftFor } from "./cover.ts";
import type { LeaveSpan } from "./span.ts";
import { FULL_WEEK_DAYS, usualWeekOn, type UsualWeek } from "./usual-week.ts";

export interface LeaveDay {
  date: CalendarDate;
  /** The expected work that the leave covers. */
  minutes: number;
  /** What the day costs, in the category's unit. */
  amount: number;
}

export interface CountedSpan extends LeaveSpan {
  days: LeaveDay[];
}

export type Counting = Pick<AbsenceCategory, "kind" | "unit" | "countsCalendarDays" | "policies">;

/** The days of a span that count, each by the terms and holidays in force on it. It gets only the time that `others` leave. */
export function countLeaveDays(
  span: LeaveSpan,
  counting: Counting,
  calendar: WorkCalendar,
  others: CountedSpan[] = [],
): LeaveDay[] {
  function count(day: PlannedDay): LeaveDay {
    const { date } = day;
    const taken = others.flatMap((other) =>
      other.days.filter((each) => each.date === date).map(({ minutes }) => ({ span: other, minutes })),
    );
    if (expectedMinutes(day) === 0) {
      return span.startTime || taken.length > 0 ? { date, minutes: 0, amount: 0 } : countDayOff(counting, day);
    }

    const minutes = minutesLeftFor(span, day, taken);
    if (counting.unit === "hours") return { date, minutes, amount: minutes / 60 };
    const week = usualWeekOn(calendar, date);
    const share = span.startTime ? minutes / usualDayMinutes(week, day) : shareOfDay(minutes, day);
    return { date, minutes, amount: share * costOfDay(counting, week, date) };
  }

  return coveredDays(span, calendar)
    .filter(({ employed }) => employed)
    .map(count)
    .filter(({ minutes, amount }) => minutes > 0 || amount > 0);
}

/** Unpaid leave takes a holiday's hours, so that they are not paid. */
function countDayOff({ kind, unit, countsCalendarDays }: Counting, { date, holidayMinutes }: PlannedDay): LeaveDay {
  return {
    date,
    minutes: kind === "unpaid" ? holidayMinutes : 0,
    amount: unit === "days" && countsCalendarDays ? 1 : 0,
  };
}

/** Someone who works only by the roster has no usual day. */
function usualDayMinutes({ days, minutes }: UsualWeek, day: PlannedDay): number {
  return days > 0 ? minutes / days : expectedMinutes(day);
}

/** Either half is half a day, however long it is. Someone who works only mornings spends a whole day on a morning off. */
function shareOfDay(minutes: number, day: PlannedDay): number {
  const { morning, afternoon } = day.expected;
  const isOneHalf = morning > 0 && afternoon > 0 && (minutes === morning || minutes === afternoon);
  return isOneHalf ? 0.5 : minutes / expectedMinutes(day);
}

/** Where a week off costs six days, each day of a five-day week costs 1.2. */
function costOfDay(
  { countsCalendarDays, policies }: Counting,
  { days, contract }: UsualWeek,
  date: CalendarDate,
): number {
  if (!contract.sixDayLeaveWeek || countsCalendarDays) return 1;
  const { deducts, accrual } = policyIn(policies, yearOf(date));
  return deducts && accrual !== "lapsesMonthly" ? 6 / Math.max(days, FULL_WEEK_DAYS) : 1;
}
