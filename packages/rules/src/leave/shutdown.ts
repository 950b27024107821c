import { datesOf, type Period } from "../calendar/dates.ts";
import { plannedDay } from "../schedules/planned-day.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";
import { overlap, wholeDays, type LeaveSpan } from "./span.ts";

export const MAX_SHUTDOWN_DAYS = 62;

interface Shutdown extends Period {
  siteId: string;
}

/** The stretches of a shutdown in which a person belongs to its site and has no leave yet. */
export function stretchesToBook(shutdown: Shutdown, booked: LeaveSpan[], calendar: WorkCalendar): LeaveSpan[] {
  const stretches: LeaveSpan[] = [];
  let current: LeaveSpan | null = null;

  for (const half of halfDaysOf(shutdown)) {
    const { employed, siteId } = plannedDay(calendar, half.start);
    if (!employed || siteId !== shutdown.siteId || booked.some((leave) => overlap(leave, half))) {
      current = null;
    } else if (current) {
      current.end = half.end;
      current.halfEnd = half.halfEnd;
    } else {
      current = half;
      stretches.push(current);
    }
  }
  return stretches;
}

function halfDaysOf(period: Period): LeaveSpan[] {
  return datesOf(period).flatMap((date) => {
    const day = wholeDays({ start: date, end: date });
    return [
      { ...day, halfEnd: true },
      { ...day, halfStart: true },
    ];
  });
}
