import { lazy } from "react";
import { ClientRow } from "../features/payroll/clients/client-row.tsx";
import { DayPayLines } from "../features/payroll/day-pay-lines.tsx";
import { ReimbursementsSection } from "../features/reimbursements/reimbursements-section.tsx";
import { ReportPayments } from "../features/reimbursements/report-payments.tsx";
import type { Slots } from "../slots.ts";

export const slots: Slots = {
  requestDetails: {
    timesheet: lazy(() => import("../features/timesheets/request-detail.tsx")),
    expense: lazy(() => import("../features/expenses/request-detail.tsx")),
    leave: lazy(() => import("../features/leave/request-detail.tsx")),
    trip: lazy(() => import("../features/trips/request-detail.tsx")),
    attendance: lazy(() => import("../features/attendance/request-detail.tsx")),
  },
  ExtraTimeWeeks: lazy(() => import("../features/attendance/extra-time/inbox-weeks.tsx")),
  ChangedFilePunches: lazy(() => import("../features/terminals/files/changed-file-punches.tsx")),
  BadgeSection: lazy(() => import("../features/terminals/kiosk/manage/badge-section.tsx")),
  MembershipRow: ClientRow,
  ReimbursementsSection,
  ReportPayments,
  DayPayLines,
  SheetButton: lazy(() => import("../features/payroll/sheet-button.tsx")),
  FormerDocuments: lazy(() => import("../features/payslips/own/former-documents.tsx")),
};
