import { SUBJECT_NAMES, SUBJECTS, type Subject } from "@hr/rules/approvals/subjects";
import { Refusal } from "@hr/rules/refusals/refusal";
import { defineText } from "../../text/define-text.ts";

/** One request of a subject. */
export const useSubjectName = defineText("subjectName", SUBJECT_NAMES);

/** All requests of a subject, as on a tab. */
export const useSubjectHeading = defineText("subjectHeading", {
  timesheet: { en: "Timesheets", it: "Fogli ore" },
  expense: { en: "Expenses", it: "Spese" },
  leave: { en: "Leave", it: "Assenze" },
  trip: { en: "Trips", it: "Trasferte" },
  attendance: { en: "Attendance", it: "Presenze" },
});

/** An address can be typed by hand. One with an unknown subject gets the answer of an unknown record. */
export function subjectInAddress(text: string): Subject {
  const subject = SUBJECTS.find((known) => known === text);
  if (!subject) throw new Refusal("NOT_ALLOWED");
  return subject;
}
