import { dateAtOffset, MINUTES_IN_A_DAY, timeAtOffset } from "../calendar/instants.ts";
import {
  clockMinuteOf,
  clockTimeOf,
  epochMinuteOf,
  instantOf,
  toClockMinute,
  toEpochMinute,
} from "../calendar/site-clock.ts";
import { Refusal } from "../refusals/refusal.ts";
import { dueIntervals } from "./counting/due-intervals.ts";
import type { DayFacts } from "./day-facts.ts";
import { isOutForgotten, type SiteTime, type Tap } from "./punch.ts";

/** An In whose Out was probably forgotten, and its work day. */
export interface ForgottenOut {
  entry: Tap;
  day: DayFacts;
}

/** Takes the day of the person's last punch. It is judged by the clock-ins that it needed then. */
export function forgottenOutOf(day: DayFacts, now: SiteTime): ForgottenOut | null {
  const entry = day.punches.at(-1);
  const plan = { clocksPerDay: day.rules.clocksPerDay, days: [day] };
  return entry && isOutForgotten(entry, now, plan) ? { entry, day } : null;
}

/** The shift's end as leave and the entry window move it, as `HH:MM`. Empty if the plan has none after the In. */
export function plannedOutTime({ entry, day }: ForgottenOut): string {
  const end = dueIntervals(day).stretches.at(-1)?.end;
  return end && end > epochMinuteOf(entry.at) ? clockTimeOf(toClockMinute(day, end)) : "";
}

/** The first moment after the In at which the site's clock showed `HH:MM`. */
export function instantOfOut({ entry, day: { zone } }: ForgottenOut, time: string): Date {
  const day = { date: dateAtOffset(entry.at, entry.offsetMinutes), zone };
  const sameDay = instantOf(toEpochMinute(day, clockMinuteOf(time)));
  return sameDay > entry.at ? sameDay : instantOf(toEpochMinute(day, clockMinuteOf(time) + MINUTES_IN_A_DAY));
}

export function forgottenOutFault(entry: Tap, outAt: Date, now: Date): Refusal | null {
  if (entry.at < outAt && outAt <= now) return null;
  const values = { time: timeAtOffset(entry.at, entry.offsetMinutes) };
  return new Refusal("FORGOTTEN_OUT_MISPLACED", { field: "forgottenOutAt", values });
}
