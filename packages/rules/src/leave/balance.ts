import { periodOfYear, yearOf, type CalendarDate } from "../calendar/dates.ts";
import type { LeaveAccount } from "./account.ts";
import { roundAmount, totalOf } from "./amounts.ts";
import { allowanceEnd, type AbsenceCategory } from "./category.ts";
import { ledgerOf, type LedgerLine, type LineKind } from "./ledger.ts";

/** The parts carry their sign, and add up to `left`. */
export interface Balance {
  carried: number;
  granted: number;
  adjusted: number;
  expired: number;
  taken: number;
  pending: number;
  left: number;
  /** What will be left when the year has ended, if nothing more is booked. */
  forecast: number;
  nextExpiry: { date: CalendarDate; amount: number } | null;
}

/** A line as people read it: the days of one request stand together. */
export interface StatementLine extends LedgerLine {
  end: CalendarDate;
  /** In the forecast, and not yet in the balance. */
  upcoming: boolean;
}

export interface Statement {
  balance: Balance;
  lines: StatementLine[];
}

/** A year's ledger and the balance that it adds up to. A later year is shown as it will open. */
export function statementOf(account: LeaveAccount, year: number, today: CalendarDate): Statement {
  const { category } = account;
  const date = year > yearOf(today) ? periodOfYear(year).start : today;
  const lines: StatementLine[] = [];

  for (const line of ledgerOf(account, year)) {
    const upcoming = !isCounted(line, category, date);
    const last = lines.at(-1);
    if (line.requestId && last?.requestId === line.requestId && last.upcoming === upcoming) {
      last.end = line.date;
      last.amount = totalOf([last, line], category.unit);
    } else {
      lines.push({ ...line, end: line.date, upcoming });
    }
  }
  return { lines, balance: balanceOf(lines, category) };
}

export function balanceOn(account: LeaveAccount, date: CalendarDate): Balance {
  return statementOf(account, yearOf(date), date).balance;
}

function isCounted(line: LedgerLine, category: AbsenceCategory, today: CalendarDate): boolean {
  // Leave counts as soon as it is booked.
  if (line.kind === "taken" || line.kind === "pending") return line.date <= allowanceEnd(category, today);
  // These happen as their day ends.
  if (line.kind === "earned" || line.kind === "expiry") return line.date < today;
  return line.date <= today;
}

function balanceOf(lines: StatementLine[], { unit }: AbsenceCategory): Balance {
  const counted = lines.filter(({ upcoming }) => !upcoming);
  const expiry = lines.find(({ kind, upcoming }) => kind === "expiry" && upcoming);
  function part(...kinds: LineKind[]): number {
    const linesOfKind = counted.filter(({ kind }) => kinds.includes(kind));
    return totalOf(linesOfKind, unit);
  }

  return {
    carried: part("opening", "carryOver"),
    granted: part("grant", "earned", "banked"),
    adjusted: part("adjustment"),
    expired: part("expiry"),
    taken: part("alreadyTaken", "taken"),
    pending: part("pending"),
    left: totalOf(counted, unit),
    forecast: totalOf(lines, unit),
    nextExpiry: expiry ? { date: expiry.date, amount: roundAmount(-expiry.amount, unit) } : null,
  };
}
