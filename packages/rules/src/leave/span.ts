import { checkPeriod, daysBetween, type CalendarDate, type Period } from "../calendar/dates.ts";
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

function overlap(a: LeaveSpan, b: LeaveSpan): boolean {
  return beginningOf(a) < endingOf(b) && beginningOf(b) < endingOf(a);
}

export function takesWholeDay(span: LeaveSpan, date: CalendarDate): boolean {
  return contains(span, wholeDays({ start: date, end: date }));
}

/** The times of day between which a span covers a date, from `00:00` to `24:00`. Null if it covers none of it. */
export function timesOn(span: LeaveSpan, date: CalendarDate): { from: string; to: string } | null {
  if (date < span.start || date > span.end) return null;
  const timeOf = (moment: string): string => moment.slice(-MIDDAY.length);
  return {
    from: date === span.start ? timeOf(beginningOf(span)) : "00:00",
    to: date === span.end ? timeOf(endingOf(span)) : "24:00",
  };
}

/** Puts spans in order, and makes one of those that overlap. */
export function joinOverlapping<Span extends LeaveSpan>(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const span of [...spans].sort((a, b) => beginningOf(a).localeCompare(beginningOf(b)))) {
    const last = joined.at(-1);
    if (last && overlap(last, span)) joined[joined.length - 1] = join(last, span);
    else joined.push(span);
  }
  return joined;
}

function join<Span extends LeaveSpan>(first: Span, second: Span): Span {
  if (contains(first, second)) return first;
  if (first.startTime && second.startTime) return { ...first, endTime: second.endTime };
  return { ...first, end: second.end, halfEnd: second.halfEnd, startTime: null, endTime: null };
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

export function isSameSpan(a: LeaveSpan, b: LeaveSpan): boolean {
  return contains(a, b) && contains(b, a);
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
