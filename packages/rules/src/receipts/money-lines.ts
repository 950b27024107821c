import { roleOf, withLabelsCorrected, type Role } from "./roles.ts";
import { plainCapitals, withZerosCorrected, type Transcript } from "./transcript.ts";

export interface MoneyLine {
  role: Role;
  /** The last on the line, in minor units and without its sign. */
  amount: number;
  /** Empty where the amount to pay is named but could not be made out. */
  amounts: number[];
  isNegative: boolean;
  percentages: number[];
}

// The mark is the smallest thing on the paper, and often comes out as another or as none.
const AMOUNT_WITH_LOST_MARK = /(?<![\d.,]|\d[ :-]{1,2})\d{1,4}[ :_.,-]{1,3}\d\d(?=\W*$)/g;
const AMOUNT_WITHOUT_MARK = /(?<=\D )\d{3,5}(?=\W*$)/g;
const DOT_LEADER = /\.{3,}/g;
const PERCENTAGE = /(?<![\d.,])\d\d?([.,]\d{1,3})?(?= ?%)/g;
const TAX_TABLE = /SUMMARY|ANALYSIS|BREAKDOWN|RIEPILOGO/;
const TAX_TABLE_ROWS = 5;

/** Decimals after either mark, maybe grouped in thousands. Not a percentage, nor a part of a date or time. */
function amountPattern(decimals: number): RegExp {
  const whole = String.raw`(?<![\d.,])(\d{1,3}([.,']\d{3}){1,2}|\d{1,7})`;
  if (decimals === 0) return new RegExp(String.raw`(?<!\d[/:-])${whole}(?!\d|[.,/:-]\d| ?%)`, "g");
  return new RegExp(String.raw`(${whole} ?[.,] ?|(?<= )\.)\d{${decimals}}(?!\d|[.,] ?\d| ?%)`, "g");
}

function figuresIn(words: string, decimals: number): string[] {
  const whole = words.match(amountPattern(decimals));
  const role = roleOf(words);
  if (whole || decimals !== 2 || role === "other") return whole ?? [];
  // A bare number may be a whole amount, so it is good enough only to check a total.
  const onlyChecks = role === "subtotal" || role === "tax";
  return words.match(AMOUNT_WITH_LOST_MARK) ?? (onlyChecks ? words.match(AMOUNT_WITHOUT_MARK) : null) ?? [];
}

function wordsOf(text: string): string {
  return withLabelsCorrected(plainCapitals(withZerosCorrected(text)).replace(DOT_LEADER, " "));
}

/** Whether the line may bear on the total, even if its amount was not made out. */
export function isAboutMoney(text: string): boolean {
  const words = wordsOf(text);
  const isLabel = words.length < 40 && !/\d{6}/.test(words) && roleOf(words) !== "other";
  return isLabel || TAX_TABLE.test(words) || /\d ?[.,] ?\d\d/.test(words);
}

export function hasLabel(text: string): boolean {
  return roleOf(wordsOf(text)) !== "other";
}

/** The lines that hold an amount, each with the part that it plays on a receipt. */
export function moneyLinesOf(transcript: Transcript, decimals: number): MoneyLine[] {
  const lines = transcript.map(({ text }) => wordsOf(text));
  return lines.flatMap((words, at) => {
    const above = lines[at - 1] ?? "";
    const isLabelAbove = !/[A-Z]{4}/.test(words.replace("EURO", "")) && !/\d/.test(above);
    const role = roleOf(isLabelAbove ? `${above} ${words}` : words);

    const amounts = figuresIn(words, decimals).map((figure) => Number(figure.replace(/\D/g, "")));
    if (amounts.length === 0 && roleOf(words) !== "payable") return [];

    // Different amounts in a row are a table, as of net, tax and gross.
    const isTableRow = new Set(amounts).size > 1;
    const isUnderTaxHeading = lines.slice(Math.max(0, at - TAX_TABLE_ROWS), at).some((line) => TAX_TABLE.test(line));
    return {
      role: role === "total" && (isTableRow || isUnderTaxHeading) ? "other" : role,
      amount: amounts.at(-1) ?? 0,
      amounts,
      isNegative: /(^|\s)-\D{0,4}[\d.,]+\D*$|\d-(\s\D*)?$/.test(words),
      percentages: (words.match(PERCENTAGE) ?? []).map((figure) => Number(figure.replace(",", "."))),
    };
  });
}

export function amountsOf(lines: MoneyLine[], ...roles: Role[]): number[] {
  return lines.filter(({ role }) => roles.includes(role)).map(({ amount }) => amount);
}
