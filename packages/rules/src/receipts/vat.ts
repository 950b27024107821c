import { sumOf } from "../sum.ts";
import { isSum, isTaxOn, MAX_TAX_RATE } from "./arithmetic.ts";
import { amountsOf, moneyLinesOf, type MoneyLine } from "./money-lines.ts";
import { plainCapitals, type Transcript, type TranscriptLine } from "./transcript.ts";

const NAMES_VAT = /\b(VAT|IVA|TVA|BTW|M[WU]ST|UST|MEHRWERT|UMSATZSTEUER)/;
/** A sales tax, a city tax or a stamp duty. */
const OTHER_TAX = /\b(TAX|SOGGIORNO|BOLLO|KURTAXE)/;
const ALL_VAT = /\bDI CUI IVA\b/;
const CLEARLY_READ = 85;

/** Rows of net and tax, which together come to the total. */
function fromTable(lines: MoneyLine[], total: number): number[] {
  const rows = lines.flatMap(({ amounts }) =>
    amounts
      .flatMap((net) => amounts.filter((tax) => isTaxOn(net, tax)).map((tax) => ({ tax, gross: net + tax })))
      .sort((a, b) => a.gross - b.gross)
      .slice(0, 1),
  );
  return rows
    .map((_, at) => rows.slice(0, at + 1))
    .filter((table) => sumOf(table, ({ gross }) => gross) === total)
    .map((table) => sumOf(table, ({ tax }) => tax));
}

/** One line of tax, or all together, if a printed net amount or rate leads from it to the total. */
function fromTaxLines(lines: MoneyLine[], total: number): number[] {
  const taxes = [...new Set(amountsOf(lines, "tax"))];
  const rates = lines.flatMap(({ percentages }) => percentages);
  const isBorneOut = (tax: number): boolean =>
    amountsOf(lines, "subtotal").includes(total - tax) ||
    rates.some((rate) => Math.abs((total * rate) / (100 + rate) - tax) < 1);
  return [sumOf(taxes, (tax) => tax), ...taxes].filter(isBorneOut);
}

/** An Italian till prints the VAT of all its rates as one figure, which nothing else bears out. */
function fromItalianTill(transcript: Transcript, decimals: number): number[] {
  const lines = transcript.filter(
    ({ text, confidence }) => confidence >= CLEARLY_READ && ALL_VAT.test(plainCapitals(text)),
  );
  return lines.length === 1 ? amountsOf(moneyLinesOf(lines, decimals), "tax") : [];
}

function namesVat({ text }: TranscriptLine): boolean {
  return NAMES_VAT.test(plainCapitals(text));
}

function candidatesIn(transcript: Transcript, total: number, decimals: number): number[] {
  if (!transcript.some(namesVat)) return [];
  const otherTaxes = transcript.filter((line) => OTHER_TAX.test(plainCapitals(line.text)) && !namesVat(line));
  const gross = total - sumOf(moneyLinesOf(otherTaxes, decimals), ({ amount }) => amount);

  const lines = moneyLinesOf(
    transcript.filter((line) => !otherTaxes.includes(line)),
    decimals,
  );
  const belowItems = lines.slice(Math.max(0, lines.findIndex(isSum)));
  return [...fromTable(belowItems, gross), ...fromTaxLines(lines, gross), ...fromItalianTill(transcript, decimals)];
}

/** The VAT within the total, in minor units. Null unless all ways to find it agree. */
export function findVat(transcripts: Transcript[], total: number, decimals: number): number | null {
  const found = transcripts.flatMap((transcript) => candidatesIn(transcript, total, decimals));
  const highest = Math.ceil((total * MAX_TAX_RATE) / (100 + MAX_TAX_RATE));
  const [only = null, second] = new Set(found.filter((vat) => vat > 0 && vat <= highest));
  return second ? null : only;
}
