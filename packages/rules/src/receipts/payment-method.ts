import type { PAYMENT_METHODS } from "../expenses/expense.ts";
import { isSum } from "./arithmetic.ts";
import { moneyLinesOf } from "./money-lines.ts";
import { plainCapitals, type Transcript } from "./transcript.ts";

export type PrintedMethod = (typeof PAYMENT_METHODS)[number];

/** The first that fits a line counts: "electronic cash" is a card. */
const METHODS: [PrintedMethod, RegExp][] = [
  ["card", /CARD\b|\bVISA\b|MAESTRO|\bAMEX\b|KARTE|\bEC\b|ELEC\w*\W+CASH|\bCART[AE]\b|BANCOMAT|ELETTRONIC/],
  ["transfer", /BONIFICO|(BANK|WIRE) TRANSFER|UE?BERWEISUNG/],
  ["cash", /\bCASH\b|CONTANT|\bBAR(GELD|ZAHLUNG|\b)/],
];
const SAYS_HOW = /^\W*(PAID (BY|WITH|IN)|PAGATO (CON|IN)|BEZAHLT (MIT|PER)|[\w' ]*(PAYMENT|PAGAMENTO|ZAHLUNG)[\w ]*:)/;

/** The lines that pay the whole total, and those without an amount that say how it was paid. */
function paymentLines(transcript: Transcript, total: number, decimals: number): string[] {
  const lines = transcript.map((line) => ({
    words: plainCapitals(line.text),
    money: moneyLinesOf([line], decimals)[0],
  }));
  // An item may be named like a payment, as "Carta A4" is.
  const firstSum = lines.findIndex(({ money }) => money && isSum(money));
  return lines
    .filter(({ words, money }, at) =>
      money ? at > firstSum && money.amount >= total && money.role !== "change" : SAYS_HOW.test(words),
    )
    .map(({ words }) => words);
}

/** Null if it was paid in several ways. */
export function findPaymentMethod(transcripts: Transcript[], total: number, decimals: number): PrintedMethod | null {
  const lines = transcripts.flatMap((transcript) => paymentLines(transcript, total, decimals));
  const [only = null, second] = new Set(
    lines.flatMap((words) => METHODS.find(([, sign]) => sign.test(words))?.[0] ?? []),
  );
  return second ? null : only;
}
