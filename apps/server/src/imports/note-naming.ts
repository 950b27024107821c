import type { Translated } from "@hr/rules/language";

const NAMES_SHOWN = 20;

/** A note for a preview that lists these names, or no note if there are none. */
export function noteNaming(lead: Translated, names: string[]): Translated[] {
  if (names.length === 0) return [];
  const list = names.slice(0, NAMES_SHOWN).join(", ") + (names.length > NAMES_SHOWN ? "…" : "");
  return [{ en: `${lead.en}: ${list}`, it: `${lead.it}: ${list}` }];
}
