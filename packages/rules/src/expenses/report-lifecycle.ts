import { setup } from "xstate";
import type { Outcome } from "../approvals/subjects.ts";
import { nextStatus } from "../lifecycle.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { ExpenseStatus } from "./lifecycle.ts";

export type ReportEvent = "submit" | "raise" | "pay" | Outcome;

const reportLifecycle = setup({}).createMachine({
  initial: "draft",
  states: {
    draft: { on: { submit: "submitted" } },
    submitted: { on: { approved: "approved", rejected: "rejected", withdrawn: "draft", raise: "submitted" } },
    approved: { on: { raise: "submitted", pay: "reimbursed" } },
    rejected: { on: { submit: "submitted" } },
    reimbursed: {},
  },
});

export function nextReportStatus(status: ExpenseStatus, event: ReportEvent): ExpenseStatus {
  const next = nextStatus(reportLifecycle, status, { type: event });
  if (!next) throw new Refusal("EXPENSE_LOCKED");
  return next;
}
