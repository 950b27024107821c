import { Refusal } from "@hr/rules/refusals/refusal";
import { MAX_PUNCH_LINES } from "@hr/rules/terminals/file-punch";
import type { Separator } from "@hr/rules/terminals/punch-layout";
import type { SplitLine } from "@hr/rules/terminals/read-line";
import { unzipSync, type UnzipFileInfo } from "fflate";
import { fileTypeFromBuffer } from "file-type";
import Papa from "papaparse";
import { decode } from "../../../imports/decode.ts";

const MAX_UNPACKED_MB = 50;
const DELIMITERS = { tab: "\t", semicolon: ";", bar: "|", comma: "," };

/** What macOS adds to a ZIP file. */
const HIDDEN_ENTRY = /(^|\/)\./;

/** The lines of a text file, of all the files in a ZIP file, or of a workbook's first sheet with tabs between its cells. */
export async function readLines(bytes: Uint8Array): Promise<string[]> {
  const text = await readText(bytes);
  if (text.includes("\0")) throw new Refusal("PUNCH_FILE_NOT_TEXT");
  const lines = text.trimEnd().split(/\r\n?|\n/, MAX_PUNCH_LINES + 1);
  if (lines.length > MAX_PUNCH_LINES) throw punchFileTooLarge();
  return lines;
}

async function readText(bytes: Uint8Array): Promise<string> {
  const format = (await fileTypeFromBuffer(bytes))?.ext;
  if (format === "zip")
    return unzip(bytes)
      .map((file) => decode(file, "utf8").trimEnd())
      .join("\n");
  if (format !== "xlsx") return decode(bytes, "utf8");

  const { readWorkbook } = await import("../../../imports/read-workbook.ts");
  const [rows = []] = await readWorkbook(bytes);
  return rows.map((cells) => cells.map((cell) => String(cell).replace(/\s/g, " ")).join("\t")).join("\n");
}

function unzip(bytes: Uint8Array): Uint8Array[] {
  let unpackedBytes = 0;
  function isWanted({ name, size, originalSize }: UnzipFileInfo): boolean {
    unpackedBytes += Math.max(size, originalSize);
    if (unpackedBytes > MAX_UNPACKED_MB * 1024 * 1024) throw punchFileTooLarge();
    return !HIDDEN_ENTRY.test(name);
  }

  try {
    return Object.values(unzipSync(bytes, { filter: isWanted }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("PUNCH_FILE_NOT_TEXT");
  }
}

function punchFileTooLarge(): Refusal {
  return new Refusal("PUNCH_FILE_TOO_LARGE", { values: { lines: MAX_PUNCH_LINES, megabytes: MAX_UNPACKED_MB } });
}

/** Each line is split by itself, so that a stray quotation mark spoils no other. */
export function splitLine(line: string, separator: Separator): SplitLine {
  if (separator === "none") return line;
  if (separator === "spaces") return line.trim().split(/\s+/);

  const delimiter = DELIMITERS[separator];
  if (!line.includes('"')) return line.split(delimiter);
  const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
  // Some terminals put the whole line in quotation marks.
  return cells.length === 1 ? cells.flatMap((cell) => cell.split(delimiter)) : cells;
}
