import type { Cell } from "@hr/rules/imports/cells";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sumOf } from "@hr/rules/sum";
import { strFromU8, unzipSync, zipSync, type Unzipped } from "fflate";
import readExcelFile, { type CellValue } from "read-excel-file/node";
import { checkTableSize, countMatches, tableTooLarge } from "./table-size.ts";

const MAX_UNPACKED_BYTES = 60 * 1024 * 1024;

// Excel keeps a time or a duration as a moment just after day zero of its calendar, of which it has two.
const DAY_ZEROS = [Date.parse("1899-12-30"), Date.parse("1904-01-01")];
const LONGEST_DURATION_MS = 365 * 86_400_000;

const ROW_OR_CELL_ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["']([^<>]{0,100}\/>)?/g;
const END_OF_ROW = /<\/(\w+:)?row\s*>/g;

/** The rows of each sheet. */
export async function readWorkbook(bytes: Uint8Array): Promise<Cell[][][]> {
  try {
    const parts = unpack(bytes);
    checkSize(parts);
    // The reader gets the parts that were measured: the original may hold more than it declares.
    const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ data }) => data.map((row) => row.map(cellOf)));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("FILE_NOT_A_TABLE");
  }
}

function unpack(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw tableTooLarge();
      return /\.(xml|rels)$/.test(name);
    },
  });
}

function checkSize(parts: Unzipped): void {
  const texts = Object.values(parts).map((part) => strFromU8(part));
  checkTableSize({ lines: sumOf(texts, (xml) => countMatches(xml, END_OF_ROW)), cells: sumOf(texts, countCells) });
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
