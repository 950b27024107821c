import { textOf, type Cell } from "./cells.ts";

export const DECIMAL_MARKS = ["comma", "dot"] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const SPELLINGS = {
  comma: { pattern: /^[-+]?([1-9]\d{0,2}(\.\d{3})+|\d*)(,\d+)?$/, grouping: "." },
  dot: { pattern: /^[-+]?([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d+)?$/, grouping: "," },
};

// Payroll and accounting programs write -2.5 as `2.5-` or `(2.5)`.
const NEGATIVE_IN_ACCOUNTS = /^(.+)-$|^\((.+)\)$/;

/** Null unless the cell is a number written with this decimal mark, and maybe the other between its thousands. */
export function parseNumberCell(cell: Cell, mark: DecimalMark): number | null {
  if (typeof cell === "number") return cell;
  const text = textOf(cell)
    .replace(/[\s'’]/g, "")
    .replace(/[−–]/, "-")
    .replace(NEGATIVE_IN_ACCOUNTS, "-$1$2");
  const { pattern, grouping } = SPELLINGS[mark];
  if (!/\d/.test(text) || !pattern.test(text)) return null;
  const number = Number(text.replaceAll(grouping, "").replace(",", "."));
  return Math.abs(number) <= Number.MAX_SAFE_INTEGER ? number : null;
}
