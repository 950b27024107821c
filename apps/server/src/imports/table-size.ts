import { MAX_IMPORT_ROWS } from "@hr/rules/imports/layout";
import { Refusal } from "@hr/rules/refusals/refusal";

// Empty rows, other sheets and line breaks within a cell count too, so this lies well above the limit on rows.
export const MAX_LINES = 200_000;
export const MAX_CELLS = 5_000_000;
export const MAX_COLUMNS = 500;

export function tableTooLarge(): Refusal {
  return new Refusal("TABLE_TOO_LARGE", { values: { limit: MAX_IMPORT_ROWS } });
}

/** A rough count before parsing, which needs many times a file's size in memory. Refuses once it passes the limit. */
export function countWithin(limit: number, text: string, globalPattern: RegExp): number {
  const search = new RegExp(globalPattern);
  let count = 0;
  while (search.test(text)) {
    if (++count > limit) throw tableTooLarge();
  }
  return count;
}
