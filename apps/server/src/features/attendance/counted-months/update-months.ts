import { monthOf, periodOfMonth, type CalendarMonth, type Period } from "@hr/rules/calendar/dates";
import { sql } from "kysely";
import pLimit from "p-limit";
import type { OrganisationContext, OrganisationTask } from "../../../context/context.ts";
import { batchesOf } from "../../../database/batches.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { RELEASE } from "../../../release.ts";
import { loadAttendanceFacts } from "../attendance-days.ts";
import type { AttendanceFacts } from "../attendance-facts.ts";
import { countMonths, countMonthsInThread } from "./count-months.ts";

const PEOPLE_AT_ONCE = 250;
/** So few months are quick to count, and should not wait for a thread behind an export. */
const MAX_ON_MAIN_THREAD = 40;

/** Readers who need the same months take turns, so each batch is counted once. */
const withCountingLock = pLimit(1);

interface StaleMonth {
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

async function findStale(
  { db, now }: OrganisationContext,
  memberIds: string[],
  { start, end }: Period,
): Promise<StaleMonth[]> {
  const firstMonth = periodOfMonth(monthOf(start)).start;
  const { rows } = await sql<StaleMonth>`
    with changes as (
      select member_id, month, sum(times) as times from day_changes
      where (member_id = ${anyOf(memberIds)} or member_id is null) and (month between ${firstMonth} and ${end} or month is null)
      group by member_id, month
    ),
    wanted as (
      select member_id, month::date
      from unnest(${memberIds}::uuid[]) as member_id,
        generate_series(${firstMonth}::timestamp, ${end}::timestamp, '1 month') as month
    ),
    revised as (
      select wanted.*, (
        coalesce(of_month.times, 0) + coalesce(of_person.times, 0)
          + (select coalesce(sum(times), 0) from changes where member_id is null)
      )::bigint as revision
      from wanted
      left join changes as of_month using (member_id, month)
      left join changes as of_person on of_person.member_id = wanted.member_id and of_person.month is null
    )
    select member_id, to_char(month, 'YYYY-MM') as month, revision from (
      select member_id, month, revision from revised
      except
      select member_id, month, revision from counted_months
      where month between ${firstMonth} and ${end} and member_id = ${anyOf(memberIds)}
        and release = ${RELEASE} and holds_during @> ${now}::timestamptz
    ) as stale
  `.execute(db);
  return rows;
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
