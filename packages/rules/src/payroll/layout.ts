import { z } from "zod";
import { nameField, optionalText } from "../input/fields.ts";
import type { Translated } from "../language.ts";
import { PADDINGS } from "./fixed-width.ts";
import { PAYROLL_WORDS } from "./words.ts";

export const LAYOUT_FIELDS = [
  "companyCode",
  "payrollNumber",
  "codiceFiscale",
  "name",
  "site",
  "date",
  "year",
  "month",
  "day",
  "payCode",
  "description",
  "quantity",
  "unit",
  "hours",
  "days",
  "certificate",
  "text",
] as const;
export type LayoutField = (typeof LAYOUT_FIELDS)[number];

export const LAYOUT_ROWS = ["daily", "monthly"] as const;
export const LAYOUT_KINDS = ["delimited", "fixedWidth"] as const;
export const SEPARATORS = ["semicolon", "comma", "tab", "bar"] as const;
export const LAYOUT_ENCODINGS = ["utf8", "latin1"] as const;
export const LAYOUT_EXTENSIONS = ["csv", "txt", "dat"] as const;
export const DATE_FORMATS = ["slashes", "dots", "dayFirst", "dayFirstShort", "iso", "yearFirst"] as const;
export const HOURS_FORMATS = ["decimalComma", "decimalPoint", "hundredths", "clock", "clockDigits", "minutes"] as const;

export const MAX_LAYOUTS = 20;
export const MAX_LAYOUT_COLUMNS = 50;

export const layoutColumn = z.object({
  field: z.enum(LAYOUT_FIELDS),
  /** What the field `text` writes. */
  text: optionalText(60),
  /** These two count only in a fixed-width file. */
  width: z.int().min(1).max(200),
  padding: z.enum(PADDINGS),
});
export type LayoutColumn = z.output<typeof layoutColumn>;

/** A file that its user describes: a row for each person and pay code, and for each day or for the month. */
export const layoutInput = z.object({
  name: nameField,
  rows: z.enum(LAYOUT_ROWS),
  kind: z.enum(LAYOUT_KINDS),
  /** These three count only in a delimited file. A fixed-width one is Latin-1, so that a character is a byte. */
  separator: z.enum(SEPARATORS),
  hasHeadings: z.boolean(),
  encoding: z.enum(LAYOUT_ENCODINGS),
  extension: z.enum(LAYOUT_EXTENSIONS),
  dateFormat: z.enum(DATE_FORMATS),
  hoursFormat: z.enum(HOURS_FORMATS),
  columns: z.array(layoutColumn).max(MAX_LAYOUT_COLUMNS),
});
export type Layout = z.output<typeof layoutInput>;

export const STARTING_LAYOUT: Layout = {
  name: "",
  rows: "daily",
  kind: "delimited",
  separator: "semicolon",
  hasHeadings: false,
  encoding: "utf8",
  extension: "txt",
  dateFormat: "slashes",
  hoursFormat: "decimalComma",
  columns: [
    { field: "payrollNumber", text: "", width: 7, padding: "zerosBefore" },
    { field: "date", text: "", width: 10, padding: "spacesAfter" },
    { field: "payCode", text: "", width: 6, padding: "spacesAfter" },
    { field: "quantity", text: "", width: 6, padding: "zerosBefore" },
  ],
};

export function hasField({ columns }: Layout, ...fields: LayoutField[]): boolean {
  return columns.some(({ field }) => fields.includes(field));
}

export const LAYOUT_FIELD_NAMES: Record<LayoutField, Translated> = {
  ...PAYROLL_WORDS,
  year: { en: "Year", it: "Anno" },
  month: { en: "Month", it: "Mese" },
  day: { en: "Day", it: "Giorno" },
  quantity: { en: "Quantity", it: "Quantità" },
  unit: { en: "Unit", it: "Unità" },
  text: { en: "Fixed text", it: "Testo fisso" },
};
