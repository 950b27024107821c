import { OPEN_IN_LAPSES_AFTER_MINUTES, type PunchKind } from "../attendance/punch.ts";
import { MINUTE_MS, minutesBetween } from "../calendar/instants.ts";

/** Someone who doubts that the terminal has read them comes back within this time. */
const REPEAT_MINUTES = 15;

interface Pressed {
  at: Date;
  pressed: PunchKind | null;
}

type Burst<Tap> = [Tap, ...Tap[]];

export function isInSameBurst(earlier: { at: Date }, later: { at: Date }): boolean {
  return later.at.getTime() - earlier.at.getTime() <= MINUTE_MS;
}

export function areClose(one: { at: Date }, other: { at: Date }): boolean {
  return Math.abs(minutesBetween(one.at, other.at)) <= REPEAT_MINUTES;
}

/** Groups the taps that follow each other within a minute. Takes them in order of time. */
export function burstsOf<Tap extends Pressed>(taps: Tap[]): Burst<Tap>[] {
  const bursts: Burst<Tap>[] = [];
  for (const [index, tap] of taps.entries()) {
    const previous = taps[index - 1];
    if (previous && isInSameBurst(previous, tap)) bursts.at(-1)?.push(tap);
    else bursts.push([tap]);
  }
  return bursts;
}

/** The tap that each burst stands for. Whoever presses the wrong key taps again, so the last key is the one meant. */
export function meantTaps<Tap extends Pressed>(bursts: Burst<Tap>[]): Tap[] {
  return bursts.flatMap((burst, index) => {
    const [first] = burst;
    const meant = burst.find(({ pressed }) => pressed === burst.at(-1)?.pressed) ?? first;
    if (meant === first) return first;
    if (startsOvertime(bursts[index - 1]?.at(-1), [first, meant], bursts[index + 1]?.at(-1))) return [first, meant];
    // A file without seconds does not say which key came last.
    return meant.at > first.at ? meant : { ...meant, pressed: null };
  });
}

/** Out and at once In again, in the middle of a day's work. Both are meant. */
function startsOvertime(before: Pressed | undefined, both: Pressed[], after: Pressed | undefined): boolean {
  if (!before || !after || minutesBetween(before.at, after.at) >= OPEN_IN_LAPSES_AFTER_MINUTES) return false;
  return [before, ...both, after].every(({ pressed }, index) => pressed === (index % 2 === 0 ? "in" : "out"));
}
