import type { CalendarDate } from "../calendar/dates.ts";
import { Refusal } from "../refusals/refusal.ts";
import { parseChoiceCell, textOf, YES_OR_NO, type Cell, type CellChoice } from "./cells.ts";
import { parseDateCell, type DateOrder } from "./date-cells.ts";
import { parseNumberCell, type DecimalMark } from "./number-cells.ts";

export interface Conventions {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
}

/** One row's cells by column. All but `has` and `text` refuse a cell that is empty or unreadable. */
export interface TableRow<Key extends string> {
  has: (key: Key) => boolean;
  text: (key: Key) => string;
  date: (key: Key) => CalendarDate;
  number: (key: Key) => number;
  yesNo: (key: Key) => boolean;
  choice: <Value>(key: Key, choices: readonly CellChoice<Value>[]) => Value;
}

export function tableRow<Key extends string>(
  cellOf: (key: Key) => Cell,
  { dateOrder, decimalMark }: Conventions,
): TableRow<Key> {
  return {
    has: (key) => textOf(cellOf(key)) !== "",
    text: (key) => textOf(cellOf(key)),
    yesNo: (key) => parseChoiceCell(cellOf(key), YES_OR_NO, key),
    choice: (key, choices) => parseChoiceCell(cellOf(key), choices, key),
    date(key) {
      const date = parseDateCell(cellOf(key), dateOrder);
      if (date === null) throw new Refusal("NOT_A_DATE", { field: key });
      return date;
    },
    number(key) {
      // A stray `7.5` among decimal commas can mean only one thing.
      const otherMark = decimalMark === "comma" ? "dot" : "comma";
      const number = parseNumberCell(cellOf(key), decimalMark) ?? parseNumberCell(cellOf(key), otherMark);
      if (number === null) throw new Refusal("NOT_A_NUMBER", { field: key });
      return number;
    },
  };
}
