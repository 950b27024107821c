/** A whole number of a currency's smallest unit: cents, yen, fils. */
export type MinorUnits = number;

// From ISO 4217. `Intl` gives each engine's display digits instead, which differ from these.
const WITHOUT_DECIMALS = new Set("BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" "));
const WITH_THREE_DECIMALS = new Set("BHD IQD JOD KWD LYD OMR TND".split(" "));

export function decimalsOf(currency: string): number {
  if (WITHOUT_DECIMALS.has(currency)) return 0;
  return WITH_THREE_DECIMALS.has(currency) ? 3 : 2;
}

/** For showing and exporting only. Arithmetic stays in minor units. */
export function toMajorUnits(amount: MinorUnits, currency: string): number {
  return amount / 10 ** decimalsOf(currency);
}

const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(amount: MinorUnits, currency: string, locale: string): string {
  return formatWithDigits(amount, currency, locale, decimalsOf(currency));
}

/** Leaves out the decimals of a whole amount, as on the axis of a chart. */
export function formatRoundMoney(amount: MinorUnits, currency: string, locale: string): string {
  const isWhole = Number.isInteger(toMajorUnits(amount, currency));
  return formatWithDigits(amount, currency, locale, isWhole ? 0 : decimalsOf(currency));
}

function formatWithDigits(amount: MinorUnits, currency: string, locale: string, digits: number): string {
  const key = `${locale} ${currency} ${digits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: "currency",
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, formatter);
  return formatter.format(toMajorUnits(amount, currency));
}
