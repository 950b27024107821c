import { isDeepStrictEqual } from "node:util";
import { datesOf, monthOf, withNeighbours, type CalendarDate, type CalendarMonth } from "@hr/rules/calendar/dates";
import { recountWithShutdowns } from "@hr/rules/leave/shutdown";
import { periodAround } from "@hr/rules/leave/span";
import { sql, type RawBuilder } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import { lockMembers } from "../../context/lock-member.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { announceChange } from "../../live/announce.ts";
import { loadWorkCalendars } from "../schedules/work-calendars.ts";
import {
  deleteLeave,
  insertLeave,
  loadBookedLeave,
  selectBookedLeave,
  updateDatesAndDays,
  type Leave,
  type NewLeave,
} from "./leave-records.ts";
import { notifyOfLeave } from "./notices.ts";
import {
  asNewLeave,
  loadEmployedIds,
  loadShutdowns,
  shutdownFor,
  type Shutdown,
} from "./shutdowns/shutdown-records.ts";

interface Recount {
  memberIds: string[];
  /** All that touch an open date. */
  booked: Leave[];
  shutdowns: Shutdown[];
  isOpen: (date: CalendarDate) => boolean;
}

/** Counts these people's leave in open months again, and tells those for whom it has changed. */
export async function recountLeave(context: OrganisationContext, memberIds: string[]): Promise<void> {
  const { db } = context;
  await lockMembers(db, memberIds);
  const closedMonths = await loadClosedMonths(db);
  const changedIds = await recount(db, {
    memberIds,
    booked: await selectBookedLeave(db, memberIds).where(touchesOpenMonth(closedMonths)).execute(),
    shutdowns: await loadShutdowns(db, touchesOpenMonth(closedMonths)),
    isOpen: (date) => !closedMonths.includes(monthOf(date)),
  });
  if (changedIds.length > 0) await reportRecount(context, changedIds);
}

/**
 * Counts the dates on which leave or a shutdown was booked or taken back, in closed months too.
 * The caller has locked these people.
 */
export async function recountDates(db: Db, memberIds: string[], dates: CalendarDate[]): Promise<void> {
  const period = withNeighbours(periodAround(dates.map((date) => ({ start: date, end: date }))));
  const open = new Set(dates);
  await recount(db, {
    memberIds,
    booked: await loadBookedLeave(db, memberIds, period),
    shutdowns: await loadShutdowns(db, sql`end_date >= ${period.start} and start_date <= ${period.end}`),
    isOpen: (date) => open.has(date),
  });
}

/** Lets the person's other leave follow, once this leave has taken its time or given it up. */
export async function recountAround(db: Db, leave: NewLeave): Promise<void> {
  await recountDates(db, [leave.memberId], [...datesOf(leave), ...leave.days.map(({ date }) => date)]);
}

/** For a category that has become sickness. The caller has locked the people who have leave in it. */
export async function yieldToWorkInOpenMonths(db: Db, categoryId: string): Promise<void> {
  await db
    .updateTable("leaveRequests")
    .set({ yieldsToWork: true })
    .where("categoryId", "=", categoryId)
    .where("shutdownId", "is", null)
    .where(touchesOpenMonth(await loadClosedMonths(db)))
    .execute();
}

async function loadClosedMonths(db: Db): Promise<CalendarMonth[]> {
  const versions = await db.selectFrom("monthVersions").select("month").distinct().execute();
  return versions.map(({ month }) => month);
}

function touchesOpenMonth(closedMonths: CalendarMonth[]): RawBuilder<boolean> {
  return sql`exists (
    select from generate_series(date_trunc('month', start_date::timestamp), end_date::timestamp, '1 month') as month
    where to_char(month, 'YYYY-MM') <> all(${closedMonths})
  )`;
}

/** Gives those whose leave has changed. */
async function recount(db: Db, { memberIds, booked, shutdowns, isOpen }: Recount): Promise<string[]> {
  if (booked.length === 0 && shutdowns.length === 0) return [];
  const period = withNeighbours(periodAround([...booked, ...shutdowns]));
  const calendars = await loadWorkCalendars(db, memberIds, period);
  const employedIds = new Set(shutdowns.length > 0 ? await loadEmployedIds(db, memberIds, period) : []);
  const byPerson = Map.groupBy(booked, ({ memberId }) => memberId);

  const recounted = new Map<string, Leave>();
  const newLeave: NewLeave[] = [];
  for (const [memberId, calendar] of calendars) {
    const theirs = shutdowns.map((shutdown) => shutdownFor(memberId, shutdown));
    const { kept, added } = recountWithShutdowns(byPerson.get(memberId) ?? [], theirs, { calendar, isOpen });
    for (const leave of kept) recounted.set(leave.id, leave);
    if (employedIds.has(memberId)) newLeave.push(...added.map((leave) => asNewLeave(memberId, leave)));
  }

  const outdated = booked.filter((leave) => !isDeepStrictEqual(leave, recounted.get(leave.id)));
  const changed = outdated.flatMap(({ id }) => recounted.get(id) ?? []);
  const removedIds = outdated.map(({ id }) => id).filter((id) => !recounted.has(id));
  if (changed.length > 0) await updateDatesAndDays(db, changed);
  if (removedIds.length > 0) await deleteLeave(db, removedIds);
  if (newLeave.length > 0) await insertLeave(db, newLeave);
  return [...new Set([...outdated, ...newLeave].map(({ memberId }) => memberId))];
}

async function reportRecount(context: OrganisationContext, memberIds: string[]): Promise<void> {
  const { db, organisation } = context;
  const people = await db
    .selectFrom("members")
    .select(["id as memberId", "managerId", "accountId"])
    .where("id", "=", anyOf(memberIds))
    .execute();
  // A newcomer's first e-mail must be their invitation.
  const joined = people.filter(({ accountId }) => accountId !== null);
  await notifyOfLeave(context, joined, {
    en: "Your leave was counted again after a change to your calendar",
    it: "Le tue assenze sono state ricalcolate dopo una modifica al tuo calendario",
  });
  await announceChange(db, [organisation.id, ...people.flatMap(({ managerId }) => managerId ?? [])]);
}
