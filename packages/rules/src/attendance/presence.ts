import { expectedMinutes } from "../schedules/work-calendar.ts";
import type { DayFacts } from "./day-facts.ts";
import { isClockedIn, type Punch } from "./punch.ts";

/** `away` never says why. */
export const PRESENCES = ["in", "remote", "away", "notIn", "exempt"] as const;
export type Presence = (typeof PRESENCES)[number];

export interface Whereabouts {
  presence: Presence;
  lastPunch: Punch | null;
}

/** Where a person is now. Yesterday matters for a night shift that is still running. */
export function whereaboutsOf(yesterday: DayFacts, today: DayFacts, clocksPerDay: number, now: Date): Whereabouts {
  const day = today.punches.length > 0 ? today : yesterday;
  const last = day.punches.at(-1);
  if (last && isClockedIn(last, { at: now, offsetMinutes: last.offsetMinutes }, clocksPerDay)) {
    return { presence: day.smartWorking ? "remote" : "in", lastPunch: last };
  }

  const lastPunch = today.punches.at(-1) ?? null;
  if (today.leave.length > 0 || today.trip) return { presence: "away", lastPunch };
  if (today.smartWorking) return { presence: "remote", lastPunch };
  if (expectedMinutes(today) === 0) return { presence: "away", lastPunch };
  return { presence: today.exemptFromClocking ? "exempt" : "notIn", lastPunch };
}
