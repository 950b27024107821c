import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { KeyDownEvent, PointerEvent, ViewInstance } from "react-native";
import { isSameCell, keyOf, only, within, type Cell, type Selection } from "./selection.ts";

const LEFT_BUTTON = 1;
const ROWS_OF_A_PAGE = 15;

const STEPS: Record<string, Cell | undefined> = {
  ArrowUp: { row: -1, column: 0 },
  ArrowDown: { row: 1, column: 0 },
  ArrowLeft: { row: 0, column: -1 },
  ArrowRight: { row: 0, column: 1 },
  PageUp: { row: -ROWS_OF_A_PAGE, column: 0 },
  PageDown: { row: ROWS_OF_A_PAGE, column: 0 },
};

interface CellHandlers {
  press: (cell: Cell) => void;
  pointerDown: (cell: Cell, event: PointerEvent) => void;
  pointerEnter: (cell: Cell, event: PointerEvent) => void;
  keyDown: (cell: Cell, event: KeyDownEvent) => void;
}

/** Gives the props of a cell's `Pressable`. It never changes, so a new selection draws only the rows that it touches. */
export type CellProps = (cell: Cell) => {
  ref: (view: ViewInstance | null) => void;
  onPress: () => void;
  onPointerDown: (event: PointerEvent) => void;
  onPointerEnter: (event: PointerEvent) => void;
  onKeyDown: (event: KeyDownEvent) => void;
};

interface Grid {
  last: Cell;
  /** After a click, a tap, Enter or a drag. */
  onChoose: (cells: Selection) => void;
  /** Any key that does not move the focus. */
  onKey: (key: string, cells: Selection) => void;
  /** Scrolls to a cell that is not mounted. It gets the focus once it is. */
  reveal?: (cell: Cell) => void;
}

export interface CellSelection {
  selection: Selection;
  select: (cells: Selection) => void;
  cellProps: CellProps;
  endDrag: () => void;
}

/** Turns clicks, drags and keys into a selection of a grid's cells. */
export function useCellSelection({ last, onChoose, onKey, reveal }: Grid): CellSelection {
  const [chosen, setSelection] = useState(only({ row: 0, column: 0 }));
  // The pointer can be released before its last move has been drawn.
  const dragged = useRef<Selection>(null);
  const handlers = useRef<CellHandlers>(null);
  const { cellProps, focusCell } = useCells(handlers);
  const selection = { anchor: within(chosen.anchor, last), focus: within(chosen.focus, last) };

  function select(next: Selection): void {
    setSelection(next);
    if (!focusCell(next.focus)) reveal?.(next.focus);
  }

  function selectionAt(cell: Cell): Selection {
    return isSameCell(cell, selection.focus) ? selection : only(cell);
  }

  /** A finger scrolls, so only a mouse drags. */
  function pointerDown(cell: Cell, { nativeEvent }: PointerEvent): void {
    if (nativeEvent.pointerType !== "mouse" || nativeEvent.buttons !== LEFT_BUTTON) return;
    dragged.current = nativeEvent.shiftKey ? null : only(cell);
    setSelection(dragged.current ?? { ...selection, focus: cell });
  }

  function pointerEnter(cell: Cell, { nativeEvent }: PointerEvent): void {
    if (!dragged.current) return;
    const { anchor } = dragged.current;
    // A drag that was let go outside the grid is called off.
    dragged.current = nativeEvent.buttons === LEFT_BUTTON ? { anchor, focus: cell } : null;
    setSelection(dragged.current ?? only(anchor));
  }

  /** A drag that ends where it began is a click, which its cell reports. */
  function endDrag(): void {
    const cells = dragged.current;
    dragged.current = null;
    if (cells && !isSameCell(cells.anchor, cells.focus)) onChoose(cells);
  }

  function keyDown(cell: Cell, event: KeyDownEvent): void {
    const { key, shiftKey, altKey, ctrlKey, metaKey } = event.nativeEvent;
    if (altKey || ctrlKey || metaKey) return;

    const step = STEPS[key];
    if (step) {
      event.preventDefault();
      const focus = within({ row: cell.row + step.row, column: cell.column + step.column }, last);
      select(shiftKey ? { ...selectionAt(cell), focus } : only(focus));
      return;
    }
    if (key === "Escape") {
      dragged.current = null;
      select(only(cell));
    }
    onKey(key, selectionAt(cell));
  }

  useLayoutEffect(() => {
    handlers.current = { press: (cell) => onChoose(selectionAt(cell)), pointerDown, pointerEnter, keyDown };
  });

  return { selection, select, cellProps, endDrag };
}

/** Keeps track of the mounted cells. `focusCell` says whether its cell is among them. */
function useCells(handlers: RefObject<CellHandlers | null>): {
  cellProps: CellProps;
  focusCell: (cell: Cell) => boolean;
} {
  const views = useRef(new Map<string, ViewInstance | null>());
  const awaited = useRef<Cell>(null);

  const focusCell = useCallback((cell: Cell): boolean => {
    const view = views.current.get(keyOf(cell));
    awaited.current = view ? null : cell;
    view?.focus();
    return Boolean(view);
  }, []);

  const cellProps = useCallback<CellProps>(
    (cell) => ({
      ref(view) {
        views.current.set(keyOf(cell), view);
        if (awaited.current && isSameCell(awaited.current, cell)) focusCell(cell);
      },
      onPress: () => handlers.current?.press(cell),
      onPointerDown: (event) => handlers.current?.pointerDown(cell, event),
      onPointerEnter: (event) => handlers.current?.pointerEnter(cell, event),
      onKeyDown: (event) => handlers.current?.keyDown(cell, event),
    }),
    [handlers, focusCell],
  );

  return { cellProps, focusCell };
}
