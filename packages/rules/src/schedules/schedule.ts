import { z } from "zod";
import type { Dated } from "../calendar/dated.ts";
import { daysBetween, weekdayOf, type CalendarDate } from "../calendar/dates.ts";
import { dateField, idField, nameField } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { Shift } from "./shift.ts";

const MAX_CYCLE_DAYS = 366;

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
  cycle,
});
export type ScheduleInput = z.output<typeof scheduleInput>;

export interface Schedule extends Pick<ScheduleInput, "name" | "active" | "isDefault"> {
  id: string;
  versions: Dated<Cycle>[];
}

export function entryOn({ days }: Cycle, cycleStart: CalendarDate, date: CalendarDate): ScheduleEntry {
  const position = days.length === 7 ? weekdayOf(date) : daysBetween(cycleStart, date) % days.length;
  return days.at(position) ?? "free";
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
