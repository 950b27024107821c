import { Refusal } from "../refusals/refusal.ts";
import { sumOf } from "../sum.ts";

const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Where two people would get the same code, digits are replaced by the letters from L to V, without O. */
const SHAPE = /[A-Z]{6}[\dLMNP-V]{2}[ABCDEHLMPRST][\dLMNP-V]{2}[A-Z][\dLMNP-V]{3}[A-Z]/;
const WHOLE_TEXT = new RegExp(`^${SHAPE.source}$`);
const AT_ANY_PLACE = new RegExp(`(?=(${SHAPE.source}))`, "g");

/** What a character counts for in the first, third, fifth place and so on. */
const ODD_PLACE_VALUES = [1, 0, 5, 7, 9, 13, 15, 17, 19, 21, 2, 4, 18, 20, 11, 3, 6, 8, 12, 14, 16, 10, 22, 25, 24, 23];

/** Reads an Italian tax code, whatever its letter case and spaces. */
export function parseCodiceFiscale(text: string): string {
  const code = text.replace(/\s/g, "").toUpperCase();
  if (!WHOLE_TEXT.test(code) || !hasRightCheckLetter(code)) {
    throw new Refusal("INVALID_CODICE_FISCALE", { field: "codiceFiscale" });
  }
  return code;
}

/** The different valid codes in a text. A form may print one in groups, a letter to a box, or joined to its label. */
export function findCodiciFiscali(text: string): string[] {
  const capitals = text.toUpperCase();
  const shaped = Array.from(capitals.replace(/\s/g, "").matchAll(AT_ANY_PLACE), ([, code = ""]) => code);
  // Ordinary words, run together, can have the shape of a code whose digits have all become letters.
  const likely = shaped.filter((code) => capitals.includes(code) || code.replace(/\D/g, "").length >= 4);
  return [...new Set(likely.filter(hasRightCheckLetter))];
}

function hasRightCheckLetter(code: string): boolean {
  return code.slice(-1) === checkLetterOf(code.slice(0, -1));
}

export function checkLetterOf(body: string): string {
  const values = body.split("").map((character, index) => {
    const value = /\d/.test(character) ? Number(character) : ALPHABET.indexOf(character);
    return index % 2 === 0 ? ODD_PLACE_VALUES[value] : value;
  });
  return ALPHABET.charAt(sumOf(values, (value = 0) => value) % ALPHABET.length);
}
