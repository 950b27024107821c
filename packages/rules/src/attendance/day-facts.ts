import type { CalendarDate } from "../calendar/dates.ts";
import { expectedMinutes, type CalendarDay } from "../schedules/work-calendar.ts";
import { sumOf } from "../sum.ts";
import type { Punch } from "./punch.ts";

/** How an organisation counts its days. */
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
}

/** All that is known about one person's work day. */
export interface DayFacts extends CalendarDay {
  /** The recorded ones, in order of time. */
  punches: Punch[];
  leave: DayLeave[];
  trip: boolean;
  smartWorking: boolean;
  /** False before the person was added here, when they could not have punched. */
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
