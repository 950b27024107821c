import { toEpochStretch } from "../../calendar/site-clock.ts";
import {
  gapsBetween,
  intersect,
  merge,
  minutesIn,
  splitAfter,
  type Stretch,
  subtract,
} from "../../calendar/stretches.ts";
import { MIDDAY } from "../../schedules/shift.ts";
import { areBothHalvesDue, type DayFacts, dueMinutes } from "../day-facts.ts";
import type { Count } from "./explanation.ts";

/** A pause this close to a planned break is that break, taken a little early or late. */
const REACH_MINUTES = 90;

/** The gaps of a timed shift are unpaid, punched or not. */
export function takeOutShiftBreaks(count: Count, day: DayFacts, due: Stretch[]): Count {
  const breaks = subtract(gapsBetween(day.intervals), due);
  const pauses = pausesOf(count, day);

  let result = count;
  for (const [index, planned] of breaks.entries()) {
    const reach = reachOf(planned, breaks[index - 1], breaks[index + 1]);
    result = takeOut(result, planned, missingMinutes(planned, intersect(pauses, [reach])));
  }
  return addPaidBreak(result, day, { due, breaks });
}

/** With two clock-ins a day nobody punches lunch. It comes only off the time beyond what is due. */
export function takeOutLunch(count: Count, day: DayFacts): Count {
  const beyondDue = minutesIn(count.stretches) - dueMinutes(day);
  if (beyondDue <= 0 || day.rules.clocksPerDay !== 2 || !areBothHalvesDue(day)) return count;

  const lunch = toEpochStretch(day, { start: MIDDAY, end: MIDDAY + day.counting.lunchMinutes });
  const pauses = intersect(pausesOf(count, day), [reachOf(lunch)]);
  return takeOut(count, lunch, Math.min(missingMinutes(lunch, pauses), beyondDue));
}

function pausesOf({ stretches }: Count, { leaveIntervals }: DayFacts): Stretch[] {
  return subtract(gapsBetween(stretches), leaveIntervals);
}

/** Two breaks that lie close together share the time between them, so that no pause counts for both. */
function reachOf({ start, end }: Stretch, previous?: Stretch, next?: Stretch): Stretch {
  return {
    start: Math.max(start - REACH_MINUTES, previous ? Math.floor((previous.end + start) / 2) : -Infinity),
    end: Math.min(end + REACH_MINUTES, next ? Math.floor((end + next.start) / 2) : Infinity),
  };
}

function missingMinutes(planned: Stretch, pauses: Stretch[]): number {
  return minutesIn([planned]) - minutesIn(pauses);
}

/** Takes up to so many minutes off the time that was clocked within a break. */
function takeOut(count: Count, planned: Stretch, minutes: number): Count {
  const [unpaid] = splitAfter(intersect(count.stretches, [planned]), minutes);
  if (unpaid.length === 0) return count;

  return {
    stretches: subtract(count.stretches, unpaid),
    explanation: [
      ...count.explanation,
      { kind: "unpaidBreak", minutes: -minutesIn(unpaid), from: planned.start, to: planned.end },
    ],
  };
}

/** A pause that stood in for an unpaid break is not paid as well. */
function addPaidBreak(count: Count, { hours }: DayFacts, { due, breaks }: Record<"due" | "breaks", Stretch[]>): Count {
  const pauses = intersect(gapsBetween(count.stretches), due);
  const stoodIn = minutesIn(intersect(count.stretches, breaks));
  const [paid] = splitAfter(pauses, Math.min(hours.paidBreakMinutes, minutesIn(pauses) - stoodIn));
  if (paid.length === 0) return count;

  return {
    stretches: merge([...count.stretches, ...paid]),
    explanation: [...count.explanation, { kind: "paidBreak", minutes: minutesIn(paid) }],
  };
}
