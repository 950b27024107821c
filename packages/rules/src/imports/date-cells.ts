import { addDays, type CalendarDate } from "../calendar/dates.ts";
import { dateField } from "../input/fields.ts";
import { textOf, type Cell } from "./cells.ts";

export const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS = [
  "january february march april may june july august september october november december".split(" "),
  "gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre".split(" "),
];

const EXCEL_DAY_ZERO = "1899-12-30";
const EXCEL_SERIAL = /^[2-5]\d{4}(\.\d+)?$/;
const TIME_OF_DAY = /[t\s]\d{1,2}:\d\d.*$/;
const WITHOUT_SEPARATORS = /^(\d{4})(\d\d)(\d\d)$/;

/** Null if the cell holds no real date. The order matters only to dates like `03/04/2027`. */
export function parseDateCell(cell: Cell, order: DateOrder): CalendarDate | null {
  const text = textOf(cell).toLowerCase().replace(TIME_OF_DAY, "").replace(WITHOUT_SEPARATORS, "$1-$2-$3");
  if (EXCEL_SERIAL.test(text)) return addDays(EXCEL_DAY_ZERO, Math.floor(Number(text)));

  const [first, second, third, extra] = text.match(/\d+/g) ?? [];
  if (!first || !second || extra) return null;
  const yearFirst = first.length === 4;
  if (!third) return yearFirst ? dateOf(first, namedMonth(text), second) : dateOf(second, namedMonth(text), first);
  if (yearFirst) return dateOf(first, second, third);
  return order === "dayFirst" ? dateOf(third, second, first) : dateOf(third, first, second);
}

/** The last word that names a month counts, since `mar` is also short for Tuesday in Italian. */
function namedMonth(text: string): string {
  const words = text.match(/[a-z]{3,}/g) ?? [];
  const numbers = words.flatMap((word) => MONTHS.map((names) => names.findIndex((name) => name.startsWith(word)) + 1));
  return String(numbers.findLast((number) => number > 0) ?? "");
}

function dateOf(year: string, month: string, day: string): CalendarDate | null {
  const century = Number(year) < 70 ? "20" : "19";
  const date = `${year.length === 2 ? century : ""}${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return dateField.safeParse(date).success ? date : null;
}
