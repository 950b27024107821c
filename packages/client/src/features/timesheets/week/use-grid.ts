import { weekdayOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { useRef, useState, type RefCallback } from "react";
import type { TextInputInstance } from "react-native";
import { useDevice } from "../../../device/device-context.ts";
import { lineOf, gridRows, placesIn, type GridRow, type Line, type Places } from "../lines.ts";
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
  const [places, setPlaces] = useState<Places>(new Map());
  const inputs = useRef(new Map<string, TextInputInstance | null>());
  const rows = editable
    ? gridRows(week.entries, [...hints.usualLines.map(lineOf), ...added], places)
    : gridRows(week.entries, [], new Map());

  return {
    rows,
    addLine: (line) => setAdded((lines) => [...lines, line]),
    save(row, date, minutes) {
      const entry = row.cells[weekdayOf(date)] ?? { ...row.line, id: newId(), date, minutes, note: "" };
      setPlaces((earlier) => new Map([...earlier, ...placesIn(rows), [entry.id, row]]));
      return minutes === 0 ? week.remove(entry) : week.save({ ...entry, minutes });
    },
    inputRef: (row, weekday) => (input) => void inputs.current.set(`${row.key} ${weekday}`, input),
    move(row, weekday, step) {
      const typedRows = rows.filter(({ line }) => line.source === "manual");
      const target = typedRows[typedRows.indexOf(row) + step.rows];
      if (target) inputs.current.get(`${target.key} ${weekday + step.days}`)?.focus();
    },
  };
}
