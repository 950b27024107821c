import { DEFAULT_LOCALES, type Language } from "@hr/rules/language";
import { createContext, useContext } from "react";

export interface Locale {
  language: Language;
  /** How numbers and dates are written, as in `en-US`. */
  tag: string;
}

/** The member's language wins. The device's way of writing dates holds if it is of that language. */
export function chooseLocale(deviceTag: string, memberLanguage?: Language): Locale {
  const language = memberLanguage ?? (deviceTag.startsWith("it") ? "it" : "en");
  return { language, tag: deviceTag.startsWith(language) ? deviceTag : DEFAULT_LOCALES[language] };
}

export const LocaleContext = createContext<Locale>({ language: "en", tag: DEFAULT_LOCALES.en });

export function useLocale(): Locale {
  return useContext(LocaleContext);
}
