import { textOf, type Cell } from "@hr/rules/imports/cells";
import type { FileEncoding } from "@hr/rules/imports/encodings";
import { MAX_IMPORT_ROWS, type ImportColumn } from "@hr/rules/imports/layout";
import { isTotalRow } from "@hr/rules/imports/total-rows";
import { Refusal } from "@hr/rules/refusals/refusal";
import { fileTypeFromBuffer } from "file-type";
import type { EncodingChoice } from "./decode.ts";
import { findHeadings } from "./find-headings.ts";
import { readCsv } from "./read-csv.ts";
import { MAX_COLUMNS, tableTooLarge } from "./table-size.ts";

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
  /** The numbers of the total rows, which are left out. */
  totalLines: number[];
  encodingChoices: EncodingChoice[];
}

export interface TableFile {
  bytes: Uint8Array;
  /** Their names show which sheet, separator and heading row are meant. */
  columns: readonly ImportColumn[];
  encoding?: FileEncoding | null;
}

interface FileRows {
  rows: Cell[][];
  headingIndex: number;
  encodingChoices?: EncodingChoice[];
}

/**
 * Reads a CSV or Excel file, leaving out titles, totals, empty rows and repeats of the heading row. A refusal would
 * lose its class between threads, so it returns as plain data.
 */
export async function readTableInThread(file: TableFile): Promise<FileTable | Pick<Refusal, "code" | "values">> {
  try {
    return tableOf(await readRows(file), file.columns);
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, values: error.values };
    throw error;
  }
}

async function readRows({ bytes, columns, encoding }: TableFile): Promise<FileRows> {
  const format = (await fileTypeFromBuffer(bytes))?.ext ?? "csv";
  if (OTHER_DOCUMENTS.has(format)) throw new Refusal("FILE_NOT_A_TABLE");
  if (!WORKBOOKS.has(format)) return readCsv(bytes, columns, encoding);
  const { readWorkbook } = await import("./read-workbook.ts");
  const sheets = (await readWorkbook(bytes)).map((rows) => ({ rows }));
  return findHeadings(sheets, columns);
}

function tableOf({ rows, headingIndex, encodingChoices = [] }: FileRows, columns: readonly ImportColumn[]): FileTable {
  const headings = (rows[headingIndex] ?? []).map(textOf);
  const isEmpty = (cells: Cell[]): boolean => cells.every((cell) => textOf(cell) === "");
  const isHeadings = (cells: Cell[]): boolean => headings.every((heading, index) => textOf(cells[index]) === heading);
  const filled = rows.flatMap((cells, index) =>
    index <= headingIndex || isEmpty(cells) || isHeadings(cells) ? [] : [{ line: index + 1, cells }],
  );
  const { lines = [], totals = [] } = Object.groupBy(filled, ({ cells }) =>
    isTotalRow(cells, columns) ? "totals" : "lines",
  );
  if (lines.length === 0) throw new Refusal("TABLE_EMPTY");
  if (lines.length > MAX_IMPORT_ROWS || headings.length > MAX_COLUMNS) throw tableTooLarge();
  return { headings, lines, totalLines: totals.map(({ line }) => line), encodingChoices };
}
