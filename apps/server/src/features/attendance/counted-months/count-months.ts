import { wholeWeeksOf } from "@hr/rules/attendance/limit-findings";
import { addDays } from "@hr/rules/calendar/dates";
import { epochMinuteOf, instantOf } from "@hr/rules/calendar/site-clock";
import { dateInZone, startOfDayInZone } from "@hr/rules/calendar/zones";
import { memoize } from "@hr/rules/memoize";
import { countMonth } from "@hr/rules/payroll/counted-month";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { personFacts, type AttendanceFacts } from "../attendance-facts.ts";

/** Each person's month as a row of `counted_months`, in JSON text for PostgreSQL. */
export function countMonths({ facts, revisions }: { facts: AttendanceFacts; revisions: Map<string, number> }): string {
  const midnightIn = memoize((timeZone: string) =>
    startOfDayInZone(addDays(dateInZone(facts.now, timeZone), 1), timeZone),
  );
  // A move to a site further west can take a person's date back by a day.
  const lastOpenDate = addDays(wholeWeeksOf(facts.period).end, 1);

  const rows = [...facts.people.keys()].map((id) => {
    const person = personFacts(facts, id);
    const { outline, reportedDays, flaggedDays, lines, nextDayEnds } = countMonth(facts, person);
    const midnights =
      person.today > lastOpenDate ? [] : person.calendar.terms.map(({ timeZone }) => midnightIn(timeZone));
    const changesAt = Math.min(nextDayEnds ?? Infinity, ...midnights.map(epochMinuteOf));
    const holdsUntil = changesAt === Infinity ? null : instantOf(changesAt);
    return { id, revision: revisions.get(id), holdsUntil, reportedDays, outline, flaggedDays, lines };
  });
  return JSON.stringify(rows);
}

export const countMonthsInThread = offMainThread(import.meta.url, countMonths);
