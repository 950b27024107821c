import { MINUTES_IN_A_DAY, minutesBetween } from "../calendar/instants.ts";
import { sumOf } from "../sum.ts";
import type { Tap } from "./punch.ts";

const NIGHT_ENDS = 6 * 60;
const NIGHT_STARTS = 22 * 60;
const DAYTIME_MINUTES = NIGHT_STARTS - NIGHT_ENDS;
const EPOCH = new Date(0);

interface Pair {
  start: Tap;
  end: Tap;
}

/** Each In with the Out that follows it. Takes punches in order of time. */
export function pairsOf(punches: readonly Tap[]): Pair[] {
  const pairs: Pair[] = [];
  for (const [index, end] of punches.entries()) {
    const start = punches[index - 1];
    if (end.kind === "out" && start?.kind === "in") pairs.push({ start, end });
  }
  return pairs;
}

/** Elapsed time, so a change of the clocks neither adds nor loses an hour. An In that was never closed counts nothing. */
export function clockedMinutes(punches: readonly Tap[]): number {
  return sumOf(pairsOf(punches), ({ start, end }) => minutesBetween(start.at, end.at));
}

/** The clocked time between 22:00 and 06:00 at the site. */
export function nightMinutes(punches: readonly Tap[]): number {
  return sumOf(pairsOf(punches), ({ start, end }) => {
    // Clocks change at night, so daytime can be read off the wall clock and the rest of the elapsed time is night.
    const daytime = daytimeSinceEpoch(end) - daytimeSinceEpoch(start);
    return Math.max(0, minutesBetween(start.at, end.at) - daytime);
  });
}

function daytimeSinceEpoch({ at, offsetMinutes }: Tap): number {
  const wallMinutes = minutesBetween(EPOCH, at) + offsetMinutes;
  const days = Math.floor(wallMinutes / MINUTES_IN_A_DAY);
  const sinceNightEnded = wallMinutes - days * MINUTES_IN_A_DAY - NIGHT_ENDS;
  return days * DAYTIME_MINUTES + Math.min(Math.max(sinceNightEnded, 0), DAYTIME_MINUTES);
}
