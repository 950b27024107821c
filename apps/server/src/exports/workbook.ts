import type { Cell as ExcelCell, Feature, FileContent } from "write-excel-file/node";
import type { Cell, Table } from "./table.ts";

/** Each of its columns is as wide as its cells. */
export interface Sheet extends Table {
  /** At most 31 characters. */
  name: string;
}

const MAX_COLUMN_WIDTH = 48;
const TEMPLATE_COLUMN_WIDTH = 24;
const ROWS_MEASURED = 200;

function excelCell(cell: Cell): ExcelCell {
  if (cell === null || typeof cell === "string") return cell;
  if ("date" in cell) return { value: new Date(cell.date), format: "yyyy-mm-dd" };
  return { value: cell.number, format: `#,##${(0).toFixed(cell.decimals)}` };
}

function headingCell(value: string): ExcelCell {
  return { value, fontWeight: "bold" };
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
async function loadWriter() {
  return (await import("write-excel-file/node")).default;
}

export async function writeWorkbook(sheets: Sheet[]): Promise<Uint8Array> {
  const write = await loadWriter();
  return write(
    sheets.map((sheet) => ({
      sheet: sheet.name,
      columns: fittedColumns(sheet),
      stickyRowsCount: 1,
      data: [sheet.headings.map(headingCell), ...sheet.rows.map((row) => row.map(excelCell))],
    })),
  ).toBuffer();
}

/** A workbook with headings only. What is typed into a text column stays text, so that `007` does not become 7. */
export async function writeEmptyWorkbook(columns: { heading: string; isText: boolean }[]): Promise<Uint8Array> {
  // The library styles cells only. It numbers their styles as it meets them: none, the headings', the empty text cell's.
  const textStyle = 2;
  const emptyRow = columns.map(({ isText }): ExcelCell => (isText ? { value: "", type: String, format: "@" } : null));
  const textColumns: Feature<FileContent | string> = {
    files: {
      transform: {
        "xl/worksheets/sheet{id}.xml": {
          transformElementAttributes: (tag, attributes, index = 0) =>
            tag === "col" && columns[index]?.isText ? { ...attributes, style: textStyle } : attributes,
        },
      },
    },
  };

  const write = await loadWriter();
  return write(
    [
      {
        sheet: "Import",
        columns: columns.map(() => ({ width: TEMPLATE_COLUMN_WIDTH })),
        stickyRowsCount: 1,
        data: [columns.map(({ heading }) => headingCell(heading)), emptyRow],
      },
    ],
    { features: [textColumns] },
  ).toBuffer();
}
