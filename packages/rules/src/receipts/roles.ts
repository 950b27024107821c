import { distance } from "fastest-levenshtein";

/** The part that a line plays on a receipt. */
export type Role =
  | "payable"
  | "total"
  | "subtotal"
  | "tax"
  | "rounding"
  | "adjustment"
  | "tendered"
  | "charged"
  | "change"
  | "other";

/** A word one letter away from one of these is taken for it. The last few are listed so that they stay as they are. */
const VOCABULARY =
  `TOTAL TOTALE SUBTOTAL SUBTOTALE SUMME GESAMT BETRAG ZAHLEN AMOUNT IMPORTO COMPLESSIVO PAYABLE ROUNDING
  ROUNDED INCLUSIVE INCLUDING EXCLUSIVE EXCLUDING DISCOUNT SUMMARY PAYMENT CONTANTE ELETTRONICO GEGEBEN GIROCARD
  MASTERCARD KREDITKARTE CHANGE RUCKGELD ACCEPTED CHARGE SUMMER GROUNDED`.split(/\s+/);

// The letters in brackets are those that a reader mistakes for each other.
const TOTAL = /[T7I][O0DQU]T[A4][LI1!]|\b[T7][O0]T\w{0,2}\b|OTAL|\bTTL\b|SUMME\b|GESAMT|JUMLAH/;
const AMOUNT = /\b(BETRAG|AMOUNT|IMPORTO|MONTANT)\b/;
const TAX = /\b([GB6][S5]T|SST|HST|TAX|VAT|IVA|TVA|BTW|M[WU]ST|UST|STEUER|MEHRWERT|IMPOSTA)/;
const TAX_INCLUDED = /\b([I1L]NC|INKL|WITH\b|AFTER|COMPRES)|LUSIVE|\+ ?(TAX|VAT|GST|IVA)/;

/** The first that fits a line's words is its role. */
const ROLES: [Role, RegExp][] = [
  ["change", /\bCH[AR][NM][GC]E|RUE?CK ?GELD|ZURUCK|WECHSELGELD|\bRESTO\b|\bBAKI\b|CASH ?BACK|AUSZAHLUNG/],
  ["other", /(\b[QO0]A?T[YV]|QUANTIT|\b[I1L]TEM|PEZZI|ARTICOLI|ARTIKEL|POSTEN)(?!.*\d.*(TOTAL|SUMME))/],
  ["other", /SAVING|SAVED|GESPART|ERSPARNIS|RISPARMI|POINT|PUNKTE|PUNTI|SUGGEST/],
  ["subtotal", /S[UO][BE8][ -]*T|ZWISCHEN|PARZIALE|\bEX[CE]|EXKL|BEFORE|NETTO|IMPONIBILE|ESCLUS|TAXABLE|\bHT\b/],
  ["tax", /^\W*(TOTAL )?(TAX|GST|VAT) (PAYABLE|TOTAL|DUE|AM)|INCLUDED IN|TOTAL INCLUDES|DI CUI|DAVON|ENTHALT/],
  ["payable", /COMPLESSIV|DA PAGARE|ZU ?ZAHLEN|(END|ZAHL|RECHNUNGS)BETRAG|PAYAB|\bTO (PAY|BE PAID)|\bDUE\b/],
  ["payable", /(GRAND|FINAL|ROUND.*) ?TOTA|(TOTA|TTL).*(ROUNDED| \w+ (ADJ|ROUND|RND))/],
  ["rounding", /\bR[O0]UN|\bRND|ADJ|ARROTOND|RUNDUNG/],
  ["total", /\bNETT? ?(TOTA|AMT|AMOUNT)|TOTAL.* (AFTER|INCL\w*\.?) (DISC|SERV|TIP)/],
  [
    "adjustment",
    /DISC|SCONT[OI]\b|RABATT|NACHLASS|COUPON|SERVICE|SERVIZIO|\bS[RV][VC]\b|\bTIP\b|GRATUITY|MANCIA|TRINKGELD/,
  ],
  ["charged", /(TOTAL|AMOUNT) PAID|(TOTALE|IMPORTO) PAGATO|ELEC\w*\W+CASH/],
  ["charged", /CARD|VISA|MASTER|MAESTRO|AMEX|CREDIT|DEBIT|KARTE|\bEC\b|LASTSCHRIFT|\bCART[AE]\b|BANCOMAT|ELETTRONIC/],
  ["tendered", /[CG]A[S5][HN]\b|TENDER|PAID|PAYMENT|RECEIVED|ACCEPTED|TUNAI|\bBAR(GELD|ZAHLUNG|\b)|GEGEBEN|BEZAHLT/],
  ["tendered", /CONTANT|PAGAMENTO|PAGATO|NON RISCOSSO|BUON[OI]\b|VOUCHER|GUTSCHEIN|DEPOSIT|ACCONTO|CAPARRA|ANZAHLUNG/],
];

export function withLabelsCorrected(words: string): string {
  return words.replace(/[A-Z][A-Z0-9]{4,}/g, (word) =>
    VOCABULARY.includes(word) ? word : (VOCABULARY.find((known) => distance(known, word) === 1) ?? word),
  );
}

/** Takes plain capitals. */
export function roleOf(words: string): Role {
  const named = ROLES.find(([, pattern]) => pattern.test(words));
  if (named) return named[0];
  const isSum = TOTAL.test(words) || AMOUNT.test(words);
  if (TAX.test(words)) return isSum && TAX_INCLUDED.test(words) ? "total" : "tax";
  return isSum ? "total" : "other";
}
