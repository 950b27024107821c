import { z } from "zod";
import type { CalendarDate } from "../calendar/dates.ts";
import { MINUTES_IN_A_DAY } from "../calendar/instants.ts";
import { dateField, idField, noteField } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";
import { sumOf } from "../sum.ts";
import { checkQuarterHours } from "./hours.ts";
import { checkWeekIsOpen, type WeekStatus } from "./week-lifecycle.ts";

export const ENTRY_KINDS = ["work", "travel"] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const ENTRY_SOURCES = ["manual", "import"] as const;
export type EntrySource = (typeof ENTRY_SOURCES)[number];

export const timeEntryInput = z.object({
  id: idField,
  editedFrom: idField.nullable().default(null),
  date: dateField,
  projectId: idField.nullable().default(null),
  taskId: idField.nullish(),
  tripId: idField.nullable().default(null),
  minutes: z.int().min(0),
  billable: z.boolean(),
  kind: z.enum(ENTRY_KINDS),
  note: noteField,
});
export type TimeEntryInput = z.output<typeof timeEntryInput>;

export interface DatedMinutes {
  date: CalendarDate;
  minutes: number;
}

interface Week {
  status: WeekStatus;
  entries: readonly (DatedMinutes & { id: string; source: EntrySource })[];
}

export function totalMinutes(entries: readonly { minutes: number }[]): number {
  return sumOf(entries, ({ minutes }) => minutes);
}

export function minutesOn(date: CalendarDate, entries: readonly DatedMinutes[]): number {
  return totalMinutes(entries.filter((entry) => entry.date === date));
}

/** Refuses to touch an entry of a locked week, or an imported one. */
export function checkEntryMayChange(id: string, week: Week): void {
  checkWeekIsOpen(week.status);
  if (week.entries.some((entry) => entry.id === id && entry.source === "import")) throw new Refusal("ENTRY_IMPORTED");
}

/** Checks a new or edited entry against the week as it stands. */
export function checkTimeEntry(
  entry: Pick<TimeEntryInput, "id" | "date" | "minutes" | "billable" | "projectId">,
  week: Week,
): void {
  checkEntryMayChange(entry.id, week);
  if (entry.minutes === 0) throw new Refusal("REQUIRED", { field: "hours" });
  if (entry.minutes < 0) throw new Refusal("HOURS_UNREADABLE", { field: "hours" });
  checkQuarterHours(entry.minutes);

  const others = week.entries.filter(({ id }) => id !== entry.id);
  if (entry.minutes + minutesOn(entry.date, others) > MINUTES_IN_A_DAY) {
    throw new Refusal("DAY_OVER_24_HOURS", { field: "hours" });
  }
  checkBillable(entry);
}

export function checkBillable({ billable, projectId }: Pick<TimeEntryInput, "billable" | "projectId">): void {
  if (billable && projectId === null) throw new Refusal("BILLABLE_NEEDS_PROJECT", { field: "project" });
}

interface EntryOrigin {
  kind: EntryKind;
  source: EntrySource;
  tripId: string | null;
}

/** Typed by hand, and neither travel nor part of a trip. */
export function isOrdinaryWork(entry: EntryOrigin): boolean {
  return entry.kind === "work" && entry.source === "manual" && entry.tripId === null;
}

/** An edit that says nothing of a task keeps the stored one, unless it moves the hours to another project. */
export function keepsTask(
  edit: Pick<TimeEntryInput, "projectId" | "taskId">,
  stored: Pick<TimeEntryInput, "projectId">,
): boolean {
  return edit.taskId === undefined && edit.projectId === stored.projectId;
}

/** What ordinary work is booked on. */
export interface WorkLine {
  projectId: string | null;
  taskId: string | null;
  billable: boolean;
}

export function isSameLine(one: WorkLine, other: WorkLine): boolean {
  return one.projectId === other.projectId && one.taskId === other.taskId && one.billable === other.billable;
}

/** The entry that more work on this day and line is added to, if there is one. */
export function begunEntry<Entry extends WorkLine & DatedMinutes & EntryOrigin>(
  entries: readonly Entry[],
  work: WorkLine & { date: CalendarDate },
): Entry | undefined {
  return entries.find((entry) => entry.date === work.date && isOrdinaryWork(entry) && isSameLine(entry, work));
}
