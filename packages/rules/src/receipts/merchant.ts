import { distance } from "fastest-levenshtein";
import { plainCapitals, type Transcript, type TranscriptLine } from "./transcript.ts";
import { countVotes, type Vote, type Winner } from "./votes.ts";

const MAX_HEADING_LINES = 10;
const LINES_WITHOUT_ADDRESS = 3;
const MAX_NAME_LENGTH = 60;
const CONFIDENCE = { least: 45, fair: 65, clear: 85 };

const LEGAL_FORM =
  /(^|[\s.)])(S\.? ?R\.? ?L\.?S?|S\.P\.A|S\.?N\.?C|S\.?A\.?S|G?MBH|AG|KG|OHG|E\.K|LTD|LIMITED|PLC|LLC|INC|(S\wN\W*)?[B8]HD|S[DO]N\W+\w{3}|SDN|S\/B)\b/i;
const ADDRESS =
  /\d{5},? ?[A-Z]{3}|\b(VIA|VIALE|PIAZZA|P\.ZZA|CORSO|STREET|ROAD|AVENUE|JALAN|JLN|LOT|NO|TEL)\b.*\d|\d.*\b(STREET|ROAD|AVENUE|JALAN|FLOOR)\b|^\W*\d+, |(STRA\w{1,2}E|STR\.|WEG|PLATZ|RING|ALLEE) ?\d/;
const NOT_A_NAME =
  /INVOICE|RECEIPT|WELCOME|THANK|\bCOPY\b|DOCUMENTO|SCONTRINO|RICEVUTA|FATTURA|BENVENUT|GRAZIE|RECHNUNG|QUITTUNG|BELEG|KASSENBON|WILLKOMMEN|\bDANK/;

/** What else heads an Italian receipt: the proprietor, the street and the columns' titles. */
const NOT_THE_SHOP = [
  /^(DI (D[AEI]\w* |L[AO] )?\S+ \S+$|DI .*&|GESTIONE|GESTORE|TITOLARE|INH\b|INHABER)/,
  /^(VIA|VIALE|V\.LE|CORSO|C\.SO|PIAZZA|PIAZZALE|P\.Z?ZA|P\.LE|LARGO|VICOLO|STRADA|LOC|LOCALITA|FRAZ)\b/,
  /DESCRIZIONE|PREZZO|PRESTAZIONE|\bIVA\b/,
];

const TOWN_AND_PROVINCE = /\([A-Z]{2}\)\W*$/;

/** A line that starts so is the name over the door, which people know better than the company behind it. */
const TRADE =
  /^(ANTIC[AO] |GRAND? )?(BAR|CAFFE|CAFFETTERIA|RISTORANTE|TRATTORIA|H?OSTERIA|PIZZERIA|PASTICCERIA|GELATERIA|PANIFICIO|ENOTECA|LOCANDA|ALBERGO|HOTEL|FARMACIA|TABACCHERIA|CARTOLERIA|FERRAMENTA)\b\W*/;

/** As in `LA BREZZA di Rossi Mario` and `LA BREZZA DI ROSSI M. & C.`. */
const PROPRIETOR = /(?<=[A-Z]{2}) di \S+ \S.*| (di|DI) .*& ?C\b.*/;

/** The line without its proprietor, its legal form, what follows that, and the specks at its ends. */
function nameIn(text: string): string {
  const legalForm = text.search(LEGAL_FORM);
  return text
    .slice(0, legalForm < 0 ? undefined : legalForm + 1)
    .replace(/\(?\d{5}.*/, "")
    .replace(PROPRIETOR, "")
    .replace(/^([a-z]\s+|[^A-Za-zÀ-ÿ0-9])+|(\s[a-z]|[^A-Za-zÀ-ÿ0-9.)]|\s[.)])+$/g, "");
}

function keyOf(name: string): string {
  return plainCapitals(nameIn(name)).replace(/\W/g, "");
}

