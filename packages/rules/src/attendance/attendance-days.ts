import type { CalendarDate } from "../calendar/dates.ts";
import { calendarDay } from "../schedules/work-calendar.ts";
import type { PeriodFacts, PersonFacts } from "./attendance-facts.ts";
import type { DayFacts } from "./day-facts.ts";
import { summariseDay, type AttendanceDay } from "./work-day.ts";

/** Every day of the period, for one person. */
export function attendanceDays({ dates, now, rules, formerRules }: PeriodFacts, person: PersonFacts): AttendanceDay[] {
  const present = { now, today: person.today };
  return dates.map((date) => {
    const rulesOfDay = formerRules.find(({ lastDate }) => date <= lastDate) ?? rules;
    return summariseDay(dayFactsOf(person, date), rulesOfDay, present);
  });
}

export function dayFactsOf(person: PersonFacts, date: CalendarDate): DayFacts {
  const { siteId, employed, holiday, expected, holidayMinutes, exemptFromClocking } = calendarDay(
    person.calendar,
    date,
  );
  return {
    date,
    siteId,
    employed,
    holiday,
    expected,
    holidayMinutes,
    exemptFromClocking,
    punches: person.punches.get(date) ?? [],
    leave: person.leave.get(date) ?? [],
    trip: person.trips.some(({ start, end }) => start <= date && date <= end),
    smartWorking: person.smartWorking.has(date),
    tracked: date >= person.addedOn,
  };
}
