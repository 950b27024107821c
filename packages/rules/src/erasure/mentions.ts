import { foldText } from "../search.ts";

/** What a text may call someone by. */
export interface Identity {
  names: string[];
  /** E-mail addresses, tax codes and IBANs. */
  codes: string[];
}

const WORD = /[\p{Letter}\p{Mark}\p{Number}]+/gu;

/** An IBAN may be written in groups of this many characters. */
const CLUE_LENGTH = 4;

function wordsOf(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** The same whatever the capitals, accents, spaces and punctuation. */
function keyOf(words: string[]): string {
  return foldText(words.join(""));
}

/** A name is also known with its surname first, wherever that begins. */
function keysOf({ names, codes }: Identity): Set<string> {
  const orders = names
    .map(wordsOf)
    .flatMap((words) => words.map((_, start) => [...words.slice(start), ...words.slice(0, start)]));
  return new Set([...orders, ...codes.map(wordsOf)].map(keyOf).filter(Boolean));
}

/** A text that mentions the person holds at least one of these, so a database can find such texts quickly. */
export function cluesTo({ names, codes }: Identity): string[] {
  const longestWords = names.flatMap((name) =>
    wordsOf(name)
      .sort((one, other) => other.length - one.length)
      .slice(0, 1),
  );
  return [...new Set([...longestWords, ...codes.map((code) => code.slice(0, CLUE_LENGTH))])].filter(Boolean);
}

export function sharesAName(person: Identity, others: Identity): boolean {
  const taken = keysOf({ ...others, codes: [] });
  return person.names.some((name) => taken.has(keyOf(wordsOf(name))));
}

/**
 * Gives the function that replaces each mention of a person in a text. What may as well mean one of the others stays.
 * A name of one word could be any word, such as May, so it counts only where it is the whole text.
 */
export function mentionReplacer(person: Identity, others: Identity, replacement: string): (text: string) => string {
  const asWholeText = keysOf(person);
  const withinText = keysOf({ ...person, names: person.names.filter((name) => wordsOf(name).length > 1) });
  const ofOthers = keysOf(others);
  const longestKey = [...withinText, ...ofOthers].reduce((longest, key) => Math.max(longest, key.length), 0);

  /** The longest run of words from this one on that names anybody. */
  function mentionAt(words: string[], start: number): { end: number; isOfPerson: boolean } {
    let mention = { end: start + 1, isOfPerson: false };
    let key = "";
    for (let end = start + 1; end <= words.length && key.length < longestKey; end++) {
      key += words[end - 1];
      if (withinText.has(key) || ofOthers.has(key)) mention = { end, isOfPerson: !ofOthers.has(key) };
    }
    return mention;
  }

  return (text) => {
    const words = wordsOf(text);
    if (asWholeText.has(keyOf(words)) && !ofOthers.has(keyOf(words))) return replacement;

    const folded = words.map(foldText);
    // One more than there are words: what stands before the first, and then what follows each.
    const [lead = "", ...gaps] = text.split(WORD);
    let result = lead;
    for (let start = 0; start < words.length;) {
      const { end, isOfPerson } = mentionAt(folded, start);
      const written = words.slice(start, end).map((word, index) => word + (gaps[start + index] ?? ""));
      result += isOfPerson ? replacement + (gaps[end - 1] ?? "") : written.join("");
      start = end;
    }
    return result;
  };
}
