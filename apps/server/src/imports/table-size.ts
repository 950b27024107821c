import { MAX_IMPORT_ROWS } from "@hr/rules/imports/layout";
import { Refusal } from "@hr/rules/refusals/refusal";

// Empty rows, other sheets and line breaks within a cell count too, so this lies well above the limit on rows.
const MAX_LINES = 200_000;
const MAX_CELLS = 5_000_000;

export function tableTooLarge(): Refusal {
  return new Refusal("TABLE_TOO_LARGE", { values: { limit: MAX_IMPORT_ROWS } });
}

/** For rough counts that are taken before parsing, which needs many times a file's size in memory. */
export function checkTableSize({ lines, cells }: { lines: number; cells: number }): void {
  if (lines > MAX_LINES || cells > MAX_CELLS) throw tableTooLarge();
}

/** Stops once no table could be that large. */
export function countMatches(text: string, globalPattern: RegExp): number {
  let count = 0;
  while (count <= MAX_CELLS && globalPattern.test(text)) count++;
  return count;
}
