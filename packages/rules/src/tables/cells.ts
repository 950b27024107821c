import type { Language } from "../language.ts";

/** A number that a file shows with a fixed count of decimals. */
export interface NumberCell {
  number: number;
  decimals: number;
}

interface DateCell {
  /** `YYYY-MM-DD`. */
  date: string;
}

/** A string is always written as text, whatever it looks like. */
export type Cell = string | NumberCell | DateCell | null;

export type CsvDialect = "international" | "italian";

export const CSV_DELIMITERS: Record<CsvDialect, string> = { international: ",", italian: ";" };

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = "\uFEFF";

const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

export function dialectFor(language: Language): CsvDialect {
  return language === "it" ? "italian" : "international";
}

export function cellText(cell: Cell, dialect: CsvDialect): string {
  if (cell === null) return "";
  if (typeof cell === "string") return STARTS_A_FORMULA.test(cell) ? `'${cell}` : cell;
  if ("date" in cell) return cell.date;
  const text = cell.number.toFixed(cell.decimals);
  return dialect === "italian" ? text.replace(".", ",") : text;
}

/** The file that the app makes of a table on screen. Every cell is quoted, so the app needs no CSV library. */
export function quotedCsv(rows: Cell[][], dialect: CsvDialect): string {
  const quoted = (cell: Cell): string => `"${cellText(cell, dialect).replaceAll('"', '""')}"`;
  const lines = rows.map((row) => `${row.map(quoted).join(CSV_DELIMITERS[dialect])}\r\n`);
  return `${BYTE_ORDER_MARK}${lines.join("")}`;
}
