import type { CalendarDate, CalendarMonth, Period } from "./dates.ts";

const STYLES = {
  date: { day: "numeric", month: "short", year: "numeric" },
  dayAndMonth: { day: "numeric", month: "short" },
  day: { weekday: "short", day: "numeric", month: "short" },
  longDay: { weekday: "long", day: "numeric", month: "long" },
  weekday: { weekday: "short" },
  monthName: { month: "long" },
  month: { month: "long", year: "numeric" },
  shortMonth: { month: "short", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

// Making a formatter costs far more than using one, most of all on a phone.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(date: CalendarDate, locale: string, style: DateStyle = "date"): string {
  const key = `${locale} ${style}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: "UTC" });
  formatters.set(key, formatter);
  return formatter.format(new Date(date));
}

export function formatMonth(month: CalendarMonth, locale: string): string {
  return formatDate(`${month}-01`, locale, "month");
}

export function formatPeriod({ start, end }: Period, locale: string): string {
  if (start === end) return formatDate(start, locale);
  const sameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${formatDate(start, locale, sameYear ? "dayAndMonth" : "date")} – ${formatDate(end, locale)}`;
}

/** As in `7 h 30 min`, in either language. `writeHours` may group thousands. */
export function formatDuration(minutes: number, writeHours: (hours: number) => string = String): string {
  if (minutes < 0) return `−${formatDuration(-minutes, writeHours)}`;
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (rest === 0) return `${writeHours(hours)} h`;
  return hours === 0 ? `${rest} min` : `${writeHours(hours)} h ${rest} min`;
}
