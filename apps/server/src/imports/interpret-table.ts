import { textOf, type Cell } from "@hr/rules/imports/cells";
import { findConvention } from "@hr/rules/imports/convention";
import { DATE_ORDERS, parseDateCell, type DateOrder } from "@hr/rules/imports/date-cells";
import { findColumn, type ImportColumn } from "@hr/rules/imports/layout";
import { DECIMAL_MARKS, parseNumberCell, type DecimalMark } from "@hr/rules/imports/number-cells";
import type { Conventions } from "@hr/rules/imports/table-row";
import type { FileTable, TableLine } from "./read-table.ts";

/** What the person has said about the file. */
export interface Answers {
  /** Columns chosen by hand. One without a position is left out. */
  mapping?: { key: string; position?: number | null }[] | null;
  dateOrder?: DateOrder | null;
  decimalMark?: DecimalMark | null;
}

export interface Interpretation {
  fileColumns: { heading: string; example: string }[];
  mapping: { key: string; position: number | null }[];
  ambiguousDate: string | null;
  ambiguousNumber: string | null;
  /** Every required column is found and every question is answered. */
  isSettled: boolean;
  conventions: Conventions;
  cellOf: (line: TableLine, key: string) => Cell;
}

/** Works out which column is which, and how the file writes its dates and numbers. */
export function interpretTable(
  { headings, lines }: FileTable,
  columns: readonly ImportColumn[],
  { mapping: byHand, dateOrder, decimalMark }: Answers,
): Interpretation {
  const mapping = columns.map((column) => {
    const chosen = byHand?.find(({ key }) => key === column.key);
    return { key: column.key, position: chosen ? (chosen.position ?? null) : findColumn(column, headings) };
  });
  const positions = new Map(mapping.map(({ key, position }) => [key, position]));
  const cellOf = ({ cells }: TableLine, key: string): Cell => cells[positions.get(key) ?? -1] ?? "";
  const cellsOfKind = (wanted: ImportColumn["kind"]): Cell[] =>
    columns.filter(({ kind }) => kind === wanted).flatMap(({ key }) => lines.map((line) => cellOf(line, key)));

  const dates = findConvention(cellsOfKind("date"), DATE_ORDERS, parseDateCell);
  const numbers = findConvention(cellsOfKind("number"), DECIMAL_MARKS, parseNumberCell);
  const lacksColumn = columns.some(({ key, required }) => required && positions.get(key) === null);
  const lacksAnswer = (dates.doubt !== null && !dateOrder) || (numbers.doubt !== null && !decimalMark);
  return {
    fileColumns: headings.map((heading, position) => ({ heading, example: textOf(lines[0]?.cells[position]) })),
    mapping,
    ambiguousDate: dates.doubt,
    ambiguousNumber: numbers.doubt,
    isSettled: !lacksColumn && !lacksAnswer,
    conventions: { dateOrder: dateOrder ?? dates.convention, decimalMark: decimalMark ?? numbers.convention },
    cellOf,
  };
}
