import { inForceOn, type Dated } from "../calendar/dated.ts";
import type { CalendarDate } from "../calendar/dates.ts";
import type { ContractRules } from "../schedules/contract.ts";
import { contractOn, usualDays, usualWeekMinutes, type WorkCalendar } from "../schedules/work-calendar.ts";

export const FULL_WEEK_DAYS = 5;

/** A person's average week, and the contract under which they work it. */
export interface UsualWeek {
  days: number;
  minutes: number;
  contract: ContractRules;
}

export function usualWeekOn(calendar: WorkCalendar, date: CalendarDate): UsualWeek {
  const cycle = usualDays(calendar, inForceOn(calendar.terms, date), date);
  const worked = cycle.filter(({ morning, afternoon }) => morning + afternoon > 0);
  return {
    days: (7 * worked.length) / cycle.length,
    minutes: usualWeekMinutes(calendar, date),
    contract: contractOn(calendar, date),
  };
}

/** The person's week from each date on which it may have changed. */
export function usualWeeksOf(calendar: WorkCalendar): Dated<UsualWeek>[] {
  const { terms, contracts, schedules, shifts } = calendar;
  const versions = [...contracts.values(), ...schedules.values(), ...shifts.values()].flatMap(
    (each): Dated[] => each.versions,
  );
  const dates = new Set([...terms, ...versions].map(({ validFrom }) => validFrom));
  return [...dates].sort().map((validFrom) => ({ validFrom, ...usualWeekOn(calendar, validFrom) }));
}
