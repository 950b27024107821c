export interface Cell {
  row: number;
  column: number;
}

/** The rectangle between the cell at which it began and the one that has the focus. */
export interface Selection {
  anchor: Cell;
  focus: Cell;
}

export function only(cell: Cell): Selection {
  return { anchor: cell, focus: cell };
}

export function keyOf({ row, column }: Cell): string {
  return `${row} ${column}`;
}

export function isSameCell(one: Cell, other: Cell): boolean {
  return keyOf(one) === keyOf(other);
}

/** The first and the last row or column of a selection. */
export function boundsOf({ anchor, focus }: Selection, axis: keyof Cell): [first: number, last: number] {
  return [Math.min(anchor[axis], focus[axis]), Math.max(anchor[axis], focus[axis])];
}

/** The nearest cell within a grid that ends at `last`. */
export function within({ row, column }: Cell, last: Cell): Cell {
  return { row: Math.max(0, Math.min(row, last.row)), column: Math.max(0, Math.min(column, last.column)) };
}
