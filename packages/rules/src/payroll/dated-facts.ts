import { periodOfMonth, type CalendarDate, type CalendarMonth } from "../calendar/dates.ts";
import { formatDuration } from "../calendar/format-dates.ts";
import type { Translated } from "../language.ts";
import type { Certificate } from "./payroll-month.ts";
import type { StaffChange } from "./staff-changes.ts";
import { PAYROLL_WORDS } from "./words.ts";

/** A certificate or a staff change, in the form in which two versions are compared. */
export interface DatedFact {
  /** Tells the facts of one date apart. */
  key: string;
  date: CalendarDate;
  what: Translated;
  value: string;
}

export function certificateFact({ key, start, number }: Certificate, month: CalendarMonth): DatedFact {
  const firstDay = periodOfMonth(month).start;
  return { key, date: start < firstDay ? firstDay : start, what: PAYROLL_WORDS.certificate, value: number };
}

export function staffChangeFacts(change: StaffChange): DatedFact[] {
  const { date } = change;
  const { joined, left, leaveLeft, weekHours } = PAYROLL_WORDS;

  if (change.kind === "left") {
    const balances = change.leaveLeft.map(({ categoryId, name, unit, amount }) => ({
      key: `left ${categoryId}`,
      date,
      what: { en: `${leaveLeft.en}: ${name.en}`, it: `${leaveLeft.it}: ${name.it}` },
      value: unit === "hours" ? formatDuration(Math.round(amount * 60)) : String(amount),
    }));
    return [{ key: "left", date, what: left, value: date }, ...balances];
  }

  const hours = { key: "hours", date, what: weekHours, value: formatDuration(change.weekMinutes) };
  return change.kind === "joined" ? [{ key: "joined", date, what: joined, value: date }, hours] : [hours];
}
