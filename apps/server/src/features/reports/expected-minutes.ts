import { datesOf, type Period } from "@hr/rules/calendar/dates";
import { expectedMinutes, plannedDay } from "@hr/rules/schedules/planned-day";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import { offMainThread } from "../../exports/off-main-thread.ts";

export interface Calendars {
  calendars: Map<string, WorkCalendar>;
  period: Period;
}

/** What each person is expected to work on each day of the period, as JSON text for PostgreSQL. */
export function expectedMinutesByDay({ calendars, period }: Calendars): string {
  const dates = datesOf(period);
  const people = Array.from(calendars, ([memberId, calendar]) => ({
    member_id: memberId,
    days: dates.map((date) => expectedMinutes(plannedDay(calendar, date))),
  }));
  return JSON.stringify(people);
}

export const expectedMinutesByDayInThread = offMainThread(import.meta.url, expectedMinutesByDay);
