import type { Language } from "@hr/rules/language";
import { toLatin1 } from "@hr/rules/payroll/fixed-width";
import { LAYOUT_FIELD_NAMES, type Layout } from "@hr/rules/payroll/layout";
import { layoutRowsOf } from "@hr/rules/payroll/layout-rows";
import type { PayrollMonth } from "@hr/rules/payroll/payroll-month";
import Papa from "papaparse";

const DELIMITERS: Record<Layout["separator"], string> = { semicolon: ";", comma: ",", tab: "\t", bar: "|" };

// A sign by itself is no formula, and some layouts have a column for one.
const FORMULA = /^[=+\-@\t\r]./s;

export function writeOwnLayout(month: PayrollMonth, layout: Layout, language: Language): Uint8Array {
  const lines = layoutLinesOf(month, layout, language).map((line) => `${line}\r\n`);
  return Buffer.from(lines.join(""), layout.kind === "fixedWidth" ? "latin1" : layout.encoding);
}

export function layoutLinesOf(month: PayrollMonth, layout: Layout, language: Language): string[] {
  const rows = layoutRowsOf(month, layout, language);
  if (layout.kind === "fixedWidth") return rows.map((row) => row.join(""));

  const headings = layout.columns.map(({ field }) => LAYOUT_FIELD_NAMES[field][language]);
  return (layout.hasHeadings ? [headings, ...rows] : rows)
    .map((row) => (layout.encoding === "latin1" ? row.map(toLatin1) : row))
    .map((row) => Papa.unparse([row], { delimiter: DELIMITERS[layout.separator], escapeFormulae: FORMULA }));
}
