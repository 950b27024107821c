import { textOf, type Cell } from "@hr/rules/imports/cells";
import { MAX_IMPORT_ROWS, type ImportColumn } from "@hr/rules/imports/layout";
import { Refusal } from "@hr/rules/refusals/refusal";
import { fileTypeFromBuffer } from "file-type";
import { findHeadings } from "./find-headings.ts";
import { readCsv } from "./read-csv.ts";
import { tableTooLarge } from "./table-size.ts";

const MAX_COLUMNS = 500;
const WORKBOOKS = new Set(["xlsx", "xlsm", "zip"]);

// `cfb` is the container of the old .xls format, and of a workbook that has a password.
const OTHER_DOCUMENTS = new Set(["cfb", "ods", "pdf", "docx", "jpg", "png"]);

interface TableLine {
  /** The row's number in a spreadsheet program. */
  line: number;
  cells: Cell[];
}

export interface FileTable {
  headings: string[];
  lines: TableLine[];
}

export interface TableFile {
  bytes: Uint8Array;
  /** Their names show which sheet, separator and heading row are meant. */
  columns: readonly ImportColumn[];
}

/**
 * Reads a CSV or Excel file, leaving out titles, empty rows and repeats of the heading row. A refusal would lose its
 * class between threads, so it returns as plain data.
 */
export async function readTableInThread(file: TableFile): Promise<FileTable | Pick<Refusal, "code" | "values">> {
  try {
    return tableOf(await readRows(file));
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, values: error.values };
    throw error;
  }
}

async function readRows({ bytes, columns }: TableFile): Promise<{ rows: Cell[][]; headingIndex: number }> {
  const format = (await fileTypeFromBuffer(bytes))?.ext ?? "csv";
  if (OTHER_DOCUMENTS.has(format)) throw new Refusal("FILE_NOT_A_TABLE");
  if (!WORKBOOKS.has(format)) return readCsv(bytes, columns);
  const { readWorkbook } = await import("./read-workbook.ts");
  const sheets = (await readWorkbook(bytes)).map((rows) => ({ rows }));
  return findHeadings(sheets, columns);
}

function tableOf({ rows, headingIndex }: { rows: Cell[][]; headingIndex: number }): FileTable {
  const headings = (rows[headingIndex] ?? []).map(textOf);
  const isEmpty = (cells: Cell[]): boolean => cells.every((cell) => textOf(cell) === "");
  const isHeadings = (cells: Cell[]): boolean => headings.every((heading, index) => textOf(cells[index]) === heading);
  const lines = rows.flatMap((cells, index) =>
    index <= headingIndex || isEmpty(cells) || isHeadings(cells) ? [] : [{ line: index + 1, cells }],
  );
  if (lines.length === 0) throw new Refusal("TABLE_EMPTY");
  if (lines.length > MAX_IMPORT_ROWS || headings.length > MAX_COLUMNS) throw tableTooLarge();
  return { headings, lines };
}
