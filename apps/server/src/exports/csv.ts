import { BYTE_ORDER_MARK, cellText, CSV_DELIMITERS, type CsvDialect } from "@hr/rules/tables/cells";
import Papa from "papaparse";
import type { Cell, LongTable } from "./table.ts";

export { dialectFor, type CsvDialect } from "@hr/rules/tables/cells";

/** A few rows at a time, so that a long table's texts do not all stay in memory. */
const ROWS_AT_ONCE = 500;

export function writeCsv({ headings, rows }: LongTable, dialect: CsvDialect): Uint8Array {
  function linesOf(batch: Cell[][]): Buffer {
    const texts = batch.map((row) => row.map((cell) => cellText(cell, dialect)));
    return Buffer.from(`${Papa.unparse(texts, { delimiter: CSV_DELIMITERS[dialect] })}\r\n`);
  }

  const pieces: Buffer[] = [Buffer.from(BYTE_ORDER_MARK)];
  const batch: Cell[][] = [headings];
  for (const row of rows) {
    if (batch.length === ROWS_AT_ONCE) pieces.push(linesOf(batch.splice(0)));
    batch.push(row);
  }
  return Buffer.concat([...pieces, linesOf(batch)]);
}
