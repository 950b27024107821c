import type { Permission } from "../accounts/permissions.ts";
import type { Translated } from "../language.ts";
import { usesAttendance, type Flags } from "../organisation/areas.ts";

export const SUBJECTS = ["timesheet", "expense", "leave", "trip", "attendance"] as const;
export type Subject = (typeof SUBJECTS)[number];

/** How a round of approval ends. */
export type Outcome = "approved" | "rejected" | "withdrawn";

export const SUBJECT_NAMES: Record<Subject, Translated> = {
  timesheet: { en: "Timesheet", it: "Foglio ore" },
  expense: { en: "Expense report", it: "Nota spese" },
  leave: { en: "Leave request", it: "Richiesta di assenza" },
  trip: { en: "Trip request", it: "Richiesta di trasferta" },
  attendance: { en: "Attendance request", it: "Richiesta di correzione" },
};

/** A report has its total and a trip its budget. */
export function hasAmount(subject: Subject): boolean {
  return subject === "expense" || subject === "trip";
}

/** What it takes to see a request without being its approver. */
export const VIEW_PERMISSIONS: Record<Subject, Permission> = {
  timesheet: "timesheets.view",
  expense: "expenses.view",
  leave: "leave.view",
  trip: "trips.view",
  attendance: "attendance.view",
};

export function subjectsInUse(flags: Flags): Subject[] {
  const isInUse: Record<Subject, boolean> = {
    timesheet: flags.areas.includes("timesheets"),
    expense: flags.areas.includes("expenses"),
    leave: true,
    trip: flags.areas.includes("trips"),
    attendance: usesAttendance(flags),
  };
  return SUBJECTS.filter((subject) => isInUse[subject]);
}
