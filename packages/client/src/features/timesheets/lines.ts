import { weekdayOf } from "@hr/rules/calendar/dates";
import type { Entry } from "./week.ts";

/** What hours are booked on. */
export type Line = Pick<
  Entry,
  "projectId" | "projectName" | "billable" | "kind" | "tripId" | "tripDestination" | "source"
>;

export interface GridRow {
  key: string;
  line: Line;
  /** By weekday, Monday first. */
  cells: (Entry | undefined)[];
}

/** What is not given is ordinary work, on no project. */
export function lineOf(choices: Partial<Line> = {}): Line {
  const { projectId = null, projectName = null, billable = false, kind = "work" } = choices;
  const { tripId = null, tripDestination = null, source = "manual" } = choices;
  return { projectId, projectName, billable, kind, tripId, tripDestination, source };
}

/** Within a project, ordinary billable work sorts first. */
export function keyOf({ projectId, billable, kind, tripId, source }: Line): string {
  return [projectId, source === "import", tripId, kind === "travel", !billable].join();
}

/** Each line once, in order of project. */
export function distinctLines(lines: readonly Line[]): Line[] {
  const byKey = new Map(lines.map((line) => [keyOf(line), lineOf(line)]));
  return [...byKey.values()].sort(
    (a, b) => (a.projectName ?? "").localeCompare(b.projectName ?? "") || keyOf(a).localeCompare(keyOf(b)),
  );
}

/** A row for each line. A cell holds one entry, so a second on the same day and line opens another row. */
export function gridRows(entries: readonly Entry[], offered: readonly Line[]): GridRow[] {
  return distinctLines([...offered, ...entries]).flatMap((line) => {
    const own = entries.filter((entry) => keyOf(entry) === keyOf(line));
    const days = Array.from({ length: 7 }, (_, weekday) => own.filter(({ date }) => weekdayOf(date) === weekday));
    return Array.from({ length: Math.max(1, ...days.map((day) => day.length)) }, (_, index) => ({
      key: `${keyOf(line)} ${index}`,
      line,
      cells: days.map((day) => day[index]),
    }));
  });
}
