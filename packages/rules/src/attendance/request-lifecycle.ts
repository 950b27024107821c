import { setup } from "xstate";
import type { Outcome } from "../approvals/subjects.ts";
import { nextStatus } from "../lifecycle.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { RequestStatus } from "./request.ts";

export type RequestEnd = Outcome | "replaced";

const requestLifecycle = setup({}).createMachine({
  initial: "submitted",
  states: {
    submitted: { on: { approved: "approved", rejected: "rejected", withdrawn: "withdrawn", replaced: "replaced" } },
    approved: {},
    rejected: {},
    withdrawn: {},
    replaced: {},
  },
});

export function nextRequestStatus(status: RequestStatus, event: RequestEnd): RequestStatus {
  const next = nextStatus(requestLifecycle, status, { type: event });
  if (!next) throw new Refusal("ALREADY_DECIDED");
  return next;
}
