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

/** Takes terms in order of date. The view `terms_in_force` says the same in SQL, and a test holds the two together. */
export function termsOn<Dated extends Pick<Terms, "validFrom">>(history: Dated[], date: CalendarDate): Dated {
  return latestBegun(history, ({ validFrom }) => validFrom <= date);
}

/** The terms at an instant, whose date in a zone `dateIn` gives. New terms begin at midnight at their own site. */
export function termsAt<Dated extends Pick<Terms, "validFrom" | "timeZone">>(
  history: Dated[],
  dateIn: (timeZone: string) => CalendarDate,
): Dated {
  return latestBegun(history, ({ validFrom, timeZone }) => validFrom <= dateIn(timeZone));
}

/** The first terms also cover every earlier day. */
function latestBegun<Dated>(history: Dated[], hasBegun: (terms: Dated) => boolean): Dated {
  const [first, ...later] = history;
  if (!first) throw new Error("Every member has terms.");
  return later.findLast(hasBegun) ?? first;
}
