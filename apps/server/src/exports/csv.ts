import type { Language } from "@hr/rules/language";
import Papa from "papaparse";
import type { Cell, LongTable } from "./table.ts";

export const CSV_DIALECTS = ["international", "italian"] as const;
export type CsvDialect = (typeof CSV_DIALECTS)[number];

const BYTE_ORDER_MARK = "\uFEFF";
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

export function dialectFor(language: Language): CsvDialect {
  return language === "it" ? "italian" : "international";
}

function cellText(cell: Cell, dialect: CsvDialect): string {
  if (cell === null) return "";
  if (typeof cell === "string") return STARTS_A_FORMULA.test(cell) ? `'${cell}` : cell;
  if ("date" in cell) return cell.date;
  const text = cell.number.toFixed(cell.decimals);
  return dialect === "italian" ? text.replace(".", ",") : text;
}

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
export function writeCsv({ headings, rows }: LongTable, dialect: CsvDialect): Uint8Array {
  const cells = [headings, ...rows].map((row) => row.map((cell) => cellText(cell, dialect)));
  const text = Papa.unparse(cells, { delimiter: dialect === "italian" ? ";" : "," });
  return Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`);
}
