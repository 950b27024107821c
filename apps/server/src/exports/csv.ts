import type { Language } from "@hr/rules/language";
import Papa from "papaparse";
import { batchesOf } from "../database/batches.ts";
import type { Cell, Table } from "./table.ts";

export const CSV_DIALECTS = ["international", "italian"] as const;
export type CsvDialect = (typeof CSV_DIALECTS)[number];

const BYTE_ORDER_MARK = "\uFEFF";
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

export function dialectFor(language: Language): CsvDialect {
  return language === "it" ? "italian" : "international";
}

function cellText(cell: Cell, dialect: CsvDialect): string {
  if (cell === null) return "";
  // Papa's own escaping would also catch a negative number with a decimal comma.
  if (typeof cell === "string") return STARTS_A_FORMULA.test(cell) ? `'${cell}` : cell;
  if ("date" in cell) return cell.date;
  const text = cell.number.toFixed(cell.decimals);
  return dialect === "italian" ? text.replace(".", ",") : text;
}

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
export function writeCsv({ headings, rows }: Table, dialect: CsvDialect): Uint8Array {
  // Papa adds to one string cell by cell, which for a whole large file takes twice the time and far more memory.
  const pieces = batchesOf<Cell[]>([headings, ...rows]).map((batch) => {
    const lines = batch.map((row) => row.map((cell) => cellText(cell, dialect)));
    return Buffer.from(`${Papa.unparse(lines, { delimiter: dialect === "italian" ? ";" : "," })}\r\n`);
  });
  return Buffer.concat([Buffer.from(BYTE_ORDER_MARK), ...pieces]);
}
