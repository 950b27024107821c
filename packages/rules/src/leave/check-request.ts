import type { Access } from "../accounts/access.ts";
import { yearOf, type CalendarDate } from "../calendar/dates.ts";
import { MINUTES_IN_A_DAY } from "../calendar/instants.ts";
import { intersect, spanOf, type Stretch } from "../calendar/stretches.ts";
import { Refusal } from "../refusals/refusal.ts";
import { expectedMinutes, plannedDay } from "../schedules/planned-day.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";
import { sumOf } from "../sum.ts";
import { isTakenByTheHour, type AbsenceCategory } from "./category.ts";
import type { LeaveDay } from "./count-days.ts";
import { coveredDays, coveredMinutes, coveredStretch } from "./cover.ts";
import { checkSicknessDates } from "./sickness.ts";
import { checkLength, type LeaveSpan } from "./span.ts";

const MAX_DAYS = 731;
const MAX_YEARS_AHEAD = 5;

/** What can be told without the person's calendar. */
export function checkSpan(span: LeaveSpan, category: AbsenceCategory, today: CalendarDate): void {
  if (!category.active) throw new Refusal("ABSENCE_CATEGORY_ARCHIVED", { field: "categoryId" });
  if (category.kind === "sickness") checkSicknessDates(span, today);
  checkLength(span, MAX_DAYS);
  const year = yearOf(today) + MAX_YEARS_AHEAD;
  if (yearOf(span.end) > year) throw new Refusal("LEAVE_TOO_FAR_AHEAD", { field: "end", values: { year } });
  if (span.startTime || span.endTime) checkHours(span, category);
  if (span.start === span.end && span.halfStart && span.halfEnd) throw countsNothing();
}

function checkHours({ start, end, startTime, endTime }: LeaveSpan, category: AbsenceCategory): void {
  if (!isTakenByTheHour(category)) throw new Refusal("LEAVE_NOT_BY_THE_HOUR", { field: "categoryId" });
  if (start !== end) throw new Refusal("LEAVE_HOURS_NEED_ONE_DAY", { field: "end" });
  if (!startTime) throw new Refusal("REQUIRED", { field: "startTime" });
  if (!endTime) throw new Refusal("REQUIRED", { field: "endTime" });
  if (endTime === startTime) throw new Refusal("END_BEFORE_START", { field: "endTime" });
}

/** A range of hours may pass midnight only within a shift that does. */
export function checkMidnight(span: LeaveSpan, calendar: WorkCalendar): void {
  if (!span.startTime || !span.endTime || span.startTime < span.endTime) return;

  const shift = spanOf(plannedDay(calendar, span.start).hours.intervals);
  if (!shift || shift.end < MINUTES_IN_A_DAY) throw new Refusal("END_BEFORE_START", { field: "endTime" });
}

/** Leave lies within one employment: the last that has begun by its start, or else the first. */
export function checkEmployment({ start, end }: LeaveSpan, { employments }: WorkCalendar): void {
  const employment = employments.findLast(({ hireDate }) => hireDate <= start) ?? employments[0];
  if (!employment) throw new Refusal("NOT_ALLOWED");

  const { hireDate, leavingDate } = employment;
  if (start < hireDate) throw new Refusal("LEAVE_BEFORE_HIRE", { field: "start", values: { date: hireDate } });
  if (leavingDate !== null && end > leavingDate) {
    throw new Refusal("LEAVE_AFTER_LEAVING", { field: "end", values: { date: leavingDate } });
  }
}

/** HR could also approve the leave that they enter for somebody else, so it needs no second step. */
export function needsApproval(
  category: Pick<AbsenceCategory, "needsApproval">,
  { isOwn }: Pick<Access, "isOwn">,
): boolean {
  return category.needsApproval && isOwn;
}

export function checkCountsSomething(days: LeaveDay[]): void {
  if (days.every(({ amount }) => amount === 0)) throw countsNothing();
}

function countsNothing(): Refusal {
  return new Refusal("LEAVE_COUNTS_NOTHING", { field: "end" });
}

export function checkNoOverlap(span: LeaveSpan, booked: LeaveSpan[], calendar: WorkCalendar): void {
  for (const day of coveredDays(span, calendar)) {
    const stretchesOf = (spans: LeaveSpan[]): Stretch[] => spans.flatMap((each) => coveredStretch(each, day) ?? []);
    if (intersect(stretchesOf([span]), stretchesOf(booked)).length > 0) throw overlapOn(day.date);

    // On a flexible day, ranges of hours can stay clear of each other and still add up to more than is expected.
    if (sumOf([span, ...booked], (leave) => coveredMinutes(leave, day)) > expectedMinutes(day))
      throw overlapOn(day.date);
  }
}

function overlapOn(date: CalendarDate): Refusal {
  return new Refusal("LEAVE_OVERLAPS", { field: "end", values: { date } });
}

export function checkCertificate(
  certificate: string,
  { needsCertificate }: Pick<AbsenceCategory, "needsCertificate">,
): void {
  if (needsCertificate && certificate === "") throw new Refusal("REQUIRED", { field: "certificate" });
}
