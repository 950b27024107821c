import { textOf, type Cell } from "@hr/rules/imports/cells";
import { findConvention } from "@hr/rules/imports/convention";
import { DATE_ORDERS, parseDateCell, type DateOrder } from "@hr/rules/imports/date-cells";
import type { FileEncoding } from "@hr/rules/imports/encodings";
import { findHourFraction, type HourFraction } from "@hr/rules/imports/hours-cells";
import { findColumn, missingColumns, type ImportColumn } from "@hr/rules/imports/layout";
import { DECIMAL_MARKS, parseNumberCell, type DecimalMark } from "@hr/rules/imports/number-cells";
import type { Conventions } from "@hr/rules/imports/table-row";
import { Refusal } from "@hr/rules/refusals/refusal";
import { offMainThread } from "../exports/off-main-thread.ts";
import type { Runtime } from "../services.ts";
import { readTableInThread, type FileTable, type TableFile } from "./read-table.ts";

/** What the person has said about the file. */
export interface Answers {
  /** Columns chosen by hand. One without a position is left out. */
  mapping?: { key: string; position?: number | null }[] | null;
  dateOrder?: DateOrder | null;
  decimalMark?: DecimalMark | null;
  hourFraction?: HourFraction | null;
  encoding?: FileEncoding | null;
}

export interface MappedLine {
  /** The row's number in a spreadsheet program. */
  line: number;
  /** By the column's key. */
  cells: Record<string, Cell>;
  /** It holds something beyond the last heading. */
  isTooLong: boolean;
}

export interface Interpretation extends Pick<FileTable, "totalLines" | "encodingChoices"> {
  fileColumns: { heading: string; example: string }[];
  mapping: { key: string; position: number | null }[];
  ambiguousDate: string | null;
  ambiguousNumber: string | null;
  ambiguousHours: string | null;
  /** Null until the file or the person has settled it. */
  hourFraction: HourFraction | null;
  /** Every required column is found and every question is answered. */
  isSettled: boolean;
  conventions: Conventions;
  lines: MappedLine[];
}

/** Works out which column is which, and how the file writes its dates and numbers. */
export async function interpretFile(runtime: Runtime, file: TableFile & Answers): Promise<Interpretation> {
  const result = await offMainThread(import.meta.url, interpretFileInThread)(runtime, file);
  if ("code" in result) throw new Refusal(result.code, result);
  return result;
}

export async function interpretFileInThread(
  file: TableFile & Answers,
): Promise<Interpretation | Pick<Refusal, "code" | "values">> {
  const table = await readTableInThread(file);
  return "code" in table ? table : interpretTable(table, file.columns, file);
}

function interpretTable(
  { headings, lines, totalLines, encodingChoices }: FileTable,
  columns: readonly ImportColumn[],
  { mapping: byHand, dateOrder, decimalMark, hourFraction: chosenFraction, encoding }: Answers,
): Interpretation {
  const mapping = columns.map((column) => {
    const chosen = byHand?.find(({ key }) => key === column.key);
    return { key: column.key, position: chosen ? (chosen.position ?? null) : findColumn(column, headings) };
  });
  const positions = new Map(mapping.map(({ key, position }) => [key, position]));
  const mappedLines = lines.map(({ line, cells }) => ({
    line,
    cells: Object.fromEntries(mapping.map(({ key, position }) => [key, cells[position ?? -1] ?? ""])),
    isTooLong: cells.slice(headings.length).some((cell) => textOf(cell) !== ""),
  }));
  const cellsOfKind = (wanted: ImportColumn["kind"]): Cell[] =>
    columns
      .filter(({ kind }) => kind === wanted)
      .flatMap(({ key }) => mappedLines.map(({ cells }) => cells[key] ?? ""));

  const dates = findConvention(cellsOfKind("date"), DATE_ORDERS, parseDateCell);
  const numbers = findConvention([...cellsOfKind("number"), ...cellsOfKind("hours")], DECIMAL_MARKS, parseNumberCell);
  const hours = findHourFraction(cellsOfKind("hours"), headings);
  const hourFraction = chosenFraction ?? hours.convention;
  const lacksColumn = missingColumns(columns, (key) => positions.get(key) !== null).length > 0;
  const lacksEncoding = encodingChoices.length > 0 && !encoding;
  const lacksAnswer = (dates.doubt !== null && !dateOrder) || (numbers.doubt !== null && !decimalMark);
  return {
    fileColumns: headings.map((heading, position) => ({ heading, example: textOf(lines[0]?.cells[position]) })),
    mapping,
    ambiguousDate: dates.doubt,
    ambiguousNumber: numbers.doubt,
    ambiguousHours: hours.doubt,
    hourFraction,
    encodingChoices,
    totalLines,
    isSettled: !lacksColumn && !lacksEncoding && !lacksAnswer && hourFraction !== null,
    conventions: {
      dateOrder: dateOrder ?? dates.convention,
      decimalMark: decimalMark ?? numbers.convention,
      hourFraction: hourFraction ?? "decimals",
    },
    lines: mappedLines,
  };
}
