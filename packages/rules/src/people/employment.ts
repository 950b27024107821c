import type { Role } from "../accounts/roles.ts";
import type { CalendarDate } from "../calendar/dates.ts";

interface Employment {
  hireDate: CalendarDate;
  leavingDate: CalendarDate | null;
}

export function leavesBeforeHire(person: Employment): boolean {
  return person.leavingDate !== null && person.leavingDate < person.hireDate;
}

/** For someone who is deactivated today. With no leaving date they would go on owing hours and earning leave. */
export function defaultLeavingDate(person: Employment & { role: Role }, today: CalendarDate): CalendarDate | null {
  if (person.leavingDate !== null || person.role === "payroll") return person.leavingDate;
  return person.hireDate > today ? person.hireDate : today;
}
