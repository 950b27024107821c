import { USUAL } from "@hr/rules/schedules/roster/changes";
import { only, type Cell, type Selection } from "../../../../ui/grid/selection.ts";
import { useCellSelection, type CellSelection } from "../../../../ui/grid/use-cell-selection.ts";
import type { Brush } from "../use-brushes.ts";

/** The keys that paint with the first brushes, in their order. */
export const BRUSH_KEYS = ["1", "2", "3", "4", "5", "6", "7", "8", "9"];

interface Grid {
  last: Cell;
  brushes: Brush[];
  brush: Brush | undefined;
  onPaint: (selection: Selection, brush: Brush) => void;
}

/** Paints the cells that are chosen. */
export function useGridInput({ last, brushes, brush, onPaint }: Grid): CellSelection {
  const input = useCellSelection({
    last,
    onChoose: (cells) => paint(cells, brush),
    onKey: (key, cells) => paint(cells, brushOf(key)),
  });

  function paint(cells: Selection, chosenBrush: Brush | undefined): void {
    if (!chosenBrush) return;
    onPaint(cells, chosenBrush);
    input.select(only(cells.focus));
  }

  function brushOf(key: string): Brush | undefined {
    if (key === "Delete" || key === "Backspace") return brushes.find(({ entry }) => entry === USUAL);
    return brushes[BRUSH_KEYS.indexOf(key)];
  }

  return input;
}
