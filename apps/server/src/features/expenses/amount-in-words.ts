import { DEFAULT_LOCALES, type Translated } from "@hr/rules/language";
import { formatMoney, type MinorUnits } from "@hr/rules/money/currency";

/** An amount as the audit log shows it. */
export function amountInWords(amount: MinorUnits | null, currency: string): Translated | null {
  if (amount === null) return null;
  return {
    en: formatMoney(amount, currency, DEFAULT_LOCALES.en),
    it: formatMoney(amount, currency, DEFAULT_LOCALES.it),
  };
}
