import { weekOf, type CalendarDate, type Period } from "../calendar/dates.ts";
import { MINUTES_IN_A_DAY } from "../calendar/instants.ts";
import { groupBy } from "../group-by.ts";
import { Refusal } from "../refusals/refusal.ts";
import { sumOf } from "../sum.ts";
import { replacedPeriod, type FileDates } from "./corrected-file.ts";
import { roundToQuarterHour } from "./hours.ts";
import type { MatchedTime } from "./match-names.ts";
import { minutesOn, totalMinutes, type EntrySource } from "./time-entry.ts";
import { isWeekOpen, type WeekStatus } from "./week-lifecycle.ts";

const LONGEST_NOTE = 2000;

export interface ImportedLine {
  date: CalendarDate;
  projectId: string | null;
  billable: boolean;
  minutes: number;
  note: string;
}

interface StoredEntry extends ImportedLine, FileDates {
  id: string;
  source: EntrySource;
  /** Null for typed hours, and for imported ones whose origin was not recorded. */
  importedFrom: Origin["importedFrom"] | null;
}

/** `tracker` is asked for by the person, and `nightly` reads the same tracker unseen. */
export interface HoursImport {
  by: "file" | "tracker" | "nightly";
  period: Period;
}

interface Origin extends FileDates {
  importedFrom: "file" | "tracker";
}

export interface WeekBeforeImport {
  memberId: string;
  weekStart: CalendarDate;
  status: WeekStatus;
  /** The last day from which its owner removed imported hours. */
  importsRemovedUntil?: CalendarDate | null;
  entries: StoredEntry[];
}

/** What an import would do to one person's week. */
export interface ImportedWeek {
  memberId: string;
  weekStart: CalendarDate;
  lines: ImportedLine[];
  origin: Origin;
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

export function importIntoWeeks(
  times: readonly MatchedTime[],
  stored: readonly WeekBeforeImport[],
  { by, period }: HoursImport,
): ImportedWeek[] {
  const timesByWeek = groupBy(times, ({ memberId, time }) => weekKey(memberId, time.date));
  const weeks = new Map(stored.map((week) => [weekKey(week.memberId, week.weekStart), week]));
  for (const [key, [{ memberId, time }]] of timesByWeek) {
    if (!weeks.has(key)) weeks.set(key, { memberId, weekStart: weekOf(time.date).start, status: "draft", entries: [] });
  }

  const origin: Origin =
    by === "file"
      ? { importedFrom: "file", fileStart: period.start, fileEnd: period.end }
      : { importedFrom: "tracker", fileStart: null, fileEnd: null };
  const filled = [...weeks].map(([key, week]) => {
    const lines = addUp(timesByWeek.get(key) ?? []);
    return { ...week, lines: by === "nightly" ? lines.filter((line) => mayAddUnseen(line, week)) : lines };
  });

  return [...groupBy(filled, ({ memberId }) => memberId).values()]
    .flatMap((own) => {
      const minutes = totalMinutes(own.flatMap(({ lines }) => lines));
      const earlier = own.flatMap(({ entries }) => entries.filter(isFromFile));
      const reach = by === "file" ? replacedPeriod(period, minutes, earlier) : period;
      return own.map((week) => importIntoWeek(week, origin, reach));
    })
    .filter(({ lines, replaced }) => lines.length > 0 || replaced.length > 0);
}

export function weekKey(memberId: string, date: CalendarDate): string {
  return `${memberId} ${weekOf(date).start}`;
}

/** Nobody previews the nightly import, so it undoes nothing that a person did. */
function mayAddUnseen(line: ImportedLine, { importsRemovedUntil, entries }: WeekBeforeImport): boolean {
  if (importsRemovedUntil && line.date <= importsRemovedUntil) return false;
  return !entries.some((entry) => isFromFile(entry) && isSameWork(entry, line));
}

function isFromFile({ importedFrom }: StoredEntry): boolean {
  return importedFrom === "file";
}

/** A file is often an export of the tracker, so one day's project never takes hours from both. */
function isSameWork(one: ImportedLine, other: ImportedLine): boolean {
  return one.date === other.date && one.projectId === other.projectId;
}

/** Within the period, the new lines replace those of the same origin. Lines typed by hand stay. */
function importIntoWeek(
  week: WeekBeforeImport & { lines: ImportedLine[] },
  origin: Origin,
  { start, end }: Period,
): ImportedWeek {
  const { memberId, weekStart, entries, lines } = week;
  const isOwn = ({ importedFrom }: StoredEntry): boolean => !importedFrom || importedFrom === origin.importedFrom;
  const replaced = entries
    .filter(({ source, date }) => source === "import" && start <= date && date <= end)
    .filter((entry) => isOwn(entry) || lines.some((line) => isSameWork(entry, line)));
  const kept = entries.filter((entry) => !replaced.includes(entry));
  const changes = contentOf(lines) !== contentOf(replaced);
  const refusal = changes ? faultOf(week, lines, kept) : null;
  return { memberId, weekStart, lines, origin, replaced, kept, changes, refusal };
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
