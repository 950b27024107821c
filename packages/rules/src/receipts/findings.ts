import type { CalendarDate } from "../calendar/dates.ts";
import type { Decimal } from "../input/typed-number.ts";
import { decimalsOf } from "../money/currency.ts";
import { withoutBuyer } from "./buyer.ts";
import { findCurrency } from "./currency.ts";
import { findDate, mayHoldDate, namesDateOfIssue } from "./date.ts";
import { findMerchant, headingOf } from "./merchant.ts";
import { hasLabel, isAboutMoney, moneyLinesOf } from "./money-lines.ts";
import { findPaymentMethod, type PrintedMethod } from "./payment-method.ts";
import type { ReadingState } from "./reading-state.ts";
import { findTotal } from "./total.ts";
import type { Transcript, TranscriptLine } from "./transcript.ts";
import { findVatNumber } from "./vat-number.ts";
import { findVat } from "./vat.ts";
import type { Winner } from "./votes.ts";

/** What a receipt says. Whatever is unsure is null. */
export interface Findings {
  total: Decimal | null;
  currency: string | null;
  date: CalendarDate | null;
  merchant: string | null;
  vat: Decimal | null;
  paymentMethod: PrintedMethod | null;
  /** The seller's, with its country, as in `IT01234567897`. */
  vatNumber: string | null;
}

/** Those that are worth another try at a photo. */
type MainFindings = Pick<Findings, "total" | "currency" | "date" | "merchant">;

export const NOTHING_FOUND: Findings = {
  total: null,
  currency: null,
  date: null,
  merchant: null,
  vat: null,
  paymentMethod: null,
  vatNumber: null,
};

/** How far ahead of its rivals a value must be to be suggested, and for another try at the photo to be needless. */
const LEAD_TO_SUGGEST = { total: 1.5, date: 0.5, merchant: 2 };
const LEAD_AFTER_ONE_TRY = { total: 5, date: 3.6, merchant: 2 };
const LEAD_AFTER_MORE_TRIES = { total: 3, date: 2, merchant: 3 };

/** A strong rival leaves doubt however strong the winner is, so the lead must be this share of the weight too. */
const LEAST_SHARE = 0.35;

/** Each line that is read again costs time, and a long list of items hardly ever adds up without a misreading. */
const MAX_ITEMS_IN_DOUBT = 16;

function ifAhead<Value>(winner: Winner<Value> | null, lead: number): Value | null {
  return winner && winner.lead >= Math.max(lead, winner.weight * LEAST_SHARE) ? winner.value : null;
}

function weigh(transcripts: Transcript[], today: CalendarDate, leads: typeof LEAD_TO_SUGGEST): MainFindings {
  const currency = findCurrency(transcripts);
  const decimals = currency ? decimalsOf(currency) : 2;
  const tries = transcripts
    .map((lines) => moneyLinesOf(lines, decimals))
    .filter((lines) => lines.some(({ amount }) => amount > 0));
  // Text with no amount in it is not a receipt.
  if (tries.length === 0) return NOTHING_FOUND;

  const total = ifAhead(findTotal(tries), leads.total);
  return {
    total: total === null ? null : (total / 10 ** decimals).toFixed(decimals),
    currency,
    date: ifAhead(findDate(transcripts, { today, isMonthFirst: currency === "USD" }), leads.date),
    merchant: ifAhead(findMerchant(transcripts), leads.merchant),
  };
}

function paymentIn(
  transcripts: Transcript[],
  { total, currency }: MainFindings,
): Pick<Findings, "vat" | "paymentMethod"> {
  if (total === null) return { vat: null, paymentMethod: null };
  const decimals = currency ? decimalsOf(currency) : 2;
  const amount = Math.round(Number(total) * 10 ** decimals);
  const vat = findVat(transcripts, amount, decimals);
  return {
    vat: vat === null ? null : (vat / 10 ** decimals).toFixed(decimals),
    paymentMethod: findPaymentMethod(transcripts, amount, decimals),
  };
}

/** Takes every try at reading one photo. */
export function findingsIn(transcripts: Transcript[], today: CalendarDate): Findings {
  const main = weigh(transcripts, today, LEAD_TO_SUGGEST);
  const vatNumber = findVatNumber(transcripts.map((transcript) => withoutBuyer(transcript)));
  return { ...main, ...paymentIn(transcripts, main), vatNumber };
}

/** Takes the text of a PDF, which is often an invoice to the buyer named. */
export function findingsInText(text: string, today: CalendarDate, buyerName: string): Findings {
  const lines = (text.match(/\S.*/g) ?? []).map((line) => ({
    text: line.replace(/\s+/g, " ").trim(),
    confidence: 100,
  }));
  const findings = findingsIn([lines], today);
  const aboutSeller = [withoutBuyer(lines, buyerName)];
  const issued = findDate([lines.filter(namesDateOfIssue)], { today, isMonthFirst: findings.currency === "USD" });
  return {
    ...findings,
    date: ifAhead(issued, LEAD_TO_SUGGEST.date) ?? findings.date,
    merchant: ifAhead(findMerchant(aboutSeller), LEAD_TO_SUGGEST.merchant),
    vatNumber: findVatNumber(aboutSeller),
  };
}

/** A long receipt loses its first items. */
function moneyLinesInDoubt<Line extends TranscriptLine>(lines: Line[]): Line[] {
  const money = lines.filter(({ text }) => isAboutMoney(text));
  const firstItems = money.filter(({ text }) => !hasLabel(text)).slice(0, -MAX_ITEMS_IN_DOUBT);
  return money.filter((line) => !firstItems.includes(line));
}

/** The lines of the first try that bear on a value which the tries so far have not settled. */
export function linesInDoubt<Line extends TranscriptLine>(
  first: Line[],
  later: Transcript[],
  today: CalendarDate,
): Line[] {
  const isFirst = later.length === 0;
  const leads = isFirst ? LEAD_AFTER_ONE_TRY : LEAD_AFTER_MORE_TRIES;
  const { total, date, merchant } = weigh([first, ...later], today, leads);
  // A name alone is not worth a third try.
  if (total && date && !isFirst) return [];
  const heading = merchant ? [] : first.slice(0, headingOf(first).length + 1);
  const money = total ? [] : moneyLinesInDoubt(first);
  return first.filter((line) => heading.includes(line) || money.includes(line) || (!date && mayHoldDate(line.text)));
}

export function outcomeOf({ total, date, merchant }: Findings): ReadingState {
  if (total !== null) return "read";
  return date === null && merchant === null ? "unreadable" : "no_total";
}
