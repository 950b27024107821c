import { z } from "zod";
import type { Dated } from "../calendar/dated.ts";
import { daysBetween, weekdayOf, type CalendarDate } from "../calendar/dates.ts";
import { dateField, idField, nameField } from "../input/fields.ts";
import type { Language } from "../language.ts";
import { Refusal } from "../refusals/refusal.ts";
import { DAY_OFF_NAMES } from "./labels.ts";
import type { Shift } from "./shift.ts";

export const MAX_CYCLE_DAYS = 366;

/** A shift's id, a free day (as Saturday is in an office) or the weekly rest. */
export const scheduleEntry = z.union([z.enum(["free", "rest"]), idField.toLowerCase()]);
export type ScheduleEntry = z.output<typeof scheduleEntry>;

const cycle = z.object({
  /** A cycle of seven is a week, and starts on Monday. */
  days: z.array(scheduleEntry).min(1).max(MAX_CYCLE_DAYS),
  worksHolidays: z.boolean(),
});
export type Cycle = z.output<typeof cycle>;

export const scheduleInput = z.object({
  id: idField.nullish(),
  name: nameField,
  active: z.boolean(),
  /** Newcomers get it. */
  isDefault: z.boolean(),
  /** A new schedule's cycle holds from the start. */
  validFrom: dateField,
  /** See `carriedForward`. */
  carryForward: z.boolean().optional(),
  /** Left out, the versions stay as they are. */
  cycle: cycle.nullish(),
});
export type ScheduleInput = z.output<typeof scheduleInput>;

export interface Schedule extends Pick<ScheduleInput, "name" | "active" | "isDefault"> {
  id: string;
  versions: Dated<Cycle>[];
}

/** In any cycle but a week, it matters where each person starts. */
export function rotates({ days }: Pick<Cycle, "days">): boolean {
  return days.length !== 7;
}

/** The day of the cycle that a date falls on. The first is 0. */
export function positionOn({ days }: Pick<Cycle, "days">, cycleStart: CalendarDate, date: CalendarDate): number {
  if (!rotates({ days })) return weekdayOf(date);
  return ((daysBetween(cycleStart, date) % days.length) + days.length) % days.length;
}

export function entryOn({ days }: Cycle, cycleStart: CalendarDate, date: CalendarDate): ScheduleEntry {
  return days[positionOn({ days }, cycleStart, date)] ?? "free";
}

/** The entry from Monday to Friday, then a free day and the weekly rest. */
export function workingWeek(entry: ScheduleEntry): ScheduleEntry[] {
  return [entry, entry, entry, entry, entry, "free", "rest"];
}

export function entryName(entry: ScheduleEntry, shifts: Pick<Shift, "id" | "name">[], language: Language): string {
  if (entry === "free" || entry === "rest") return DAY_OFF_NAMES[entry][language];
  return shifts.find(({ id }) => id === entry)?.name ?? "";
}

/** Refuses a shift that is unknown or archived. */
export function checkEntries(entries: ScheduleEntry[], shifts: Shift[]): void {
  for (const entry of new Set(entries)) {
    if (entry === "free" || entry === "rest") continue;
    const shift = shifts.find(({ id }) => id === entry);
    if (!shift) throw new Refusal("NOT_ALLOWED");
    if (!shift.active) throw new Refusal("SHIFT_ARCHIVED", { values: { name: shift.name } });
  }
}
