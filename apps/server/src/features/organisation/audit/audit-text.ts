import { formatDate } from "@hr/rules/calendar/format-dates";
import { dateField } from "@hr/rules/input/fields";
import { DEFAULT_LOCALES, type Language } from "@hr/rules/language";
import type { AuditValue } from "./audit.ts";

const YES = { en: "Yes", it: "Sì" };

export function auditText(value: AuditValue, language: Language): string | null {
  const locale = DEFAULT_LOCALES[language];
  if (value === null || value === "") return null;
  if (typeof value === "boolean") return value ? YES[language] : "No";
  if (typeof value === "number") return value.toLocaleString(locale, { maximumFractionDigits: 10, useGrouping: false });
  if (typeof value === "object") return value[language];
  return isDate(value) ? formatDate(value, locale) : value;
}

function isDate(text: string): boolean {
  return /^\d{4}-/.test(text) && dateField.safeParse(text).success;
}
