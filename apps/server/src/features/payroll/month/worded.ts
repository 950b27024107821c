import type { Language, Translated } from "@hr/rules/language";

export type Worded<Item> = Omit<Item, "what"> & { what: string };

/** A change or a gap in its reader's language. */
export function worded<Item extends { what: Translated }>(item: Item, language: Language): Worded<Item> {
  return { ...item, what: item.what[language] };
}
