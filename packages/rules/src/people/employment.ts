import type { CalendarDate } from "../calendar/dates.ts";

export function leavesBeforeHire(person: { hireDate: CalendarDate; leavingDate: CalendarDate | null }): boolean {
  return person.leavingDate !== null && person.leavingDate < person.hireDate;
}
