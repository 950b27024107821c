import { setup } from "xstate";
import { z } from "zod";
import type { Outcome } from "../approvals/subjects.ts";
import { idField, requiredText } from "../input/fields.ts";
import { nextStatus } from "../lifecycle.ts";
import { Refusal } from "../refusals/refusal.ts";

export const WEEK_STATUSES = ["draft", "submitted", "approved", "rejected"] as const;
export type WeekStatus = (typeof WEEK_STATUSES)[number];
export type WeekEvent = "edit" | "submit" | "return" | Outcome;

const weekLifecycle = setup({}).createMachine({
  initial: "draft",
  states: {
    draft: { on: { edit: "draft", submit: "submitted" } },
    submitted: { on: { approved: "approved", rejected: "rejected", withdrawn: "draft" } },
    approved: { on: { return: "draft" } },
    rejected: { on: { edit: "draft", submit: "submitted" } },
  },
});

/** The statuses in which a week's hours may change. */
export const OPEN_WEEK_STATUSES = WEEK_STATUSES.filter((status) => nextStatus(weekLifecycle, status, { type: "edit" }));

export function isWeekOpen(status: WeekStatus): boolean {
  return OPEN_WEEK_STATUSES.includes(status);
}

export function checkWeekIsOpen(status: WeekStatus): void {
  if (!isWeekOpen(status)) throw new Refusal("WEEK_LOCKED");
}

export function nextWeekStatus(status: WeekStatus, event: WeekEvent): WeekStatus {
  const next = nextStatus(weekLifecycle, status, { type: event });
  if (!next) throw new Refusal(event === "edit" || event === "submit" ? "WEEK_LOCKED" : "WEEK_MOVED_ON");
  return next;
}

export const weekReturnInput = z.object({ id: idField, reason: requiredText(2000) });
export type WeekReturnInput = z.output<typeof weekReturnInput>;
