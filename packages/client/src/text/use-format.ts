import type { CalendarDate, CalendarMonth, Period } from "@hr/rules/calendar/dates";
import { formatDate, formatDuration, formatMonth, formatPeriod, type DateStyle } from "@hr/rules/calendar/format-dates";
import { formatMoney, type MinorUnits } from "@hr/rules/money/currency";
import { useLocale } from "./locale.ts";

export interface Format {
  date: (date: CalendarDate, style?: DateStyle) => string;
  month: (month: CalendarMonth) => string;
  period: (period: Period) => string;
  /** When something happened, on the reader's own clock. */
  moment: (instant: string) => string;
  /** As in `7 h 30 min`. */
  duration: (minutes: number) => string;
  /** With up to two decimals. */
  number: (value: number) => string;
  money: (amount: MinorUnits, currency: string) => string;
}

const formats = new Map<string, Format>();

function createFormat(tag: string): Format {
  const numbers = new Intl.NumberFormat(tag, { maximumFractionDigits: 2 });
  const moments = new Intl.DateTimeFormat(tag, {
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  });
  return {
    date: (date, style) => formatDate(date, tag, style),
    month: (month) => formatMonth(month, tag),
    period: (period) => formatPeriod(period, tag),
    moment: (instant) => moments.format(new Date(instant)),
    duration: (minutes) => formatDuration(minutes, (hours) => numbers.format(hours)),
    number: (value) => numbers.format(value),
    money: (amount, currency) => formatMoney(amount, currency, tag),
  };
}

function formatFor(tag: string): Format {
  const format = formats.get(tag) ?? createFormat(tag);
  formats.set(tag, format);
  return format;
}

export function useFormat(): Format {
  return formatFor(useLocale().tag);
}
