import { canAtSite, canForEveryone, type Rights } from "../accounts/access.ts";
import { inForceOn } from "../calendar/dated.ts";
import { datesOf, type CalendarDate, type Period } from "../calendar/dates.ts";
import { employmentOn } from "../people/employment.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { WorkCalendar } from "../schedules/work-calendar.ts";
import type { AbsenceCategory } from "./category.ts";
import { countLeaveDays, type CountedSpan } from "./count-days.ts";
import { periodsOfDates } from "./periods-of-dates.ts";
import { holdsItsTime, recounted, recountRequests, type BookedLeave, type RecountScope } from "./recount.ts";
import { takesWholeDay, wholeDays } from "./span.ts";

export const MAX_SHUTDOWN_DAYS = 62;

/** A shutdown as it holds for one person. */
export interface PersonalShutdown extends Period {
  id: string;
  /** Null for all sites. */
  siteId: string | null;
  note: string;
  /** Null for someone who is left out: no more leave is booked for them. */
  category: AbsenceCategory | null;
}

export interface ShutdownLeave extends CountedSpan {
  shutdownId: string;
  categoryId: string;
  note: string;
}

export function mayShutDown(member: Rights, siteId: string | null): boolean {
  return siteId === null ? canForEveryone(member, "leave.manage") : canAtSite(member, "leave.manage", siteId);
}

export function canCoverShutdown({ kind }: Pick<AbsenceCategory, "kind">): boolean {
  return kind !== "sickness";
}

export function checkShutdownCategory(category: AbsenceCategory): void {
  if (!category.active) throw new Refusal("ABSENCE_CATEGORY_ARCHIVED", { field: "categoryId" });
  if (!canCoverShutdown(category)) throw new Refusal("INVALID_VALUE", { field: "categoryId" });
}

/**
 * Counts all of one person's leave again. Each shutdown in turn covers the time that is still due.
 * A shutdown's leave that is no longer needed is missing from `kept`.
 */
export function recountWithShutdowns<Leave extends BookedLeave>(
  booked: Leave[],
  shutdowns: PersonalShutdown[],
  scope: RecountScope,
): { kept: Leave[]; added: ShutdownLeave[] } {
  const requests = booked.filter(({ shutdownId }) => shutdownId === null);
  const kept = recountRequests(requests, scope);
  const added: ShutdownLeave[] = [];
  const soFar = (): (Leave | ShutdownLeave)[] => [...kept.filter(holdsItsTime), ...added];

  for (const shutdown of shutdowns) {
    for (const leave of booked.filter(({ shutdownId }) => shutdownId === shutdown.id)) {
      const fitted = fittedToSite(recounted(leave, soFar(), scope), shutdown, scope);
      if (fitted) kept.push(fitted);
    }
    added.push(...leaveToBook(shutdown, soFar(), scope));
  }
  return { kept, added };
}

/** The leave that covers what is still due of a shutdown's days, beside what the person has booked. */
export function leaveToBook(
  shutdown: PersonalShutdown,
  booked: (CountedSpan & { shutdownId: string | null })[],
  { calendar, isOpen }: RecountScope,
): ShutdownLeave[] {
  const { id, category, note } = shutdown;
  if (!category) return [];

  const isBooked = (date: CalendarDate): boolean =>
    booked.some((leave) => leave.shutdownId === id && takesWholeDay(leave, date));
  const dates = datesOf(shutdown).filter(
    (date) => isOpen(date) && worksAt(shutdown, calendar, date) && !isBooked(date),
  );
  return periodsOfDates(dates)
    .map(wholeDays)
    .map((span) => ({
      ...span,
      shutdownId: id,
      categoryId: category.id,
      note,
      days: countLeaveDays(span, category, calendar, booked),
    }))
    .filter(({ days }) => days.length > 0);
}

/** Cuts a shutdown's leave down to the days on which the person still works at its site. */
function fittedToSite<Leave extends BookedLeave>(
  leave: Leave,
  shutdown: PersonalShutdown,
  { calendar, isOpen }: RecountScope,
): Leave | null {
  const stays = (date: CalendarDate): boolean => !isOpen(date) || worksAt(shutdown, calendar, date);
  const days = leave.days.filter(({ date }) => stays(date));
  // Nothing would be booked again for someone who is left out, so the dates that HR left them must stay.
  if (!shutdown.category) return { ...leave, days };

  const dates = datesOf(leave).filter(stays);
  const [start, end] = [dates[0], dates.at(-1)];
  if (!start || !end || days.length === 0) return null;
  return {
    ...leave,
    days,
    start,
    end,
    halfStart: leave.halfStart && start === leave.start,
    halfEnd: leave.halfEnd && end === leave.end,
  };
}

function worksAt({ siteId }: PersonalShutdown, { employments, terms }: WorkCalendar, date: CalendarDate): boolean {
  return employmentOn(employments, date) !== undefined && (siteId === null || inForceOn(terms, date).siteId === siteId);
}
