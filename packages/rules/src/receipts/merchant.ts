import { distance } from "fastest-levenshtein";
import { plainCapitals, type Transcript, type TranscriptLine } from "./transcript.ts";

const HEADING_LINES = 8;
const MAX_NAME_LENGTH = 60;
const LEAST_CONFIDENCE = 65;

const LEGAL_FORM =
  /\s(S\.? ?R\.? ?L\.?S?|S\.P\.A|S\.?N\.?C|S\.?A\.?S|GMBH|AG|KG|OHG|LTD|LIMITED|PLC|LLC|INC|(S\wN\W+)?BHD|S\/B)\b\.?/i;
const ADDRESS = /\d{4}|\b(VIA|VIALE|PIAZZA|CORSO|STREET|ROAD|AVENUE|JALAN|LOT|NO|TEL)\b|(STRASSE|STR\.|WEG|PLATZ) ?\d/;
const NOT_A_NAME =
  /INVOICE|RECEIPT|WELCOME|THANK|DOCUMENTO|SCONTRINO|RICEVUTA|FATTURA|BENVENUT|RECHNUNG|QUITTUNG|BELEG|WILLKOMMEN/;

/** The line without its legal form, what follows that, and the specks at its ends. */
function nameIn(text: string): string {
  const [name = ""] = text.split(LEGAL_FORM);
  return name.replace(/^[^A-Za-zÀ-ÿ0-9]+|[^A-Za-zÀ-ÿ0-9.)]+$/g, "");
}

function isName({ text, confidence }: TranscriptLine): boolean {
  const name = plainCapitals(nameIn(text));
  const isWords = /^[A-Z0-9 &'’.,()+-]+$/.test(name) && /[A-Z]{3}/.test(name);
  return confidence >= LEAST_CONFIDENCE && isWords && name.length <= MAX_NAME_LENGTH && !NOT_A_NAME.test(name);
}

function companyLine(transcript: Transcript): TranscriptLine | undefined {
  return transcript.slice(0, HEADING_LINES).find((line) => LEGAL_FORM.test(line.text) && isName(line));
}

function lineAboveAddress(transcript: Transcript): TranscriptLine | undefined {
  const heading = transcript.slice(0, HEADING_LINES);
  const end = heading.findIndex(({ text }) => ADDRESS.test(plainCapitals(text)) || /\d[.,]\d\d/.test(text));
  return heading.slice(0, end < 0 ? 1 : end).find(isName);
}

/** The company that the heading names, or else the name above the address. Of several tries, the clearest. */
export function findMerchant(transcripts: Transcript[]): string | null {
  const clearest = (find: (transcript: Transcript) => TranscriptLine | undefined): TranscriptLine | undefined =>
    transcripts.flatMap((transcript) => find(transcript) ?? []).sort((a, b) => b.confidence - a.confidence)[0];
  const line = clearest(companyLine) ?? clearest(lineAboveAddress);
  return line ? nameIn(line.text) : null;
}

/** Case, accents, spaces, punctuation and the legal form make no difference, nor does one misread letter in eight. */
export function isSameMerchant(one: string, other: string): boolean {
  const keyOf = (name: string): string => plainCapitals(nameIn(name)).replace(/\W/g, "");
  return distance(keyOf(one), keyOf(other)) <= keyOf(one).length / 8;
}
