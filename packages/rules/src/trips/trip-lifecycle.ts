import { setup } from "xstate";
import type { Outcome } from "../approvals/subjects.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import { nextStatus } from "../lifecycle.ts";
import { Refusal } from "../refusals/refusal.ts";

export const TRIP_STATUSES = [
  "requested",
  "approved",
  "in_progress",
  "rejected",
  "withdrawn",
  "cancelled",
  "closed",
] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];
export type StoredTripStatus = Exclude<TripStatus, "in_progress">;
export type TripEvent = Outcome | "resubmit" | "cancel" | "close" | "reopen";

const tripLifecycle = setup({}).createMachine({
  initial: "requested",
  states: {
    requested: { on: { approved: "approved", rejected: "rejected", withdrawn: "withdrawn", cancel: "cancelled" } },
    rejected: { on: { resubmit: "requested", cancel: "cancelled" } },
    withdrawn: { on: { resubmit: "requested", cancel: "cancelled" } },
    approved: { on: { close: "closed", cancel: "cancelled" } },
    closed: { on: { reopen: "approved" } },
    cancelled: {},
  },
});

function statusAfter(status: TripStatus, event: TripEvent): StoredTripStatus | null {
  return nextStatus(tripLifecycle, status === "in_progress" ? "approved" : status, { type: event });
}

export function tripAllows(status: TripStatus, event: TripEvent): boolean {
  return statusAfter(status, event) !== null;
}

export function nextTripStatus(status: TripStatus, event: TripEvent): StoredTripStatus {
  const next = statusAfter(status, event);
  if (!next) throw new Refusal("TRIP_HAS_MOVED_ON");
  return next;
}

/** An approved trip starts by itself on its first day, and runs until someone closes it. */
export function tripStatusOn(trip: { status: StoredTripStatus; start: CalendarDate }, today: CalendarDate): TripStatus {
  return trip.status === "approved" && trip.start <= today ? "in_progress" : trip.status;
}

/** An open trip takes hours and expenses. */
export function isOpenTrip(status: TripStatus): boolean {
  return status === "approved" || status === "in_progress";
}
