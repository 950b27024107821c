import type { Translated } from "../language.ts";
import { foldWord } from "./cells.ts";

export const MAX_IMPORT_ROWS = 50_000;

export interface ImportColumn<Key extends string = string> {
  key: Key;
  heading: Translated;
  /** Other headings that mean this column, the likeliest first. */
  aliases?: readonly string[];
  /** The file must have the column, and every row must fill it in. */
  required?: boolean;
  /** The keys of columns, any of which will do in place of this required one. */
  alternatives?: readonly NoInfer<Key>[];
  /** Only other programs' lists have it, so the template leaves it out. */
  unlisted?: boolean;
  /** Such columns show how the file writes its dates and numbers. */
  kind?: "date" | "number" | "hours";
  /** What to write in it, where the heading does not say. */
  hint?: Translated;
}

/** The columns of one kind of import. The screen and the server both read it. */
export interface ImportLayout<Key extends string = string> {
  /** The template's file name, without its extension. */
  name: Translated;
  columns: readonly ImportColumn<Key>[];
}

export function defineLayout<const Key extends string>(layout: ImportLayout<Key>): ImportLayout<Key> {
  return layout;
}

/** Where the column stands among a file's headings. Of two with the same heading, the first counts. */
export function findColumn({ heading, aliases = [] }: ImportColumn, headings: string[]): number | null {
  const spellings = headings.map(spellingsOf);
  // A column may rank its own headings among its aliases.
  const names = [...[heading.en, heading.it].filter((own) => !aliases.includes(own)), ...aliases].map(foldWord);
  const positions = names.map((name) => spellings.findIndex((ofHeading) => ofHeading.includes(name)));
  return positions.find((position) => position >= 0) ?? null;
}

/** Directories add to a heading: `First Name [Required]`, `User name [userPrincipalName] Required`, `Employee #`. */
function spellingsOf(heading: string): string[] {
  const plain = heading.replace(/\((required|optional|obbligatori[oa]|facoltativ[oa])\)/i, "").replace(/#$/, "number");
  return [plain, ...plain.split(/[[\]]/, 2)].map(foldWord);
}

/** The required columns that are not there, and whose alternatives are not there either. */
export function missingColumns<Key extends string>(
  columns: readonly ImportColumn<Key>[],
  isThere: (key: Key) => boolean,
): ImportColumn<Key>[] {
  return columns.filter(({ key, required, alternatives = [] }) => required && ![key, ...alternatives].some(isThere));
}
