import { setup } from "xstate";
import type { Access } from "../accounts/access.ts";
import type { Outcome } from "../approvals/subjects.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import { nextStatus } from "../lifecycle.ts";
import { Refusal } from "../refusals/refusal.ts";

export const LEAVE_STATUSES = ["submitted", "approved", "rejected", "cancelled"] as const;
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];

/** Leave that holds its dates and counts against the balance. */
export const BOOKED_STATUSES: readonly LeaveStatus[] = ["submitted", "approved"];

const leaveLifecycle = setup({}).createMachine({
  initial: "submitted",
  states: {
    submitted: { on: { approved: "approved", rejected: "rejected", withdrawn: "cancelled", cancel: "cancelled" } },
    approved: { on: { cancel: "cancelled", shorten: "approved" } },
    rejected: {},
    cancelled: {},
  },
});

export function nextLeaveStatus(status: LeaveStatus, event: Outcome | "cancel" | "shorten"): LeaveStatus {
  const next = nextStatus(leaveLifecycle, status, { type: event });
  if (!next) throw new Refusal("LEAVE_STATUS_CHANGED");
  return next;
}

interface Leave {
  status: LeaveStatus;
  start: CalendarDate;
  shutdownId: string | null;
}

/** Why this member may not cancel the leave, or null if they may. */
export function refusalToCancel(leave: Leave, { isOwn, permissions }: Access, today: CalendarDate): Refusal | null {
  const manages = permissions.includes("leave.manage");
  if (!manages && !isOwn && !permissions.includes("leave.request")) return new Refusal("NOT_ALLOWED");
  if (!nextStatus(leaveLifecycle, leave.status, { type: "cancel" })) return new Refusal("LEAVE_STATUS_CHANGED");
  if (manages || leave.status === "submitted") return null;
  if (leave.shutdownId !== null) return new Refusal("LEAVE_IS_SHUTDOWN");
  return leave.start > today ? null : new Refusal("LEAVE_HAS_BEGUN");
}
