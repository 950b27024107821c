import { monthOf, periodOfYear, yearOf, type CalendarDate } from "../calendar/dates.ts";
import { groupBy } from "../group-by.ts";
import { keepsBalanceIn, sinceOpening, type LeaveAccount } from "./account.ts";
import { roundAmount, totalOf, type LeaveUnit } from "./amounts.ts";
import { policyIn } from "./category.ts";
import { grantsOf, monthsOfYear } from "./grants.ts";

/** In the order in which they happen on one date. */
export const LINE_KINDS = [
  "opening",
  "carryOver",
  "alreadyTaken",
  "grant",
  "adjustment",
  "banked",
  "taken",
  "pending",
  "earned",
  "expiry",
] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export interface LedgerLine {
  kind: LineKind;
  date: CalendarDate;
  /** Below zero for what is spent or lost. */
  amount: number;
  requestId?: string | null;
  reason?: string;
}

/** One whole year of an account, what is still to come included. Leave has a line for each day. */
export function ledgerOf(account: LeaveAccount, year: number): LedgerLine[] {
  if (!keepsBalanceIn(account, year)) return [];
  const { unit } = account.category;
  const { start, end } = periodOfYear(year);

  const movements: LedgerLine[] = [
    { kind: "carryOver", date: start, amount: totalOf(ledgerOf(account, year - 1), unit) },
    ...openingLines(account),
    ...grantsOf(account, year),
    ...sinceOpening(account, account.adjustments),
    ...leaveLines(account, year),
  ];
  const lines = movements
    .filter(({ date }) => date >= start && date <= end)
    .map((line) => ({ ...line, amount: roundAmount(line.amount, unit) }));

  return withExpiries(lines, account, year)
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => a.date.localeCompare(b.date) || LINE_KINDS.indexOf(a.kind) - LINE_KINDS.indexOf(b.kind));
}

/** What is left once that date has ended. */
export function leftAfter(date: CalendarDate, lines: LedgerLine[], unit: LeaveUnit): number {
  const linesSoFar = lines.filter((line) => line.date <= date);
  return totalOf(linesSoFar, unit);
}

function openingLines({ opening }: LeaveAccount): LedgerLine[] {
  if (!opening) return [];
  return [
    { kind: "opening", date: opening.date, amount: opening.amount, reason: "" },
    { kind: "alreadyTaken", date: opening.date, amount: -opening.taken },
  ];
}

/** An hour is no whole hundredth of a day, so each month's running total is rounded: 24 single hours make three days. */
function leaveLines(account: LeaveAccount, year: number): LedgerLine[] {
  const booked = sinceOpening(account, account.booked)
    .filter(({ date }) => yearOf(date) === year)
    .sort((a, b) => a.date.localeCompare(b.date));

  return [...groupBy(booked, ({ date }) => monthOf(date)).values()].flatMap((days) => {
    const spentAfter = (count: number): number => totalOf(days.slice(0, count), account.category.unit);
    return days.map(({ request, date, pending }, index) => ({
      kind: pending ? "pending" : "taken",
      date,
      amount: spentAfter(index) - spentAfter(index + 1),
      requestId: request,
    }));
  });
}

function withExpiries(movements: LedgerLine[], account: LeaveAccount, year: number): LedgerLine[] {
  const { unit, policies } = account.category;
  const policy = policyIn(policies, year);
  const lines = [...movements];
  const monthEnds = monthsOfYear(year).map(({ end }) => end);
  function expire(date: CalendarDate, amount: number): void {
    if (amount > 0) lines.push({ kind: "expiry", date, amount: roundAmount(-amount, unit) });
  }

  if (policy.accrual === "lapsesMonthly") {
    for (const date of monthEnds) expire(date, leftAfter(date, lines, unit));
    return lines;
  }

  const expiryDate = policy.expiryMonth && monthEnds[policy.expiryMonth - 1];
  if (expiryDate) expire(expiryDate, carriedLeftAfter(expiryDate, lines, unit) - allowanceInOpening(account, year));
  if (policy.carryOverLimit !== null) expire(periodOfYear(year).end, totalOf(lines, unit) - policy.carryOverLimit);
  return lines;
}

/** What was carried over is spent first, so all spending up to that date comes out of it. */
function carriedLeftAfter(date: CalendarDate, lines: LedgerLine[], unit: LeaveUnit): number {
  const soFar = withoutUndone(lines.filter((line) => line.date <= date));
  const carriedAndSpent = soFar.filter(({ kind, amount }) => kind === "opening" || kind === "carryOver" || amount < 0);
  return totalOf(carriedAndSpent, unit);
}

/** An adjustment and its opposite spend nothing. */
function withoutUndone(lines: LedgerLine[]): LedgerLine[] {
  const standing: LedgerLine[] = [];
  for (const line of lines) {
    const isOpposite = ({ kind, amount }: LedgerLine): boolean => kind === line.kind && amount === -line.amount;
    const opposite = line.kind === "adjustment" ? standing.findIndex(isOpposite) : -1;
    if (opposite >= 0) standing.splice(opposite, 1);
    else standing.push(line);
  }
  return standing;
}

/** The part of the opening balance that is the year's own allowance, and so does not expire. */
function allowanceInOpening(account: LeaveAccount, year: number): number {
  if (!account.opening || yearOf(account.opening.date) !== year) return 0;
  const { unit } = account.category;
  return totalOf(grantsOf({ ...account, opening: null }, year), unit) - totalOf(grantsOf(account, year), unit);
}
