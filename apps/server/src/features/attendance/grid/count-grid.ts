import { attendanceDays } from "@hr/rules/attendance/attendance-days";
import { gridDayOf, type GridDay, type GridPerson } from "@hr/rules/attendance/grid/grid-day";
import { totalsOf, type AttendanceTotals } from "@hr/rules/attendance/totals";
import { personFacts, type AttendanceFacts } from "../attendance-facts.ts";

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
