import { addDays } from "../calendar/dates.ts";
import { formatDate } from "../calendar/format-dates.ts";
import { Refusal } from "../refusals/refusal.ts";
import { MAX_HALF_DAY_HOURS } from "./inputs.ts";

const A_MONDAY = "2024-01-01";

/** Monday is 0. */
export function weekdayName(weekday: number, locale: string): string {
  const name = formatDate(addDays(A_MONDAY, weekday), locale, "weekday");
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** As in `3:30`. */
export function formatHours(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
}

/** Reads `4`, `3:30`, `3.5` or `3,5` as minutes. Nothing is no work. */
export function parseHalfDay(text: string, field: string): number {
  const match = /^(\d*)(?::([0-5]\d)|[.,](\d+))?$/.exec(text.trim());
  if (!match) throw new Refusal("HOURS_UNREADABLE", { field });
  const [, hours, minutes = "0", fraction = "0"] = match;
  const total = Math.round(Number(`0${hours}.${fraction}`) * 60) + Number(minutes);
  if (total > MAX_HALF_DAY_HOURS * 60) {
    throw new Refusal("NUMBER_TOO_BIG", { field, values: { limit: MAX_HALF_DAY_HOURS } });
  }
  return total;
}
