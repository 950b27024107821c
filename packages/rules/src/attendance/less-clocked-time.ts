import { intersect, minutesIn, type Stretch } from "../calendar/stretches.ts";
import { coveredStretch } from "../leave/cover.ts";
import type { LeaveSpan } from "../leave/span.ts";
import { expectedMinutes, type PlannedDay } from "../schedules/planned-day.ts";

/** What remains of a day's sickness once the time that was clocked within it is taken out. */
export function minutesLessClocked(
  sickness: LeaveSpan & { minutes: number },
  day: PlannedDay,
  clocked: Stretch[],
): number {
  const covered = coveredStretch(sickness, day);
  const remaining =
    covered && day.intervals.length > 0
      ? sickness.minutes - minutesIn(intersect(intersect(day.intervals, [covered]), clocked))
      : Math.min(sickness.minutes, expectedMinutes(day) - minutesIn(clocked));
  return Math.max(0, remaining);
}
