import { weekdayOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { useRef, useState, type RefCallback } from "react";
import type { TextInputInstance } from "react-native";
import { useDevice } from "../../../device/device-context.ts";
import { lineOf, gridRows, type GridRow, type Line } from "../lines.ts";
import type { WeekHints } from "../use-week-hints.ts";
import type { OwnWeek } from "../use-week.ts";
import type { Step } from "./hours-cell.tsx";

interface Grid {
  rows: GridRow[];
  addLine: (line: Line) => void;
  /** No minutes removes the cell's entry. */
  save: (row: GridRow, date: CalendarDate, minutes: number) => Promise<void>;
  inputRef: (row: GridRow, weekday: number) => RefCallback<TextInputInstance>;
  move: (row: GridRow, weekday: number, step: Step) => void;
}

export function useGrid(week: OwnWeek, hints: WeekHints, editable: boolean): Grid {
  const { newId } = useDevice();
  const [added, setAdded] = useState<Line[]>([]);
  const inputs = useRef(new Map<string, TextInputInstance | null>());
  const rows = gridRows(week.entries, editable ? [...hints.usualLines.map(lineOf), ...added] : []);
  const addLine = (line: Line): void => setAdded((lines) => [...lines, line]);

  return {
    rows,
    addLine,
    save({ line, cells }, date, minutes) {
      const entry = cells[weekdayOf(date)] ?? { ...line, id: newId(), date, minutes, note: "" };
      if (minutes > 0) return week.save({ ...entry, minutes });
      // Emptying a row's last cell must not pull the row from under the keyboard.
      addLine(line);
      return week.remove(entry);
    },
    inputRef: (row, weekday) => (input) => void inputs.current.set(`${row.key} ${weekday}`, input),
    move(row, weekday, step) {
      const typedRows = rows.filter(({ line }) => line.source === "manual");
      const target = typedRows[typedRows.indexOf(row) + step.rows];
      if (target) inputs.current.get(`${target.key} ${weekday + step.days}`)?.focus();
    },
  };
}
