import { epochMinuteOf } from "../calendar/site-clock.ts";
import type { Stretch } from "../calendar/stretches.ts";
import { expectedMinutes } from "../schedules/planned-day.ts";
import { isUnpunchedSmartWorking } from "./counting/credit.ts";
import { areBothHalvesDue, dueMinutes, type DayFacts, type Present } from "./day-facts.ts";
import { pairsOf } from "./pairs.ts";
import { isLoneIn, LONGEST_BREAK_MINUTES, OPEN_IN_LAPSES_AFTER_MINUTES, type Tap } from "./punch.ts";

/** Whether a day is complete, and if not, why. Only `missingPunches` needs chasing. */
export const COMPLETENESS = [
  "complete",
  "missingPunches",
  "extraPunches",
  "leave",
  "trip",
  "exempt",
  "dayOff",
  "notTracked",
  "notOver",
] as const;
export type Completeness = (typeof COMPLETENESS)[number];

export function completenessOf(day: DayFacts, present: Present): Completeness {
  const { punches } = day;
  const { clocksPerDay } = day.rules;
  if (punches.length === 0) return reasonForNoPunches(day, present) ?? lackOfPunches(day, present);
  if (isLoneIn(punches, clocksPerDay)) return "complete";
  if (punches.length !== 2 * pairsOf(punches).length) return lackOfPunches(day, present);
  if (punches.length === clocksPerDay) return "complete";
  if (punches.length > clocksPerDay) return "extraPunches";
  return reasonForOnePair(day) ?? lackOfPunches(day, present);
}

function lackOfPunches(day: DayFacts, present: Present): Completeness {
  if (day.exemptFromClocking) return "exempt";
  return isOver(day, present) ? "missingPunches" : "notOver";
}

export function isOver({ date, punches, intervals }: DayFacts, { now, today }: Present): boolean {
  return date < today && endOfWork(punches, intervals) <= epochMinuteOf(now);
}

/** The epoch minute from which a day's shift has ended, and no punch can continue the day. */
export function endOfWork(punches: Tap[], intervals: Stretch[]): number {
  const last = punches.at(-1);
  const endOfShift = intervals.at(-1)?.end ?? -Infinity;
  if (!last) return endOfShift;

  const minutesOpen = last.kind === "in" ? OPEN_IN_LAPSES_AFTER_MINUTES : LONGEST_BREAK_MINUTES + 1;
  return Math.max(endOfShift, epochMinuteOf(last.at) + minutesOpen);
}

function reasonForNoPunches(day: DayFacts, { today }: Present): Completeness | null {
  if (expectedMinutes(day) === 0) return "dayOff";
  if (dueMinutes(day) === 0) return "leave";
  if (day.trip) return "trip";
  if (isUnpunchedSmartWorking(day) && day.date <= today) return "complete";
  return day.tracked ? null : "notTracked";
}

/** Four punches mark a break between two halves, so a day with only one half to work needs only two. */
function reasonForOnePair(day: DayFacts): Completeness | null {
  const { expected, intervals } = day;
  if (expected.morning === 0 || expected.afternoon === 0 || intervals.length === 1) return "complete";
  if (!areBothHalvesDue(day)) return "leave";
  return day.trip ? "trip" : null;
}
