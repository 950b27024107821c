import type { CalendarDate } from "../calendar/dates.ts";
import type { Stretch } from "../calendar/stretches.ts";
import { expectedMinutes, type PlannedDay } from "../schedules/planned-day.ts";
import { sumOf } from "../sum.ts";
import type { Punch } from "./punch.ts";

/** How an organisation counts its days, whatever their contract. */
export interface AttendanceRules {
  clocksPerDay: number;
  /** Null where meal vouchers are switched off. */
  voucherMinutes: number | null;
  overtimeToleranceMinutes: number;
}

/** The approved leave of one category on one day. */
export interface DayLeave {
  categoryId: string;
  categoryName: string;
  payCode: string;
  minutes: number;
  /** The person clocked time in the middle of a sickness. */
  isInterrupted?: boolean;
}

/** All that is known about one person's work day. */
export interface DayFacts extends PlannedDay {
  /** As they hold on this day, for this person. */
  rules: AttendanceRules;
  /** The recorded ones, in order of time. */
  punches: Punch[];
  leave: DayLeave[];
  /** The parts of a timed shift's intervals that the leave covers. On a flexible day, the leave by the hour. */
  leaveIntervals: Stretch[];
  trip: boolean;
  smartWorking: boolean;
  /** False before the day from which the person had to punch here. */
  tracked: boolean;
}

/** The moment at which a day is looked at, and its date at the person's site. */
export interface Present {
  now: Date;
  today: CalendarDate;
}

export function leaveMinutes({ leave }: DayFacts): number {
  return sumOf(leave, ({ minutes }) => minutes);
}

/** The expected minutes that leave does not cover. */
export function dueMinutes(day: DayFacts): number {
  return Math.max(0, expectedMinutes(day) - leaveMinutes(day));
}

export function areBothHalvesDue(day: DayFacts): boolean {
  return leaveMinutes(day) < Math.min(day.expected.morning, day.expected.afternoon);
}

export function graceMinutes({ hours, counting }: PlannedDay): number {
  return hours.graceMinutes ?? counting.graceMinutes;
}
