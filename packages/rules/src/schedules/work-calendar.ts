import { inForceOn } from "../calendar/dated.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import type { ZoneOffsets } from "../calendar/instants.ts";
import type { Employment } from "../people/employment.ts";
import { type DayPattern, REST_DAY, type Terms } from "../people/terms.ts";
import { sumOf } from "../sum.ts";
import type { Contract, ContractRules } from "./contract.ts";
import type { Cycle, Schedule, ScheduleEntry } from "./schedule.ts";
import { halvesOf, type Shift } from "./shift.ts";

/** An organisation's shifts, schedules and contracts, by id. */
export interface WorkRules {
  shifts: Map<string, Shift>;
  schedules: Map<string, Schedule>;
  contracts: Map<string, Contract>;
}

/** All that decides when one person is expected at work. `plannedDay` reads it. */
export interface WorkCalendar extends WorkRules {
  employments: Employment[];
  terms: Terms[];
  /** The published changes to single days. */
  roster: Map<CalendarDate, ScheduleEntry>;
  /** Holiday names by site, then by date. */
  holidays: Map<string, Map<CalendarDate, string>>;
  /** By time zone, in order of time. */
  offsets: Map<string, ZoneOffsets[]>;
  /** The last has no end while the organisation does not clock. */
  periodsWithoutClocking: { start: CalendarDate; end: CalendarDate | null }[];
}

export function isClockingOff({ periodsWithoutClocking }: WorkCalendar, date: CalendarDate): boolean {
  return periodsWithoutClocking.some(({ start, end }) => start <= date && (end === null || date <= end));
}

export function contractOn(calendar: WorkCalendar, date: CalendarDate): ContractRules {
  const { contractId } = inForceOn(calendar.terms, date);
  return inForceOn(calendar.contracts.get(contractId)?.versions ?? [], date);
}

/** Null for terms with hours of their own. */
export function cycleOf({ schedules }: WorkRules, { scheduleId }: Terms, date: CalendarDate): Cycle | null {
  return scheduleId === null ? null : inForceOn(schedules.get(scheduleId)?.versions ?? [], date);
}

/** The halves of each day of the person's week or cycle. */
export function usualDays(rules: WorkRules, terms: Terms, date: CalendarDate): DayPattern[] {
  const cycle = cycleOf(rules, terms, date);
  if (!cycle) return terms.pattern;

  return cycle.days.map((entry) => {
    const shift = rules.shifts.get(entry);
    return shift ? halvesOf(inForceOn(shift.versions, date)) : REST_DAY;
  });
}

/** The person's average week, whatever the roster and the holidays make of this one. */
export function usualWeekMinutes(calendar: WorkCalendar, date: CalendarDate): number {
  const days = usualDays(calendar, inForceOn(calendar.terms, date), date);
  return Math.round((7 * sumOf(days, ({ morning, afternoon }) => morning + afternoon)) / days.length);
}
