import { decimalsOf } from "@hr/rules/money/currency";
import type { Compared } from "@hr/rules/reports/compare";
import { figureIn, headlineColumn, type FigureColumn } from "@hr/rules/reports/order";
import { OUTLINES, UNITS, type ReportType } from "@hr/rules/reports/report-types";
import { useWorkplace } from "../../session/session-context.ts";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { useFormat } from "../../text/use-format.ts";
import { useReportsText } from "./text.ts";

const FROM_TIMESHEETS: ReportType[] = ["hours", "utilisation", "revenue"];

interface FigureFormat {
  /** A value of the type's main measure. */
  main: (value: number) => string;
  /** The same on the axis of a chart. */
  tick: (value: number) => string;
  /** How many of those make an hour, or one of the currency. */
  mainUnit: number;
  cell: (column: FigureColumn, line: Compared) => string;
  /** The figure that the report is read for. */
  headline: (line: Compared) => string;
}

export function useFigureFormat(type: ReportType): FigureFormat {
  const t = useReportsText();
  const format = useFormat();
  const { formatRound } = useAccountingMoney();
  const { currency } = useWorkplace().organisation;
  const [main] = OUTLINES[type].measures;

  function textOf(column: FigureColumn, value: number): string {
    if (column === "previous") return textOf(headlineColumn(type), value);
    if (column === "billableShare" || column === "utilisation" || column === "change") {
      const percent = Math.round(value * 100);
      const plus = column === "change" && percent > 0 ? "+" : "";
      return `${percent < 0 ? "−" : plus}${format.number(Math.abs(percent))}%`;
    }
    switch (UNITS[column]) {
      case "minutes":
        // Timesheets go in quarters of an hour. Other time would be rounded by decimals.
        return FROM_TIMESHEETS.includes(type) ? `${format.number(value / 60)} h` : format.duration(value);
      case "money":
        return format.money(value, currency);
      case "count":
        return format.number(value);
    }
  }

  function cell(column: FigureColumn, line: Compared): string {
    const value = figureIn(type, column, line);
    if (value !== null) return textOf(column, value);
    return column === "revenue" ? t("noRate") : "–";
  }

  return {
    main: (value) => textOf(main, Math.round(value)),
    tick: (value) => (UNITS[main] === "money" ? formatRound(value) : textOf(main, Math.round(value))),
    mainUnit: UNITS[main] === "money" ? 10 ** decimalsOf(currency) : 60,
    cell,
    headline: (line) => cell(headlineColumn(type), line),
  };
}
