import { dateAtOffset, offsetAt } from "../calendar/instants.ts";
import { expectedMinutes } from "../schedules/planned-day.ts";
import type { DayFacts } from "./day-facts.ts";
import { isClockedIn, isOutForgotten, type Punch } from "./punch.ts";

/** `away` never says why. */
export const PRESENCES = ["in", "remote", "away", "notIn", "exempt"] as const;
export type Presence = (typeof PRESENCES)[number];

export interface Whereabouts {
  presence: Presence;
  lastPunch: Punch | null;
}

/** Where a person is now. The days beside today matter for a shift that runs over midnight. */
export function whereaboutsOf(days: [DayFacts, DayFacts, DayFacts], now: Date): Whereabouts {
  const [, today] = days;
  const day = days.findLast(({ punches }) => punches.length > 0) ?? today;
  const last = day.punches.at(-1) ?? null;
  const plan = { clocksPerDay: day.rules.clocksPerDay, days };
  const time = { at: now, offsetMinutes: offsetAt(today.zone, now) };
  if (isClockedIn(last, time, plan) && !isOutForgotten(last, time, plan)) {
    return { presence: day.smartWorking ? "remote" : "in", lastPunch: last };
  }

  const isOfToday = last && (last.workDate >= today.date || dateAtOffset(last.at, last.offsetMinutes) === today.date);
  const lastPunch = isOfToday ? last : null;
  if (today.leave.length > 0 || today.trip) return { presence: "away", lastPunch };
  if (today.smartWorking) return { presence: "remote", lastPunch };
  if (expectedMinutes(today) === 0) return { presence: "away", lastPunch };
  return { presence: today.exemptFromClocking ? "exempt" : "notIn", lastPunch };
}
