import { checkPeriod, daysBetween, type Period } from "../calendar/dates.ts";
import { Refusal } from "../refusals/refusal.ts";

/** When leave begins and ends. */
export interface LeaveSpan extends Period {
  /** It begins at midday. On a single day: the afternoon. */
  halfStart: boolean;
  /** It ends at midday. On a single day: the morning. */
  halfEnd: boolean;
  /** `HH:MM`. Both are set for a range of hours, and the half-day flags then mean nothing. */
  startTime: string | null;
  endTime: string | null;
}

// Work patterns hold no times of day, so this only decides which half a range of hours collides with.
const MIDDAY = "13:00";

export function wholeDays({ start, end }: Period): LeaveSpan {
  return { start, end, halfStart: false, halfEnd: false, startTime: null, endTime: null };
}

function beginningOf({ start, halfStart, startTime }: LeaveSpan): string {
  return `${start} ${startTime ?? (halfStart ? MIDDAY : "00:00")}`;
}

function endingOf({ end, halfEnd, endTime }: LeaveSpan): string {
  return `${end} ${endTime ?? (halfEnd ? MIDDAY : "24:00")}`;
}

export function overlap(a: LeaveSpan, b: LeaveSpan): boolean {
  return beginningOf(a) < endingOf(b) && beginningOf(b) < endingOf(a);
}

export function checkLength(period: Period, limit: number): void {
  checkPeriod(period);
  if (daysBetween(period.start, period.end) >= limit) {
    throw new Refusal("LEAVE_TOO_LONG", { field: "end", values: { limit } });
  }
}

export function checkShorter(shorter: LeaveSpan, booked: LeaveSpan): void {
  checkPeriod(shorter);
  if (!contains(booked, shorter) || contains(shorter, booked)) throw new Refusal("LEAVE_NOT_SHORTER", { field: "end" });
}

function contains(outer: LeaveSpan, inner: LeaveSpan): boolean {
  return beginningOf(outer) <= beginningOf(inner) && endingOf(inner) <= endingOf(outer);
}

/** The shortest period that holds them all. Takes at least one. */
export function periodAround(periods: Period[]): Period {
  return periods.reduce((around, { start, end }) => ({
    start: start < around.start ? start : around.start,
    end: end > around.end ? end : around.end,
  }));
}
