import { sumOf } from "../sum.ts";

/** The minutes from `start` up to `end`. A list of them is in order, and no two overlap. */
export interface Stretch {
  start: number;
  end: number;
}

export function minutesIn(stretches: readonly Stretch[]): number {
  return sumOf(stretches, ({ start, end }) => end - start);
}

/** The minutes that are in both lists. */
export function intersect(some: readonly Stretch[], others: readonly Stretch[]): Stretch[] {
  const shared: Stretch[] = [];
  for (const one of some) {
    for (const other of others) {
      const start = Math.max(one.start, other.start);
      const end = Math.min(one.end, other.end);
      if (start < end) shared.push({ start, end });
    }
  }
  return shared;
}

export function subtract(stretches: Stretch[], removed: readonly Stretch[]): Stretch[] {
  const span = spanOf(removed);
  if (!span) return stretches;
  return intersect(stretches, [allBefore(span), ...gapsBetween(removed), allAfter(span)]);
}

/** Puts any stretches in order, and joins those that touch. */
export function merge(stretches: readonly Stretch[]): Stretch[] {
  const merged: Stretch[] = [];
  for (const { start, end } of [...stretches].sort((one, other) => one.start - other.start)) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (start < end) merged.push({ start, end });
  }
  return merged;
}

export function gapsBetween(stretches: readonly Stretch[]): Stretch[] {
  const gaps: Stretch[] = [];
  let previous: Stretch | undefined;
  for (const stretch of stretches) {
    if (previous && previous.end < stretch.start) gaps.push({ start: previous.end, end: stretch.start });
    previous = stretch;
  }
  return gaps;
}

/** From the first start to the last end. */
export function spanOf(stretches: readonly Stretch[]): Stretch | null {
  const first = stretches[0];
  const last = stretches.at(-1);
  return first && last ? { start: first.start, end: last.end } : null;
}

export function allBefore({ start }: Stretch): Stretch {
  return { start: -Infinity, end: start };
}

export function allAfter({ end }: Stretch): Stretch {
  return { start: end, end: Infinity };
}

/** The first so many minutes of a list, and the rest. */
export function splitAfter<Item extends Stretch>(stretches: readonly Item[], minutes: number): [Item[], Item[]] {
  const first: Item[] = [];
  const rest: Item[] = [];
  let wanted = Math.max(0, minutes);
  for (const stretch of stretches) {
    const cut = Math.min(stretch.start + wanted, stretch.end);
    if (cut > stretch.start) first.push({ ...stretch, end: cut });
    if (cut < stretch.end) rest.push({ ...stretch, start: cut });
    wanted -= cut - stretch.start;
  }
  return [first, rest];
}
