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
  /** Such columns show how the file writes its dates and numbers. */
  kind?: "date" | "number";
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
  const folded = headings.map(foldWord);
  const positions = [heading.en, heading.it, ...aliases].map((name) => folded.indexOf(foldWord(name)));
  return positions.find((position) => position >= 0) ?? null;
}
