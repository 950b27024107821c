import { minutesBetween } from "../calendar/instants.ts";
import type { Punch } from "./punch.ts";

/** The sum of a day's In-to-Out pairs. An In that was never closed counts nothing. */
export function clockedMinutes(punches: Punch[]): number {
  let minutes = 0;
  for (const [index, punch] of punches.entries()) {
    const previous = punches[index - 1];
    if (punch.kind === "out" && previous?.kind === "in") minutes += minutesBetween(previous.at, punch.at);
  }
  return minutes;
}

/** With one clock-in a day, a lone In stands for the whole expected day. */
export function creditedMinutes(punches: Punch[], clocksPerDay: number, expectedMinutes: number): number {
  return clocksPerDay === 1 && punches.length === 1 ? expectedMinutes : 0;
}

export function isDayComplete(punches: Punch[], clocksPerDay: number): boolean {
  return punches.length === clocksPerDay;
}
