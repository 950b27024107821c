import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import {
  historyStartOf,
  inPeriod,
  limitFindingsOf,
  wholeWeeksOf,
  type DatedFinding,
} from "@hr/rules/attendance/limit-findings";
import { periodOfYear, yearOf, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { countInBatches, type CountedPerson } from "./count-in-batches.ts";

/** Each person's days of a week or a month, with the long-term findings among the others. */
export async function countWithAllFindings(
  context: OrganisationContext,
  memberIds: string[],
  period: Period,
): Promise<CountedPerson[]> {
  const authorised = await loadAuthorisedMinutes(context.db, memberIds, period);
  const people = await Array.fromAsync(countInBatches(context, memberIds, wholeWeeksOf(period)));
  const histories = people.map(({ id, facts, days }) => ({
    id,
    historyStart: historyStartOf(days, facts, { period, authorisedMinutes: authorised.get(id) ?? 0 }),
  }));
  const found = await loadLimitFindings(context, histories, period);

  return people.map((person) => ({
    ...person,
    days: inPeriod(person.days, period).map((day) => withFindings(day, found.get(person.id) ?? [])),
  }));
}

function withFindings(day: AttendanceDay, found: DatedFinding[]): AttendanceDay {
  return { ...day, findings: [...day.findings, ...found.filter(({ date }) => date === day.date)] };
}

/** What each person's decisions pay or bank, from the start of the period's year. A recount can only lower it. */
export async function loadAuthorisedMinutes(db: Db, memberIds: string[], period: Period): Promise<Map<string, number>> {
  const totals = await db
    .selectFrom("extraTimeDecisions")
    .select(["memberId", sql<number>`sum(paid_minutes + banked_minutes)::int`.as("minutes")])
    .where("memberId", "=", anyOf(memberIds))
    .where("date", ">=", periodOfYear(yearOf(period.start)).start)
    .where("date", "<=", period.end)
    .groupBy("memberId")
    .execute();
  return new Map(totals.map(({ memberId, minutes }) => [memberId, minutes]));
}

/** The period's long-term findings, by member id. It counts the history of only those who have a start for it. */
export async function loadLimitFindings(
  context: OrganisationContext,
  people: { id: string; historyStart: CalendarDate | null }[],
  period: Period,
): Promise<Map<string, DatedFinding[]>> {
  const found = new Map<string, DatedFinding[]>();
  for (const [start, group] of Map.groupBy(people, ({ historyStart }) => historyStart)) {
    if (start === null) continue;

    const memberIds = group.map(({ id }) => id);
    const history = wholeWeeksOf({ start, end: period.end });
    for await (const { id, facts, days } of countInBatches(context, memberIds, history)) {
      found.set(id, inPeriod(limitFindingsOf(days, facts), period));
    }
  }
  return found;
}
