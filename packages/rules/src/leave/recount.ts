import type { CalendarDate } from "../calendar/dates.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";
import { countLeaveDays, type CountedSpan, type Counting } from "./count-days.ts";
import type { LeaveStatus } from "./lifecycle.ts";

export interface BookedLeave extends CountedSpan, Counting {
  status: LeaveStatus;
  shutdownId: string | null;
}

export interface RecountScope {
  calendar: WorkCalendar;
  /** The other dates stay as they are. */
  isOpen: (date: CalendarDate) => boolean;
}

/** Counts one person's own requests again. Approved sickness takes the place of the others. */
export function recountRequests<Leave extends BookedLeave>(requests: Leave[], scope: RecountScope): Leave[] {
  const sickness = requests.filter(({ kind }) => kind === "sickness").map((leave) => recounted(leave, [], scope));
  const approvedSickness = sickness.filter(holdsItsTime);
  const others = requests.filter(({ kind }) => kind !== "sickness");
  return [...sickness, ...others.map((leave) => recounted(leave, approvedSickness, scope))];
}

/** Sickness that waits for confirmation takes nothing from other leave yet. */
export function holdsItsTime({ kind, status }: BookedLeave): boolean {
  return kind !== "sickness" || status === "approved";
}

export function recounted<Leave extends BookedLeave>(
  leave: Leave,
  others: CountedSpan[],
  { calendar, isOpen }: RecountScope,
): Leave {
  const kept = leave.days.filter(({ date }) => !isOpen(date));
  const fresh = countLeaveDays(leave, leave, calendar, others).filter(({ date }) => isOpen(date));
  return { ...leave, days: [...kept, ...fresh].sort((a, b) => a.date.localeCompare(b.date)) };
}
