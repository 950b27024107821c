import type { CalendarDate, Period } from "../calendar/dates.ts";
import { Refusal } from "../refusals/refusal.ts";

/** A person's employments are in order of date, and never overlap. */
export interface Employment {
  hireDate: CalendarDate;
  leavingDate: CalendarDate | null;
}

export function employmentOn(employments: Employment[], date: CalendarDate): Employment | undefined {
  return employments.find(({ hireDate, leavingDate }) => hireDate <= date && date <= (leavingDate ?? date));
}

/** The parts of a period in which the person is employed. */
export function employedParts(employments: Employment[], period: Period): Period[] {
  return employments
    .map(({ hireDate, leavingDate }) => ({
      start: hireDate > period.start ? hireDate : period.start,
      end: leavingDate !== null && leavingDate < period.end ? leavingDate : period.end,
    }))
    .filter(({ start, end }) => start <= end);
}

/** Checks new dates for the latest of a person's employments. */
export function checkLatestEmployment({ hireDate, leavingDate }: Employment, stored: Employment[]): void {
  if (leavingDate !== null && leavingDate < hireDate)
    throw new Refusal("LEAVING_BEFORE_HIRE", { field: "leavingDate" });

  const date = stored.at(-2)?.leavingDate;
  if (date && hireDate <= date) throw new Refusal("EMPLOYMENTS_OVERLAP", { field: "hireDate", values: { date } });
}

/** Whether a hire date lies after an employment that has begun, as when a seasonal worker returns. */
export function startsAnother(stored: Employment[], hireDate: CalendarDate, today: CalendarDate): boolean {
  const latest = stored.at(-1);
  if (!latest?.leavingDate) return false;
  return latest.hireDate <= today && latest.leavingDate < hireDate;
}

/** The list once HR has entered these dates. They correct the latest employment, unless they start another. */
export function withDates(stored: Employment[], dates: Employment, today: CalendarDate): Employment[] {
  return startsAnother(stored, dates.hireDate, today) ? [...stored, dates] : withLatest(stored, dates);
}

function withLatest(stored: Employment[], { hireDate, leavingDate }: Employment): Employment[] {
  return [...stored.slice(0, -1), { hireDate, leavingDate }];
}

/** Whether a day comes after one employment and before any next one. Always true of someone who never started. */
export function hasLeftBy(employments: Employment[], date: CalendarDate): boolean {
  const [first] = employments;
  return !first || (first.hireDate <= date && !employmentOn(employments, date));
}

/** For someone who leaves today. Whoever has not started gets none, and so counts in no month. */
export function defaultLeavingDate(person: Employment & { status: string }, today: CalendarDate): CalendarDate | null {
  // An invitation that is taken back on its first day was a mistake.
  const hasStarted = person.hireDate < today || (person.hireDate === today && person.status === "joined");
  return hasStarted ? (person.leavingDate ?? today) : null;
}

/**
 * The first day that is proposed for someone who is reactivated today. Null means that their employment goes on,
 * because it is not over or has yet to start.
 */
export function defaultReturnDate({ hireDate, leavingDate }: Employment, today: CalendarDate): CalendarDate | null {
  return (leavingDate ?? hireDate) < today ? today : null;
}

/** For someone who returns on a date. An employment with no leaving date never started, and is replaced. */
export function withNewEmployment(employments: Employment[], hireDate: CalendarDate): Employment[] {
  const latest = { hireDate, leavingDate: null };
  const all = [...employments.filter(({ leavingDate }) => leavingDate !== null), latest];
  checkLatestEmployment(latest, all);
  return all;
}

/** For someone who did not leave after all. A leaving date that is still ahead was agreed, and stays. */
export function withLatestResumed(employments: Employment[], today: CalendarDate): Employment[] {
  const latest = employments.at(-1);
  if (!latest?.leavingDate || latest.leavingDate > today) return employments;
  return withLatest(employments, { ...latest, leavingDate: null });
}

/** Takes back the latest of several. For someone who never left, the one before it goes on in its place. */
export function withoutLatest(employments: Employment[], { neverLeft }: { neverLeft: boolean }): Employment[] {
  const [previous, latest] = employments.slice(-2);
  if (!previous || !latest) throw new Refusal("ONLY_EMPLOYMENT");
  const earlier = employments.slice(0, -1);
  return neverLeft ? withLatest(earlier, { ...previous, leavingDate: latest.leavingDate }) : earlier;
}

/** For someone who becomes an outsider today. An employment that starts today or later is taken to be a mistake. */
export function endedToday(employments: Employment[], today: CalendarDate): Employment[] {
  return employments
    .filter(({ hireDate }) => hireDate < today)
    .map(({ hireDate, leavingDate }) => ({
      hireDate,
      leavingDate: leavingDate && leavingDate < today ? leavingDate : today,
    }));
}

/** For an outsider who is taken on today. On the day of `endedToday`, it takes that back. */
export function startedToday(employments: Employment[], today: CalendarDate): Employment[] {
  const current = employmentOn(employments, today);
  const earlier = employments.filter((employment) => employment !== current);
  return [...earlier, { hireDate: current?.hireDate ?? today, leavingDate: null }];
}
