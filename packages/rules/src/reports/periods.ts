import {
  addDays,
  addMonths,
  datesOf,
  daysBetween,
  monthOf,
  periodOfMonth,
  periodOfYear,
  weekOf,
  yearOf,
  type CalendarDate,
  type Period,
} from "../calendar/dates.ts";
import type { TimeGrouping } from "./report-types.ts";

export const ROLLING_PERIODS = [
  "last30Days",
  "thisWeek",
  "lastWeek",
  "thisMonth",
  "lastMonth",
  "thisQuarter",
  "lastQuarter",
  "thisYear",
  "lastYear",
] as const;
export type RollingPeriod = (typeof ROLLING_PERIODS)[number];

const PERIODS: Record<RollingPeriod, (today: CalendarDate) => Period> = {
  last30Days: (today) => ({ start: addDays(today, -29), end: today }),
  thisWeek: weekOf,
  lastWeek: (today) => previousPeriod(weekOf(today)),
  thisMonth: (today) => spanOf("month", today),
  lastMonth: (today) => previousPeriod(spanOf("month", today)),
  thisQuarter: quarterOf,
  lastQuarter: (today) => previousPeriod(quarterOf(today)),
  thisYear: (today) => periodOfYear(yearOf(today)),
  lastYear: (today) => periodOfYear(yearOf(today) - 1),
};

export function periodOn(rolling: RollingPeriod, today: CalendarDate): Period {
  return PERIODS[rolling](today);
}

function quarterOf(date: CalendarDate): Period {
  const first = addMonths(monthOf(date), -(new Date(date).getUTCMonth() % 3));
  return { start: periodOfMonth(first).start, end: periodOfMonth(addMonths(first, 2)).end };
}

/** The week or month that holds the date. */
export function spanOf(grouping: TimeGrouping, date: CalendarDate): Period {
  return grouping === "week" ? weekOf(date) : periodOfMonth(monthOf(date));
}

/** The first day of each week or month that touches the period. */
export function spanStartsOf(grouping: TimeGrouping, period: Period): CalendarDate[] {
  return [...new Set(datesOf(period).map((date) => spanOf(grouping, date).start))];
}

export function isWhole(grouping: TimeGrouping, { start, end }: Period): boolean {
  return spanOf(grouping, start).start === start && spanOf(grouping, end).end === end;
}

/** As many whole months, or else as many days, ending the day before the period. */
export function previousPeriod(period: Period): Period {
  const end = addDays(period.start, -1);
  if (!isWhole("month", period)) return { start: addDays(end, -daysBetween(period.start, period.end)), end };
  const months = spanStartsOf("month", period).length;
  return { start: periodOfMonth(addMonths(monthOf(period.start), -months)).start, end };
}
