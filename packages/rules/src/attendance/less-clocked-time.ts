import { intersect, minutesIn, type Stretch } from "../calendar/stretches.ts";
import { coveredStretch } from "../leave/cover.ts";
import type { LeaveSpan } from "../leave/span.ts";
import { expectedMinutes, type PlannedDay } from "../schedules/planned-day.ts";
import { applyGraceAndRounding } from "./counting/grace-and-rounding.ts";

/** What remains of a day's sickness once the time that was clocked within it is taken out. */
export function minutesLessClocked(
  sickness: LeaveSpan & { minutes: number },
  day: PlannedDay,
  clocked: Stretch[],
): number {
  const covered = coveredStretch(sickness, day);
  if (covered && day.intervals.length > 0) {
    return Math.max(0, sickness.minutes - minutesIn(intersect(intersect(day.intervals, [covered]), clocked)));
  }

  // What rounding takes off would otherwise be short.
  const rounded = applyGraceAndRounding({ stretches: clocked, explanation: [] }, day, []).stretches;
  return Math.max(0, Math.min(sickness.minutes, expectedMinutes(day) - minutesIn(rounded)));
}
