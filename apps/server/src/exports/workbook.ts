import { buffer } from "node:stream/consumers";
import { memoize } from "@hr/rules/memoize";
import type { CellStyle } from "hucre";
import type { StreamStyledCell } from "hucre/xlsx";
import type { Cell, Table } from "./table.ts";
import { fitForXml } from "./xml.ts";

/** Each of its columns is as wide as its cells. */
export interface Sheet extends Table {
  /** At most 31 characters. */
  name: string;
}

const MAX_COLUMN_WIDTH = 48;
const TEMPLATE_COLUMN_WIDTH = 24;
const ROWS_MEASURED = 200;

const HEADING_STYLE: CellStyle = { font: { bold: true } };
const DATE_STYLE: CellStyle = { numFmt: "yyyy-mm-dd" };
// The writer knows a style that it has seen by its identity.
const numberStyle = memoize((decimals: number): CellStyle => ({ numFmt: `#,##${(0).toFixed(decimals)}` }));

/** The writer would store a text such as `#N/A` as that error. With a space after it, it stays text. */
function excelText(text: string): string {
  return fitForXml(text).replace(/^#[A-Z][A-Z/0_]+[!?]?$/, "$& ");
}

function excelCell(cell: Cell): StreamStyledCell | string | null {
  if (cell === null) return null;
  if (typeof cell === "string") return excelText(cell);
  if ("date" in cell) return { value: new Date(cell.date), style: DATE_STYLE };
  return { value: cell.number, style: numberStyle(cell.decimals) };
}

function headingCell(heading: string): StreamStyledCell {
  return { value: excelText(heading), style: HEADING_STYLE };
}

function* excelRows({ headings, rows }: Table): Iterable<(StreamStyledCell | string | null)[]> {
  yield headings.map(headingCell);
  for (const row of rows) yield row.map(excelCell);
}

function widthOf(cell: Cell | undefined): number {
  if (!cell) return 0;
  if (typeof cell === "string") return cell.length;
  return "date" in cell ? cell.date.length : cell.number.toFixed(cell.decimals).length + 2;
}

function fittedColumns({ headings, rows }: Table): { width: number }[] {
  const measured = [headings, ...rows.slice(0, ROWS_MEASURED), ...rows.slice(-1)];
  return headings.map((_, column) => ({
    width: Math.min(MAX_COLUMN_WIDTH, 2 + Math.max(...measured.map((row) => widthOf(row[column])))),
  }));
}

/** Only the threads that write a workbook load the library. */
function loadWriter() {
  return import("hucre/xlsx");
}

export async function writeWorkbook(sheets: Sheet[]): Promise<Uint8Array> {
  const { writeXlsxStreamSheets } = await loadWriter();
  const written = sheets.map((sheet) => ({
    name: sheet.name,
    columns: fittedColumns(sheet),
    freezePane: { rows: 1 },
    rows: excelRows(sheet),
  }));
  return buffer(writeXlsxStreamSheets(written, { inlineStrings: false }));
}

/** A workbook with headings only. What is typed into a text column stays text, so that `007` does not become 7. */
export async function writeEmptyWorkbook(columns: { heading: string; isText: boolean }[]): Promise<Uint8Array> {
  const { writeXlsx } = await loadWriter();
  const sheet = {
    name: "Import",
    columns: columns.map(({ isText }) => ({ width: TEMPLATE_COLUMN_WIDTH, numFmt: isText ? "@" : undefined })),
    freezePane: { rows: 1 },
    rows: [columns.map(({ heading }) => headingCell(heading))],
  };
  return writeXlsx({ sheets: [sheet] });
}
