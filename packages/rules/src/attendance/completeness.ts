import { expectedMinutes } from "../schedules/work-calendar.ts";
import { dueMinutes, leaveMinutes, type DayFacts, type Present } from "./day-facts.ts";
import { isLoneIn, isOnBreak, isOpenIn } from "./punch.ts";
import { pairsOf } from "./worked-time.ts";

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

export function completenessOf(day: DayFacts, clocksPerDay: number, present: Present): Completeness {
  const { punches } = day;
  if (punches.length === 0) return reasonForNoPunches(day) ?? lackOfPunches(day, present);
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

export function isOver({ date, punches }: DayFacts, { now, today }: Present): boolean {
  const last = punches.at(-1) ?? null;
  return date < today && !isOpenIn(last, now) && !isOnBreak(last, now);
}

function reasonForNoPunches(day: DayFacts): Completeness | null {
  if (expectedMinutes(day) === 0) return "dayOff";
  if (dueMinutes(day) === 0) return "leave";
  if (day.trip) return "trip";
  return day.tracked ? null : "notTracked";
}

/** Four punches mark a break between two halves, so a day with only one half to work needs only two. */
function reasonForOnePair(day: DayFacts): Completeness | null {
  const shorterHalf = Math.min(day.expected.morning, day.expected.afternoon);
  if (shorterHalf === 0) return "complete";
  if (leaveMinutes(day) >= shorterHalf) return "leave";
  return day.trip ? "trip" : null;
}
