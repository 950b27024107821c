// Notices and audit entries are stored in every language, so their dates and amounts are too.
import type { CalendarDate, CalendarMonth, Period } from "@hr/rules/calendar/dates";
import { formatDate, formatMonth, formatPeriod } from "@hr/rules/calendar/format-dates";
import { DEFAULT_LOCALES, type Translated } from "@hr/rules/language";
import { formatMoney, type MinorUnits } from "@hr/rules/money/currency";

function inEachLanguage(format: (locale: string) => string): Translated {
  return { en: format(DEFAULT_LOCALES.en), it: format(DEFAULT_LOCALES.it) };
}

export function translatedDate(date: CalendarDate): Translated {
  return inEachLanguage((locale) => formatDate(date, locale));
}

export function translatedMonth(month: CalendarMonth): Translated {
  return inEachLanguage((locale) => formatMonth(month, locale));
}

export function translatedPeriod(period: Period): Translated {
  return inEachLanguage((locale) => formatPeriod(period, locale));
}

export function translatedAmount(amount: MinorUnits, currency: string): Translated {
  return inEachLanguage((locale) => formatMoney(amount, currency, locale));
}
