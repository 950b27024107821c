import { monthOf, periodOfMonth, type CalendarMonth, type Period } from "@hr/rules/calendar/dates";
import { sql, type RawBuilder } from "kysely";
import pLimit from "p-limit";
import type { OrganisationContext, OrganisationTask } from "../../../context/context.ts";
import { batchesOf } from "../../../database/batches.ts";
import type { Db } from "../../../database/database.ts";
import { RELEASE } from "../../../release.ts";
import { loadAttendanceFacts } from "../attendance-days.ts";
import type { AttendanceFacts } from "../attendance-facts.ts";
import { countMonths, countMonthsInThread } from "./count-months.ts";

const PEOPLE_AT_ONCE = 250;
/** So few months are quick to count, and should not wait for a thread behind an export. */
const MAX_ON_MAIN_THREAD = 40;

/** Readers who need the same months take turns, so each batch is counted once. */
const withCountingLock = pLimit(1);

export interface StaleMonth {
  memberId: string;
  month: CalendarMonth;
  revision: number;
}

/**
 * Brings the cache up to date for these people, in every month that the period touches. Afterwards it holds all that
 * was committed before the call. The caller checks who may see them.
 */
export async function updateCountedMonths(task: OrganisationTask, memberIds: string[], period: Period): Promise<void> {
  if (memberIds.length === 0) return;
  const stale = await task.inTransaction((context) => findStale(context, memberIds, period));

  for (const [month, people] of Map.groupBy(stale, (each) => each.month)) {
    for (const batch of batchesOf(
      people.map(({ memberId }) => memberId),
      PEOPLE_AT_ONCE,
    )) {
      if (stale.length <= MAX_ON_MAIN_THREAD) await recount(task, batch, month);
      else await withCountingLock(() => recount(task, batch, month));
    }
  }
}

async function recount(task: OrganisationTask, memberIds: string[], month: CalendarMonth): Promise<void> {
  const period = periodOfMonth(month);
  const loaded = await task.inTransaction(async (context) => {
    // The revisions are read first. A change that commits after this leaves the row stale, even if the facts hold it.
    const stale = await findStale(context, memberIds, period);
    if (stale.length === 0) return null;
    const revisions = new Map(stale.map(({ memberId, revision }) => [memberId, revision]));
    return { revisions, facts: await loadAttendanceFacts(context, [...revisions.keys()], period) };
  });
  if (!loaded) return;

  const isQuick = loaded.revisions.size <= MAX_ON_MAIN_THREAD;
  const rows = isQuick ? countMonths(loaded) : await countMonthsInThread(task.runtime, loaded);
  await task.inTransaction(({ db }) => store(db, loaded.facts, rows));
}

export async function findStale(
  { db, now }: OrganisationContext,
  memberIds: string[],
  { start, end }: Period,
): Promise<StaleMonth[]> {
  const firstMonth = periodOfMonth(monthOf(start)).start;
  const { rows } = await sql<StaleMonth>`
    select person.id as member_id, to_char(wanted.month, 'YYYY-MM') as month, revision
    from unnest(${memberIds}::uuid[]) as person (id),
      (select generate_series(${firstMonth}::timestamp, ${end}::timestamp, '1 month')::date) as wanted (month),
      ${changesWhere(sql`member_id is null`)} as of_everyone,
      ${changesWhere(sql`member_id = person.id and month is null`)} as of_person,
      ${changesWhere(sql`member_id = person.id and month = wanted.month`)} as of_month,
      lateral (select of_everyone.times + of_person.times + of_month.times) as total (revision)
    where revision is distinct from (
      select revision from counted_months
      where member_id = person.id and month = wanted.month and release = ${RELEASE} and holds_during @> ${now}::timestamptz
    )
  `.execute(db);
  return rows;
}

function changesWhere(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`lateral (select coalesce(sum(times), 0) as times from day_changes where ${condition})`;
}

/** A slower server must not replace a newer count. The rows go in order, so that two servers do not deadlock. */
async function store(db: Db, { period, now }: AttendanceFacts, rowsJson: string): Promise<void> {
  await sql`
    insert into counted_months as stored
      (member_id, month, release, revision, holds_during, reported_days, outline, flagged_days, lines)
    select id, ${period.start}, ${RELEASE}, revision, tstzrange(${now}, "holdsUntil"),
      "reportedDays", outline, "flaggedDays", lines
    from json_to_recordset(${rowsJson}) as counted (
      id uuid, revision bigint, "holdsUntil" timestamptz,
      "reportedDays" reported_day[], outline json, "flaggedDays" json, lines json
    )
    order by id
    on conflict (org_id, month, member_id) do update
    set (release, revision, holds_during, reported_days, outline, flagged_days, lines) = (
      excluded.release, excluded.revision, excluded.holds_during,
      excluded.reported_days, excluded.outline, excluded.flagged_days, excluded.lines
    )
    where stored.revision <= excluded.revision
  `.execute(db);
}
