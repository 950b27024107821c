import { z } from "zod";
import { addDays, type CalendarDate } from "../calendar/dates.ts";
import { minutesBetween } from "../calendar/instants.ts";
import { dateField, idField, requiredText } from "../input/fields.ts";
import { LONGEST_BREAK_MINUTES, PUNCH_KINDS } from "./punch.ts";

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

/**
 * The calendar date of each typed time of a work day. An Out that is earlier than its In falls on the next date,
 * and so does an In that would then end a break.
 */
export function datesOfTypedPunches(workDate: CalendarDate, punches: readonly TypedPunch[]): CalendarDate[] {
  const nextDate = addDays(workDate, 1);
  let previous: Date | null = null;

  return punches.map(({ kind, time }) => {
    if (time === "") return workDate;
    const wallClock = (date: CalendarDate): Date => new Date(`${date}T${time}Z`);
    const afterMidnight =
      previous !== null &&
      wallClock(workDate) < previous &&
      (kind === "out" || minutesBetween(previous, wallClock(nextDate)) <= LONGEST_BREAK_MINUTES);
    const date = afterMidnight ? nextDate : workDate;
    previous = wallClock(date);
    return date;
  });
}
