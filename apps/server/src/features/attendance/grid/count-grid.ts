import { attendanceDays } from "@hr/rules/attendance/attendance-days";
import { gridDayOf, type GridDay, type GridPerson } from "@hr/rules/attendance/grid/grid-day";
import { needsFix, problemsOf } from "@hr/rules/attendance/grid/problems";
import { totalsOf, type AttendanceTotals } from "@hr/rules/attendance/totals";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { personFacts, type AttendanceFacts } from "../attendance-facts.ts";

/** Plain data, so that a worker thread can do the counting. */
export interface GridFacts {
  attendance: AttendanceFacts;
  people: GridPerson[];
}

export interface GridRow {
  id: string;
  name: string;
  days: GridDay[];
  totals: AttendanceTotals;
}

export function countRows({ attendance, people }: GridFacts): GridRow[] {
  return people.map((person) => {
    const { id, name } = person;
    const facts = { ...person, ...personFacts(attendance, id) };
    const days = attendanceDays(attendance, facts);
    return { id, name, days: days.map((day) => gridDayOf(day, facts, attendance)), totals: totalsOf(days) };
  });
}

/** A list for each person, in their order. */
export function findDaysToFix({ attendance, people }: GridFacts): GridDay[][] {
  return people.map((person) => {
    const facts = { ...person, ...personFacts(attendance, person.id) };
    return attendanceDays(attendance, facts)
      .filter((day) => problemsOf(day, facts).some(needsFix))
      .map((day) => gridDayOf(day, facts, attendance));
  });
}

export const findDaysToFixInThread = offMainThread(import.meta.url, findDaysToFix);
