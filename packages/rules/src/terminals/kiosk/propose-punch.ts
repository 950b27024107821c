import type { PunchKind } from "../../attendance/punch.ts";
import { minutesBetween } from "../../calendar/instants.ts";

/** Longer than the longest lawful day, and shorter than from a late shift's In to the next early one. */
export const PROPOSES_OUT_FOR_MINUTES = 14 * 60;

export interface KnownPunch {
  kind: PunchKind;
  at: Date;
}

/** The direction that a kiosk shows. The person can change it. */
export function proposedKind(last: KnownPunch | null, now: Date): PunchKind {
  return last?.kind === "in" && minutesBetween(last.at, now) < PROPOSES_OUT_FOR_MINUTES ? "out" : "in";
}

/** Of what the kiosk itself has taken and what the server last told it. */
export function laterPunch(own: KnownPunch | null, told: KnownPunch | null): KnownPunch | null {
  return own && told && told.at > own.at ? told : (own ?? told);
}
