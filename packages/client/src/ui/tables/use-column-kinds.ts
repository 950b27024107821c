import type { CalendarDate } from "@hr/rules/calendar/dates";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { useFormat } from "../../text/use-format.ts";
import type { Column } from "./list-props.ts";

type Outline = Pick<Column<never>, "heading" | "share" | "sorting">;
type Figures = <Field extends string>(
  field: Field,
  column: Outline & { total?: number },
) => Column<Record<Field, number>>;

interface ColumnKinds {
  /** In the accounting currency. */
  money: Figures;
  /** In minutes. An export gets decimal hours. */
  duration: Figures;
  date: <Field extends string>(field: Field, column: Outline) => Column<Record<Field, CalendarDate>>;
}

/** Columns for a field that reads one way on screen and another in a spreadsheet. */
export function useColumnKinds(): ColumnKinds {
  const format = useFormat();
  const money = useAccountingMoney();
  return {
    money: (field, { total, ...column }) => ({
      ...column,
      figure: true,
      cell: (item) => money.format(item[field]),
      exported: (item) => money.toCell(item[field]),
      total: total === undefined ? undefined : money.format(total),
    }),
    duration: (field, { total, ...column }) => ({
      ...column,
      figure: true,
      cell: (item) => format.duration(item[field]),
      exported: (item) => ({ number: item[field] / 60, decimals: 2 }),
      exportedUnit: "hours",
      total: total === undefined ? undefined : format.duration(total),
    }),
    date: (field, column) => ({
      ...column,
      cell: (item) => format.date(item[field]),
      exported: (item) => ({ date: item[field] }),
    }),
  };
}
