import { formatDate, formatMonth } from "@hr/rules/calendar/format-dates";
import { LANGUAGES, type Translated } from "@hr/rules/language";
import { formatMoney } from "@hr/rules/money/currency";
import { createInstance } from "i18next";
import { useCallback } from "react";
import { useLocale } from "./locale.ts";

const i18n = createInstance();
void i18n.init({
  resources: {},
  lng: "en",
  initAsync: false,
  keySeparator: false,
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add("date", (value, _language, { tag }) => formatDate(value, tag));
i18n.services.formatter?.add("month", (value, _language, { tag }) => formatMonth(value, tag));
i18n.services.formatter?.add("money", (value, _language, { tag, currency }) => formatMoney(value, currency, tag));

type WithoutPlural<Key> = Key extends `${infer Base}_${"one" | "other"}` ? Base : Key;

export type Translate<Key extends string> = (
  key: WithoutPlural<Key>,
  values?: Record<string, string | number>,
) => string;

/**
 * Declares texts in both languages, and gives the hook that reads them. A text names its values as `{{name}}`,
 * `{{n, number}}`, `{{day, date}}`, `{{month, month}}`, or `{{amount, money}}` beside a `currency`.
 * Keys that end in `_one` and `_other` are chosen by `count`.
 */
export function defineText<Key extends string>(
  namespace: string,
  texts: Record<Key, Translated>,
): () => Translate<Key> {
  for (const language of LANGUAGES) {
    const entries = Object.entries<Translated>(texts).map(([key, text]) => [key, text[language]]);
    i18n.addResourceBundle(language, namespace, Object.fromEntries(entries));
  }
  return function useText() {
    const { language, tag } = useLocale();
    return useCallback(
      (key: string, values = {}) => {
        const count = typeof values.count === "number" ? values.count : undefined;
        return i18n.t(key, { ns: namespace, lng: language, count, replace: { ...values, tag } });
      },
      [language, tag],
    );
  };
}
