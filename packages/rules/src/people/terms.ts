import { latestBegun } from "../calendar/dated.ts";
import type { CalendarDate } from "../calendar/dates.ts";

/** The minutes expected in each half of a day. */
export interface DayPattern {
  morning: number;
  afternoon: number;
}

/** Seven days, Monday first. */
export type WorkPattern = DayPattern[];

/** Where and when a person works, from a date until their next terms. */
export interface Terms {
  validFrom: CalendarDate;
  siteId: string;
  timeZone: string;
  /** Without one, the person has flexible hours of their own: `pattern`. */
  scheduleId: string | null;
  /** A date on which the person is on the first day of the schedule's cycle. */
  cycleStart: CalendarDate;
  pattern: WorkPattern;
  contractId: string;
  /** Their working days are credited without punches. */
  exemptFromClocking: boolean;
  /** They owe a timesheet for each week with work. */
  keepsTimesheet: boolean;
}

const FULL_DAY: DayPattern = { morning: 240, afternoon: 240 };
export const REST_DAY: DayPattern = { morning: 0, afternoon: 0 };
export const DEFAULT_PATTERN: WorkPattern = [FULL_DAY, FULL_DAY, FULL_DAY, FULL_DAY, FULL_DAY, REST_DAY, REST_DAY];

/** The terms at an instant, whose date in a zone `dateIn` gives. New terms begin at midnight at their own site. */
export function termsAt<Item extends Pick<Terms, "validFrom" | "timeZone">>(
  history: Item[],
  dateIn: (timeZone: string) => CalendarDate,
): Item {
  return latestBegun(history, ({ validFrom, timeZone }) => validFrom <= dateIn(timeZone));
}
