import type { Region } from "@hr/client/device/device.ts";
import { getCountry, getCurrencies, getTimeZone } from "react-native-localize";

export const region: Region = {
  languageTag: new Intl.DateTimeFormat().resolvedOptions().locale,
  country: getCountry(),
  currency: getCurrencies()[0] ?? "EUR",
  timeZone: getTimeZone(),
};
