import { periodOfMonth, weekOf, type CalendarDate, type CalendarMonth, type Period } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { BoardFacts, BoardLine, WaitingRequest } from "@hr/rules/payroll/board";
import { OPEN_WEEK_STATUSES } from "@hr/rules/timesheets/week-lifecycle";
import { sql } from "kysely";
import type { MemberContext, OrganisationContext, Task } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { loadDeciders, WAITING } from "../../approvals/deciders.ts";
import { findBoardLinesInThread, type LoadedBoard } from "../counting.ts";
import { loadMonthAndVersion } from "../month/source.ts";

export async function loadBoardLines(task: Task, month: CalendarMonth): Promise<BoardLine[]> {
  return findBoardLinesInThread(task.runtime, await task.inTransaction((context) => loadBoardFacts(context, month)));
}

async function loadBoardFacts(context: MemberContext, month: CalendarMonth): Promise<LoadedBoard> {
  const { db, member, now, organisation } = context;
  requirePermission(member, "payroll.manage");

  const period = periodOfMonth(month);
  const deactivated = await db.selectFrom("members").select("id").where("active", "=", false).execute();

  return {
    today: dateInZone(now, organisation.timeZone),
    ...(await loadMonthAndVersion(context, month)),
    requests: await loadWaitingRequests(context, period),
    submittedWeeks: await loadSubmittedWeeks(db, period),
    deactivatedIds: new Set(deactivated.map(({ id }) => id)),
  };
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
