import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { formatMonth } from "@hr/rules/calendar/format-dates";
import { DEFAULT_LOCALES, type Translated } from "@hr/rules/language";

export function monthName(month: CalendarMonth): Translated {
  return { en: formatMonth(month, DEFAULT_LOCALES.en), it: formatMonth(month, DEFAULT_LOCALES.it) };
}
