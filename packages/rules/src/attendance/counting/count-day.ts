import { epochMinuteOf } from "../../calendar/site-clock.ts";
import { minutesIn, type Stretch } from "../../calendar/stretches.ts";
import { completenessOf, isOver, type Completeness } from "../completeness.ts";
import { dueMinutes, type DayFacts, type Present } from "../day-facts.ts";
import { clockedStretches } from "../pairs.ts";
import { isLoneIn } from "../punch.ts";
import { takeOutLunch, takeOutShiftBreaks } from "./breaks.ts";
import { creditOf } from "./credit.ts";
import { dueIntervals } from "./due-intervals.ts";
import type { ExplanationLine } from "./explanation.ts";
import { applyGraceAndRounding } from "./grace-and-rounding.ts";
import { splitFlexibleDay, splitTimedDay, type Split } from "./split-extra.ts";

/** Counting by the week can settle extra time on a later day, so it keeps the day on which it was worked. */
export interface WorkedStretch extends Stretch {
  day: DayFacts;
}

/** A day's time, before anything is decided about it. All stretches are in epoch minutes. */
export interface CountedDay extends Split {
  facts: DayFacts;
  completeness: Completeness;
  isOver: boolean;
  /** When a timed shift had to be worked. */
  due: Stretch[];
  extra: WorkedStretch[];
  credited: Stretch[];
  clockedMinutes: number;
  creditedMinutes: number;
  /** Ordinary, extra and credited time together. */
  countedMinutes: number;
  /** Due and not worked, on a day that is over and has its punches. */
  shortMinutes: number;
  /** The same on a day that lacks punches. */
  unexplainedMinutes: number;
}

/** Works out one day by itself, in small steps. Each step that changes a figure leaves a line of explanation. */
export function countDay(day: DayFacts, present: Present): CountedDay {
  const { stretches: due, explanation } = dueIntervals(day);
  const clocked = clockedStretches(day.punches);
  const rounded = applyGraceAndRounding({ stretches: clocked, explanation }, day, due);
  const split =
    day.intervals.length > 0
      ? splitTimedDay(takeOutShiftBreaks(rounded, day, due), day, due)
      : splitFlexibleDay(takeOutLunch(rounded, day), day);
  const { ordinary, extra, tolerated } = split;
  const credit = creditOf(day, { due, ordinary }, present);

  const completeness = completenessOf(day, present);
  const over = isOver(day, present);
  const unworked = over && completeness !== "notTracked" ? dueMinutes(day) - minutesIn(ordinary) - credit.minutes : 0;

  return {
    facts: day,
    completeness,
    isOver: over,
    due,
    ordinary,
    extra: workedOn(day, extra),
    tolerated,
    credited: credit.stretches,
    clockedMinutes: minutesIn(clocked),
    creditedMinutes: credit.minutes,
    countedMinutes: minutesIn(ordinary) + minutesIn(extra) + credit.minutes,
    shortMinutes: completeness === "missingPunches" ? 0 : unworked,
    unexplainedMinutes: completeness === "missingPunches" ? unworked : 0,
    explanation: split.explanation.concat(credit.explanation, openIns(day)),
  };
}

function openIns({ punches, rules }: DayFacts): ExplanationLine[] {
  if (isLoneIn(punches, rules.clocksPerDay)) return [];
  return punches
    .filter(({ kind }, index) => kind === "in" && punches[index + 1]?.kind !== "out")
    .map(({ at }) => ({ kind: "openIn", minutes: 0, from: epochMinuteOf(at) }));
}

export function workedOn(day: DayFacts, stretches: Stretch[]): WorkedStretch[] {
  return stretches.map(({ start, end }) => ({ start, end, day }));
}

export function trackedDueMinutes({ facts, completeness }: CountedDay): number {
  return completeness === "notTracked" ? 0 : dueMinutes(facts);
}

/** How much more the day must count to earn a meal voucher. Null if it cannot earn one. */
export function minutesToVoucher({ facts, countedMinutes, tolerated }: CountedDay): number | null {
  const { voucherMinutes } = facts.rules;
  if (voucherMinutes === null || facts.smartWorking) return null;
  return Math.max(0, voucherMinutes - countedMinutes - minutesIn(tolerated));
}
