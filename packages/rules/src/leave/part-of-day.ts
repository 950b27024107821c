import type { CalendarDate } from "../calendar/dates.ts";
import { clockMinuteOf } from "../calendar/site-clock.ts";
import { timesOn, type LeaveSpan } from "./span.ts";

// A drawn day runs from 08:00 to 18:00, which puts the end of the morning in its middle.
const FIRST_MINUTE = 8 * 60;
const DRAWN_MINUTES = 10 * 60;
/** Anything shorter could not be seen. */
const LEAST_MINUTES = 2 * 60;

/** How a calendar draws a span on a date: where its bar starts and how long it is, as shares of the day's width. */
export function drawnPartOf(span: LeaveSpan, date: CalendarDate): { start: number; length: number } | null {
  const times = timesOn(span, date);
  if (!times) return null;

  const placeOf = (time: string): number => Math.min(Math.max(clockMinuteOf(time) - FIRST_MINUTE, 0), DRAWN_MINUTES);
  const from = placeOf(times.from);
  const length = Math.max(placeOf(times.to) - from, LEAST_MINUTES);
  return { start: Math.min(from, DRAWN_MINUTES - length) / DRAWN_MINUTES, length: length / DRAWN_MINUTES };
}
