import { groupBy } from "../group-by.ts";
import { foldText } from "../search.ts";
import { foldName } from "./cells.ts";

/** Gives every record that a cell may mean. One that is spelled just like the cell rules out the others. */
export type Finder<Item> = (cell: string) => Item[];

/** Makes `FORLI'` equal to `Forlì`, and `SRL` to `S.r.l.`. Numbers stay whole, so `1.1` is not `11`. */
export function nameKey(name: string): string {
  const lettersAndNumbers = foldText(name).match(/\d+|[^\s.,"“”()/_–-]/g);
  return lettersAndNumbers?.join(" ") ?? name;
}

/** Excel drops the leading zeros of a code that it takes for a number. */
export function codeKey(code: string): string {
  return foldName(code).replace(/^0+(\d+)$/, "$1");
}

export function finder<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string | null,
  keyOf: (text: string) => string = nameKey,
): Finder<Item> {
  const byKey = groupBy(items.filter(textOf), (item) => keyOf(textOf(item) ?? ""));
  return (cell) => {
    const alike = byKey.get(keyOf(cell)) ?? [];
    const exact = alike.filter((item) => foldName(textOf(item) ?? "") === foldName(cell));
    return exact.length > 0 ? exact : alike;
  };
}

export function theOnly<Item>([first, second]: readonly Item[]): Item | undefined {
  return second ? undefined : first;
}

/** The name to store when a list spells a known one in its own way. Capitals and lost accents are no correction. */
export function betterSpelling(stored: string, listed: string, keyOf: (name: string) => string = foldText): string {
  return keyOf(listed) === keyOf(stored) && marksIn(listed) <= marksIn(stored) ? stored : listed;
}

/** An accent is worth more than the apostrophe that stands for it in `NICCOLO'`. */
function marksIn(name: string): number {
  const count = (marks: RegExp): number => name.normalize("NFD").match(marks)?.length ?? 0;
  return 2 * count(/[\u0300-\u036f]/g) + count(/['’]/g);
}
