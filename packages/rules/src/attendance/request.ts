import { pairsOf } from "./pairs.ts";
import { isLapsedIn, type Tap } from "./punch.ts";
import { isRecorded, isRequested, type StoredPunch } from "./stored-punch.ts";

export const REQUEST_CAUSES = [
  "correction",
  "wrongClock",
  "outOfTurn",
  "lateOut",
  "forgottenOut",
  "outsideEmployment",
  "smartWorking",
  "otherSite",
] as const;
export type RequestCause = (typeof REQUEST_CAUSES)[number];

/** Why a punch became a request. */
export type HoldCause = Exclude<RequestCause, "correction" | "smartWorking">;

export const REQUEST_STATUSES = ["submitted", "approved", "rejected", "withdrawn", "replaced"] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** In, Out, In, Out. The last In may be open. */
export function alternates(day: readonly Tap[]): boolean {
  return day.every(({ kind }, index) => kind === (index % 2 === 0 ? "in" : "out"));
}

/** The recorded punches that stand next to a held one of their own kind. The held one is offered in their place. */
export function displacedPunches(day: StoredPunch[]): StoredPunch[] {
  const punches = day.filter((punch) => isRecorded(punch) || isRequested(punch));
  return punches.filter((punch, index) => {
    const neighbours = [punches[index - 1], punches[index + 1]];
    return isRecorded(punch) && neighbours.some((other) => other?.kind === punch.kind && isRequested(other));
  });
}

/** Whether an approver should open the request instead of approving it from a list. */
export function needsCloserLook(requestedDay: StoredPunch[]): boolean {
  const hasHeldPunch = requestedDay.some((punch) => isRequested(punch) && punch.source !== "correction");
  return hasHeldPunch || pairsOf(requestedDay).some(({ start, end }) => isLapsedIn(start, end.at));
}
