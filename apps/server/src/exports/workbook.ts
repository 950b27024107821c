import { PassThrough } from "node:stream";
import { buffer } from "node:stream/consumers";
import type { Row, Style } from "@cj-tech-master/excelts";
import type { Cell, LongTable, Table } from "./table.ts";

interface Column {
  width: number;
  /** What is typed into the column stays text, so that Excel does not turn `007` into 7. */
  isText?: boolean;
}

/** Each of its columns is as wide as its cells. */
export interface Sheet extends Table {
  /** At most 31 characters. */
  name: string;
}

export interface SheetWithColumns extends LongTable, Pick<Sheet, "name"> {
  columns: Column[];
}

const MAX_COLUMN_WIDTH = 48;
const ROWS_MEASURED = 200;

// The library knows a style again only if it is the same object, and works a new one out slowly.
const PLAIN: Partial<Style> = {};
const DATE: Partial<Style> = { numFmt: "yyyy-mm-dd" };
const numberStyles: Partial<Style>[] = [];

function styleOf(cell: Cell): Partial<Style> {
  if (cell === null || typeof cell === "string") return PLAIN;
  if ("date" in cell) return DATE;
  return (numberStyles[cell.decimals] ??= { numFmt: `#,##${(0).toFixed(cell.decimals)}` });
}

function valueOf(cell: Cell): string | number | Date | null {
  if (cell === null || typeof cell === "string") return cell;
  return "date" in cell ? new Date(cell.date) : cell.number;
}

function widthOf(cell: Cell | undefined): number {
  if (!cell) return 0;
  if (typeof cell === "string") return cell.length;
  return "date" in cell ? cell.date.length : cell.number.toFixed(cell.decimals).length + 2;
}

export function fittedColumns({ headings, rows }: Table): Column[] {
  const measured = [headings, ...rows.slice(0, ROWS_MEASURED), ...rows.slice(-1)];
  return headings.map((_, column) => ({
    width: Math.min(MAX_COLUMN_WIDTH, 2 + Math.max(...measured.map((row) => widthOf(row[column])))),
  }));
}

function writeRow(row: Row, cells: Cell[]): void {
  row.style = PLAIN;
  for (const [index, cell] of cells.entries()) {
    if (cell === null) continue;
    const target = row.getCell(index + 1);
    target.value = valueOf(cell);
    target.style = styleOf(cell);
  }
  row.commit();
}

/** Each row is compressed as it is written, so a large workbook takes little memory beyond its rows. */
export async function writeWorkbook(sheets: (Sheet | SheetWithColumns)[]): Promise<Uint8Array> {
  // Only the threads that write a workbook load the library.
  const { WorkbookWriter } = await import("@cj-tech-master/excelts");
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const workbook = new WorkbookWriter({ stream, useStyles: true, useSharedStrings: true, zip: { zlib: { level: 1 } } });

  for (const sheet of sheets) {
    const worksheet = workbook.addWorksheet(sheet.name, { views: [{ state: "frozen", ySplit: 1 }] });
    const columns = "columns" in sheet ? sheet.columns : fittedColumns(sheet);
    worksheet.columns = columns.map(({ width, isText }) => ({ width, style: isText ? { numFmt: "@" } : PLAIN }));

    const headings = worksheet.addRow(sheet.headings);
    headings.font = { name: "Calibri", size: 11, bold: true };
    headings.commit();
    for (const cells of sheet.rows) writeRow(worksheet.addRow([]), cells);
    worksheet.commit();
  }
  await workbook.commit();
  return bytes;
}
