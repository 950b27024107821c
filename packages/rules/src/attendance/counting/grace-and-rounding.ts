import { toClockMinute } from "../../calendar/site-clock.ts";
import { merge, type Stretch } from "../../calendar/stretches.ts";
import { type DayFacts, graceMinutes } from "../day-facts.ts";
import type { Count, ExplanationLine } from "./explanation.ts";

type Move = Required<Omit<ExplanationLine, "date">>;

/** Forgives a punch that is a few minutes late or early, and rounds the others. Rounding never makes one late or early. */
export function applyGraceAndRounding(count: Count, day: DayFacts, due: Stretch[]): Count {
  if (due.length === 0 && day.hours.roundingMinutes === 0) return count;

  const pairs = count.stretches.map(({ start, end }) => [moveIn(start, day, due), moveOut(end, day, due)] as const);
  return {
    stretches: merge(pairs.map(([entry, exit]) => ({ start: entry.to, end: exit.to }))),
    explanation: [...count.explanation, ...pairs.flat().filter(({ minutes }) => minutes !== 0)],
  };
}

function moveIn(from: number, day: DayFacts, due: Stretch[]): Move {
  const start = due.find((interval) => interval.start >= from - graceMinutes(day))?.start ?? Infinity;
  const to = Math.min(roundUp(day, from), start);
  return { kind: to < from ? "graceIn" : "roundedIn", from, to, minutes: from - to };
}

function moveOut(from: number, day: DayFacts, due: Stretch[]): Move {
  const end = due.findLast((interval) => interval.end <= from + graceMinutes(day))?.end ?? -Infinity;
  const to = Math.max(roundDown(day, from), end);
  return { kind: to > from ? "graceOut" : "roundedOut", from, to, minutes: to - from };
}

export function roundUp(day: DayFacts, minute: number): number {
  return round(day, minute, Math.ceil);
}

function roundDown(day: DayFacts, minute: number): number {
  return round(day, minute, Math.floor);
}

function round(day: DayFacts, minute: number, toWhole: (steps: number) => number): number {
  const step = day.hours.roundingMinutes;
  if (step === 0) return minute;

  const shown = toClockMinute(day, minute);
  return minute + toWhole(shown / step) * step - shown;
}
