import type { Cell as ExcelCell } from "write-excel-file/node";
import type { Cell, Table } from "./table.ts";

export interface Sheet extends Table {
  /** At most 31 characters. */
  name: string;
}

const MAX_COLUMN_WIDTH = 48;
const ROWS_MEASURED = 200;

function excelCell(cell: Cell): ExcelCell {
  if (cell === null) return null;
  if (typeof cell === "string") return { type: String, value: cell };
  if ("date" in cell) return { type: Date, value: new Date(cell.date), format: "yyyy-mm-dd" };
  return { type: Number, value: cell.number, format: `#,##${(0).toFixed(cell.decimals)}` };
}

function widthOf(cell: Cell | undefined): number {
  if (!cell) return 0;
  if (typeof cell === "string") return cell.length;
  return "date" in cell ? cell.date.length : cell.number.toFixed(cell.decimals).length + 2;
}

function columnWidths({ headings, rows }: Table): { width: number }[] {
  const measured = [headings, ...rows.slice(0, ROWS_MEASURED), ...rows.slice(-1)];
  return headings.map((_, column) => ({
    width: Math.min(MAX_COLUMN_WIDTH, 2 + Math.max(...measured.map((row) => widthOf(row[column])))),
  }));
}

export async function writeWorkbook(sheets: Sheet[]): Promise<Uint8Array> {
  // Only the threads that write a workbook load the library.
  const { default: writeExcelFile } = await import("write-excel-file/node");
  return writeExcelFile(
    sheets.map((sheet) => ({
      sheet: sheet.name,
      columns: columnWidths(sheet),
      stickyRowsCount: 1,
      data: [
        sheet.headings.map((value): ExcelCell => ({ type: String, value, fontWeight: "bold" })),
        ...sheet.rows.map((row) => row.map(excelCell)),
      ],
    })),
  ).toBuffer();
}
