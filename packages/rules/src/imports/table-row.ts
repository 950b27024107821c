import type { CalendarDate } from "../calendar/dates.ts";
import { Refusal } from "../refusals/refusal.ts";
import { contentOf, parseChoiceCell, YES_OR_NO, type Cell, type CellChoice } from "./cells.ts";
import { isNoDate, parseDateCell, type DateOrder } from "./date-cells.ts";
import { parseMinutesCell, type HourFraction } from "./hours-cells.ts";
import { parseNumberCell, type DecimalMark } from "./number-cells.ts";

const HOURS_WITH_UNIT = /^\d{1,2}([.,]\d{1,2})? ?h$/i;

export interface Conventions {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  hourFraction: HourFraction;
}

/** One row's cells by column. Those that give a value refuse a cell that is unreadable, or empty unless optional. */
export interface TableRow<Key extends string> {
  has: (key: Key) => boolean;
  text: (key: Key) => string;
  date: (key: Key) => CalendarDate;
  optionalDate: (key: Key) => CalendarDate | null;
  number: (key: Key) => number;
  /** A number of hours, in which minutes may follow the dot. */
  hours: (key: Key) => number;
  yesNo: (key: Key) => boolean;
  choice: <Value>(key: Key, choices: readonly CellChoice<Value>[]) => Value;
}

export function tableRow<Key extends string>(
  cellOf: (key: Key) => Cell,
  { dateOrder, decimalMark, hourFraction }: Conventions,
): TableRow<Key> {
  const row: TableRow<Key> = {
    has: (key) => contentOf(cellOf(key)) !== "",
    text: (key) => contentOf(cellOf(key)),
    yesNo: (key) => parseChoiceCell(cellOf(key), YES_OR_NO, key),
    choice: (key, choices) => parseChoiceCell(cellOf(key), choices, key),
    date(key) {
      const date = parseDateCell(cellOf(key), dateOrder);
      if (date === null) throw new Refusal("NOT_A_DATE", { field: key });
      return date;
    },
    optionalDate: (key) => (isNoDate(cellOf(key)) ? null : row.date(key)),
    number(key) {
      // A stray `7.5` among decimal commas can mean only one thing.
      const otherMark = decimalMark === "comma" ? "dot" : "comma";
      const number = parseNumberCell(cellOf(key), decimalMark) ?? parseNumberCell(cellOf(key), otherMark);
      if (number === null) throw new Refusal("NOT_A_NUMBER", { field: key });
      return number;
    },
    hours(key) {
      const minutes = hourFraction === "minutes" ? parseMinutesCell(cellOf(key), key) : null;
      if (minutes !== null) return minutes / 60;
      const text = row.text(key);
      return HOURS_WITH_UNIT.test(text) ? Number.parseFloat(text.replace(",", ".")) : row.number(key);
    },
  };
  return row;
}
