import { MAX_BATCH_DAYS } from "@hr/rules/attendance/grid/batches";
import { needsFix } from "@hr/rules/attendance/grid/problems";
import { dayOfMonth } from "@hr/rules/calendar/dates";
import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { boundsOf, only, type Cell, type Selection } from "../../../../ui/grid/selection.ts";
import { useCellSelection, type CellSelection } from "../../../../ui/grid/use-cell-selection.ts";
import { useShowFailure } from "../../../../ui/overlays/use-show-failure.ts";
import type { Batch } from "../../batches/batch-sheet.tsx";
import type { GridView, MonthProblems } from "../documents.ts";
import { useQuickFix } from "../use-quick-fix.ts";
import { useGridPeople, type GridPeople } from "./use-grid-people.ts";

interface Options {
  view: GridView;
  last: Cell;
  rowsInView: number[];
  problems: MonthProblems | undefined;
  reveal: (cell: Cell) => void;
}

export interface MonthGrid extends CellSelection, GridPeople {
  /** The rows of the ticked people. */
  ticked: number[];
  /** Those, or else the rows of the selection. */
  selectedRows: number[];
  /** Ticked people are selected for the whole month, until some days are chosen. */
  selectedColumns: [first: number, last: number];
  hasPanel: boolean;
  batch: Batch | null;
  setBatch: (batch: Batch | null) => void;
  /** It never changes, so it draws no row again. */
  tick: (row: number) => void;
  selectDay: (column: number) => void;
  goToNextProblem: () => void;
  closePanel: () => void;
}

/** What is selected in the month grid, and what the keys do. */
export function useMonthGrid({ view, last, rowsInView, problems, reveal }: Options): MonthGrid {
  const showFailure = useShowFailure();
  const [ticked, setTicked] = useState<number[]>([]);
  const [hasChosenDays, setHasChosenDays] = useState(false);
  const [hasPanel, setHasPanel] = useState(false);
  const [batch, setBatch] = useState<Batch | null>(null);
  const fixOf = useQuickFix(setBatch);
  const cells = useCellSelection({ last, onChoose: open, onKey, reveal });
  const { focus } = cells.selection;
  const selectedRows = ticked.length > 0 ? ticked : rowsOf(cells.selection);
  const isWholeMonth = ticked.length > 0 && !hasChosenDays;
  const people = useGridPeople(view, [
    ...rowsInView,
    focus.row,
    ...(selectedRows.length > MAX_BATCH_DAYS ? [] : selectedRows),
  ]);

  function open(selection: Selection): void {
    cells.select(selection);
    setHasChosenDays(true);
    setHasPanel(true);
  }

  function closePanel(): void {
    cells.select(only(focus));
    setTicked([]);
    setHasPanel(false);
  }

  function toggle(row: number): void {
    if (ticked.length === 0) setHasChosenDays(false);
    setTicked(ticked.includes(row) ? ticked.filter((other) => other !== row) : [...ticked, row]);
    cells.select({ anchor: { ...cells.selection.anchor, row }, focus: { ...focus, row } });
    setHasPanel(true);
  }

  /** For the ticked people, or else for everyone. */
  function selectDay(column: number): void {
    open(
      ticked.length > 0 ? only({ ...focus, column }) : { anchor: { row: last.row, column }, focus: { row: 0, column } },
    );
  }

  /** With the panel closed, the focused day itself has not been looked at yet. */
  function goToNextProblem(): void {
    const from = hasPanel ? focus.column + 1 : focus.column;
    const column =
      people.personAt(focus.row)?.days.findIndex((day, index) => index >= from && day.problems.some(needsFix)) ?? -1;
    const next = column >= 0 ? { row: focus.row, column } : firstProblemAfter(focus.row, problems?.firstOfRows ?? []);
    if (!next) return;
    setTicked([]);
    open(only(next));
  }

  async function fix({ row, column }: Cell): Promise<void> {
    const day = people.personAt(row)?.days[column];
    if (day) await fixOf(day)?.onPress();
  }

  function onKey(key: string, at: Selection): void {
    const letter = key.toLowerCase();
    if (key === "Escape") closePanel();
    else if (letter === "n") goToNextProblem();
    else if (letter === "x") toggle(at.focus.row);
    else if (letter === "f") fix(at.focus).catch(showFailure);
  }

  const latestToggle = useRef(toggle);
  useLayoutEffect(() => {
    latestToggle.current = toggle;
  });
  const tick = useCallback((row: number) => latestToggle.current(row), []);

  return {
    ...cells,
    ...people,
    ticked,
    selectedRows,
    selectedColumns: isWholeMonth ? [0, last.column] : boundsOf(cells.selection, "column"),
    hasPanel,
    batch,
    setBatch,
    tick,
    selectDay,
    goToNextProblem,
    closePanel,
  };
}

function rowsOf(selection: Selection): number[] {
  const [first, last] = boundsOf(selection, "row");
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** After the last it starts again at the top. */
function firstProblemAfter(row: number, firstOfRows: MonthProblems["firstOfRows"]): Cell | undefined {
  const next = firstOfRows.find((place) => place.row > row) ?? firstOfRows[0];
  return next && { row: next.row, column: dayOfMonth(next.date) - 1 };
}
