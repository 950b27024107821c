import type { CalendarDate } from "../calendar/dates.ts";

/** The most promising first. */
export const READING_STATES = ["read", "pending", "no_total", "unreadable"] as const;
export type ReadingState = (typeof READING_STATES)[number];

/** How an expense with these receipts stands. Null if none of them is to be read. */
export function bestReading(readings: (ReadingState | null)[]): ReadingState | null {
  return READING_STATES.find((state) => readings.includes(state)) ?? null;
}

/** The date that was read off an expense's receipts, if none of them has the expense's own. */
export function otherDateRead(receipts: { dateRead: CalendarDate | null }[], date: CalendarDate): CalendarDate | null {
  const dates = receipts.flatMap(({ dateRead }) => dateRead ?? []);
  return dates.includes(date) ? null : (dates[0] ?? null);
}
