import type { Language } from "@hr/rules/language";
import { Refusal } from "@hr/rules/refusals/refusal";
import { getAllCountries, getTimezone } from "countries-and-timezones";

interface Regions {
  countries: { code: string; name: string; timeZones: string[] }[];
  currencies: { code: string; name: string }[];
}

const COUNTRIES = Object.values(getAllCountries({ deprecated: false }));
const CURRENCIES = Intl.supportedValuesOf("currency");

/** Names come from the server, since a phone's JavaScript engine has none. */
export function listRegions(language: Language): Regions {
  const countryNames = new Intl.DisplayNames(language, { type: "region" });
  const currencyNames = new Intl.DisplayNames(language, { type: "currency" });
  const byName = (a: { name: string }, b: { name: string }): number => a.name.localeCompare(b.name, language);
  return {
    countries: COUNTRIES.map(({ id, timezones }) => ({
      code: id,
      name: countryNames.of(id) ?? id,
      timeZones: timezones,
    })).toSorted(byName),
    currencies: CURRENCIES.map((code) => ({ code, name: currencyNames.of(code) ?? code })).toSorted(byName),
  };
}

export function checkCountry(country: string, field: string): void {
  if (!COUNTRIES.some(({ id }) => id === country)) throw new Refusal("INVALID_VALUE", { field });
}

export function checkPlace({ country, timeZone }: { country: string; timeZone: string }): void {
  checkCountry(country, "country");
  if (!getTimezone(timeZone)) throw new Refusal("INVALID_VALUE", { field: "timeZone" });
}

export function isCurrency(code: string): boolean {
  return CURRENCIES.includes(code);
}

export function checkCurrency(currency: string): void {
  if (!isCurrency(currency)) throw new Refusal("INVALID_VALUE", { field: "currency" });
}
