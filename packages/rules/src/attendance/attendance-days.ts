import { datesOf, type CalendarDate, type Period } from "../calendar/dates.ts";
import { calendarDay, type WorkCalendar } from "../holidays/work-calendar.ts";
import type { AttendanceRules, DayFacts, DayLeave } from "./day-facts.ts";
import type { Punch } from "./punch.ts";
import { summariseDay, type AttendanceDay } from "./work-day.ts";

export interface PersonFacts {
  memberId: string;
  /** At the person's site. */
  today: CalendarDate;
  addedOn: CalendarDate;
  calendar: WorkCalendar;
  punches: Map<CalendarDate, Punch[]>;
  leave: Map<CalendarDate, DayLeave[]>;
  trips: Period[];
  smartWorking: Set<CalendarDate>;
}

/** Rules that held up to a date, and were then changed. */
export interface FormerRules extends AttendanceRules {
  lastDate: CalendarDate;
}

/** Plain data, so that it can be handed to a worker thread. */
export interface AttendanceFacts {
  period: Period;
  now: Date;
  rules: AttendanceRules;
  /** In order of date. */
  formerRules: FormerRules[];
  people: PersonFacts[];
}

/** Every day of the period, by member id. */
export function attendanceDays({
  period,
  now,
  rules,
  formerRules,
  people,
}: AttendanceFacts): Map<string, AttendanceDay[]> {
  const dates = datesOf(period);
  const rulesOn = (date: CalendarDate): AttendanceRules =>
    formerRules.find(({ lastDate }) => date <= lastDate) ?? rules;
  return new Map(
    people.map((person) => {
      const present = { now, today: person.today };
      return [person.memberId, dates.map((date) => summariseDay(dayFactsOf(person, date), rulesOn(date), present))];
    }),
  );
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
