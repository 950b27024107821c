import type { Period } from "@hr/rules/calendar/dates";
import type { DatedPolicy } from "@hr/rules/leave/category";
import type { Counting, LeaveDay } from "@hr/rules/leave/count-days";
import { BOOKED_STATUSES, type LeaveStatus } from "@hr/rules/leave/lifecycle";
import type { LeaveSpan } from "@hr/rules/leave/span";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { lockMember } from "../../context/lock-member.ts";
import { notAllowed } from "../../context/permissions.ts";
import { shownName } from "../../context/reader-language.ts";
import type { Db } from "../../database/database.ts";
import { anyOf, jsonb } from "../../database/sql.ts";

export interface NewLeave extends LeaveSpan {
  id: string;
  memberId: string;
  categoryId: string;
  status: LeaveStatus;
  note: string;
  certificate: string;
  shutdownId: string | null;
  /** Time that is clocked during it counts as work. */
  yieldsToWork: boolean;
  days: LeaveDay[];
}

export interface Leave extends NewLeave, Counting {
  needsCertificate: boolean;
  memberName: string;
  categoryName: string;
}

type CountedLeave = Pick<NewLeave, "id" | "days">;

export function selectLeave(db: Db) {
  return db
    .selectFrom("leaveRequests")
    .innerJoin("members", "members.id", "leaveRequests.memberId")
    .innerJoin("absenceCategories as category", "category.id", "leaveRequests.categoryId")
    .select(["leaveRequests.id", "leaveRequests.status", "note", "certificate", "shutdownId", "yieldsToWork"])
    .select(["startDate as start", "endDate as end", "halfStart", "halfEnd", "startTime", "endTime"])
    .select(["memberId", "members.name as memberName"])
    .select(["categoryId", shownName("category").as("categoryName"), "unit", "countsCalendarDays"])
    .select(["category.kind", "needsCertificate", sql<DatedPolicy[]>`policies`.as("policies")])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom("leaveDays")
          .select(["date", "minutes", "amount"])
          .whereRef("requestId", "=", "leaveRequests.id")
          .orderBy("date"),
      ).as("days"),
    );
}

export function selectBookedLeave(db: Db, memberIds: string[]) {
  return selectLeave(db).where("memberId", "=", anyOf(memberIds)).where("leaveRequests.status", "in", BOOKED_STATUSES);
}

/** These people's approved and waiting leave that touches the period. */
export function loadBookedLeave(db: Db, memberIds: string[], { start, end }: Period): Promise<Leave[]> {
  return selectBookedLeave(db, memberIds).where("endDate", ">=", start).where("startDate", "<=", end).execute();
}

export function loadLeave(db: Db, id: string): Promise<Leave> {
  return selectLeave(db).where("leaveRequests.id", "=", id).executeTakeFirstOrThrow(notAllowed);
}

/** Locks the leave's owner, and reads it as it stands once the lock is held. */
export async function lockLeave(db: Db, id: string): Promise<Leave> {
  const { memberId } = await loadLeave(db, id);
  await lockMember(db, memberId);
  return loadLeave(db, id);
}

/** The rows travel as one JSON value, since a shutdown has more of them than a statement has parameters. */
export async function insertLeave(db: Db, leave: NewLeave[]): Promise<void> {
  await sql`
    insert into leave_requests (id, member_id, category_id, status, note, certificate, shutdown_id,
      start_date, end_date, half_start, half_end, start_time, end_time, yields_to_work)
    select * from jsonb_to_recordset(${jsonb(leave)}) as leave (
      id uuid, "memberId" uuid, "categoryId" uuid, status leave_status, note text, certificate text, "shutdownId" uuid,
      start date, "end" date, "halfStart" boolean, "halfEnd" boolean, "startTime" text, "endTime" text,
      "yieldsToWork" boolean)
  `.execute(db);
  await insertDays(db, leave);
}

export async function deleteLeave(db: Db, ids: string[]): Promise<void> {
  await db.deleteFrom("leaveDays").where("requestId", "=", anyOf(ids)).execute();
  await db.deleteFrom("leaveRequests").where("id", "=", anyOf(ids)).execute();
}

export async function updateDatesAndDays(db: Db, leave: (CountedLeave & LeaveSpan)[]): Promise<void> {
  const spans = leave.map(({ id, start, end, halfStart, halfEnd }) => ({ id, start, end, halfStart, halfEnd }));
  await sql`
    update leave_requests set start_date = start, end_date = "end", half_start = "halfStart", half_end = "halfEnd"
    from jsonb_to_recordset(${jsonb(spans)}) as span (id uuid, start date, "end" date, "halfStart" boolean, "halfEnd" boolean)
    where leave_requests.id = span.id
  `.execute(db);
  await db
    .deleteFrom("leaveDays")
    .where("requestId", "=", anyOf(leave.map(({ id }) => id)))
    .execute();
  await insertDays(db, leave);
}

async function insertDays(db: Db, leave: CountedLeave[]): Promise<void> {
  const rows = leave.flatMap(({ id, days }) => days.map((day) => ({ id, ...day })));
  await sql`
    insert into leave_days (request_id, date, minutes, amount)
    select * from jsonb_to_recordset(${jsonb(rows)}) as days (id uuid, date date, minutes integer, amount double precision)
  `.execute(db);
}
