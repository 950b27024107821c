import { setup } from "xstate";
import { nextStatus } from "../lifecycle.ts";
import { Refusal } from "../refusals/refusal.ts";

export const STEP_STATUSES = ["upcoming", "waiting", "approved", "rejected", "dropped"] as const;
export type StepStatus = (typeof STEP_STATUSES)[number];
type StepEvent = "reach" | "reassign" | "approved" | "rejected" | "drop";

const stepLifecycle = setup({}).createMachine({
  initial: "upcoming",
  states: {
    upcoming: { on: { reach: "waiting", drop: "dropped" } },
    waiting: { on: { approved: "approved", rejected: "rejected", reassign: "waiting", drop: "dropped" } },
    approved: {},
    rejected: {},
    dropped: {},
  },
});

/** The steps that the end of their round drops. */
export const OPEN_STEP_STATUSES = STEP_STATUSES.filter((status) => nextStatus(stepLifecycle, status, { type: "drop" }));

export function nextStepStatus(status: StepStatus, event: StepEvent): StepStatus {
  const next = nextStatus(stepLifecycle, status, { type: event });
  if (next) return next;
  if (status === "upcoming") throw new Refusal("STEP_NOT_REACHED");
  throw new Refusal(status === "dropped" ? "NO_LONGER_WAITING" : "ALREADY_DECIDED");
}
