import {
  isOutForgotten,
  needsOut,
  OPEN_IN_LAPSES_AFTER_MINUTES,
  PUNCH_KINDS,
  turnFault,
  type Punch,
  type PunchKind,
  type PunchPlan,
  type SiteTime,
  type Tap,
} from "../attendance/punch.ts";
import { minutesBetween } from "../calendar/instants.ts";
import { areClose, isInSameBurst } from "./double-taps.ts";
import type { PlannedPunch } from "./planned-punch.ts";

export interface PlannedTap extends SiteTime {
  pressed: PunchKind | null;
  planned: PlannedPunch | null;
  plan: PunchPlan;
}

/** One that came from no file has no key. */
type LastPunch = Punch & { pressed?: PunchKind | null };

/** Whether the later is near enough for the two to be an In and its Out. */
export function mayBePair(earlier: SiteTime, later: SiteTime): boolean {
  return minutesBetween(earlier.at, later.at) < OPEN_IN_LAPSES_AFTER_MINUTES;
}

export function canFollow(last: Punch | null, tap: Tap, plan: PunchPlan): boolean {
  return !turnFault(last, tap, plan) || (tap.kind === "in" && isOutForgotten(last, tap, plan));
}

/** The key that was pressed stands wherever it can follow the last punch. Elsewhere the plan decides. */
export function settleDirection(
  tap: PlannedTap,
  last: LastPunch | null,
  next: PlannedTap | Tap | undefined,
): PunchKind | "doubleTap" | "outOfTurn" {
  const { at, offsetMinutes, pressed, planned, plan } = tap;
  const fits = (kind: PunchKind): boolean => canFollow(last, { kind, at, offsetMinutes }, plan);
  if (last && repeats(tap, last)) return "doubleTap";

  const kind = (pressed ? [pressed] : PUNCH_KINDS).find(fits);
  // This is rather the Out of a shift whose In is missing. As an In, it would turn the following days round.
  if (kind === "in" && planned?.kind === "out" && !isClosedBy(next, tap)) return "outOfTurn";
  if (kind) return kind;

  // Two wrong keys in a row rather mean that another shift was worked.
  const followsReversed = last?.pressed && last.pressed !== last.kind && last.workDate === planned?.workDate;
  if (planned && fits(planned.kind) && !followsReversed) return planned.kind;
  // With one clock-in a day, coming through the gate again changes nothing.
  return pressed === "in" && last && !needsOut(last, plan) ? "doubleTap" : "outOfTurn";
}

function repeats(tap: PlannedTap, last: LastPunch): boolean {
  const { pressed, planned } = tap;
  if (last.pressed === undefined && isInSameBurst(last, tap)) return true;

  const isOtherKey = pressed !== null && pressed !== last.kind && pressed !== last.pressed;
  return areClose(last, tap) && !isOtherKey && (planned?.kind ?? pressed) === last.kind;
}

function isClosedBy(next: PlannedTap | Tap | undefined, entry: SiteTime): boolean {
  if (!next || !mayBePair(entry, next)) return false;
  return ("kind" in next ? next.kind : (next.pressed ?? next.planned?.kind)) !== "in";
}
