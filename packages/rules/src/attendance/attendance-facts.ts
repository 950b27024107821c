import type { CalendarDate, Period } from "../calendar/dates.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";
import type { AttendanceRules, DayLeave } from "./day-facts.ts";
import type { Punch } from "./punch.ts";

export interface PersonFacts {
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

/** What holds for everyone in a period. */
export interface PeriodFacts {
  dates: CalendarDate[];
  now: Date;
  rules: AttendanceRules;
  /** In order of date. */
  formerRules: FormerRules[];
}
