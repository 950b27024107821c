import { employmentOn, type Employment } from "../people/employment.ts";
import { Refusal } from "../refusals/refusal.ts";
import { isLapsedIn, turnFault, workDateOf, type Punch, type PunchPlan, type Tap } from "./punch.ts";
import type { AttendanceRefusal } from "./refusals.ts";
import type { HoldCause } from "./request.ts";
import { countsIfApproved, isRecorded, type StoredPunch } from "./stored-punch.ts";

const TOLERANCE_MS = 5 * 60_000;
const LONGEST_WAIT_MS = 365 * 86_400_000;

/** When a punch was tapped and when it was sent, both by the device's clock. */
export interface DeviceTimes {
  at: Date;
  sentAt: Date;
}

/** The time of a tap. A wrong clock's time is moved by the error that it shows when sending. */
export function timeOfTap({ at, sentAt }: DeviceTimes, now: Date): { at: Date; wrongClock: boolean } {
  const waited = sentAt.getTime() - at.getTime();
  // An impossible wait means that the clock was set in between, so the tap's time is lost.
  if (waited < -TOLERANCE_MS || waited > LONGEST_WAIT_MS) return { at: now, wrongClock: true };

  if (Math.abs(sentAt.getTime() - now.getTime()) <= TOLERANCE_MS) return { at, wrongClock: false };
  return { at: new Date(now.getTime() - Math.max(0, waited)), wrongClock: true };
}

export function isSyncedLate(at: Date, receivedAt: Date): boolean {
  return receivedAt.getTime() - at.getTime() > TOLERANCE_MS;
}

export interface Arrival {
  plan: PunchPlan;
  employments: Employment[];
  late: boolean;
  wrongClock: boolean;
}

export interface Verdict {
  punch: Punch;
  /** Why it needs approval, or null if it is recorded at once. */
  heldFor: HoldCause | null;
}

/**
 * Places a tap among the punches around it. Only a tap that was just made is refused, since the person is there
 * to be told. Such a tap may follow a requested punch: whoever asked to add their In can still clock out.
 */
export function classifyPunch(
  around: StoredPunch[],
  tap: Tap,
  { plan, employments, late, wrongClock }: Arrival,
): Verdict {
  const ifApproved = around.filter(countsIfApproved);
  const recorded = around.filter(isRecorded);
  const punch = { ...tap, workDate: workDateOf(lastBefore(ifApproved, tap), tap, plan) };
  if (!employmentOn(employments, punch.workDate)) {
    if (!late) throw new Refusal("DAY_OUTSIDE_EMPLOYMENT");
    return { punch, heldFor: "outsideEmployment" };
  }
  if (wrongClock) return { punch, heldFor: "wrongClock" };

  const fault = faultAmong(ifApproved, punch, plan);
  // Whatever is decided about an earlier day, this one stands.
  const fromItsDay = recorded.filter(({ workDate }) => workDate >= punch.workDate);
  if (late && (fault || faultAmong(fromItsDay, punch, plan))) return { punch, heldFor: "outOfTurn" };
  if (fault) throw new Refusal(fault);

  const isLateOut = closesLapsedIn(ifApproved, punch) || closesLapsedIn(recorded, punch);
  return { punch, heldFor: isLateOut ? "lateOut" : null };
}

function lastBefore<Item extends Punch>(punches: Item[], tap: Tap): Item | null {
  return punches.findLast(({ at }) => at <= tap.at) ?? null;
}

function faultAmong(punches: Punch[], punch: Punch, plan: PunchPlan): AttendanceRefusal | null {
  const fault = turnFault(lastBefore(punches, punch), punch, plan);
  const next = punches.find(({ at }) => at > punch.at);
  if (fault || !next) return fault;

  const nextStillFits =
    !turnFault(punch, next, plan) && workDateOf({ ...punch, state: "recorded" }, next, plan) === next.workDate;
  return nextStillFits ? null : "PUNCH_OUT_OF_ORDER";
}

function closesLapsedIn(punches: Punch[], punch: Punch): boolean {
  const last = lastBefore(punches, punch);
  return punch.kind === "out" && last?.workDate === punch.workDate && isLapsedIn(last, punch.at);
}
