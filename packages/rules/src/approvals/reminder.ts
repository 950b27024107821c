import { addDays, datesOf, type CalendarDate, type Period } from "../calendar/dates.ts";
import { expectedMinutes, plannedDay } from "../schedules/planned-day.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";

const WORKING_DAYS_TO_DECIDE = 3;

/** Long enough to hold three working days for someone who works one day a week. */
const DAYS_LOOKED_BACK = 60;

export function reminderPeriod(today: CalendarDate): Period {
  return { start: addDays(today, -DAYS_LOOKED_BACK), end: today };
}

/**
 * How many requests to remind an approver of today, given the dates on which they arrived. One that arrived
 * on Monday has waited three working days on Thursday. Nobody is reminded on a day off.
 */
export function countOverdue(arrivals: CalendarDate[], calendar: WorkCalendar, today: CalendarDate): number {
  const workingDays = datesOf(reminderPeriod(today)).filter((date) => expectedMinutes(plannedDay(calendar, date)) > 0);
  const firstCounted = workingDays.at(-WORKING_DAYS_TO_DECIDE);
  if (firstCounted === undefined || workingDays.at(-1) !== today) return 0;
  return arrivals.filter((date) => date < firstCounted).length;
}
