import type { CalendarDate } from "../calendar/dates.ts";
import type { Decimal } from "../input/typed-number.ts";
import { findCurrency } from "./currency.ts";
import { findDate } from "./date.ts";
import { findMerchant } from "./merchant.ts";
import { moneyLinesOf } from "./money-lines.ts";
import type { ReadingState } from "./reading-state.ts";
import { findTotal } from "./total.ts";
import type { Transcript } from "./transcript.ts";
import type { Winner } from "./votes.ts";

/** What a receipt says. Whatever is unsure is null. */
export interface Findings {
  total: Decimal | null;
  currency: string | null;
  date: CalendarDate | null;
  merchant: string | null;
}

export const NOTHING_FOUND: Findings = { total: null, currency: null, date: null, merchant: null };

/** How far ahead of their rivals the values must be for another try at the photo to be needless. */
const LEAD_TO_SETTLE = { total: 5, date: 2 };

/** Tries that repeat a disagreement widen the lead without settling it, so the lead must be this share of the weight too. */
const LEAST_SHARE = 0.35;

function isAhead<Value>(winner: Winner<Value> | null, lead: number): winner is Winner<Value> {
  return winner !== null && winner.lead >= Math.max(lead, winner.weight * LEAST_SHARE);
}

function weigh(transcripts: Transcript[], today: CalendarDate) {
  const currency = findCurrency(transcripts);
  const date = findDate(transcripts, { today, isMonthFirst: currency === "USD" });
  return { currency, date, total: findTotal(transcripts) };
}

/** Takes every try at reading one photo. Text with no amount in it is not a receipt. */
export function findingsIn(transcripts: Transcript[], today: CalendarDate): Findings {
  if (transcripts.flatMap(moneyLinesOf).length === 0) return NOTHING_FOUND;
  const { total, date, currency } = weigh(transcripts, today);
  // A total that only one of several tries saw is likely misread.
  const leadToSuggest = { total: 1 + transcripts.length, date: 1 };
  return {
    total: isAhead(total, leadToSuggest.total) ? (total.value / 100).toFixed(2) : null,
    currency,
    date: isAhead(date, leadToSuggest.date) ? date.value : null,
    merchant: findMerchant(transcripts),
  };
}

export function isSettled(transcripts: Transcript[], today: CalendarDate): boolean {
  const { total, date } = weigh(transcripts, today);
  return isAhead(total, LEAD_TO_SETTLE.total) && isAhead(date, LEAD_TO_SETTLE.date);
}

export function outcomeOf({ total, date, merchant }: Findings): ReadingState {
  if (total !== null) return "read";
  return date === null && merchant === null ? "unreadable" : "no_total";
}
