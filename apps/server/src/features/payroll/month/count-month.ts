import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import { attendanceDays } from "@hr/rules/attendance/attendance-days";
import {
  monthAtSite,
  payrollPersonOf,
  type MonthHeader,
  type Payee,
  type PayrollMonth,
  type PayrollPerson,
} from "@hr/rules/payroll/payroll-month";
import { personFacts, type AttendanceFacts } from "../../attendance/attendance-facts.ts";

/** A `PayrollMonth` as a closed version stores it. The lines stay text until a worker thread reads them. */
export interface StoredMonth {
  header: MonthHeader;
  people: (Omit<PayrollPerson, "lines"> & { linesJson: string })[];
}

/** The records as they stand now. Plain data, so that a worker thread can do the counting. */
export interface MonthFacts {
  header: MonthHeader;
  payees: Payee[];
  attendance: AttendanceFacts;
}

/** A closed version, or the facts of an open month. */
export type MonthSource = StoredMonth | MonthFacts;

function daysOf({ id }: Payee, { attendance }: MonthFacts): AttendanceDay[] {
  return attendanceDays(attendance, personFacts(attendance, id));
}

export function payrollMonthOf(source: MonthSource, siteId?: string | null): PayrollMonth {
  const people: PayrollPerson[] =
    "attendance" in source
      ? source.payees.map((payee) => payrollPersonOf(payee, daysOf(payee, source)))
      : source.people.map(({ linesJson, ...person }) => ({ ...person, lines: JSON.parse(linesJson) }));
  return monthAtSite({ header: source.header, people }, siteId);
}
