import { z } from "zod";
import type { Dated } from "../calendar/dated.ts";
import { MINUTES_IN_A_DAY } from "../calendar/instants.ts";
import { minutesIn, type Stretch } from "../calendar/stretches.ts";
import { dateField, idField, nameField, requiredText } from "../input/fields.ts";
import { CLOCKS_PER_DAY, MAX_INTERVALS } from "../organisation/inputs.ts";
import { halfDayMinutes } from "../people/inputs.ts";
import type { DayPattern } from "../people/terms.ts";
import { Refusal } from "../refusals/refusal.ts";

export const SHIFT_COLOURS = ["blue", "green", "amber", "purple", "teal", "pink", "red", "grey"] as const;

export const ROUNDING_STEPS = [0, 5, 6, 10, 15, 30, 60] as const;

/** An In lapses after 16 hours, so a longer shift could not be clocked. */
const LONGEST_SHIFT_HOURS = 15;
const LONGEST_HALF_MINUTES = 5 * 60;
export const MIDDAY = 13 * 60;

/** In clock minutes, so a night shift runs from 1320 to 1800. */
export const clockRange = z.object({
  start: z
    .int()
    .min(0)
    .max(2 * MINUTES_IN_A_DAY),
  end: z
    .int()
    .min(0)
    .max(2 * MINUTES_IN_A_DAY),
});

/** A shift with intervals is timed. One without is flexible, and has only its two halves. */
export const shiftHours = z.object({
  morning: halfDayMinutes.default(0),
  afternoon: halfDayMinutes.default(0),
  intervals: z.array(clockRange).max(MAX_INTERVALS).default([]),
  /** An In within it moves the shift's start and end. */
  entryWindow: clockRange.nullable().default(null),
  /** Null for the contract's. */
  graceMinutes: z.int().min(0).max(60).nullable().default(null),
  /** Zero for none. */
  roundingMinutes: z.literal(ROUNDING_STEPS).default(0),
  paidBreakMinutes: z.int().min(0).max(120).default(0),
  /** Null for the organisation's. */
  clocksPerDay: z.literal(CLOCKS_PER_DAY).nullable().default(null),
});

export interface ShiftHours extends DayPattern {
  intervals: Stretch[];
  entryWindow: Stretch | null;
  graceMinutes: number | null;
  roundingMinutes: number;
  paidBreakMinutes: number;
  clocksPerDay: number | null;
}

export const shiftInput = z.object({
  id: idField.nullish(),
  name: nameField,
  label: requiredText(3),
  colour: z.enum(SHIFT_COLOURS),
  active: z.boolean(),
  /** A new shift's hours hold from the start. */
  validFrom: dateField,
  /** See `carriedForward`. */
  carryForward: z.boolean().optional(),
  /** Left out, the versions stay as they are. */
  hours: shiftHours.nullish(),
});
export type ShiftInput = z.output<typeof shiftInput>;

export interface ShiftName extends Pick<ShiftInput, "name" | "label" | "colour"> {
  id: string;
}

export interface Shift extends ShiftName {
  active: boolean;
  versions: Dated<ShiftHours>[];
}

/** The shortest beginning of a shift's name that is no other shift's label. */
export function freeLabel(name: string, taken: string[]): string {
  const letters = Array.from(name.toUpperCase().replace(/\s/g, ""));
  const beginning = (length: number): string => letters.slice(0, length).join("");
  return [beginning(1), beginning(2)].find((label) => !taken.includes(label)) ?? beginning(3);
}

export function flexibleHours({ morning, afternoon }: DayPattern): ShiftHours {
  return {
    morning,
    afternoon,
    intervals: [],
    entryWindow: null,
    graceMinutes: null,
    roundingMinutes: 0,
    paidBreakMinutes: 0,
    clocksPerDay: null,
  };
}

/** Refuses hours that cannot be worked, and drops the settings that their kind of shift does not have. */
export function checkedHours(hours: ShiftHours): ShiftHours {
  const { intervals, entryWindow, roundingMinutes, clocksPerDay } = hours;
  const [first, last] = [intervals[0], intervals.at(-1)];
  if (!first || !last) {
    if (hours.morning + hours.afternoon === 0) throw new Refusal("SHIFT_HAS_NO_HOURS", { field: "hours.morning" });
    return { ...flexibleHours(hours), roundingMinutes, clocksPerDay };
  }

  checkIntervals(intervals, "hours.intervals");
  if (entryWindow) checkEntryWindow(entryWindow, first, last);
  return { ...hours, morning: 0, afternoon: 0 };
}

export function checkIntervals(intervals: Stretch[], list: string): void {
  const shiftStart = intervals[0]?.start ?? 0;
  if (shiftStart >= MINUTES_IN_A_DAY) throw new Refusal("INVALID_VALUE", { field: `${list}[0].start` });

  for (const [index, { start, end }] of intervals.entries()) {
    const field = `${list}[${index}].end`;
    if (end <= start) throw new Refusal("END_BEFORE_START", { field });
    if (start <= (intervals[index - 1]?.end ?? -1)) throw new Refusal("SHIFT_INTERVALS_OVERLAP", { field });
    if (end - shiftStart > LONGEST_SHIFT_HOURS * 60) {
      throw new Refusal("SHIFT_TOO_LONG", { field, values: { limit: LONGEST_SHIFT_HOURS } });
    }
  }
}

function checkEntryWindow({ start, end }: Stretch, first: Stretch, last: Stretch): void {
  const field = "hours.entryWindow.end";
  if (start > first.start || end < first.start) throw new Refusal("ENTRY_WINDOW_MISSES_START", { field });
  if (end >= first.end || first.start - start >= last.end - last.start)
    throw new Refusal("ENTRY_WINDOW_TOO_WIDE", { field });
}

/** The halves that half a day of leave can take. One long interval is split in the middle. */
export function halvesOf({ morning, afternoon, intervals }: ShiftHours): DayPattern {
  const [first] = intervals;
  if (!first) return { morning, afternoon };

  const total = minutesIn(intervals);
  if (intervals.length > 1) return splitAt(first.end - first.start, total);
  if (total > LONGEST_HALF_MINUTES) return splitAt(Math.floor(total / 2), total);
  return splitAt(first.start < MIDDAY ? total : 0, total);
}

function splitAt(morning: number, total: number): DayPattern {
  return { morning, afternoon: total - morning };
}
