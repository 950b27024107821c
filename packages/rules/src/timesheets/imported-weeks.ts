import { weekOf, type CalendarDate, type Period } from "../calendar/dates.ts";
import { MINUTES_IN_A_DAY } from "../calendar/instants.ts";
import { groupBy } from "../group-by.ts";
import { Refusal } from "../refusals/refusal.ts";
import { sumOf } from "../sum.ts";
import { roundToQuarterHour } from "./hours.ts";
import type { MatchedTime } from "./match-names.ts";
import { minutesOn, type EntrySource } from "./time-entry.ts";
import { isWeekOpen, type WeekStatus } from "./week-lifecycle.ts";

const LONGEST_NOTE = 2000;

export interface ImportedLine {
  date: CalendarDate;
  projectId: string | null;
  billable: boolean;
  minutes: number;
  note: string;
}

interface StoredEntry extends ImportedLine {
  id: string;
  source: EntrySource;
}

export interface WeekBeforeImport {
  memberId: string;
  weekStart: CalendarDate;
  status: WeekStatus;
  entries: StoredEntry[];
}

/** What an import would do to one person's week. */
export interface ImportedWeek {
  memberId: string;
  weekStart: CalendarDate;
  lines: ImportedLine[];
  replaced: StoredEntry[];
  kept: StoredEntry[];
  changes: boolean;
  /** Why the week cannot take the lines. */
  refusal: Refusal | null;
}

/** Adds up each day, project and billable flag, and only then rounds. */
export function addUp(times: readonly MatchedTime[]): ImportedLine[] {
  const entries = times.map(({ time, projectId }) => ({
    ...time,
    projectId,
    billable: time.billable && projectId !== null,
  }));
  const groups = groupBy(entries, ({ date, projectId, billable }) => [date, projectId, billable].join());
  return [...groups.values()]
    .map((group) => {
      const [{ date, projectId, billable }] = group;
      const notes = [...new Set(group.map(({ note }) => note))].filter(Boolean).sort();
      const minutes = roundToQuarterHour(sumOf(group, ({ seconds }) => seconds) / 60);
      return { date, projectId, billable, minutes, note: notes.join("; ").slice(0, LONGEST_NOTE) };
    })
    .filter(({ minutes }) => minutes !== 0)
    .sort((a, b) => a.date.localeCompare(b.date));
}

/** Within the period, the new lines replace those imported before. Lines typed by hand stay. */
export function importIntoWeeks(
  times: readonly MatchedTime[],
  stored: readonly WeekBeforeImport[],
  period: Period,
): ImportedWeek[] {
  const timesByWeek = groupBy(times, ({ memberId, time }) => weekKey(memberId, time.date));
  const weeks = new Map(stored.map((week) => [weekKey(week.memberId, week.weekStart), week]));
  for (const [key, [{ memberId, time }]] of timesByWeek) {
    if (!weeks.has(key)) weeks.set(key, { memberId, weekStart: weekOf(time.date).start, status: "draft", entries: [] });
  }
  return [...weeks]
    .map(([key, week]) => importIntoWeek(addUp(timesByWeek.get(key) ?? []), week, period))
    .filter(({ lines, replaced }) => lines.length > 0 || replaced.length > 0);
}

export function weekKey(memberId: string, date: CalendarDate): string {
  return `${memberId} ${weekOf(date).start}`;
}

function importIntoWeek(lines: ImportedLine[], week: WeekBeforeImport, { start, end }: Period): ImportedWeek {
  const { memberId, weekStart, entries } = week;
  const replaced = entries.filter(({ source, date }) => source === "import" && start <= date && date <= end);
  const kept = entries.filter((entry) => !replaced.includes(entry));
  const changes = contentOf(lines) !== contentOf(replaced);
  return { memberId, weekStart, lines, replaced, kept, changes, refusal: changes ? faultOf(week, lines, kept) : null };
}

function contentOf(lines: ImportedLine[]): string {
  return lines
    .map(({ date, projectId, billable, minutes, note }) => JSON.stringify([date, projectId, billable, minutes, note]))
    .sort()
    .join();
}

function faultOf({ status, weekStart }: WeekBeforeImport, lines: ImportedLine[], kept: StoredEntry[]): Refusal | null {
  if (!isWeekOpen(status)) return new Refusal("IMPORTED_WEEK_LOCKED", { values: { weekStart } });
  for (const { date, minutes } of lines) {
    if (minutes < 0) return new Refusal("IMPORTED_HOURS_NEGATIVE", { values: { date } });
    if (minutesOn(date, lines) + minutesOn(date, kept) > MINUTES_IN_A_DAY) {
      return new Refusal("IMPORTED_DAY_OVER_24_HOURS", { values: { date } });
    }
  }
  return null;
}
