import { Refusal } from "../refusals/refusal.ts";
import { sumOf } from "../sum.ts";

const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Where two people would get the same code, digits are replaced by the letters from L to V, without O. */
const SHAPE = /^[A-Z]{6}[\dLMNP-V]{2}[ABCDEHLMPRST][\dLMNP-V]{2}[A-Z][\dLMNP-V]{3}[A-Z]$/;

/** What a character counts for in the first, third, fifth place and so on. */
const ODD_PLACE_VALUES = [1, 0, 5, 7, 9, 13, 15, 17, 19, 21, 2, 4, 18, 20, 11, 3, 6, 8, 12, 14, 16, 10, 22, 25, 24, 23];

/** Reads an Italian tax code, whatever its letter case and spaces. */
export function parseCodiceFiscale(text: string): string {
  const code = text.replace(/\s/g, "").toUpperCase();
  if (!SHAPE.test(code) || code.slice(-1) !== checkLetterOf(code.slice(0, -1))) {
    throw new Refusal("INVALID_CODICE_FISCALE", { field: "codiceFiscale" });
  }
  return code;
}

function checkLetterOf(body: string): string {
  const values = body.split("").map((character, index) => {
    const value = /\d/.test(character) ? Number(character) : ALPHABET.indexOf(character);
    return index % 2 === 0 ? ODD_PLACE_VALUES[value] : value;
  });
  return ALPHABET.charAt(sumOf(values, (value = 0) => value) % ALPHABET.length);
}
