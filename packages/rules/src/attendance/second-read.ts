import { MINUTE_MS } from "../calendar/instants.ts";
import type { Tap } from "./punch.ts";
import { isRecorded, isRequested, type StoredPunch } from "./stored-punch.ts";

type Read = Pick<Tap, "kind" | "at">;

export function isWithinAMinute(one: Date, other: Date): boolean {
  return Math.abs(one.getTime() - other.getTime()) < MINUTE_MS;
}

/** A badge that is read within a minute of a punch is that punch, unless it puts right one that had to be held. */
export function isSecondRead(around: StoredPunch[], { kind, at }: Read): boolean {
  return around.some(
    (punch) => isWithinAMinute(punch.at, at) && (isRecorded(punch) || (isRequested(punch) && punch.kind === kind)),
  );
}

/** The person has also tapped their own phone, just before or after a kiosk read their badge. */
export function repeatsKioskPunch(around: StoredPunch[], tap: Read): boolean {
  const alike = around.filter(({ source, kind }) => source === "kiosk" && kind === tap.kind);
  return isSecondRead(alike, tap);
}
