import { plainCapitals, withZerosMended, type Transcript } from "./transcript.ts";

export type Role = "payable" | "total" | "subtotal" | "tax" | "rounding" | "tendered" | "card" | "change" | "other";

export interface MoneyLine {
  role: Role;
  /** The last on the line, in hundredths and without its sign. */
  amount: number;
  amounts: number[];
}

// Two decimals after either mark, maybe grouped. Not a percentage, nor a part of a date.
const AMOUNT = /(?<![\d.,])(\d{1,3}(?:[.,']\d{3}){1,2}|\d{1,7}) ?[.,] ?(\d\d)(?!\d|[.,] ?\d| ?%)/g;

// The mark is the smallest thing on the paper, and often comes out as another or as none.
const AMOUNT_WITH_LOST_MARK = /(?<![\d.,:-] ?)\d{1,4}[ :-]\d\d(?=\W*$)/g;

// The letters in brackets are those that a reader mistakes for each other.
const TOTAL = /[T7I][O0DQU]T[A4][LI1!]|\b[T7][O0]T\w|OTAL|\bTTL\b|\bTOT\b|SUMME|GESAMT|JUMLAH/;
const TAX = /\b([GB6][S5]T|SST|TAX|VAT|IVA|MWST|UST|STEUER|IMPOSTA)/;
const TAX_INCLUDED = /\b([I1]NC|INKL|WITH|AFTER|COMPRES)|LUSIVE/;
const TAX_TABLE = /SUMMARY|ANALYSIS|RIEPILOGO/;

/** The first that fits a line's words is its role. */
const ROLES: [Role, RegExp][] = [
  ["change", /CH[AR][NM][GC]E|RUCK ?GELD|RUECKGELD|ZURUCK|WECHSELGELD|\bRESTO\b|\bBAKI\b/],
  ["other", /\b[QO]TY|QUANTIT|ITEM|SAVING|SAVED|POINT|PUNKTE|PUNTI|PEZZI|ARTICOLI|ARTIKEL|GESPART|\bTIP\b/],
  ["subtotal", /S[UO][BE8][ -]*T|ZWISCHEN|PARZIALE|\bEX[CE]|EXKL|BEFORE|NETTO|IMPONIBILE|TAXABLE/],
  ["tax", /(TAX|GST|VAT) (PAYABLE|TOTAL|AM)|INCLUDED IN|TOTAL INCLUDES|DI CUI|ENTHALT/],
  ["payable", /COMPLESSIV|DA PAGARE|ZU ?ZAHLEN|(END|ZAHL|RECHNUNGS)BETRAG|PAYAB|\bTO (PAY|BE PAID)|\bDUE\b/],
  ["payable", /(GRAND|FINAL|NETT?|ROUND.*) ?TOTA|TOTA.*(ROUND|AFTER ADJ)|NETT? (AMT|AMOUNT)/],
  ["rounding", /R[O0]UN|\bRND|ADJ|ARROTOND|RUNDUNG/],
  ["other", /(?<!AFTER )DISC|SCONT[OI]\b|RABATT|VOUCHER|GUTSCHEIN/],
  ["card", /CARD|VISA|MASTER|MAESTRO|AMEX|CREDIT|DEBIT|KARTE|\bEC\b|\bCARTA\b|BANCOMAT|ELETTRONIC|IMPORTO PAGATO/],
  [
    "tendered",
    /[CG]AS[HN]\b|TENDER|PAID|PAYMENT|RECEIVED|ACCEPTED|INSERTED|\bBAR\b|BARGELD|BARZAHLUNG|GEGEBEN|CONTANT|TUNAI/,
  ],
];

function roleOf(words: string, amounts: number[]): Role {
  const named = ROLES.find(([, pattern]) => pattern.test(words));
  if (named) return named[0];
  // Several amounts in a row are a table, as of net, tax and gross.
  if (amounts.length > 1) return "other";
  const isSum = TOTAL.test(words) || /\b(BETRAG|A[MN]OUNT|IMPORTO)\b/.test(words);
  if (TAX.test(words)) return isSum && TAX_INCLUDED.test(words) ? "total" : "tax";
  return isSum ? "total" : "other";
}

function amountsIn(words: string): number[] {
  const figures = words.match(AMOUNT) ?? (TOTAL.test(words) ? words.match(AMOUNT_WITH_LOST_MARK) : null) ?? [];
  return figures.map((figure) => Number(figure.replace(/\D/g, "")));
}

/** The lines that hold an amount, each with the part that it plays on a receipt. */
export function moneyLinesOf(transcript: Transcript): MoneyLine[] {
  const lines = transcript.map(({ text }) => plainCapitals(withZerosMended(text)));
  return lines.flatMap((words, at) => {
    const amounts = amountsIn(words);
    const amount = amounts.at(-1);
    if (amount === undefined) return [];

    const above = lines[at - 1] ?? "";
    const isLabelAbove = !/[A-Z]{4}/.test(words) && !/\d/.test(above);
    const role = roleOf(isLabelAbove ? `${above} ${words}` : words, amounts);
    const isInTaxTable = lines.slice(Math.max(0, at - 4), at).some((line) => TAX_TABLE.test(line));
    return { role: role === "total" && isInTaxTable ? "other" : role, amount, amounts };
  });
}
