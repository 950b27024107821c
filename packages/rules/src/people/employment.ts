import type { Role } from "../accounts/roles.ts";
import type { CalendarDate } from "../calendar/dates.ts";

interface Employment {
  hireDate: CalendarDate;
  leavingDate: CalendarDate | null;
}

export function leavesBeforeHire(person: Employment): boolean {
  return person.leavingDate !== null && person.leavingDate < person.hireDate;
}

/** For someone who is deactivated today. Whoever never started gets none, and so counts in no month. */
export function defaultLeavingDate(
  person: Employment & { role: Role; status: string },
  today: CalendarDate,
): CalendarDate | null {
  const hasStarted = person.role !== "payroll" && person.status === "joined" && person.hireDate <= today;
  return person.leavingDate ?? (hasStarted ? today : null);
}
