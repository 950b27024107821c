import { periodOfMonth, weekOf, type CalendarDate, type CalendarMonth, type Period } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import {
  boardLinesOf,
  findingLine,
  type BoardFacts,
  type BoardLine,
  type BoardPayee,
  type WaitingRequest,
} from "@hr/rules/payroll/board";
import type { Payee } from "@hr/rules/payroll/payroll-month";
import { OPEN_WEEK_STATUSES } from "@hr/rules/timesheets/week-lifecycle";
import { sql } from "kysely";
import type { OrganisationContext, Task } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { loadDeciders, WAITING } from "../../approvals/deciders.ts";
import { loadAcceptances } from "../../attendance/batches/acceptances.ts";
import { countedMonths, type CountedMonths } from "../../attendance/counted-months/read-months.ts";
import { deciderIdsOf, loadWorkers } from "../../attendance/extra-time/deciders.ts";
import { loadMonthLimitFindings } from "../../attendance/extra-time/limit-findings.ts";
import { compareVersionsInThread } from "../counting.ts";
import { loadParticulars } from "../month/month-payees.ts";
import { loadOpenHeader, loadOpenMonth, selectPayees, withCounted } from "../month/open-month.ts";
import { loadClosedMonth } from "../month/versions.ts";

/** All lines but the findings, and the people whom they are about. */
export async function loadBoardLines(
  task: Task,
  month: CalendarMonth,
  { withTimesheets = false } = {},
): Promise<{ lines: BoardLine[]; people: BoardPayee[] }> {
  const { payees, closed } = await task.inTransaction(async ({ db, member }) => {
    requirePermission(member, "payroll.manage");
    return { payees: await selectPayees(db, month).execute(), closed: await loadClosedMonth(db, { month }) };
  });
  const differences = closed
    ? await compareVersionsInThread(task.runtime, { older: closed, newer: await loadOpenMonth(task, month, payees) })
    : [];

  const period = periodOfMonth(month);
  const memberIds = payees.map(({ id }) => id);
  const months = await countedMonths(task, memberIds, period);
  const facts = await task.inTransaction(async (context): Promise<BoardFacts> => {
    const { db, now, organisation } = context;
    const deactivated = await db.selectFrom("members").select("id").where("active", "=", false).execute();
    const people = await loadBoardPayees(db, payees, months, period);
    const withExtraTime = people.filter(({ keys }) => keys.includes("undecided")).map(({ id }) => id);
    const workers = await loadWorkers(context, withExtraTime);
    return {
      today: dateInZone(now, organisation.timeZone),
      header: await loadOpenHeader(context, month),
      payees: people,
      differences,
      requests: await loadWaitingRequests(context, period, withTimesheets),
      submittedWeeks: withTimesheets ? await loadSubmittedWeeks(db, period) : null,
      deactivatedIds: new Set(deactivated.map(({ id }) => id)),
      standInIds: await loadStandInIds(db),
      extraTimeDeciderIds: new Map(workers.map((worker) => [worker.id, deciderIdsOf(worker)])),
    };
  });
  return { lines: boardLinesOf(facts), people: facts.payees };
}

export async function loadFindingLines(task: Task, month: CalendarMonth, people: BoardPayee[]): Promise<BoardLine[]> {
  const overLimits = await loadMonthLimitFindings(task, people, periodOfMonth(month));
  return people.flatMap((person) => findingLine(person, overLimits.get(person.id) ?? []));
}

async function loadBoardPayees(db: Db, payees: Payee[], months: CountedMonths, period: Period): Promise<BoardPayee[]> {
  const counted = await db.selectFrom(months.as("counted")).select(["memberId", "outline", "flaggedDays"]).execute();
  const acceptances = await loadAcceptances(
    db,
    payees.map(({ id }) => id),
    period,
  );
  return withCounted(await loadParticulars(db, payees, period), counted).map(([payee, { outline, flaggedDays }]) => ({
    ...payee,
    ...outline,
    flaggedDays,
    acceptances: acceptances.get(payee.id) ?? [],
  }));
}

async function loadStandInIds(db: Db): Promise<BoardFacts["standInIds"]> {
  const people = await db.selectFrom("members").select(["id", "managerId"]).where("email", "is", null).execute();
  return new Map(people.map(({ id, managerId }) => [id, managerId ? [managerId] : []]));
}

/** Expenses are paid in runs of their own, so they hold up no month. */
async function loadWaitingRequests(
  context: OrganisationContext,
  { start, end }: Period,
  withTimesheets: boolean,
): Promise<WaitingRequest[]> {
  const rounds = await context.db
    .selectFrom("approvalRounds as round")
    .innerJoin("members", "members.id", "round.requesterId")
    .select(["round.id", "subject", "subjectId", "startDate as start", "endDate as end"])
    .select(["members.id as personId", "members.name"])
    .where("status", "=", WAITING)
    .where("subject", "not in", withTimesheets ? ["expense"] : ["expense", "timesheet"])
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
