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
  pattern: WorkPattern;
  /** Their working days are credited without punches. */
  exemptFromClocking: boolean;
}

/** The date of a person's first terms, which is before any hire date. */
export const FROM_THE_START: CalendarDate = "1900-01-01";

const FULL_DAY: DayPattern = { morning: 240, afternoon: 240 };
export const REST_DAY: DayPattern = { morning: 0, afternoon: 0 };
export const DEFAULT_PATTERN: WorkPattern = [FULL_DAY, FULL_DAY, FULL_DAY, FULL_DAY, FULL_DAY, REST_DAY, REST_DAY];

/** Takes terms in order of date. The first terms also cover every earlier day. */
export function termsOn<Dated extends Pick<Terms, "validFrom">>(history: Dated[], date: CalendarDate): Dated {
  const terms = history.findLast(({ validFrom }) => validFrom <= date) ?? history[0];
  if (!terms) throw new Error("Every member has terms.");
  return terms;
}
