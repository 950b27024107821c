import { reassignPunches } from "@hr/rules/attendance/reassign-punches";
import type { StoredPunch } from "@hr/rules/attendance/stored-punch";
import { addDays, datesOf, withNeighbours, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { plannedDay } from "@hr/rules/schedules/planned-day";
import { sql } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import { batchesOf } from "../../database/batches.ts";
import type { Db } from "../../database/database.ts";
import { anyOf, jsonb } from "../../database/sql.ts";
import { calendarOf, loadCalendarsWithoutHolidays } from "../schedules/work-calendars.ts";

// A year of punches for this many people is read at a time.
const PEOPLE_AT_ONCE = 50;

/** Assigns these people's punches again after their shifts have changed. They must be locked. */
export async function followNewShifts(
  { db }: OrganisationContext,
  memberIds: string[],
  from: CalendarDate,
): Promise<void> {
  for (const ids of batchesOf(memberIds, PEOPLE_AT_ONCE)) {
    const { start, end } = await db
      .selectFrom("punches")
      .select(({ fn }) => [
        fn.min<CalendarDate | null>("workDate").as("start"),
        fn.max<CalendarDate | null>("workDate").as("end"),
      ])
      .where("memberId", "=", anyOf(ids))
      .where("workDate", ">=", addDays(from, -1))
      .executeTakeFirstOrThrow();
    if (start && end) await reassignWorkDays(db, ids, { start, end });
  }
}

/** Gives the recorded punches of these work days the dates that they have under today's plan. */
export async function reassignWorkDays(db: Db, memberIds: string[], period: Period): Promise<void> {
  const around = withNeighbours(period);
  const dates = datesOf(around);
  const calendars = await loadCalendarsWithoutHolidays(db, memberIds, around);
  const punches = await loadSettledPunches(db, memberIds, period);

  const moved = [...Map.groupBy(punches, ({ memberId }) => memberId)].flatMap(([memberId, stored]) => {
    const days = dates.map((date) => plannedDay(calendarOf(calendars, memberId), date));
    return reassignPunches(stored, days)
      .filter(({ workDate }, index) => workDate !== stored[index]?.workDate)
      .map(({ id, workDate }) => ({ memberId, id, workDate }));
  });

  await sql`
    update punches set work_date = moved."workDate"
    from jsonb_to_recordset(${jsonb(moved)}) as moved ("memberId" uuid, id uuid, "workDate" date)
    where member_id = moved."memberId" and punches.id = moved.id
  `.execute(db);
}

/** A day with a waiting request stays as its approver sees it, and is assigned again when that is decided. */
function loadSettledPunches(
  db: Db,
  memberIds: string[],
  { start, end }: Period,
): Promise<(StoredPunch & { memberId: string })[]> {
  const isWaiting = sql<boolean>`exists (
    select from attendance_requests as request
    where request.member_id = punches.member_id and request.date = work_date and status = 'submitted'
  )`;
  return db
    .selectFrom("punches")
    .select(["memberId", "id", "kind", "at", "offsetMinutes", "workDate", "source", "state", "toBeVoided"])
    .where("memberId", "=", anyOf(memberIds))
    .where("workDate", ">=", start)
    .where("workDate", "<=", end)
    .where("state", "=", "recorded")
    .where((eb) => eb.not(isWaiting))
    .orderBy("at")
    .orderBy("arrival")
    .execute();
}
