import { periodOfMonth, type CalendarDate } from "../calendar/dates.ts";
import { MINUTES_IN_A_DAY } from "../calendar/instants.ts";
import type { Language } from "../language.ts";
import { formatHours } from "../people/hours.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { PayItemKind } from "../schedules/pay-items.ts";
import { dayTotalsByCode, monthTotalsByCode, type DayTotal } from "./code-totals.ts";
import { padded } from "./fixed-width.ts";
import { hasField, type Layout, type LayoutColumn, type LayoutField } from "./layout.ts";
import { isCountedInDays } from "./pay-codes.ts";
import {
  certificateNumberOf,
  siteNamesOf,
  type MonthHeader,
  type PayrollMonth,
  type PayrollPerson,
} from "./payroll-month.ts";

type Figures = Record<"date" | "year" | "month" | "day" | "quantity" | "unit" | "hours" | "days", string>;

const MAY_BE_CUT: LayoutField[] = ["name", "site", "description"];

const DATE_PATTERNS: Record<Layout["dateFormat"], string> = {
  slashes: "DD/MM/YYYY",
  dots: "DD.MM.YYYY",
  dayFirst: "DDMMYYYY",
  dayFirstShort: "DDMMYY",
  iso: "YYYY-MM-DD",
  yearFirst: "YYYYMMDD",
};

export const HOURS_WRITERS: Record<Layout["hoursFormat"], (minutes: number) => string> = {
  decimalComma: (minutes) => (minutes / 60).toFixed(2).replace(".", ","),
  decimalPoint: (minutes) => (minutes / 60).toFixed(2),
  hundredths: (minutes) => (minutes / 60).toFixed(2).replace(".", ""),
  clock: formatHours,
  clockDigits: (minutes) => formatHours(minutes).replace(":", ""),
  minutes: String,
};

export function writeDate(date: CalendarDate, format: Layout["dateFormat"]): string {
  return DATE_PATTERNS[format]
    .replace("YYYY", date.slice(0, 4))
    .replace("YY", date.slice(2, 4))
    .replace("MM", date.slice(5, 7))
    .replace("DD", date.slice(8));
}

/** An item gets rows only if a column can hold its figure. */
export function hasColumnFor(layout: Layout, item: PayItemKind): boolean {
  return hasField(layout, "quantity", isCountedInDays(item) ? "days" : "hours");
}

/** Refuses a layout whose rows would not say who, what and how much, or whose columns could not hold every figure. */
export function checkLayout(layout: Layout): void {
  const saysWho = hasField(layout, "payrollNumber", "codiceFiscale", "name");
  const saysWhat = hasField(layout, "payCode", "description");
  if (!saysWho || !saysWhat || !hasField(layout, "quantity", "hours", "days")) throw new Refusal("LAYOUT_INCOMPLETE");
  if (layout.rows === "daily" && !hasField(layout, "date", "day")) throw new Refusal("LAYOUT_NEEDS_DATE");
  if (layout.rows === "monthly" && hasField(layout, "certificate")) throw new Refusal("LAYOUT_NEEDS_DAILY_ROWS");
  if (layout.kind === "delimited") return;

  for (const [index, column] of layout.columns.entries()) {
    const width = narrowestWidth(column, layout);
    if (column.width < width) throw new Refusal("LAYOUT_COLUMN_TOO_NARROW", { values: { column: index + 1, width } });
  }
}

/** Numbers and codes differ by company, so their lengths are checked with each month. */
function narrowestWidth({ field, text }: LayoutColumn, layout: Layout): number {
  const days = layout.rows === "daily" ? 1 : 31;
  const largest = { date: "2000-12-31", minutes: days * MINUTES_IN_A_DAY, days };
  const longest: Partial<Record<LayoutField, string>> = {
    ...figuresOf({ ...largest, item: "ordinary" }, layout),
    days: String(days),
    text,
  };
  return longest[field]?.length ?? 1;
}

/** Each row's values. In a fixed-width layout they fill their columns. */
export function layoutRowsOf({ header, people }: PayrollMonth, layout: Layout, language: Language): string[][] {
  return people.flatMap((person) =>
    totalsOf(person, header, layout)
      .filter(({ item }) => hasColumnFor(layout, item))
      .map((total) => {
        const siteIds = total.lines.map(({ siteId }) => siteId);
        const values = {
          companyCode: header.companyCode,
          payrollNumber: person.payrollNumber ?? "",
          codiceFiscale: person.codiceFiscale ?? "",
          name: person.name,
          site: siteNamesOf(header, siteIds),
          payCode: total.code,
          description: total.name[language],
          certificate: certificateNumberOf(person, total.lines),
          ...figuresOf(total, layout),
        };
        return layout.columns.map((column) => {
          const value = column.field === "text" ? column.text : values[column.field];
          return layout.kind === "fixedWidth" ? filled(value, column) : value;
        });
      }),
  );
}

/** A month's total is dated its last day. */
function totalsOf({ lines }: PayrollPerson, { codes, month }: MonthHeader, { rows }: Layout): DayTotal[] {
  if (rows === "daily") return dayTotalsByCode(lines, codes);
  const date = periodOfMonth(month).end;
  return monthTotalsByCode(lines, codes).map((total) => ({ ...total, date }));
}

function figuresOf(
  { date, item, minutes, days }: Pick<DayTotal, "date" | "item" | "minutes" | "days">,
  { dateFormat, hoursFormat }: Layout,
): Figures {
  const writeHours = HOURS_WRITERS[hoursFormat];
  const when = {
    date: writeDate(date, dateFormat),
    year: date.slice(0, 4),
    month: date.slice(5, 7),
    day: date.slice(8),
  };
  if (!isCountedInDays(item)) {
    return { ...when, quantity: writeHours(minutes), unit: "H", hours: writeHours(minutes), days: "" };
  }

  // A program reads one column in one way, so there a day is written as an hour would be.
  const quantity = hoursFormat === "minutes" ? String(days) : writeHours(days * 60);
  return { ...when, quantity, unit: "G", hours: "", days: String(days) };
}

function filled(value: string, column: LayoutColumn): string {
  return padded(MAY_BE_CUT.includes(column.field) ? value.slice(0, column.width) : value, column);
}
