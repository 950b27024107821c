import { attendanceDays } from "../attendance/attendance-days.ts";
import { personFacts, type AttendanceFacts } from "../attendance/attendance-facts.ts";
import type { AttendanceDay } from "../attendance/work-day.ts";
import type { CalendarMonth } from "../calendar/dates.ts";
import { unpack, type Packed } from "../packed.ts";
import type { PayCode } from "./pay-codes.ts";
import { payLinesOf, type PayLine } from "./pay-lines.ts";

export interface MonthHeader {
  month: CalendarMonth;
  /** Null while the month is open, and its figures provisional. */
  version: number | null;
  organisationName: string;
  companyCode: string;
  sites: { id: string; name: string }[];
  codes: PayCode[];
}

export interface Payee {
  id: string;
  name: string;
  payrollNumber: string | null;
}

export interface PayrollPerson extends Payee {
  /** Where they worked in the month, in order of time. */
  siteIds: string[];
  lines: PayLine[];
}

/** All that a month's files need. */
export interface PayrollMonth {
  header: MonthHeader;
  people: PayrollPerson[];
}

interface StoredPerson extends Omit<PayrollPerson, "lines"> {
  lines: Packed<PayLine[]>;
}

/** A `PayrollMonth` as a closed version stores it. */
export interface StoredMonth {
  header: MonthHeader;
  people: StoredPerson[];
}

/** The records as they stand now. Plain data, so that a worker thread can do the counting. */
export interface MonthFacts {
  header: MonthHeader;
  payees: Payee[];
  attendance: AttendanceFacts;
}

/** A closed version, or the facts of an open month. */
export type MonthSource = StoredMonth | MonthFacts;

export function daysOf({ id }: Payee, { attendance }: MonthFacts): AttendanceDay[] {
  return attendanceDays(attendance, personFacts(attendance, id));
}

export function payrollPersonOf({ id, name, payrollNumber }: Payee, days: AttendanceDay[]): PayrollPerson {
  const siteIds = [...new Set(days.map(({ siteId }) => siteId))];
  return { id, name, payrollNumber, siteIds, lines: days.flatMap(payLinesOf) };
}

function countMonth(facts: MonthFacts): PayrollMonth {
  return { header: facts.header, people: facts.payees.map((payee) => payrollPersonOf(payee, daysOf(payee, facts))) };
}

export function unpackMonth({ header, people }: StoredMonth): PayrollMonth {
  return { header, people: people.map((person) => ({ ...person, lines: unpack(person.lines) })) };
}

/** With a site, only the days worked there: someone who moved is split between the two. */
export function payrollMonthOf(source: MonthSource, siteId?: string | null): PayrollMonth {
  const { header, people } = "attendance" in source ? countMonth(source) : unpackMonth(source);
  if (!siteId) return { header, people };

  return {
    header,
    people: people
      .filter(({ siteIds }) => siteIds.includes(siteId))
      .map((person) => ({
        ...person,
        siteIds: [siteId],
        lines: person.lines.filter((line) => line.siteId === siteId),
      })),
  };
}

export function siteNameOf({ sites }: MonthHeader, siteId: string): string {
  return sites.find(({ id }) => id === siteId)?.name ?? "";
}
