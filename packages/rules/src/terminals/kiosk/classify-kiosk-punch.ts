import { classifyPunch, type Arrival, type Verdict } from "../../attendance/classify-punch.ts";
import { isOutForgotten, type Punch, type Tap } from "../../attendance/punch.ts";
import { countsIfApproved, isRequested, type StoredPunch } from "../../attendance/stored-punch.ts";

export type KioskArrival = Omit<Arrival, "late">;

/** The person has walked on before the server hears of their punch, so what does not fit is held and never refused. */
export function classifyKioskPunch(around: StoredPunch[], tap: Tap, arrival: KioskArrival): Verdict {
  const unattended = { ...arrival, late: true };
  const last = around.filter(countsIfApproved).findLast(({ at }) => at <= tap.at);

  // A kiosk cannot ask when they left. The earlier day stays incomplete, and today's In stands.
  if (last && tap.kind === "in" && isOutForgotten(last, tap, arrival.plan)) {
    const later = around.filter(({ at }) => at > tap.at);
    const afresh = classifyPunch(later, tap, unattended);
    if (afresh.punch.workDate > last.workDate) return afresh;
  }
  return classifyPunch(around, tap, unattended);
}

interface FilledGap {
  punch: Punch;
  /** The next punch, as it is stored and as it stands once the gap is filled. */
  held: StoredPunch;
  freed: Punch;
}

/**
 * An Out at one kiosk is held while its In waits on another that is offline. Gives the two if this tap is the one that
 * was missing, and both now fit.
 */
export function filledGap(around: StoredPunch[], tap: Tap, arrival: KioskArrival): FilledGap | null {
  const held = around.filter(countsIfApproved).find(({ at }) => at > tap.at);
  if (!held || !isRequested(held) || held.source !== "kiosk") return null;

  const withoutRequest = around
    .filter((punch) => punch !== held)
    .map((punch) => (punch.workDate === held.workDate ? { ...punch, toBeVoided: false } : punch));
  const first = classifyKioskPunch(withoutRequest, tap, arrival);
  if (first.heldFor) return null;

  const stored: StoredPunch = { ...first.punch, id: "", source: "kiosk", state: "recorded", toBeVoided: false };
  const filled = [...withoutRequest, stored].sort((one, other) => one.at.getTime() - other.at.getTime());
  const second = classifyKioskPunch(filled, held, arrival);
  return second.heldFor ? null : { punch: first.punch, held, freed: second.punch };
}
