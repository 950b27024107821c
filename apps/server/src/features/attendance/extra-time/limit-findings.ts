import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import {
  historyStartOf,
  inPeriod,
  limitFindingsOf,
  limitRiskOf,
  mayBeOverYear,
  wholeWeeksOf,
  yearUpTo,
  type DatedFinding,
  type LimitRisk,
} from "@hr/rules/attendance/limit-findings";
import { periodOfYear, yearOf, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { sql } from "kysely";
import type { OrganisationContext, Task } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { reportedDays } from "../counted-months/read-months.ts";
import { countInBatches, type CountedPerson } from "./count-in-batches.ts";

/** Each person's days of a week or a month, with the long-term findings among the others. */
export async function countWithAllFindings(
  context: OrganisationContext,
  memberIds: string[],
  period: Period,
): Promise<CountedPerson[]> {
  const authorised = await loadAuthorisedMinutes(context.db, memberIds, period);
  const people = await Array.fromAsync(countInBatches(context, memberIds, wholeWeeksOf(period)));
  const histories = people.map(({ id, facts, days }) => {
    const risk = limitRiskOf(days, facts, period);
    return { id, historyStart: historyStartOf(risk, period, mayBeOverYear(risk, authorised.get(id))) };
  });
  const found = await loadLimitFindings(context, histories, period);

  return people.map((person) => ({
    ...person,
    days: inPeriod(person.days, period).map((day) => withFindings(day, found.get(person.id) ?? [])),
  }));
}

function withFindings(day: AttendanceDay, found: DatedFinding[]): AttendanceDay {
  return { ...day, findings: [...day.findings, ...found.filter(({ date }) => date === day.date)] };
}

/** The long-term findings of a whole company's month, by member id. */
export async function loadMonthLimitFindings(
  task: Task,
  people: { id: string; limitRisk: LimitRisk }[],
  period: Period,
): Promise<Map<string, DatedFinding[]>> {
  const atRisk = people.filter(({ limitRisk }) => limitRisk.overtimeLimit !== null);
  const authorised = await task.inTransaction(({ db }) =>
    loadAuthorisedMinutes(
      db,
      atRisk.map(({ id }) => id),
      period,
    ),
  );
  const inDoubt = atRisk.filter(({ id, limitRisk }) => mayBeOverYear(limitRisk, authorised.get(id)));
  const extraTime = await sumExtraTime(
    task,
    inDoubt.map(({ id }) => id),
    yearUpTo(period),
  );

  const histories = people.map(({ id, limitRisk }) => {
    const mayBeOver = (extraTime.get(id) ?? 0) > (limitRisk.overtimeLimit ?? Infinity);
    return { id, historyStart: historyStartOf(limitRisk, period, mayBeOver) };
  });
  return task.inTransaction((context) => loadLimitFindings(context, histories, period));
}

/** All that was not refused, which is never less than the overtime. */
async function sumExtraTime(task: Task, memberIds: string[], period: Period): Promise<Map<string, number>> {
  if (memberIds.length === 0) return new Map();
  const days = await reportedDays(task, memberIds, period);
  const sums = await task.inTransaction(({ db }) =>
    db
      .selectFrom(days.as("day"))
      .select(["memberId", sql<number>`sum(overtime)`.as("minutes")])
      .groupBy("memberId")
      .execute(),
  );
  return new Map(sums.map(({ memberId, minutes }) => [memberId, minutes]));
}

/** What each person's decisions pay or bank, from the start of the period's year. A recount can only lower it. */
async function loadAuthorisedMinutes(db: Db, memberIds: string[], period: Period): Promise<Map<string, number>> {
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
async function loadLimitFindings(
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
