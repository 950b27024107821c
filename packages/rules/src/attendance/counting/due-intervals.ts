import { epochMinuteOf, toEpochStretch } from "../../calendar/site-clock.ts";
import { merge, minutesIn, spanOf, type Stretch, subtract } from "../../calendar/stretches.ts";
import { type DayFacts, dueMinutes } from "../day-facts.ts";
import type { Count, ExplanationLine } from "./explanation.ts";
import { roundUp } from "./grace-and-rounding.ts";

/** When a timed shift must be worked: its intervals less leave, as the entry window moves them. */
export function dueIntervals(day: DayFacts): Count {
  if (day.intervals.length === 0 || dueMinutes(day) === 0) return { stretches: [], explanation: [] };

  const planned = subtract(day.intervals, day.leaveIntervals);
  const delay = entryDelay(day, planned);
  const stretches = delay === 0 ? planned : moveEnds(planned, delay);
  const span = spanOf(stretches);
  const clockChange = minutesIn(day.intervals) - minutesIn(day.hours.intervals);

  const explanation: ExplanationLine[] = [];
  if (delay !== 0) explanation.push({ kind: "entryWindow", minutes: 0, from: span?.start, to: span?.end });
  if (clockChange !== 0) explanation.push({ kind: "clockChange", minutes: clockChange });
  return { stretches, explanation };
}

/** How much later than planned the day starts. Leave at its start fixes the times, so the window then does nothing. */
function entryDelay(day: DayFacts, [first]: Stretch[]): number {
  const { hours, intervals } = day;
  const entry = day.punches.find(({ kind }) => kind === "in");
  if (!hours.entryWindow || !entry || !first || first.start !== intervals[0]?.start) return 0;

  const { start, end } = toEpochStretch(day, hours.entryWindow);
  return Math.min(Math.max(roundUp(day, epochMinuteOf(entry.at)), start), end) - first.start;
}

/** The breaks stay where they are. */
function moveEnds(intervals: Stretch[], minutes: number): Stretch[] {
  return merge(
    intervals.map(({ start, end }, index) => ({
      start: index === 0 ? start + minutes : start,
      end: index === intervals.length - 1 ? end + minutes : end,
    })),
  );
}
