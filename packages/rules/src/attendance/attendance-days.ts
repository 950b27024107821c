import { addDays, type CalendarDate, datesOf, type Period, weekOf } from "../calendar/dates.ts";
import { contractOn } from "../schedules/work-calendar.ts";
import { type AttendanceDay, summariseDay } from "./attendance-day.ts";
import { dayFactsOf, type PeriodFacts, type PersonFacts } from "./attendance-facts.ts";
import { countDay } from "./counting/count-day.ts";
import { payOf } from "./counting/day-pay.ts";
import { offsetWeek } from "./counting/offset-week.ts";
import { DAYS_LOOKED_BACK, findingsOf } from "./findings.ts";

/** The dates whose facts a period's days depend on: its whole weeks, and the days before them for the weekly rest. */
export function datesNeededFor({ start, end }: Period): Pick<PeriodFacts, "earlierDates" | "weeks"> & Period {
  const monday = weekOf(start).start;
  const needed = { start: addDays(start, -DAYS_LOOKED_BACK), end: weekOf(end).end };
  const dates = datesOf(needed);
  const weeks: CalendarDate[][] = [];
  for (let index = dates.indexOf(monday); index < dates.length; index += 7) weeks.push(dates.slice(index, index + 7));
  return { ...needed, earlierDates: dates.filter((date) => date < monday), weeks };
}

/** Every day of the period, for one person. */
export function attendanceDays(facts: PeriodFacts, person: PersonFacts): AttendanceDay[] {
  const { calendar, today } = person;
  const present = { now: facts.now, today };
  const earlierPunches = facts.earlierDates.map((date) => person.punches.get(date) ?? []);

  const days = facts.weeks.flatMap((dates) => {
    const counted = dates.map((date) => countDay(dayFactsOf(facts, person, date), present));
    const week: AttendanceDay[] = [];
    for (const day of offsetWeek(counted, calendar)) {
      const findings = findingsOf(day, earlierPunches, contractOn(calendar, day.facts.date));
      week.push(summariseDay(day, payOf(day, week, person), findings));
      earlierPunches.push(day.facts.punches);
    }
    return week;
  });
  return days.filter(({ date }) => facts.period.start <= date && date <= facts.period.end);
}
