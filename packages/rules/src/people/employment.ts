import type { CalendarDate } from "../calendar/dates.ts";
import { Refusal } from "../refusals/refusal.ts";

export function checkEmployment(person: { hireDate: CalendarDate; leavingDate: CalendarDate | null }): void {
  if (person.leavingDate !== null && person.leavingDate < person.hireDate) {
    throw new Refusal("LEAVING_BEFORE_HIRE", { field: "leavingDate" });
  }
}
