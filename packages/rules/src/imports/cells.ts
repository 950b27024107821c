import type { Translated } from "../language.ts";
import { Refusal } from "../refusals/refusal.ts";
import { foldText } from "../search.ts";

/** Only a workbook has number cells. Its dates, times and durations arrive as `2027-03-01` and `8:30:00`. */
export type Cell = string | number;

/** A value, and the words that stand for it in a file. */
export interface CellChoice<Value> {
  value: Value;
  name: Translated;
  aliases?: readonly string[];
}

export const YES_OR_NO: CellChoice<boolean>[] = [
  { value: true, name: { en: "Yes", it: "Sì" }, aliases: ["y", "s", "true", "vero", "1", "x"] },
  { value: false, name: { en: "No", it: "No" }, aliases: ["n", "false", "falso", "0"] },
];

// CSV files put an apostrophe before such text, so that a spreadsheet does not run it.
const FORMULA_GUARD = /^'(?=[=+\-@])/;

const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-¿\u2000-\u206F]/g;
const PLACEHOLDER = /^([-–—]+|#?n\/[ad]|n\.[ad]\.?|null|\((none|blank|vuoto)\))$/i;

export function textOf(cell: Cell | undefined): string {
  return String(cell ?? "")
    .normalize("NFC")
    .replaceAll("\u00A0", " ")
    .trim()
    .replace(FORMULA_GUARD, "");
}

/** The text, or none where a program has written a dash, `N/A` or the like for an empty cell. */
export function contentOf(cell: Cell | undefined): string {
  return textOf(cell).replace(PLACEHOLDER, "");
}

/** Makes the spellings of a heading or keyword equal: letter case, accents, spaces and punctuation are dropped. */
export function foldWord(text: string): string {
  return foldText(text).replace(SPACES_AND_PUNCTUATION, "");
}

/** Makes the spellings of a name equal: only letter case and repeated spaces are dropped. */
export function foldName(name: string): string {
  return name.toUpperCase().toLowerCase().replace(/\s+/g, " ");
}

export function parseChoiceCell<Value>(cell: Cell, choices: readonly CellChoice<Value>[], field: string): Value {
  const word = foldWord(textOf(cell));
  const choice = choices.find(({ name, aliases = [] }) => [name.en, name.it, ...aliases].map(foldWord).includes(word));
  if (choice) return choice.value;
  const values = {
    en: choices.map(({ name }) => name.en).join(", "),
    it: choices.map(({ name }) => name.it).join(", "),
  };
  throw new Refusal("NOT_A_CHOICE", { field, values });
}
