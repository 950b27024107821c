import { parseDuration, toTypedDuration } from "@hr/rules/input/typed-duration";
import { parseTypedNumber, toTypedNumber } from "@hr/rules/input/typed-number";
import type { LeaveUnit } from "@hr/rules/leave/amounts";
import type { BalancePolicy } from "@hr/rules/leave/category";
import type { LeaveSpan } from "@hr/rules/leave/span";
import { graphql } from "../../api/graphql.ts";
import { useCommonText } from "../../text/common-text.ts";
import { useLocale } from "../../text/locale.ts";
import { useFormat } from "../../text/use-format.ts";
import { useLeaveText } from "./text.ts";

export const LEAVE_SPAN = graphql(`
  fragment LeaveSpan on LeaveSpan {
    start
    end
    halfStart
    halfEnd
    startTime
    endTime
  }
`);

interface LeaveFormat {
  /** As in `2.5 days` or `3 h 30 min`. */
  amount: (amount: number, unit: LeaveUnit) => string;
  /** The same, with a plus before a gain. */
  change: (amount: number, unit: LeaveUnit) => string;
  allowance: (policy: Pick<BalancePolicy, "accrual" | "allowance">, unit: LeaveUnit) => string;
  /** The dates, and the part of the day if it is not all of it. */
  span: (span: LeaveSpan) => string;
  /** The text of a `LeaveAmountField`, and back. */
  toTyped: (amount: number | null, unit: LeaveUnit) => string;
  fromTyped: (text: string, field: string, unit: LeaveUnit) => number;
}

export function useLeaveFormat(): LeaveFormat {
  const t = useLeaveText();
  const common = useCommonText();
  const format = useFormat();
  const locale = useLocale().tag;

  function amount(value: number, unit: LeaveUnit): string {
    if (unit === "hours") return format.duration(Math.round(value * 60));
    const count = Math.abs(value);
    return common("days", { count, amount: `${value < 0 ? "−" : ""}${format.number(count)}` });
  }

  function partOfDay({ start, end, halfStart, halfEnd, startTime, endTime }: LeaveSpan): (string | false)[] {
    if (startTime) return [`${startTime}–${endTime}`];
    if (start === end) return [halfStart && t("afternoon"), halfEnd && t("morning")];
    return [halfStart && t("halfStart"), halfEnd && t("halfEnd")];
  }

  return {
    amount,
    change: (value, unit) => `${value > 0 ? "+" : ""}${amount(value, unit)}`,
    allowance: ({ accrual, allowance }, unit) =>
      t(accrual === "lapsesMonthly" ? "aMonth" : "aYear", { amount: amount(allowance, unit) }),
    span(span) {
      const weekday = span.start === span.end ? `${format.date(span.start, "weekday")} ` : "";
      return [`${weekday}${format.period(span)}`, ...partOfDay(span)].filter(Boolean).join(" · ");
    },
    toTyped(value, unit) {
      if (value === null) return "";
      return unit === "hours" ? toTypedDuration(Math.round(value * 60)) : toTypedNumber(value, locale);
    },
    fromTyped(text, field, unit) {
      if (unit === "hours") return parseDuration(text, field) / 60;
      return Number(parseTypedNumber(text, { field, locale, maxDecimals: 2 }));
    },
  };
}
