import { weekdayOf, type CalendarDate } from "../calendar/dates.ts";
import { employmentOn, type Employment } from "../people/employment.ts";
import { REST_DAY, termsOn, type DayPattern, type Terms } from "../people/terms.ts";

/** All that decides when one person is expected at work. */
export interface WorkCalendar {
  employments: Employment[];
  terms: Terms[];
  /** Holiday names by site, then by date. */
  holidays: Map<string, Map<CalendarDate, string>>;
}

export interface CalendarDay {
  date: CalendarDate;
  siteId: string;
  employed: boolean;
  holiday: string | null;
  /** Nothing is expected on a holiday or outside employment. */
  expected: DayPattern;
  /** The minutes that would be expected but for the holiday. */
  holidayMinutes: number;
  exemptFromClocking: boolean;
}

export function calendarDay(calendar: WorkCalendar, date: CalendarDate): CalendarDay {
  const { siteId, pattern, exemptFromClocking } = termsOn(calendar.terms, date);
  const employed = employmentOn(calendar.employments, date) !== undefined;
  const holiday = calendar.holidays.get(siteId)?.get(date) ?? null;
  const usual = employed ? (pattern[weekdayOf(date)] ?? REST_DAY) : REST_DAY;
  return {
    date,
    siteId,
    employed,
    holiday,
    expected: holiday === null ? usual : REST_DAY,
    holidayMinutes: holiday === null ? 0 : usual.morning + usual.afternoon,
    exemptFromClocking,
  };
}

export function expectedMinutes({ expected }: CalendarDay): number {
  return expected.morning + expected.afternoon;
}
