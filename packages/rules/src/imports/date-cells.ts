import { addDays, type CalendarDate } from "../calendar/dates.ts";
import { dateField } from "../input/fields.ts";
import { contentOf, foldWord, textOf, type Cell } from "./cells.ts";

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

const NO_DATE = /^(0*|none|never|nat|nan|present|current|ongoing|mai|nessuna|inforza|incorso|(tempo)?indeterminato)$/;
// A program that must store some date takes the first or last that it can. So does a workbook, whose first days arrive
// as hours, and whose last has the number 2958465.
const FIRST_DATE = /^(0000-|(0001|1601|1753|1800|1900|1901|1970)-01-0[01]|1899-12-3[01])/;
const LAST_DATE = /^(9999-|(2099|2154|2199|2999|3000|4712)-12-31)/;
const ENDS_OF_A_WORKBOOK = /^((24|48):00:00|2958465)$/;

/** Whether the cell is empty, or holds what some program writes for "no date". */
export function isNoDate(cell: Cell): boolean {
  if (NO_DATE.test(foldWord(contentOf(cell))) || ENDS_OF_A_WORKBOOK.test(textOf(cell))) return true;
  const readings = DATE_ORDERS.map((order) => spelledDate(cell, order) ?? "");
  return readings.some((date) => FIRST_DATE.test(date) || LAST_DATE.test(date));
}

/** Null if the cell holds no real date. The order matters only to dates like `03/04/2027`. */
export function parseDateCell(cell: Cell, order: DateOrder): CalendarDate | null {
  return dateField.safeParse(spelledDate(cell, order)).data ?? null;
}

/** As `YYYY-MM-DD`, whether or not there is such a day. */
function spelledDate(cell: Cell, order: DateOrder): string | null {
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

function dateOf(year: string, month: string, day: string): string {
  const century = Number(year) < 70 ? "20" : "19";
  return `${year.length === 2 ? century : ""}${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}
