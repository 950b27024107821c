import type { Subject } from "@hr/rules/approvals/subjects";
import { lazy, type ComponentType } from "react";

/** For each subject, all that a decision needs to see of the record. */
export const REQUEST_DETAILS: Record<Subject, ComponentType<{ id: string }>> = {
  timesheet: lazy(() => import("../timesheets/request-detail.tsx")),
  expense: lazy(() => import("../expenses/request-detail.tsx")),
  leave: lazy(() => import("../leave/request-detail.tsx")),
  trip: lazy(() => import("../trips/request-detail.tsx")),
  attendance: lazy(() => import("../attendance/request-detail.tsx")),
};
