import type { Language, Translated } from "@hr/rules/language";

export type InLanguage<Item> = Omit<Item, "what"> & { what: string };

/** A change or a gap in its reader's language. */
export function inLanguage<Item extends { what: Translated }>(item: Item, language: Language): InLanguage<Item> {
  return { ...item, what: item.what[language] };
}
