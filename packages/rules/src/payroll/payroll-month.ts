import type { AttendanceDay } from "../attendance/attendance-day.ts";
import type { CalendarDate, CalendarMonth, Period } from "../calendar/dates.ts";
import type { PayItem } from "../schedules/pay-items.ts";
import { payLinesOf, type PayLine } from "./pay-lines.ts";
import type { StaffChange } from "./staff-changes.ts";

export interface MonthHeader {
  month: CalendarMonth;
  /** These two are null while the month is open, and its figures provisional. */
  version: number | null;
  closedOn: CalendarDate | null;
  organisationName: string;
  companyCode: string;
  sites: { id: string; name: string }[];
  codes: PayItem[];
}

export interface Payee {
  id: string;
  name: string;
  payrollNumber: string | null;
}

/** Its period is the whole absence, which may reach into other months. */
export interface Certificate extends Period {
  key: PayItem["key"];
  number: string;
}

/** What a payslip needs to know of a person beside their lines. */
export interface MonthPayee extends Payee {
  codiceFiscale: string | null;
  /** Set if they were employed in the month before their attendance was tracked. */
  trackedFrom: CalendarDate | null;
  certificates: Certificate[];
  /** Null in a version that did not record them. */
  staffChanges: StaffChange[] | null;
}

export interface PersonOutline extends MonthPayee {
  /** Where they worked in the month, in order of time. */
  siteIds: string[];
  /** The pay items that their lines name. */
  keys: PayItem["key"][];
}

export interface PayrollPerson extends PersonOutline {
  lines: PayLine[];
}

/** All that a month's files need. */
export interface PayrollMonth<Person = PayrollPerson> {
  header: MonthHeader;
  people: Person[];
}

/** A month without its lines, which is quick to load and enough to check its numbers and codes. */
export type MonthOutline = PayrollMonth<PersonOutline>;

export function payrollPersonOf(payee: MonthPayee, days: AttendanceDay[]): PayrollPerson {
  return withLines(payee, siteIdsOf(days), days.flatMap(payLinesOf));
}

export function siteIdsOf(days: AttendanceDay[]): string[] {
  return [...new Set(days.map(({ siteId }) => siteId))];
}

export function keysOf(lines: PayLine[]): PayItem["key"][] {
  return [...new Set(lines.map(({ key }) => key))];
}

/** With a site, only the days worked there: someone who moved is split between the two. */
export function monthAtSite({ header, people }: PayrollMonth, siteId?: string | null): PayrollMonth {
  if (!siteId) return { header, people };

  const linesAtSite = ({ lines }: PayrollPerson): PayLine[] => lines.filter((line) => line.siteId === siteId);
  return {
    header,
    people: people
      .filter(({ siteIds }) => siteIds.includes(siteId))
      .map((person) => withLines(person, [siteId], linesAtSite(person))),
  };
}

export function withLines(payee: MonthPayee, siteIds: string[], lines: PayLine[]): PayrollPerson {
  const { id, name, payrollNumber, codiceFiscale, trackedFrom, staffChanges } = payee;
  const keys = keysOf(lines);
  const certificates = certificatesFor(payee, lines);
  return { id, name, payrollNumber, codiceFiscale, trackedFrom, staffChanges, certificates, siteIds, keys, lines };
}

function certificatesFor({ certificates }: MonthPayee, lines: PayLine[]): Certificate[] {
  return certificates.filter(({ key, start, end }) =>
    lines.some((line) => line.key === key && start <= line.date && line.date <= end),
  );
}

/** Empty if no certificate covers these lines. */
export function certificateNumberOf(payee: MonthPayee, lines: PayLine[]): string {
  return [...new Set(certificatesFor(payee, lines).map(({ number }) => number))].join(" ");
}

export function siteNameOf({ sites }: MonthHeader, siteId: string): string {
  return sites.find(({ id }) => id === siteId)?.name ?? "";
}

export function siteNamesOf(header: MonthHeader, siteIds: string[]): string {
  return [...new Set(siteIds)].map((id) => siteNameOf(header, id)).join(" / ");
}
