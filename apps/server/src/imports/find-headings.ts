import { textOf, type Cell } from "@hr/rules/imports/cells";
import { findColumn, type ImportColumn } from "@hr/rules/imports/layout";
import { Refusal } from "@hr/rules/refusals/refusal";
import { MAX_COLUMNS } from "./table-size.ts";

export const ROWS_SEARCHED = 30;

/**
 * Finds the row that looks most like the headings, among the top rows of several readings of one file: its sheets,
 * or its text split by each separator. The most known names win, then the most filled cells, then the earliest.
 */
export function findHeadings<Reading extends { rows: Cell[][] }>(
  readings: Reading[],
  columns: readonly ImportColumn[],
): Reading & { headingIndex: number } {
  const candidates = readings.flatMap((reading) =>
    reading.rows.slice(0, ROWS_SEARCHED).map((row, headingIndex) => {
      const texts = row
        .slice(0, MAX_COLUMNS)
        .map(textOf)
        .filter((text) => text !== "");
      const known = columns.filter((column) => findColumn(column, texts) !== null).length;
      return { reading, headingIndex, known, filled: texts.length };
    }),
  );
  const [best] = candidates.toSorted((a, b) => b.known - a.known || b.filled - a.filled);
  if (!best) throw new Refusal("TABLE_EMPTY");
  return { ...best.reading, headingIndex: best.headingIndex };
}
