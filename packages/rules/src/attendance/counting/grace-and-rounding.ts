import { toClockMinute } from "../../calendar/site-clock.ts";
import { merge, type Stretch } from "../../calendar/stretches.ts";
import type { PlannedDay } from "../../schedules/planned-day.ts";
import { graceMinutes } from "../day-facts.ts";
import type { Count, ExplanationLine } from "./explanation.ts";

/** Forgives a punch that is a few minutes late or early, and rounds the others. Rounding never makes one late or early. */
export function applyGraceAndRounding(count: Count, day: PlannedDay, due: Stretch[]): Count {
  if (due.length === 0 && day.hours.roundingMinutes === 0) return count;

  const stretches: Stretch[] = [];
  const lines: ExplanationLine[] = [];
  for (const clocked of count.stretches) {
    const entry = countedIn(clocked.start, day, due);
    const exit = countedOut(clocked.end, day, due);
    // A short pair can be rounded to nothing, and grace can reach back into the pair before.
    const start = Math.max(Math.min(entry, Math.max(clocked.end, exit)), stretches.at(-1)?.end ?? -Infinity);
    const end = Math.max(exit, start);

    stretches.push({ start, end });
    lines.push(movedIn(clocked.start, start), movedOut(clocked.end, end));
  }
  return {
    stretches: merge(stretches),
    explanation: [...count.explanation, ...lines.filter(({ minutes }) => minutes !== 0)],
  };
}

function countedIn(minute: number, day: PlannedDay, due: Stretch[]): number {
  const start = due.find((interval) => interval.start >= minute - graceMinutes(day))?.start ?? Infinity;
  return Math.min(roundUp(day, minute), start);
}

function countedOut(minute: number, day: PlannedDay, due: Stretch[]): number {
  const end = due.findLast((interval) => interval.end <= minute + graceMinutes(day))?.end ?? -Infinity;
  return Math.max(roundDown(day, minute), end);
}

function movedIn(from: number, to: number): ExplanationLine {
  return { kind: to < from ? "graceIn" : "roundedIn", from, to, minutes: from - to };
}

function movedOut(from: number, to: number): ExplanationLine {
  return { kind: to > from ? "graceOut" : "roundedOut", from, to, minutes: to - from };
}

export function roundUp(day: PlannedDay, minute: number): number {
  return round(day, minute, Math.ceil);
}

function roundDown(day: PlannedDay, minute: number): number {
  return round(day, minute, Math.floor);
}

function round(day: PlannedDay, minute: number, toWhole: (steps: number) => number): number {
  const step = day.hours.roundingMinutes;
  if (step === 0) return minute;

  const shown = toClockMinute(day, minute);
  return minute + toWhole(shown / step) * step - shown;
}
