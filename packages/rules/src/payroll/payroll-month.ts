import type { AttendanceDay } from "../attendance/attendance-day.ts";
import type { CalendarMonth } from "../calendar/dates.ts";
import type { PayItem } from "../schedules/pay-items.ts";
import { payLinesOf, type PayLine } from "./pay-lines.ts";

export interface MonthHeader {
  month: CalendarMonth;
  /** Null while the month is open, and its figures provisional. */
  version: number | null;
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

export function payrollPersonOf({ id, name, payrollNumber }: Payee, days: AttendanceDay[]): PayrollPerson {
  const siteIds = [...new Set(days.map(({ siteId }) => siteId))];
  return { id, name, payrollNumber, siteIds, lines: days.flatMap(payLinesOf) };
}

/** With a site, only the days worked there: someone who moved is split between the two. */
export function monthAtSite({ header, people }: PayrollMonth, siteId?: string | null): PayrollMonth {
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
