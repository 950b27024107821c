import { setup } from "xstate";
import { addDays, type CalendarDate, type Period } from "../calendar/dates.ts";
import { nextStatus } from "../lifecycle.ts";
import { checkPaidOn } from "../money/payment-date.ts";
import { Refusal } from "../refusals/refusal.ts";

export const ADVANCE_STATUSES = ["none", "due", "paid", "waived"] as const;
export type AdvanceStatus = (typeof ADVANCE_STATUSES)[number];
export type AdvanceEvent = "pay" | "waive" | "undo";

const MAX_DAYS_BEFORE_TRIP = 180;

// It does not follow the trip's status: closing or cancelling a trip says nothing about the money.
const advanceLifecycle = setup({}).createMachine({
  initial: "none",
  states: {
    none: {},
    due: { on: { pay: "paid", waive: "waived" } },
    paid: { on: { undo: "due" } },
    waived: { on: { pay: "paid" } },
  },
});

export function nextAdvanceStatus(status: AdvanceStatus, event: AdvanceEvent): AdvanceStatus {
  const next = nextStatus(advanceLifecycle, status, { type: event });
  if (!next) throw new Refusal(event === "undo" ? "ADVANCE_NOT_PAID" : "ADVANCE_NOT_DUE");
  return next;
}

export function checkAdvanceDate(date: CalendarDate, { start }: Period, today: CalendarDate): void {
  checkPaidOn(date, { earliest: addDays(start < today ? start : today, -MAX_DAYS_BEFORE_TRIP), today });
}
