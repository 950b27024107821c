import type { CalendarDate } from "../calendar/dates.ts";
import { dateAtOffset, minutesBetween } from "../calendar/instants.ts";
import { epochMinuteOf } from "../calendar/site-clock.ts";
import { spanOf, type Stretch } from "../calendar/stretches.ts";
import type { PlannedDay } from "../schedules/planned-day.ts";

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
  /** The organisation's clock-ins a day when it was tapped. */
  clocksPerDay?: number | null;
}

type ShiftDay = Pick<PlannedDay, "date" | "intervals" | "hours">;

/** What places a punch: the organisation's clock-ins a day, and the person's planned days around it. */
export interface PunchPlan {
  clocksPerDay: number;
  days: ShiftDay[];
}

export const OPEN_IN_LAPSES_AFTER_MINUTES = 16 * 60;
export const LONGEST_BREAK_MINUTES = 3 * 60;
const EARLIEST_IN_MINUTES = 3 * 60;
const FORGOTTEN_AFTER_IN_MINUTES = 12 * 60;
const FORGOTTEN_AFTER_SHIFT_MINUTES = 4 * 60;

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

/** A day that began with fewer clock-ins keeps them, so that a change of the setting takes no credit away. */
export function clocksPerDayOf(day: ShiftDay | undefined, punch: Punch | undefined, usual: number): number {
  return day?.hours.clocksPerDay ?? Math.min(punch?.clocksPerDay ?? usual, usual);
}

function dayOf({ workDate }: Punch, { days }: PunchPlan): ShiftDay | undefined {
  return days.find(({ date }) => date === workDate);
}

export function needsOut(entry: Punch, plan: PunchPlan): boolean {
  return clocksPerDayOf(dayOf(entry, plan), entry, plan.clocksPerDay) > 1;
}

/** With one clock-in a day, each day starts afresh. With more, an In lapses after 16 hours. */
export function isClockedIn(last: Punch | null, now: SiteTime, plan: PunchPlan): boolean {
  if (last?.kind !== "in") return false;
  if (needsOut(last, plan)) return isOpenIn(last, now.at);
  return last.workDate === (shiftDateOf(now, plan, null) ?? dateAtOffset(now.at, now.offsetMinutes));
}

/** When the shift of a punch ends, in epoch minutes. Null if it has no times. */
function plannedEndOf(punch: Punch, plan: PunchPlan): number | null {
  return dayOf(punch, plan)?.intervals.at(-1)?.end ?? null;
}

/** Whether an open In is so old that its Out was probably forgotten. */
export function isOutForgotten(last: Punch | null, now: SiteTime, plan: PunchPlan): boolean {
  if (last?.kind !== "in" || !needsOut(last, plan)) return false;
  if (minutesBetween(last.at, now.at) <= FORGOTTEN_AFTER_IN_MINUTES) return false;

  const end = plannedEndOf(last, plan);
  if (end === null) return last.workDate < dateAtOffset(now.at, now.offsetMinutes);
  return epochMinuteOf(now.at) - end > FORGOTTEN_AFTER_SHIFT_MINUTES;
}

function closesIn(last: Punch | null, tap: Tap, plan: PunchPlan): boolean {
  if (tap.kind !== "out" || last?.kind !== "in") return false;
  return needsOut(last, plan) || isOpenIn(last, tap.at) || isClockedIn(last, tap, plan);
}

/** Why a tap cannot follow the person's last punch, or null if it can. */
export function turnFault(last: Punch | null, tap: Tap, plan: PunchPlan): "IN_AFTER_IN" | "OUT_WITHOUT_IN" | null {
  if (tap.kind === "in") return isClockedIn(last, tap, plan) ? "IN_AFTER_IN" : null;
  return closesIn(last, tap, plan) ? null : "OUT_WITHOUT_IN";
}

/** An Out takes its In's day. An In belongs to its shift, or else continues the day after a break. */
export function workDateOf(last: (Punch & { state: string }) | null, tap: Tap, plan: PunchPlan): CalendarDate {
  if (last && closesIn(last, tap, plan)) return last.workDate;

  const staysIn = isClockedIn(last, tap, plan) && !isOutForgotten(last, tap, plan);
  // An Out that awaits approval may be refused, and must not take the next day with it.
  const endsBreak = isOnBreak(last, tap.at) && last?.state === "recorded";
  const continued = last && (staysIn || endsBreak) ? last.workDate : null;
  return shiftDateOf(tap, plan, continued) ?? continued ?? dateAtOffset(tap.at, tap.offsetMinutes);
}

/** An In from three hours before a shift until its end is for that shift. */
export function isInForShift(minute: number, shift: Stretch): boolean {
  return shift.start - EARLIEST_IN_MINUTES <= minute && minute < shift.end;
}

/** Of two shifts that lie close together, the one that is being worked wins, or else the one that starts nearer. */
function shiftDateOf({ at }: SiteTime, { days }: PunchPlan, continued: CalendarDate | null): CalendarDate | undefined {
  const minute = epochMinuteOf(at);
  const shifts = days.flatMap(({ date, intervals }) => {
    const shift = spanOf(intervals);
    if (!shift || !isInForShift(minute, shift)) return [];
    return { date, distance: date === continued ? 0 : Math.abs(shift.start - minute) };
  });
  return shifts.sort((one, other) => one.distance - other.distance)[0]?.date;
}
