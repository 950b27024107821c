import type { Cell } from "@hr/rules/imports/cells";
import { MAX_IMPORT_ROWS } from "@hr/rules/imports/layout";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sumOf } from "@hr/rules/sum";
import { strFromU8, unzipSync, zipSync, type Unzipped } from "fflate";
import readExcelFile, { type CellValue } from "read-excel-file/node";
import { ROWS_SEARCHED } from "./find-headings.ts";
import { withShownCodes } from "./shown-codes.ts";
import { countWithin, MAX_CELLS, MAX_LINES, tableTooLarge } from "./table-size.ts";
import { checkUnpackedSize } from "./unpacked-size.ts";

const MAX_FILLED_ROWS = MAX_IMPORT_ROWS + ROWS_SEARCHED;

// Excel keeps a time or a duration as a moment just after day zero of its calendar, of which it has two.
const DAY_ZEROS = [Date.parse("1899-12-30"), Date.parse("1904-01-01")];
const LONGEST_DURATION_MS = 365 * 86_400_000;

const ROW_OR_CELL_ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["']([^<>]{0,100}\/>)?/g;
const END_OF_ROW = /<\/(\w+:)?row\s*>/g;
const FROM_VALUE_TO_END_OF_ROW = /[^>]<\/(\w+:)?[vt]>.*?(row\s*>|$)/gs;

/** The rows of each sheet. */
export async function readWorkbook(bytes: Uint8Array): Promise<Cell[][][]> {
  try {
    const sheets = await readExcelFile(measuredParts(bytes));
    return sheets.map(({ data }) => data.map((row) => row.map(cellOf)));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("FILE_NOT_A_TABLE");
  }
}

/** A workbook of only what was measured: the original may hold more than it declares. */
function measuredParts(bytes: Uint8Array): Buffer {
  checkUnpackedSize(bytes);
  const parts = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  checkSize(parts);
  return Buffer.from(zipSync(withShownCodes(parts), { level: 0 }).buffer);
}

function checkSize(parts: Unzipped): void {
  const texts = Object.values(parts).map((part) => strFromU8(part));
  for (const xml of texts) countWithin(MAX_FILLED_ROWS, xml, FROM_VALUE_TO_END_OF_ROW);
  if (sumOf(texts, (xml) => countWithin(MAX_LINES, xml, END_OF_ROW)) > MAX_LINES) throw tableTooLarge();
  if (sumOf(texts, countCells) > MAX_CELLS) throw tableTooLarge();
}

/** The reader fills in every gap, so a tiny sheet with one distant cell could exhaust the memory. */
function countCells(xml: string): number {
  let [lastRow, lastFilledRow, lastFilledColumn] = [0, 0, 0];
  for (const [, letters, digits, isEmpty] of xml.matchAll(ROW_OR_CELL_ADDRESS)) {
    lastRow = Math.max(lastRow, Number(digits));
    if (!letters || isEmpty) continue;
    lastFilledRow = lastRow;
    lastFilledColumn = Math.max(lastFilledColumn, columnNumber(letters));
  }
  return lastRow + lastFilledRow * lastFilledColumn;
}

function columnNumber(letters: string): number {
  return Array.from(letters).reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

function cellOf(value: CellValue | null): Cell {
  if (value instanceof Date) return momentText(Math.round(value.getTime() / 1000) * 1000);
  return typeof value === "number" ? value : String(value ?? "");
}

function momentText(time: number): string {
  const text = new Date(time).toISOString();
  const dayZero = DAY_ZEROS.find((zero) => time >= zero && time - zero < LONGEST_DURATION_MS);
  if (dayZero !== undefined) return `${Math.floor((time - dayZero) / 3_600_000)}${text.slice(13, 19)}`;
  return text.slice(0, 19).replace("T00:00:00", "").replace("T", " ");
}
