import type { Subject } from "@hr/rules/approvals/subjects";
import type { Submission } from "./submission.ts";

/** The address at which a requester sees the record that they submitted. */
export function recordPath({ subject, subjectId, start }: Pick<Submission, "subject" | "subjectId" | "start">): string {
  const paths: Record<Subject, string> = {
    timesheet: `/timesheet?weekStart=${start}`,
    expense: `/expense-reports/${subjectId}`,
    leave: `/leave/requests/${subjectId}`,
    trip: `/trips/${subjectId}`,
    attendance: `/attendance/day?date=${start}`,
  };
  return paths[subject];
}
