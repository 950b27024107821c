import { epochMinuteOf } from "../calendar/site-clock.ts";
import { minutesIn, type Stretch } from "../calendar/stretches.ts";
import type { Tap } from "./punch.ts";

interface Pair {
  start: Tap;
  end: Tap;
}

/** Each In with the Out that follows it. Takes punches in order of time. */
export function pairsOf(punches: readonly Tap[]): Pair[] {
  const pairs: Pair[] = [];
  let start: Tap | undefined;
  for (const end of punches) {
    if (end.kind === "out" && start?.kind === "in") pairs.push({ start, end });
    start = end;
  }
  return pairs;
}

/** In epoch minutes. An In that was never closed counts nothing. */
export function clockedStretches(punches: readonly Tap[]): Stretch[] {
  return pairsOf(punches).map(({ start, end }) => ({ start: epochMinuteOf(start.at), end: epochMinuteOf(end.at) }));
}

/** Elapsed time, so a change of the clocks neither adds nor loses an hour. */
export function clockedMinutes(punches: readonly Tap[]): number {
  return minutesIn(clockedStretches(punches));
}
