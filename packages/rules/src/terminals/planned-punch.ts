import { clocksPerDayOf, type PunchKind, type PunchPlan } from "../attendance/punch.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import { minutesBetween } from "../calendar/instants.ts";
import { epochMinuteOf } from "../calendar/site-clock.ts";
import { areClose } from "./double-taps.ts";

const FURTHEST_FROM_PLAN_MINUTES = 2 * 60;
const LONGEST_FLEXIBLE_DAY_MINUTES = 12 * 60;

export interface PlannedPunch {
  kind: PunchKind;
  workDate: CalendarDate;
}

interface DatedTap {
  at: Date;
  date: CalendarDate;
}

/** The punch that the plan expects at this time, if it expects one. Takes all the taps of the date. */
export function plannedPunchAt(tap: DatedTap, ofDate: DatedTap[], plan: PunchPlan): PlannedPunch | null {
  return nearestStartOrEnd(tap, plan) ?? turnOnFlexibleDay(tap, ofDate, plan);
}

function nearestStartOrEnd({ at }: DatedTap, { days }: PunchPlan): PlannedPunch | null {
  const minute = epochMinuteOf(at);
  const planned = days.flatMap(({ date: workDate, intervals }) =>
    intervals.flatMap(({ start, end }): (PlannedPunch & { distance: number })[] => [
      { kind: "in", workDate, distance: Math.abs(start - minute) },
      { kind: "out", workDate, distance: Math.abs(end - minute) },
    ]),
  );
  const near = planned.filter(({ distance }) => distance <= FURTHEST_FROM_PLAN_MINUTES);
  return near.sort((one, other) => one.distance - other.distance)[0] ?? null;
}

/** A day without times plans only how many punches there are. If it has just so many, they take turns. */
function turnOnFlexibleDay(tap: DatedTap, ofDate: DatedTap[], { days, clocksPerDay }: PunchPlan): PlannedPunch | null {
  const day = days.find(({ date }) => date === tap.date);
  if (day?.intervals.length !== 0 || ofDate.length !== clocksPerDayOf(day, undefined, clocksPerDay)) return null;

  const [first = tap, last = tap] = [ofDate[0], ofDate.at(-1)];
  if (minutesBetween(first.at, last.at) > LONGEST_FLEXIBLE_DAY_MINUTES) return null;
  // A repeated tap may have made up the number.
  if (ofDate.some((one) => ofDate.some((other) => other !== one && areClose(one, other)))) return null;
  return { kind: ofDate.indexOf(tap) % 2 === 0 ? "in" : "out", workDate: tap.date };
}
