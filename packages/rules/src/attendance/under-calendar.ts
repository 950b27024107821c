import type { CalendarDate } from "../calendar/dates.ts";
import { groupBy } from "../group-by.ts";
import { coveredMinutes } from "../leave/cover.ts";
import { plannedDay, type PlannedDay } from "../schedules/planned-day.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";
import type { PersonFacts, RequestedLeave } from "./attendance-facts.ts";
import { reassignPunches } from "./reassign-punches.ts";
import type { StoredPunch } from "./stored-punch.ts";

/**
 * A person's facts as they would be under another calendar. As when one is saved, punches are assigned again and
 * leave is counted again. `corrected` holds the times, in epoch milliseconds, of the punches that a correction made.
 */
export function underCalendar(
  person: PersonFacts,
  calendar: WorkCalendar,
  { dates, corrected }: { dates: CalendarDate[]; corrected: number[] },
): PersonFacts {
  const days = dates.map((date) => plannedDay(calendar, date));
  const changed = days.filter((day) => planOf(day) !== planOf(plannedDay(person.calendar, day.date)));
  if (changed.length === 0) return { ...person, calendar };

  const stored = [...person.punches.values()].flat().map((punch, index): StoredPunch => ({
    ...punch,
    id: String(index),
    source: corrected.includes(punch.at.getTime()) ? "correction" : "mobile",
    state: "recorded",
    toBeVoided: false,
  }));
  const punches = groupBy(reassignPunches(stored, days), ({ workDate }) => workDate);

  const leave = new Map(person.leave);
  for (const day of changed) leave.set(day.date, leaveOn(day, person.leave));
  return { ...person, calendar, punches, leave };
}

function planOf({ intervals, expected }: PlannedDay): string {
  return JSON.stringify([intervals, expected]);
}

/** A day off within someone's leave has no record of its own, and may now be a working day. */
function leaveOn(day: PlannedDay, leave: PersonFacts["leave"]): RequestedLeave[] {
  const recount = (requests: RequestedLeave[]): RequestedLeave[] =>
    requests
      .map((request) => ({ ...request, minutes: coveredMinutes(request, day) }))
      .filter(({ minutes }) => minutes > 0);

  const recorded = leave.get(day.date);
  return recorded ? recount(recorded) : recount([...leave.values()].flat()).slice(0, 1);
}
