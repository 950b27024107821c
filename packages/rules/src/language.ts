export const LANGUAGES = ["en", "it"] as const;
export type Language = (typeof LANGUAGES)[number];

/** One piece of text in every language. */
export type Translated = Record<Language, string>;

/** How numbers and dates are written when nothing more is known than the language. */
export const DEFAULT_LOCALES: Record<Language, string> = { en: "en-GB", it: "it-IT" };
