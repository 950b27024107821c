import { z } from "zod";
import type { CalendarDate } from "../../calendar/dates.ts";
import { dateField, idField } from "../../input/fields.ts";
import { plannedDay } from "../planned-day.ts";
import { scheduleEntry } from "../schedule.ts";
import type { WorkCalendar } from "../work-calendar.ts";

const MAX_CHANGES = 5000;

/** Gives a day back to the person's schedule, or to their own hours. */
export const USUAL = "usual";

export const rosterEntry = z.union([z.literal(USUAL), scheduleEntry]);

const rosterChange = z.object({
  memberId: idField,
  date: dateField,
  entry: rosterEntry,
});
export type RosterChange = z.output<typeof rosterChange>;
export type RosterEntry = RosterChange["entry"];
export type DayChange = Omit<RosterChange, "memberId">;

export const rosterChangesInput = z.object({ changes: z.array(rosterChange).min(1).max(MAX_CHANGES) });

/** The calendar as it will be once these changes are published. */
export function withChanges(calendar: WorkCalendar, changes: DayChange[]): WorkCalendar {
  const roster = new Map(calendar.roster);
  for (const { date, entry } of changes) {
    if (entry === USUAL) roster.delete(date);
    else roster.set(date, entry);
  }
  return { ...calendar, roster };
}

/** A person's own hours are no shift, so their entry is `USUAL`. */
export function plannedEntry(calendar: WorkCalendar, date: CalendarDate): RosterEntry {
  const { kind, shift } = plannedDay(calendar, date);
  return kind === "work" ? (shift?.id ?? USUAL) : kind;
}

/**
 * The draft that gives the day this entry, or null if that is what is published.
 * A day that agrees with the schedule is given back to it, and so follows the schedule's later changes.
 */
export function draftFor(calendar: WorkCalendar, { date, entry }: DayChange): RosterEntry | null {
  if (entry === USUAL) return calendar.roster.has(date) ? USUAL : null;
  if (entry === plannedEntry(calendar, date)) return null;
  return entry === plannedEntry({ ...calendar, roster: new Map() }, date) ? USUAL : entry;
}
