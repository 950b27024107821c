import { MINUTES_IN_A_DAY, type ZoneOffsets } from "../../calendar/instants.ts";
import { epochMinuteOf, toEpochStretch } from "../../calendar/site-clock.ts";
import { spanOf } from "../../calendar/stretches.ts";
import { isAtWork, type RosterDay } from "./roster-days.ts";

const WHOLE_DAY = { start: 0, end: MINUTES_IN_A_DAY };

/** The shift that is running, and the first that has yet to start. A flexible one runs for its whole date. */
export function currentAndNextShift(
  days: RosterDay[],
  zone: ZoneOffsets,
  now: Date,
): Record<"current" | "next", RosterDay | undefined> {
  const minute = epochMinuteOf(now);
  const shifts = days
    .filter((day) => day.shift && isAtWork(day))
    .map((day) => ({ day, ...toEpochStretch({ date: day.date, zone }, spanOf(day.times) ?? WHOLE_DAY) }));
  return {
    current: shifts.find(({ start, end }) => start <= minute && minute < end)?.day,
    next: shifts.find(({ start }) => start > minute)?.day,
  };
}
