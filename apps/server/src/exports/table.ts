import { decimalsOf, toMajorUnits, type MinorUnits } from "@hr/rules/money/currency";
import type { Cell } from "@hr/rules/tables/cells";

export type { Cell, NumberCell } from "@hr/rules/tables/cells";

export interface Table {
  headings: string[];
  rows: Cell[][];
}

/** A table that may make its rows as they are written, so that they are never all in memory. */
export interface LongTable {
  headings: string[];
  rows: Iterable<Cell[]>;
}

export function moneyCell(amount: MinorUnits | null, currency: string): Cell {
  return amount === null ? null : { number: toMajorUnits(amount, currency), decimals: decimalsOf(currency) };
}
