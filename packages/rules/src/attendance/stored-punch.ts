import type { Punch } from "./punch.ts";

export const PUNCH_SOURCES = ["mobile", "web", "import", "correction", "kiosk"] as const;
export type PunchSource = (typeof PUNCH_SOURCES)[number];

/** Only a recorded punch counts. A requested one waits for approval, and is declined if it gets none. */
export const PUNCH_STATES = ["recorded", "corrected", "requested", "declined"] as const;
type PunchState = (typeof PUNCH_STATES)[number];

export interface StoredPunch extends Punch {
  id: string;
  source: PunchSource;
  state: PunchState;
  /** A waiting request would mark it as corrected. */
  toBeVoided: boolean;
}

type PunchStatus = Pick<StoredPunch, "state" | "toBeVoided">;

export function isRecorded({ state }: PunchStatus): boolean {
  return state === "recorded";
}

export function isRequested({ state }: PunchStatus): boolean {
  return state === "requested";
}

/** Whether a punch will count once what is waiting has been approved. */
export function countsIfApproved(punch: PunchStatus): boolean {
  return isRequested(punch) || (isRecorded(punch) && !punch.toBeVoided);
}
