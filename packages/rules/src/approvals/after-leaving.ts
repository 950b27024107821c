import type { Period } from "../calendar/dates.ts";
import { hasLeftBy, type Employment } from "../people/employment.ts";
import type { Subject } from "./subjects.ts";

/** Whether a request cannot be approved, because it is for days after the person has left. */
export function isAfterLeaving(
  { subject, start, end }: Period & { subject: Subject },
  employments: Employment[],
): boolean {
  switch (subject) {
    // Their days up to the leaving date still count.
    case "leave":
    case "timesheet":
      return hasLeftBy(employments, start);
    case "trip":
      return hasLeftBy(employments, end);
    // Money stays owed, and a punch on a later day may still be voided.
    case "expense":
    case "attendance":
      return false;
  }
}
