import { setup } from "xstate";
import type { Outcome } from "../approvals/subjects.ts";
import { nextStatus } from "../lifecycle.ts";
import { Refusal } from "../refusals/refusal.ts";

export const EXPENSE_STATUSES = ["draft", "submitted", "approved", "rejected", "reimbursed"] as const;
export type ExpenseStatus = (typeof EXPENSE_STATUSES)[number];

export const EDITABLE_STATUSES: readonly ExpenseStatus[] = ["draft", "rejected"];

export function isEditable({ status }: { status: ExpenseStatus }): boolean {
  return EDITABLE_STATUSES.includes(status);
}

/** Paid or not. */
export function isApprovedExpense({ status }: { status: ExpenseStatus }): boolean {
  return status === "approved" || status === "reimbursed";
}

export function checkEditable(record: { status: ExpenseStatus }): void {
  if (!isEditable(record)) throw new Refusal("EXPENSE_LOCKED");
}

export type ReportEvent = "submit" | "pay" | "undoPayment" | Outcome;

const reportLifecycle = setup({}).createMachine({
  initial: "draft",
  states: {
    draft: { on: { submit: "submitted" } },
    submitted: { on: { approved: "approved", rejected: "rejected", withdrawn: "draft" } },
    approved: { on: { pay: "reimbursed" } },
    rejected: { on: { submit: "submitted" } },
    reimbursed: { on: { undoPayment: "approved" } },
  },
});

export function nextReportStatus(status: ExpenseStatus, event: ReportEvent): ExpenseStatus {
  const next = nextStatus(reportLifecycle, status, { type: event });
  if (!next) throw new Refusal("EXPENSE_LOCKED");
  return next;
}
