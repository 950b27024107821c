import { Refusal } from "../refusals/refusal.ts";

/** `YYYY-MM-DD`. It sorts as text and belongs to no time zone; an instant is a `Date`. */
export type CalendarDate = string;

/** `YYYY-MM`. */
export type CalendarMonth = string;

/** Both ends are included. */
export interface Period {
  start: CalendarDate;
  end: CalendarDate;
}

/** Matches a date in the years that the app takes, 1900 to 2199. */
export const IN_KNOWN_YEARS = /^(19|20|21)\d\d-/;

const DAY_MS = 86_400_000;

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Monday is 0 and Sunday is 6. */
export function weekdayOf(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function weekOf(date: CalendarDate): Period {
  const start = addDays(date, -weekdayOf(date));
  return { start, end: addDays(start, 6) };
}

/** The ISO 8601 number: a week belongs to the year of its Thursday. */
export function weekNumberOf(date: CalendarDate): number {
  const thursday = addDays(weekOf(date).start, 3);
  return Math.floor(daysBetween(`${thursday.slice(0, 4)}-01-01`, thursday) / 7) + 1;
}

export function monthOf(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, months: number): CalendarMonth {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

export function periodOfMonth(month: CalendarMonth): Period {
  return { start: `${month}-01`, end: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function yearOf(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function periodOfYear(year: number): Period {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

/** From the earliest to the latest. Takes at least one. */
export function periodOfDays(days: readonly { date: CalendarDate }[]): Period {
  const dates = days.map(({ date }) => date);
  return {
    start: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    end: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

export function yearsOf({ start, end }: Period): number[] {
  return Array.from({ length: yearOf(end) - yearOf(start) + 1 }, (_, index) => yearOf(start) + index);
}

export function datesOf({ start, end }: Period): CalendarDate[] {
  return Array.from({ length: daysBetween(start, end) + 1 }, (_, index) => addDays(start, index));
}

export function checkPeriod({ start, end }: Period): void {
  if (end < start) throw new Refusal("END_BEFORE_START", { field: "end" });
}

export function dayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** The period with the day before it and the day after it. */
export function withNeighbours({ start, end }: Period): Period {
  return { start: addDays(start, -1), end: addDays(end, 1) };
}
