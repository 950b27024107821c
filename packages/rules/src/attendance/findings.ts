import { minutesBetween } from "../calendar/instants.ts";
import { epochMinuteOf } from "../calendar/site-clock.ts";
import { gapsBetween, intersect, minutesIn, spanOf } from "../calendar/stretches.ts";
import type { ContractRules } from "../schedules/contract.ts";
import type { CountedDay } from "./counting/count-day.ts";
import { type DayFacts, dueMinutes, graceMinutes } from "./day-facts.ts";
import { clockedStretches } from "./pairs.ts";
import type { Punch } from "./punch.ts";

export const FINDING_KINDS = [
  "late",
  "leftEarly",
  "short",
  "shortRest",
  "noWeeklyRest",
  "overAverageWeek",
  "overYearlyOvertime",
  // Two things on one day that cannot both be true.
  "workOnLeave",
  "tripOnLeave",
  "smartWorkingOnLeave",
  "smartWorkingOnTrip",
  "workOutsideEmployment",
] as const;

/** Something that the manager and HR should know. It never refuses a punch. */
export interface Finding {
  kind: (typeof FINDING_KINDS)[number];
  /** How late, how short, how long the rest, the average week, the year's overtime or the time clocked. Otherwise zero. */
  minutes: number;
}

/** The weekly rest is looked for in a day and the six before it. */
export const DAYS_LOOKED_BACK = 6;

/** Takes the punches of each earlier day, the latest last. The two long-term limits are in `limit-findings.ts`. */
export function findingsOf(day: CountedDay, earlier: Punch[][], contract: ContractRules): Finding[] {
  const findings = [...punctuality(day), ...rest(day.facts, earlier, contract), ...conflicts(day)];
  if (day.shortMinutes > 0) findings.push({ kind: "short", minutes: day.shortMinutes });
  return findings;
}

function punctuality({ facts, due, isOver }: CountedDay): Finding[] {
  const shift = spanOf(due);
  if (!shift || facts.trip || facts.exemptFromClocking) return [];

  const [first, last] = [facts.punches[0], facts.punches.at(-1)];
  const findings: Finding[] = [];
  if (first?.kind === "in") findings.push({ kind: "late", minutes: epochMinuteOf(first.at) - shift.start });
  if (last?.kind === "out" && isOver) findings.push({ kind: "leftEarly", minutes: shift.end - epochMinuteOf(last.at) });
  return findings.filter(({ minutes }) => minutes > graceMinutes(facts));
}

function rest(
  { punches }: DayFacts,
  earlier: Punch[][],
  { dailyRestMinutes, weeklyRestMinutes }: ContractRules,
): Finding[] {
  const [entry] = punches;
  const exit = earlier.at(-1)?.at(-1);
  if (!entry || !exit) return [];

  const findings: Finding[] = [];
  const minutes = minutesBetween(exit.at, entry.at);
  if (dailyRestMinutes !== null && exit.kind === "out" && minutes < dailyRestMinutes)
    findings.push({ kind: "shortRest", minutes });
  if (weeklyRestMinutes !== null && !hasWeeklyRest([...earlier.slice(-DAYS_LOOKED_BACK), punches], weeklyRestMinutes)) {
    findings.push({ kind: "noWeeklyRest", minutes: 0 });
  }
  return findings;
}

/** A day without punches is a rest, and so is a long enough pause between two shifts. */
function hasWeeklyRest(week: Punch[][], restMinutes: number): boolean {
  if (week.some((punches) => punches.length === 0)) return true;

  const moments = week.flat().map(({ at }) => ({ start: epochMinuteOf(at), end: epochMinuteOf(at) }));
  return gapsBetween(moments).some((pause) => minutesIn([pause]) >= restMinutes);
}

function conflicts({ facts, clockedMinutes }: CountedDay): Finding[] {
  const { punches, trip, smartWorking, leaveIntervals } = facts;
  const isAllLeave = facts.leave.length > 0 && dueMinutes(facts) === 0;
  const clockedOnLeave =
    leaveIntervals.length > 0 ? minutesIn(intersect(clockedStretches(punches), leaveIntervals)) : 0;

  const findings: Finding[] = [];
  const isWorkedThrough = (isAllLeave && punches.length > 0) || facts.leave.some(({ isInterrupted }) => isInterrupted);
  if (isWorkedThrough) findings.push({ kind: "workOnLeave", minutes: clockedMinutes });
  else if (clockedOnLeave > facts.counting.edgeMinutes) findings.push({ kind: "workOnLeave", minutes: clockedOnLeave });
  if (isAllLeave && trip) findings.push({ kind: "tripOnLeave", minutes: 0 });
  if (isAllLeave && smartWorking) findings.push({ kind: "smartWorkingOnLeave", minutes: 0 });
  if (trip && smartWorking) findings.push({ kind: "smartWorkingOnTrip", minutes: 0 });
  if (!facts.employed && punches.length > 0) findings.push({ kind: "workOutsideEmployment", minutes: clockedMinutes });
  return findings;
}
