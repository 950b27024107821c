import { periodOfYear, type CalendarDate } from "../calendar/dates.ts";
import { keepsBalanceIn, type LeaveAccount } from "./account.ts";
import { roundAmount, totalOf, type LeaveUnit } from "./amounts.ts";
import { policyIn, type BalancePolicy } from "./category.ts";
import { grantsOf, monthsOfYear } from "./grants.ts";

/** In the order in which they happen on one date. */
export const LINE_KINDS = [
  "opening",
  "carryOver",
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
  const { unit, policies } = account.category;
  const { start, end } = periodOfYear(year);

  const movements: LedgerLine[] = [
    { kind: "carryOver", date: start, amount: totalOf(ledgerOf(account, year - 1), unit) },
    ...grantsOf(account, year),
    ...account.adjustments,
    ...account.booked.map(leaveLine),
  ];
  const lines = movements
    .filter(({ date }) => date >= start && date <= end)
    .map((line) => ({ ...line, amount: roundAmount(line.amount, unit) }));

  return withExpiries(lines, policyIn(policies, year), year, unit)
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => a.date.localeCompare(b.date) || LINE_KINDS.indexOf(a.kind) - LINE_KINDS.indexOf(b.kind));
}

/** What is left once that date has ended. */
export function leftAfter(date: CalendarDate, lines: LedgerLine[], unit: LeaveUnit): number {
  const linesSoFar = lines.filter((line) => line.date <= date);
  return totalOf(linesSoFar, unit);
}

function leaveLine({ request, date, amount, pending }: LeaveAccount["booked"][number]): LedgerLine {
  return { kind: pending ? "pending" : "taken", date, amount: -amount, requestId: request };
}

function withExpiries(movements: LedgerLine[], policy: BalancePolicy, year: number, unit: LeaveUnit): LedgerLine[] {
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
  if (expiryDate) {
    // What was carried over is spent first, so all spending up to that date comes out of it.
    const carriedAndSpent = lines.filter(
      ({ kind, amount }) => kind === "opening" || kind === "carryOver" || amount < 0,
    );
    expire(expiryDate, leftAfter(expiryDate, carriedAndSpent, unit));
  }
  if (policy.carryOverLimit !== null) expire(periodOfYear(year).end, totalOf(lines, unit) - policy.carryOverLimit);
  return lines;
}
