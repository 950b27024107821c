import { MINUTE_MS } from "../../calendar/instants.ts";
import { Refusal } from "../../refusals/refusal.ts";

const MAX_WRONG_PINS = 5;
const WINDOW_MS = 15 * MINUTE_MS;

export interface WrongPin {
  numberHash: string;
  at: Date;
}

/** Those that still count. One from the future, left by a clock that was wrong, must not lock a number for good. */
export function recentWrongPins(wrongPins: WrongPin[], now: Date): WrongPin[] {
  return wrongPins.filter(({ at }) => Math.abs(now.getTime() - at.getTime()) < WINDOW_MS);
}

/** The limit is per number, so that one person cannot lock everybody out. */
export function checkPinTries(wrongPins: WrongPin[], numberHash: string, now: Date): void {
  const oldest = recentWrongPins(wrongPins, now)
    .filter((wrong) => wrong.numberHash === numberHash)
    .at(-MAX_WRONG_PINS);
  if (!oldest) return;

  const minutes = Math.ceil((oldest.at.getTime() + WINDOW_MS - now.getTime()) / MINUTE_MS);
  throw new Refusal("TOO_MANY_TRIES", { values: { minutes } });
}
