import { addDays } from "../calendar/dates.ts";
import { formatDate } from "../calendar/format-dates.ts";
import { parseDuration } from "../input/typed-duration.ts";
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

/** The minutes in a typed duration. A refusal gives its limit in hours, as they are typed. */
export function parseHoursUpTo(maxHours: number, text: string, field: string): number {
  const minutes = parseDuration(text, field);
  if (minutes < 0) throw new Refusal("NUMBER_TOO_SMALL", { field, values: { limit: 0 } });
  if (minutes > maxHours * 60) throw new Refusal("NUMBER_TOO_BIG", { field, values: { limit: maxHours } });
  return minutes;
}

/** Nothing is no work. */
export function parseHalfDay(text: string, field: string): number {
  return text.trim() === "" ? 0 : parseHoursUpTo(MAX_HALF_DAY_HOURS, text, field);
}
