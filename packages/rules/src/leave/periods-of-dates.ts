import { addDays, datesOf, type CalendarDate, type Period } from "../calendar/dates.ts";

/** Joins dates, which are in order, into as few periods as it can. A period may pass over the dates that `maySpan`. */
export function periodsOfDates(
  dates: CalendarDate[],
  maySpan: (date: CalendarDate) => boolean = () => false,
): Period[] {
  const periods: Period[] = [];
  for (const date of dates) {
    const last = periods.at(-1);
    if (last && datesOf({ start: addDays(last.end, 1), end: addDays(date, -1) }).every(maySpan)) last.end = date;
    else periods.push({ start: date, end: date });
  }
  return periods;
}
