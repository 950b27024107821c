import { BYTE_ORDER_MARK, cellText, CSV_DELIMITERS, type CsvDialect } from "@hr/rules/tables/cells";
import Papa from "papaparse";
import type { LongTable } from "./table.ts";

export { dialectFor, type CsvDialect } from "@hr/rules/tables/cells";

export function writeCsv({ headings, rows }: LongTable, dialect: CsvDialect): Uint8Array {
  const cells = [headings, ...rows].map((row) => row.map((cell) => cellText(cell, dialect)));
  const text = Papa.unparse(cells, { delimiter: CSV_DELIMITERS[dialect] });
  return Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`);
}
