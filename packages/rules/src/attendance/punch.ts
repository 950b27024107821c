import type { CalendarDate } from "../calendar/dates.ts";
import { dateAtOffset, minutesBetween } from "../calendar/instants.ts";

export const PUNCH_KINDS = ["in", "out"] as const;
export type PunchKind = (typeof PUNCH_KINDS)[number];

export interface SiteTime {
  at: Date;
  /** The UTC offset of the person's site at that instant. */
  offsetMinutes: number;
}

export interface Tap extends SiteTime {
  kind: PunchKind;
}

export interface Punch extends Tap {
  workDate: CalendarDate;
}

const OPEN_IN_LAPSES_AFTER_MINUTES = 16 * 60;
export const LONGEST_BREAK_MINUTES = 3 * 60;

export function isOpenIn(last: Tap | null, now: Date): boolean {
  return last?.kind === "in" && minutesBetween(last.at, now) < OPEN_IN_LAPSES_AFTER_MINUTES;
}

export function isLapsedIn(last: Tap | null, now: Date): boolean {
  return last?.kind === "in" && !isOpenIn(last, now);
}

/** An In made now would continue the day of the last Out. */
export function isOnBreak(last: Tap | null, now: Date): boolean {
  return last?.kind === "out" && minutesBetween(last.at, now) <= LONGEST_BREAK_MINUTES;
}

/** With one clock-in a day, a lone In stands for the whole day. */
export function isLoneIn(punches: readonly Tap[], clocksPerDay: number): boolean {
  return clocksPerDay === 1 && punches.length === 1 && punches[0]?.kind === "in";
}

/** With one clock-in a day, each day starts afresh. With more, an In lapses after 16 hours. */
export function isClockedIn(last: Punch | null, now: SiteTime, clocksPerDay: number): boolean {
  if (clocksPerDay > 1) return isOpenIn(last, now.at);
  return last?.kind === "in" && last.workDate === dateAtOffset(now.at, now.offsetMinutes);
}

function closesIn(last: Punch | null, tap: Tap, clocksPerDay: number): boolean {
  if (tap.kind !== "out" || last?.kind !== "in") return false;
  return clocksPerDay > 1 || isOpenIn(last, tap.at) || isClockedIn(last, tap, clocksPerDay);
}

/** Why a tap cannot follow the person's last punch, or null if it can. */
export function turnFault(last: Punch | null, tap: Tap, clocksPerDay: number): "IN_AFTER_IN" | "OUT_WITHOUT_IN" | null {
  if (tap.kind === "in") return isClockedIn(last, tap, clocksPerDay) ? "IN_AFTER_IN" : null;
  return closesIn(last, tap, clocksPerDay) ? null : "OUT_WITHOUT_IN";
}

/** An Out takes its In's day, and an In after a break continues the day. */
export function workDateOf(last: Punch | null, tap: Tap, clocksPerDay: number): CalendarDate {
  const continuesDay =
    closesIn(last, tap, clocksPerDay) || isClockedIn(last, tap, clocksPerDay) || isOnBreak(last, tap.at);
  return last && continuesDay ? last.workDate : dateAtOffset(tap.at, tap.offsetMinutes);
}
