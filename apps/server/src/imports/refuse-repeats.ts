import { Refusal } from "@hr/rules/refusals/refusal";
import type { RefuseRow } from "./define-import.ts";

/** Refuses each row whose identity an earlier row has, and gives the others. */
export function refuseRepeats<Row>(
  rows: Row[],
  { field, identityOf }: { field: string; identityOf: (row: Row) => string },
  refuse: RefuseRow<Row>,
): Row[] {
  const firsts = new Map<string, Row>();
  for (const row of rows) {
    if (firsts.has(identityOf(row))) refuse(row, new Refusal("ROW_REPEATED", { field }));
    else firsts.set(identityOf(row), row);
  }
  return [...firsts.values()];
}
