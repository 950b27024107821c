import type { PunchKind } from "@hr/rules/attendance/punch";
import { periodOfMonth, type CalendarDate, type CalendarMonth, type Period } from "@hr/rules/calendar/dates";
import { SETTLED_OUTCOMES, type FilePunchOutcome, type WaitingReason } from "@hr/rules/terminals/file-punch";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission, requirePermissionFor } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { loadPage, type PageRequest } from "../../../graphql/paging.ts";
import type { MemberDay } from "../../attendance/punches.ts";

interface ShownTap {
  time: string;
  pressed: PunchKind | null;
}

/** Literals, so that the index of waiting punches is used. */
const IS_UNSETTLED = sql<boolean>`outcome not in (${sql.join(SETTLED_OUTCOMES.map((outcome) => sql.lit(outcome)))})`;

/** The first file of a plant with night shifts begins with the Outs of a day that is not tracked. */
const IS_UNTRACKED_MISFIT = sql<boolean>`(outcome = 'outOfTurn' and exists (
  select from attendance_settings where tracked_from > file_punches.work_date
))`;

/** A day shows its waiting punches, so a later correction of that day resolves them. */
export const IS_WAITING = sql<boolean>`(${IS_UNSETTLED} and not ${IS_UNTRACKED_MISFIT} and not exists (
  select from punches
  where member_id = file_punches.member_id and work_date = file_punches.work_date
    and source = 'correction' and state = 'recorded' and received_at > file_punches.outcome_at
))`;

const TIME = sql<string>`to_char(shown_at, 'HH24:MI')`;

/** Null where the reason is the same on every day, so that one line stands for them all. */
const DAY_TO_FIX = sql`case when outcome not in ('unknownCode', 'matched', 'outsideEmployment') then work_date end`;

const TAPS_OF_DAY = sql<ShownTap[]>`coalesce(
  json_agg(json_build_object('time', ${TIME}, 'pressed', pressed) order by shown_at) filter (where ${DAY_TO_FIX} is not null),
  '[]'
)`;

export const WORK_DATES = sql<CalendarDate[]>`json_agg(distinct work_date order by work_date)`;

export function selectWaiting(db: Db, period?: Period) {
  const waiting = db.selectFrom("filePunches").where(IS_WAITING);
  return period ? waiting.where("workDate", ">=", period.start).where("workDate", "<=", period.end) : waiting;
}

/** Unknown codes come first. */
export function listWaitingPunches(
  { db, member }: MemberContext,
  { month, page }: { month?: CalendarMonth | null; page: PageRequest },
) {
  requirePermission(member, "attendance.import");
  const query = selectWaiting(db, month ? periodOfMonth(month) : undefined)
    .leftJoin("members", "members.id", "memberId")
    .select(["codeKind", "code", "memberId", "name", "outcome as reason", TAPS_OF_DAY.as("taps")])
    .select(({ fn }) => [
      fn.min("workDate").as("start"),
      fn.max("workDate").as("end"),
      fn.countAll<number>().as("count"),
    ])
    .$narrowType<{ reason: WaitingReason }>()
    .groupBy(["codeKind", "code", "memberId", "name", "outcome", DAY_TO_FIX])
    .orderBy("name", (order) => order.nullsFirst())
    .orderBy(sql`member_id, code_kind, code, start, outcome`);
  return loadPage(query, page);
}

/** A row for each person, and for each unknown code, that has punches waiting in the period. */
export function loadWaitingDates(
  db: Db,
  period: Period,
): Promise<{ personId: string | null; name: string; dates: CalendarDate[] }[]> {
  const name = sql<string>`coalesce(members.name, code)`;
  return selectWaiting(db, period)
    .leftJoin("members", "members.id", "memberId")
    .select(["memberId as personId", name.as("name"), WORK_DATES.as("dates")])
    .groupBy(["memberId", name])
    .orderBy(name)
    .orderBy("memberId")
    .execute();
}

/** The punches of a day that do not count as their file gave them. */
export async function listChangedFilePunches(
  context: MemberContext,
  { memberId, date }: MemberDay,
): Promise<(ShownTap & { outcome: FilePunchOutcome; isWaiting: boolean })[]> {
  await requirePermissionFor(context, "attendance.view", memberId);
  return context.db
    .selectFrom("filePunches")
    .select([TIME.as("time"), "pressed", "outcome", IS_WAITING.as("isWaiting")])
    .where("memberId", "=", memberId)
    .where("workDate", "=", date)
    .where("outcome", "!=", "recorded")
    .orderBy("shownAt")
    .execute();
}
