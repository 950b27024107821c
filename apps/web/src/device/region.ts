import type { Region } from "@hr/client/device/device.ts";
import { getCountry, getCurrencies } from "react-native-localize";

const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();

export const region: Region = {
  languageTag: locale,
  country: getCountry(),
  currency: getCurrencies()[0] ?? "EUR",
  timeZone,
};
