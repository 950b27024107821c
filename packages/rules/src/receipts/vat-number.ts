import { sumOf } from "../sum.ts";
import { plainCapitals, withZerosCorrected, type Transcript } from "./transcript.ts";

const ITALIAN = /(?:[I1L]\.?VA|\bP\W{0,2}[I1L]\b|\bIT|\bVAT)\D{0,20}(\d{11})(?!\d)/g;
const GERMAN = /\bDE ?(\d{3}) ?(\d{3}) ?(\d{3})(?! ?\d)/g;

/** Luhn's check. */
function isItalian(digits: string): boolean {
  const weighed = digits.split("").map((digit, at) => Number(digit) * (at % 2 === 0 ? 1 : 2));
  return Number(digits) > 0 && sumOf(weighed, (value) => (value > 9 ? value - 9 : value)) % 10 === 0;
}

/** ISO 7064, MOD 11,10. */
function isGerman(digits: string): boolean {
  let product = 10;
  for (const digit of digits.slice(0, -1)) product = (2 * ((Number(digit) + product) % 10 || 10)) % 11;
  return (product + Number(digits.slice(-1))) % 10 === 1;
}

function numbersIn(text: string): string[] {
  const words = plainCapitals(withZerosCorrected(text));
  const digitsOf = (format: RegExp): string[] => Array.from(words.matchAll(format), (match) => match.slice(1).join(""));
  return [
    ...digitsOf(ITALIAN)
      .filter(isItalian)
      .map((digits) => `IT${digits}`),
    ...digitsOf(GERMAN)
      .filter(isGerman)
      .map((digits) => `DE${digits}`),
  ];
}

/** The seller's Italian or German VAT number. With two on the receipt, either could be the buyer's, so there is none. */
export function findVatNumber(transcripts: Transcript[]): string | null {
  const [only = null, second] = new Set(transcripts.flat().flatMap(({ text }) => numbersIn(text)));
  return second ? null : only;
}
