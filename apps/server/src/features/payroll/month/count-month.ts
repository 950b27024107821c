import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import { attendanceDays } from "@hr/rules/attendance/attendance-days";
import { payDaysOf, type MonthWithDays, type PayDay } from "@hr/rules/payroll/pay-days";
import {
  monthAtSite,
  payrollPersonOf,
  withLines,
  type MonthHeader,
  type MonthPayee,
  type PayrollMonth,
  type PayrollPerson,
  type PersonOutline,
} from "@hr/rules/payroll/payroll-month";
import { personFacts, type AttendanceFacts } from "../../attendance/attendance-facts.ts";

/** A closed version or a cached month. Its lines, and its days if they were asked for, stay text until a thread reads them. */
export type StoredMonth = PayrollMonth<Omit<PersonOutline, "keys"> & { linesJson: string; daysJson?: string }>;

/** The records as they stand now. Plain data, so that a worker thread can do the counting. */
export interface MonthFacts {
  header: MonthHeader;
  payees: MonthPayee[];
  attendance: AttendanceFacts;
}

export type MonthSource = StoredMonth | MonthFacts;

function daysOf({ id }: MonthPayee, { attendance }: MonthFacts): AttendanceDay[] {
  return attendanceDays(attendance, personFacts(attendance, id));
}

export function payrollMonthOf(source: MonthSource, siteId?: string | null): PayrollMonth {
  const people: PayrollPerson[] =
    "attendance" in source
      ? source.payees.map((payee) => payrollPersonOf(payee, daysOf(payee, source)))
      : source.people.map(({ linesJson, ...person }) => withLines(person, person.siteIds, JSON.parse(linesJson)));
  return monthAtSite({ header: source.header, people }, siteId);
}

export function monthWithDaysOf(source: MonthSource, siteId?: string | null): MonthWithDays {
  const month = {
    header: source.header,
    people: "attendance" in source ? countWithDays(source) : readWithDays(source),
  };
  if (!siteId) return month;

  const isAtSite = (day: PayDay): boolean => day.siteId === siteId;
  const days = new Map(month.people.map((person) => [person.id, person.days.filter(isAtSite)]));
  const people = monthAtSite(month, siteId).people.map((person) => ({ ...person, days: days.get(person.id) ?? [] }));
  return { ...month, people };
}

function countWithDays(facts: MonthFacts): MonthWithDays["people"] {
  return facts.payees.map((payee) => {
    const days = daysOf(payee, facts);
    return { ...payrollPersonOf(payee, days), days: payDaysOf(days) };
  });
}

function readWithDays({ people }: StoredMonth): MonthWithDays["people"] {
  return people.map(({ linesJson, daysJson, ...person }) => {
    if (daysJson === undefined) throw new Error("The version was loaded without its days.");
    return { ...withLines(person, person.siteIds, JSON.parse(linesJson)), days: JSON.parse(daysJson) };
  });
}
