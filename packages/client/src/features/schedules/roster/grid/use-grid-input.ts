import { USUAL } from "@hr/rules/schedules/roster/changes";
import { useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { KeyDownEvent, PointerEvent, ViewInstance } from "react-native";
import type { Brush } from "../use-brushes.ts";
import { BRUSH_KEYS, isSameCell, keyOf, only, within, type Cell, type Selection } from "./selection.ts";

const LEFT_BUTTON = 1;

const ARROWS: Record<string, Cell | undefined> = {
  ArrowUp: { row: -1, column: 0 },
  ArrowDown: { row: 1, column: 0 },
  ArrowLeft: { row: 0, column: -1 },
  ArrowRight: { row: 0, column: 1 },
};

export interface CellHandlers {
  press: (cell: Cell) => void;
  pointerDown: (cell: Cell, event: PointerEvent) => void;
  pointerEnter: (cell: Cell, event: PointerEvent) => void;
  keyDown: (cell: Cell, event: KeyDownEvent) => void;
}

interface Grid {
  last: Cell;
  brushes: Brush[];
  brush: Brush | undefined;
  onPaint: (selection: Selection, brush: Brush) => void;
}

interface GridInput {
  selection: Selection;
  /** A ref, so that a new selection draws only the rows that it touches. */
  handlers: RefObject<CellHandlers | null>;
  /** The cells that are mounted, by `keyOf`. */
  views: Map<string, ViewInstance | null>;
  endDrag: () => void;
}

/** Turns clicks, drags and keys into a selection, and paints it. */
export function useGridInput({ last, brushes, brush, onPaint }: Grid): GridInput {
  const [chosen, setSelection] = useState(only({ row: 0, column: 0 }));
  const [views] = useState(() => new Map<string, ViewInstance | null>());
  // The pointer can be released before its last move has been drawn.
  const dragged = useRef<Selection>(null);
  const handlers = useRef<CellHandlers>(null);
  const selection = { anchor: within(chosen.anchor, last), focus: within(chosen.focus, last) };

  function select(next: Selection): void {
    setSelection(next);
    views.get(keyOf(next.focus))?.focus();
  }

  function paint(cells: Selection, chosenBrush: Brush | undefined): void {
    if (chosenBrush) onPaint(cells, chosenBrush);
    select(only(cells.focus));
  }

  function selectionAt(cell: Cell): Selection {
    return isSameCell(cell, selection.focus) ? selection : only(cell);
  }

  /** A finger scrolls, so only a mouse drags. */
  function pointerDown(cell: Cell, { nativeEvent }: PointerEvent): void {
    dragged.current = nativeEvent.pointerType === "mouse" && nativeEvent.buttons === LEFT_BUTTON ? only(cell) : null;
    setSelection(only(cell));
  }

  function pointerEnter(cell: Cell, { nativeEvent }: PointerEvent): void {
    if (!dragged.current) return;
    const { anchor } = dragged.current;
    // A drag that was let go outside the grid is called off.
    dragged.current = nativeEvent.buttons === LEFT_BUTTON ? { anchor, focus: cell } : null;
    setSelection(dragged.current ?? only(anchor));
  }

  /** A drag that ends where it began is a click, and its cell paints it. */
  function endDrag(): void {
    const cells = dragged.current;
    dragged.current = null;
    if (cells && !isSameCell(cells.anchor, cells.focus)) paint(cells, brush);
  }

  function brushOf(key: string): Brush | undefined {
    if (key === "Delete" || key === "Backspace") return brushes.find(({ entry }) => entry === USUAL);
    return brushes[BRUSH_KEYS.indexOf(key)];
  }

  function keyDown(cell: Cell, event: KeyDownEvent): void {
    const { key, shiftKey, altKey, ctrlKey, metaKey } = event.nativeEvent;
    if (altKey || ctrlKey || metaKey) return;

    const step = ARROWS[key];
    if (step) {
      event.preventDefault();
      const focus = within({ row: cell.row + step.row, column: cell.column + step.column }, last);
      select(shiftKey ? { ...selectionAt(cell), focus } : only(focus));
    } else if (key === "Escape") {
      dragged.current = null;
      select(only(cell));
    } else if (brushOf(key)) {
      paint(selectionAt(cell), brushOf(key));
    }
  }

  useLayoutEffect(() => {
    handlers.current = { press: (cell) => paint(selectionAt(cell), brush), pointerDown, pointerEnter, keyDown };
  });

  return { selection, handlers, views, endDrag };
}
