import { periodOfMonth, weekOf, type CalendarDate, type CalendarMonth, type Period } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { findingLine, type BoardFacts, type BoardLine, type WaitingRequest } from "@hr/rules/payroll/board";
import { OPEN_WEEK_STATUSES } from "@hr/rules/timesheets/week-lifecycle";
import { sql } from "kysely";
import type { MemberContext, OrganisationContext, Task } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { loadDeciders, WAITING } from "../../approvals/deciders.ts";
import { loadAcceptances } from "../../attendance/batches/acceptances.ts";
import { deciderIdsOf, loadWorkers } from "../../attendance/extra-time/deciders.ts";
import { loadAuthorisedMinutes, loadLimitFindings } from "../../attendance/extra-time/limit-findings.ts";
import { loadMonthAndVersion } from "../month/source.ts";
import { countBoardInThread, type CountedBoard, type LoadedBoard, type PersonFindings } from "./count-board.ts";

export async function loadBoardLines(task: Task, month: CalendarMonth): Promise<CountedBoard> {
  return countBoardInThread(task.runtime, await task.inTransaction((context) => loadBoardFacts(context, month)));
}

export async function loadFindingLines(
  context: OrganisationContext,
  month: CalendarMonth,
  people: PersonFindings[],
): Promise<BoardLine[]> {
  const overLimits = await loadLimitFindings(context, people, periodOfMonth(month));
  return people.flatMap((person) => findingLine(person, [...person.findings, ...(overLimits.get(person.id) ?? [])]));
}

async function loadBoardFacts(context: MemberContext, month: CalendarMonth): Promise<LoadedBoard> {
  const { db, member, now, organisation } = context;
  requirePermission(member, "payroll.manage");

  const period = periodOfMonth(month);
  const deactivated = await db.selectFrom("members").select("id").where("active", "=", false).execute();
  const { facts, closed } = await loadMonthAndVersion(context, month);
  const memberIds = facts.payees.map(({ id }) => id);
  const workers = await loadWorkers(context, memberIds);

  return {
    today: dateInZone(now, organisation.timeZone),
    facts,
    closed,
    requests: await loadWaitingRequests(context, period),
    acceptances: await loadAcceptances(db, memberIds, period),
    submittedWeeks: await loadSubmittedWeeks(db, period),
    deactivatedIds: new Set(deactivated.map(({ id }) => id)),
    standInIds: await loadStandInIds(db),
    extraTimeDeciderIds: new Map(workers.map((worker) => [worker.id, deciderIdsOf(worker)])),
    authorisedMinutes: await loadAuthorisedMinutes(db, memberIds, period),
  };
}

async function loadStandInIds(db: Db): Promise<BoardFacts["standInIds"]> {
  const people = await db.selectFrom("members").select(["id", "managerId"]).where("email", "is", null).execute();
  return new Map(people.map(({ id, managerId }) => [id, managerId ? [managerId] : []]));
}

/** Expenses are paid in runs of their own, so they hold up no month. */
async function loadWaitingRequests(context: OrganisationContext, { start, end }: Period): Promise<WaitingRequest[]> {
  const rounds = await context.db
    .selectFrom("approvalRounds as round")
    .innerJoin("members", "members.id", "round.requesterId")
    .select(["round.id", "subject", "subjectId", "startDate as start", "endDate as end"])
    .select(["members.id as personId", "members.name"])
    .where("status", "=", WAITING)
    .where("subject", "!=", "expense")
    .where("startDate", "<=", end)
    .where("endDate", ">=", start)
    .orderBy("members.name")
    .orderBy("sequence")
    .execute();
  const deciders = Map.groupBy(await loadDeciders(context, rounds), ({ roundId }) => roundId);

  return rounds.map(({ id, subjectId, ...request }) => ({
    ...request,
    id: subjectId,
    deciderIds: deciders.get(id)?.map(({ memberId }) => memberId) ?? [],
  }));
}

async function loadSubmittedWeeks(db: Db, { start, end }: Period): Promise<BoardFacts["submittedWeeks"]> {
  const weeks = db.selectFrom("timesheetWeeks");
  if (!(await weeks.select("id").limit(1).executeTakeFirst())) return null;

  const people = await weeks
    .select(["memberId", sql<CalendarDate[]>`json_agg(week_start)`.as("mondays")])
    .where("weekStart", ">=", weekOf(start).start)
    .where("weekStart", "<=", end)
    .where("status", "not in", OPEN_WEEK_STATUSES)
    .groupBy("memberId")
    .execute();
  return new Map(people.map(({ memberId, mondays }) => [memberId, mondays]));
}
