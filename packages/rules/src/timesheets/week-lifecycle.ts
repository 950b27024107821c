import { setup } from "xstate";
import type { Outcome } from "../approvals/subjects.ts";
import { nextStatus } from "../lifecycle.ts";
import { Refusal } from "../refusals/refusal.ts";

export const WEEK_STATUSES = ["draft", "submitted", "approved", "rejected"] as const;
export type WeekStatus = (typeof WEEK_STATUSES)[number];
export type WeekEvent = "edit" | "submit" | Outcome;

const weekLifecycle = setup({}).createMachine({
  initial: "draft",
  states: {
    draft: { on: { edit: "draft", submit: "submitted" } },
    submitted: { on: { approved: "approved", rejected: "rejected", withdrawn: "draft" } },
    approved: {},
    rejected: { on: { edit: "draft", submit: "submitted" } },
  },
});

export function nextWeekStatus(status: WeekStatus, event: WeekEvent): WeekStatus {
  const next = nextStatus(weekLifecycle, status, { type: event });
  if (!next) throw new Refusal("WEEK_LOCKED");
  return next;
}
