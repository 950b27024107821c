import type { CalendarDate } from "../calendar/dates.ts";
import { dateAtOffset, minutesBetween } from "../calendar/instants.ts";
import { Refusal } from "../refusals/refusal.ts";

export const PUNCH_KINDS = ["in", "out"] as const;
export type PunchKind = (typeof PUNCH_KINDS)[number];

export interface Tap {
  kind: PunchKind;
  at: Date;
  /** The UTC offset of the person's site at that instant. */
  offsetMinutes: number;
}

export interface Punch extends Tap {
  workDate: CalendarDate;
}

const OPEN_IN_LAPSES_AFTER_MINUTES = 16 * 60;
const LONGEST_BREAK_MINUTES = 3 * 60;

export function isOpenIn(last: Tap | null, now: Date): boolean {
  return last?.kind === "in" && minutesBetween(last.at, now) < OPEN_IN_LAPSES_AFTER_MINUTES;
}

/** An In made now would continue the day of the last Out. */
export function isOnBreak(last: Tap | null, now: Date): boolean {
  return last?.kind === "out" && minutesBetween(last.at, now) <= LONGEST_BREAK_MINUTES;
}

/** With one clock-in a day, a lone In stands for the whole day. */
export function isLoneIn(punches: readonly Tap[], clocksPerDay: number): boolean {
  return clocksPerDay === 1 && punches.length === 1 && punches[0]?.kind === "in";
}

/** The punch that a person is expected to make next. */
export function expectedKind(last: Punch | null, now: Omit<Tap, "kind">, clocksPerDay: number): PunchKind {
  if (clocksPerDay === 1) {
    const clockedInToday = last?.kind === "in" && last.workDate === dateAtOffset(now.at, now.offsetMinutes);
    return clockedInToday ? "out" : "in";
  }
  return isOpenIn(last, now.at) ? "out" : "in";
}

/** Gives a tap its work day, or refuses it if it cannot follow the person's last punch. */
export function placePunch(last: Punch | null, tap: Tap, clocksPerDay: number): Punch {
  if (last && tap.at < last.at) throw new Refusal("PUNCH_OUT_OF_ORDER");

  if (tap.kind === "out" && !isOpenIn(last, tap.at)) throw new Refusal("OUT_WITHOUT_IN");
  if (tap.kind === "in" && expectedKind(last, tap, clocksPerDay) === "out") throw new Refusal("IN_AFTER_IN");
  return { ...tap, workDate: workDateOf(last, tap) };
}

/** An Out takes its In's day, and an In after a break continues the day. */
export function workDateOf(last: Punch | null, tap: Tap): CalendarDate {
  const continuesDay = (tap.kind === "out" && isOpenIn(last, tap.at)) || isOnBreak(last, tap.at);
  return last && continuesDay ? last.workDate : dateAtOffset(tap.at, tap.offsetMinutes);
}
