import { decimalsOf, toMajorUnits, type MinorUnits } from "@hr/rules/money/currency";

/** A number that a file shows with a fixed count of decimals. */
export interface NumberCell {
  number: number;
  decimals: number;
}

export interface DateCell {
  /** `YYYY-MM-DD`. */
  date: string;
}

/** A string is always written as text, whatever it looks like. */
export type Cell = string | NumberCell | DateCell | null;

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
