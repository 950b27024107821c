import { setup } from "xstate";
import { nextStatus } from "../lifecycle.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { Outcome } from "./subjects.ts";

export const ROUND_STATUSES = ["waiting", "approved", "rejected", "withdrawn"] as const;
export type RoundStatus = (typeof ROUND_STATUSES)[number];

const roundLifecycle = setup({}).createMachine({
  initial: "waiting",
  states: {
    waiting: { on: { approved: "approved", rejected: "rejected", withdrawn: "withdrawn" } },
    approved: {},
    rejected: {},
    withdrawn: {},
  },
});

export function nextRoundStatus(status: RoundStatus, outcome: Outcome): RoundStatus {
  const next = nextStatus(roundLifecycle, status, { type: outcome });
  if (!next) throw new Refusal(status === "withdrawn" ? "NO_LONGER_WAITING" : "ALREADY_DECIDED");
  return next;
}
