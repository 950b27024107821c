import type { Region } from "@hr/client/device/device.ts";
import { getCountry, getCurrencies, getLocales, getTimeZone } from "react-native-localize";

export const region: Region = {
  languageTag: getLocales()[0]?.languageTag ?? "en-GB",
  country: getCountry(),
  currency: getCurrencies()[0] ?? "EUR",
  timeZone: getTimeZone(),
};
