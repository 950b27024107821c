import type { Region } from "@hr/client/device/device.ts";
import { getCalendars, getLocales } from "expo-localization";

const [locale] = getLocales();
const [calendar] = getCalendars();

export const region: Region = {
  languageTag: locale.languageTag,
  country: locale.regionCode ?? "IT",
  currency: locale.currencyCode ?? "EUR",
  timeZone: calendar.timeZone ?? "Europe/Rome",
};
