import { contentOf, type Cell } from "./cells.ts";
import { DATE_ORDERS, parseDateCell } from "./date-cells.ts";
import type { ImportColumn } from "./layout.ts";

const TOTAL = /\b((sub-?|grand )?total[eis]?|tot|sum|somma|summe|gesamt)\b/i;
const WHAT_IS_COUNTED =
  /\b(generale|complessivo|dipendenti|persone|ore|giorni|clienti|progetti|commesse|righe|employees|people|users|hours|days|customers|clients|projects|rows|records)\b/gi;
const FIGURE = /^[\d\s.,:'’+−%€$£()-]*(h|ore|min|gg|eur)?$/i;

/** A row that begins with a word for "total", and holds only figures after it. */
export function isTotalRow(cells: Cell[], columns: readonly ImportColumn[]): boolean {
  if (!TOTAL.test(contentOf(cells.find(contentOf)))) return false;
  const [label = "", ...rest] = cells.map(contentOf).filter(Boolean);
  if (!rest.every((text) => FIGURE.test(text) && !isDate(text))) return false;
  if (FIGURE.test(label.replace(TOTAL, "").replace(WHAT_IS_COUNTED, ""))) return /\d/.test(label + rest.join(""));

  // "Totale Rossi" adds up a group, but in a list of names "Total Quality" is one of them.
  return columns.some(({ kind }) => kind === "number" || kind === "hours");
}

/** A large sum is not taken for Excel's number of a day. */
function isDate(text: string): boolean {
  return !/^\d{5}(\.\d+)?$/.test(text) && DATE_ORDERS.some((order) => parseDateCell(text, order));
}