function isNotTheShop(text: string): boolean {
  return TOWN_AND_PROVINCE.test(text) || NOT_THE_SHOP.some((pattern) => pattern.test(plainCapitals(nameIn(text))));
}

function isName({ text, confidence }: TranscriptLine): boolean {
  const name = plainCapitals(nameIn(text));
  const isWords = /^[A-Z0-9 &'’.,()+-]+$/.test(name) && /[A-Z]{4}|[A-Z]{3} [A-Z]{3}|([A-Z]\.){3}/.test(name);
  const isSomethingElse = NOT_A_NAME.test(name) || isNotTheShop(text);
  return confidence >= CONFIDENCE.least && isWords && name.length <= MAX_NAME_LENGTH && !isSomethingElse;
}

/** A trade with a name after it. "Bar Pizzeria" alone only describes the place. */
function isShopSign(line: TranscriptLine): boolean {
  const words = plainCapitals(nameIn(line.text));
  const hasOwnWord = words.split(/\W+/).some((word) => word !== "" && !TRADE.test(word));
  return TRADE.test(words) && hasOwnWord && isName(line);
}

function endsHeading({ text }: TranscriptLine): boolean {
  return !LEGAL_FORM.test(text) && (ADDRESS.test(plainCapitals(text)) || /\d[.,]\d\d/.test(text));
}

/** The lines above the address or the first price. */
export function headingOf(transcript: Transcript): Transcript {
  const top = transcript.slice(0, MAX_HEADING_LINES);
  const end = top.findIndex(endsHeading);
  return top.slice(0, end < 0 ? LINES_WITHOUT_ADDRESS : end);
}

function companyIn(lines: Transcript): TranscriptLine | undefined {
  const at = lines.findIndex(({ text }) => LEGAL_FORM.test(text) && !isNotTheShop(text));
  const line = lines[at];
  // A long name leaves its legal form for the next line.
  return line && [line, { ...line, text: `${lines[at - 1]?.text ?? ""} ${line.text}` }].find(isName);
}

/** The shop's sign or the company above the address, or else the first name there, or else a company just below. */
function nameLine(transcript: Transcript): TranscriptLine | undefined {
  const heading = headingOf(transcript);
  return (
    heading.find(isShopSign) ??
    companyIn(heading) ??
    heading.find((line) => line.confidence >= CONFIDENCE.fair && isName(line)) ??
    companyIn(transcript.slice(0, MAX_HEADING_LINES))
  );
}

/** A later try may have left out the top of the receipt. One that has it agrees with the first on some line there. */
function triesWithHeading([first = [], ...later]: Transcript[]): Transcript[] {
  const top = first.slice(0, headingOf(first).length + 1).map(({ text }) => text);
  const isAtTop = ({ text }: TranscriptLine): boolean => top.some((line) => distance(line, text) < line.length / 3);
  return [first, ...later.filter((transcript) => transcript.some(isAtTop))];
}

function voteFor({ text, confidence }: TranscriptLine): Vote<string> {
  return { value: nameIn(text), weight: Object.values(CONFIDENCE).filter((level) => confidence >= level).length };
}

/** Each try votes by how clearly it read the name. Near spellings count for the one with the most votes. */
export function findMerchant(transcripts: Transcript[]): Winner<string> | null {
  const lines = triesWithHeading(transcripts).flatMap((transcript) => nameLine(transcript) ?? []);
  const companies = lines.filter(({ text }) => LEGAL_FORM.test(text));
  const surest = [lines.filter(isShopSign), companies].find(({ length }) => length > 0) ?? lines;
  const votes = surest.sort((a, b) => b.confidence - a.confidence).map(voteFor);
  const best = countVotes(votes)?.value ?? "";
  return countVotes(votes.map((vote) => (isSameMerchant(best, vote.value) ? { ...vote, value: best } : vote)));
}

/** Case, accents, spaces, punctuation and the legal form make no difference, nor does one misread letter in eight. */
export function isSameMerchant(one: string, other: string): boolean {
  return distance(keyOf(one), keyOf(other)) <= keyOf(one).length / 8;
}
