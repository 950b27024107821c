import { z } from "zod";
import { addDays, type CalendarDate } from "../calendar/dates.ts";
import { MINUTES_IN_A_DAY, minutesBetween } from "../calendar/instants.ts";
import { clockMinuteOf } from "../calendar/site-clock.ts";
import { spanOf, type Stretch } from "../calendar/stretches.ts";
import { dateField, idField, requiredText } from "../input/fields.ts";
import { isInForShift, LONGEST_BREAK_MINUTES, PUNCH_KINDS, type Tap } from "./punch.ts";

const MAX_PUNCHES = 48;

/** Which of the two is meant, when the clocks go back and show a time twice. */
export const OCCURRENCES = ["first", "second"] as const;

const typedPunch = z.object({
  kind: z.enum(PUNCH_KINDS),
  /** `HH:MM`. An empty one is skipped, so that positions stay those of the form. */
  time: z.iso.time({ precision: -1 }).or(z.literal("")),
  occurrence: z.enum(OCCURRENCES).nullish(),
});
export type TypedPunch = z.output<typeof typedPunch>;

export const correctionInput = z.object({
  memberId: idField.nullish(),
  date: dateField,
  punches: z.array(typedPunch).max(MAX_PUNCHES),
  /** The punches that the typed ones stand in for. One that was made since the form opened is left alone. */
  replacesIds: z.array(idField).max(2 * MAX_PUNCHES),
  reason: requiredText(500),
});
export type CorrectionInput = z.output<typeof correctionInput>;

/** The day that is being corrected. */
export interface CorrectedDay {
  date: CalendarDate;
  /** Of its shift, in clock minutes. */
  intervals: readonly Stretch[];
  punches: readonly Tap[];
}

/** The calendar date of each typed time of a work day. */
export function datesOfTypedPunches(day: CorrectedDay, punches: readonly TypedPunch[]): CalendarDate[] {
  let previous = -Infinity;
  return punches.map((typed) => {
    if (typed.time === "") return day.date;
    previous = clockMinuteMeant(typed, previous, day);
    return addDays(day.date, Math.floor(previous / MINUTES_IN_A_DAY));
  });
}

/**
 * A punch that was not touched keeps its date, and an In falls within its shift if it can. Otherwise an Out that is
 * earlier than its In falls on the next date, and so does an In that would then end a break.
 */
function clockMinuteMeant({ kind, time }: TypedPunch, previous: number, day: CorrectedDay): number {
  const sameDay = clockMinuteOf(time);
  const nextDay = sameDay + MINUTES_IN_A_DAY;
  const candidates = [sameDay - MINUTES_IN_A_DAY, sameDay, nextDay].filter((minute) => minute >= previous);
  const stored = day.punches
    .filter((punch) => punch.kind === kind)
    .map(({ at, offsetMinutes }) => minutesBetween(new Date(day.date), at) + offsetMinutes);
  const shift = kind === "in" ? spanOf(day.intervals) : null;

  const untouched = candidates.find((minute) => stored.includes(minute));
  const withinShift = candidates.find((minute) => shift && isInForShift(minute, shift));
  const isAfterMidnight = sameDay < previous && (kind === "out" || nextDay - previous <= LONGEST_BREAK_MINUTES);
  return untouched ?? withinShift ?? (isAfterMidnight ? nextDay : sameDay);
}
