import { weekdayOf } from "@hr/rules/calendar/dates";
import type { Entry } from "./week.ts";

/** What hours are booked on. */
export type Line = Pick<
  Entry,
  "projectId" | "projectName" | "taskId" | "taskName" | "billable" | "kind" | "tripId" | "tripDestination" | "source"
>;

export interface GridRow {
  key: string;
  line: Line;
  /** Among the rows of its line. */
  index: number;
  /** By weekday, Monday first. */
  cells: (Entry | undefined)[];
}

/** What is not given is ordinary work, on no project. */
export function lineOf(choices: Partial<Line> = {}): Line {
  const { projectId = null, projectName = null, billable = false, kind = "work" } = choices;
  const { taskId = null, taskName = null, tripId = null, tripDestination = null, source = "manual" } = choices;
  return { projectId, projectName, taskId, taskName, billable, kind, tripId, tripDestination, source };
}

/** Within a project, ordinary billable work sorts first. */
export function keyOf({ projectId, taskId, billable, kind, tripId, source }: Line): string {
  return [projectId, source === "import", tripId, kind === "travel", !billable, taskId].join();
}

/** Each line once, in order of project and task. */
export function distinctLines(lines: readonly Line[]): Line[] {
  const byKey = new Map(lines.map((line) => [keyOf(line), lineOf(line)]));
  return [...byKey.values()].sort(
    (a, b) =>
      (a.projectName ?? "").localeCompare(b.projectName ?? "") ||
      (a.taskName ?? "").localeCompare(b.taskName ?? "") ||
      keyOf(a).localeCompare(keyOf(b)),
  );
}

/** The row in which each entry was last seen, by its id. */
export type Places = ReadonlyMap<string, Omit<GridRow, "cells">>;

export function placesIn(rows: readonly GridRow[]): Places {
  return new Map(rows.flatMap((row) => row.cells.flatMap((entry) => (entry ? [[entry.id, row]] : []))));
}

/**
 * A row for each line. A cell holds one entry, so a second on the same day and line opens another row.
 * An entry keeps its place, and its row outlives it, so that nothing moves under the keyboard.
 */
export function gridRows(entries: readonly Entry[], offered: readonly Line[], places: Places): GridRow[] {
  const seen = [...places.values()];
  const placedFirst = [...entries.filter(({ id }) => places.has(id)), ...entries.filter(({ id }) => !places.has(id))];

  return distinctLines([...seen.map(({ line }) => line), ...offered, ...entries]).flatMap((line) => {
    const isOnLine = (other: Line): boolean => keyOf(other) === keyOf(line);
    const lastIndex = Math.max(0, ...seen.filter((row) => isOnLine(row.line)).map(({ index }) => index));
    const rows = Array.from({ length: lastIndex + 1 }, (_, index) => emptyRow(line, index));

    for (const entry of placedFirst.filter(isOnLine)) {
      const weekday = weekdayOf(entry.date);
      const free = rows.filter(({ cells }) => !cells[weekday]);
      const row = free.find(({ key }) => key === places.get(entry.id)?.key) ?? free[0] ?? emptyRow(line, rows.length);
      row.cells[weekday] = entry;
      rows[row.index] = row;
    }
    return rows;
  });
}

function emptyRow(line: Line, index: number): GridRow {
  return { key: `${keyOf(line)} ${index}`, line, index, cells: Array.from({ length: 7 }) };
}
