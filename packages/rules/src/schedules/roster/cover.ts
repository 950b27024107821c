import { inForceOn } from "../../calendar/dated.ts";
import { datesOf, type CalendarDate, type Period } from "../../calendar/dates.ts";
import { MINUTES_IN_A_DAY } from "../../calendar/instants.ts";
import { groupBy } from "../../group-by.ts";
import type { Shift, ShiftName } from "../shift.ts";
import { cycleOf } from "../work-calendar.ts";
import { isAtWork, isAway, rosterDays, type RosterFacts } from "./roster-days.ts";

/** How many people there are on one date. */
export interface DayCover {
  date: CalendarDate;
  /** Of any of their sites. */
  holidays: string[];
  shifts: { shift: ShiftName; people: number }[];
  /** Those who would work, but for leave or a trip. */
  away: number;
  shortRests: number;
}

export function coverOf(team: RosterFacts[], period: Period): DayCover[] {
  const shifts = inOrderOfStart([...new Set(team.flatMap((person) => shiftsOf(person, period)))], period.start);
  const daysByDate = groupBy(
    team.flatMap((person) => rosterDays(person, period)),
    ({ date }) => date,
  );

  return datesOf(period).map((date) => {
    const days = daysByDate.get(date) ?? [];
    const atWork = groupBy(days.filter(isAtWork), ({ shift }) => shift?.id);
    return {
      date,
      holidays: [...new Set(days.flatMap(({ holiday }) => holiday ?? []))],
      shifts: shifts.map((shift) => ({ shift, people: atWork.get(shift.id)?.length ?? 0 })),
      away: days.filter((day) => day.expectedMinutes > 0 && isAway(day)).length,
      shortRests: days.filter(({ shortRestMinutes }) => shortRestMinutes !== null).length,
    };
  });
}

/** The whole of the person's schedule counts, so that a shift with nobody left on it is still listed. */
function shiftsOf({ calendar, drafts }: RosterFacts, period: Period): Shift[] {
  const cycles = new Set(datesOf(period).map((date) => cycleOf(calendar, inForceOn(calendar.terms, date), date)));
  const scheduled = [...cycles].flatMap((cycle) => cycle?.days ?? []);
  const entries = new Set([...scheduled, ...calendar.roster.values(), ...drafts.map(({ entry }) => entry)]);
  return [...entries].flatMap((entry) => calendar.shifts.get(entry) ?? []);
}

/** Flexible shifts come last. */
export function inOrderOfStart(shifts: Shift[], date: CalendarDate): Shift[] {
  const startOf = ({ versions }: Shift): number => inForceOn(versions, date).intervals[0]?.start ?? MINUTES_IN_A_DAY;
  return [...shifts].sort((one, other) => startOf(one) - startOf(other) || one.name.localeCompare(other.name));
}
