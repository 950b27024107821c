import { textOf, type Cell } from "./cells.ts";

export interface Finding<Convention> {
  convention: Convention;
  /** A cell that reads two ways, when the rest of the file does not settle which. The person must then be asked. */
  doubt: string | null;
}

/** Works out which of two ways of writing a file follows, from the cells that make sense in only one. */
export function findConvention<Convention>(
  cells: Cell[],
  [one, other]: readonly [Convention, Convention],
  parse: (cell: Cell, convention: Convention) => string | number | null,
): Finding<Convention> {
  const shown = new Set<Convention>();
  let twoWayCell: Cell | null = null;
  for (const cell of new Set(cells)) {
    const [asOne, asOther] = [parse(cell, one), parse(cell, other)];
    if (asOne === asOther) continue;
    if (asOther === null) shown.add(one);
    else if (asOne === null) shown.add(other);
    else twoWayCell ??= cell;
  }
  const [convention = one] = shown;
  return { convention, doubt: shown.size === 1 || twoWayCell === null ? null : textOf(twoWayCell) };
}
