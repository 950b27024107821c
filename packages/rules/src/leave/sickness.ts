import type { Access } from "../accounts/access.ts";
import { daysBetween, type CalendarDate, type Period } from "../calendar/dates.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";
import type { AbsenceKind } from "./category.ts";
import type { CountedSpan } from "./count-days.ts";
import { coveredDays, sharedMinutes } from "./cover.ts";
import { checkLength, type LeaveSpan } from "./span.ts";

// A slip in the year of one date, or of both, passes one of these three limits.
const MAX_DAYS = 365;
const MAX_DAYS_AHEAD = 270;
const LIKELY_DAYS = 60;

export function checkSicknessDates(period: Period, today: CalendarDate): void {
  checkLength(period, MAX_DAYS);
  if (daysBetween(today, period.start) > MAX_DAYS_AHEAD)
    throw new Refusal("SICKNESS_TOO_FAR_AHEAD", { field: "start" });
}

/** It is very long, or it began long ago. */
export function isUnlikelySickness({ start, end }: Period, today: CalendarDate): boolean {
  return daysBetween(start, end) >= LIKELY_DAYS || daysBetween(start, today) > LIKELY_DAYS;
}

/** The dates on which a sickness would take the place of this other leave. */
export function replacedDates(sickness: LeaveSpan, others: CountedSpan[], calendar: WorkCalendar): CalendarDate[] {
  return coveredDays(sickness, calendar)
    .filter((day) =>
      others.some(
        (other) => other.days.some(({ date }) => date === day.date) && sharedMinutes(sickness, other, day) > 0,
      ),
    )
    .map(({ date }) => date);
}

/** A sick note's number and note are for the person and HR only. */
export function asSeenWith<Leave extends { kind: AbsenceKind; certificate: string; note: string }>(
  { isOwn, permissions }: Access,
  leave: Leave,
): Leave {
  const isPrivate = leave.kind === "sickness" || leave.certificate !== "";
  return isPrivate && !isOwn && !permissions.includes("leave.manage") ? { ...leave, certificate: "", note: "" } : leave;
}
