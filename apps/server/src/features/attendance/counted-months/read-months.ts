import { inPeriod } from "@hr/rules/attendance/limit-findings";
import { monthOf, periodOfMonth, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import type { CountedMonth, ReportedDay } from "@hr/rules/payroll/counted-month";
import { sql, type RawBuilder } from "kysely";
import type { OrganisationContext, OrganisationTask } from "../../../context/context.ts";
import { anyOf } from "../../../database/sql.ts";
import { findStale, updateCountedMonths, type StaleMonth } from "./update-months.ts";

/** A `CountedMonth` as a row of the cache. */
interface CountedRow extends Pick<CountedMonth, "outline" | "flaggedDays" | "reportedDays" | "lines"> {
  memberId: string;
  month: CalendarDate;
}

/** A subquery, which any later transaction of the task may read. */
export type CountedMonths = RawBuilder<CountedRow>;

/**
 * These people's counted months in a period. Only this file reads the cache, so nobody sees a stale row.
 * The caller checks who may see them.
 */
export async function countedMonths(
  task: OrganisationTask,
  memberIds: string[],
  period: Period,
): Promise<CountedMonths> {
  await updateCountedMonths(task, memberIds, period);
  return storedMonths(memberIds, period);
}

/** For use within a transaction, which stores no counts: the outlines that are current, and the months that are not. */
export async function loadCurrentOutlines(
  context: OrganisationContext,
  memberIds: string[],
  period: Period,
): Promise<{ current: Pick<CountedRow, "memberId" | "outline">[]; stale: StaleMonth[] }> {
  const stale = await findStale(context, memberIds, period);
  const staleKeys = new Set(stale.map(({ memberId, month }) => memberId + month));
  const stored = await context.db
    .selectFrom(storedMonths(memberIds, period).as("counted"))
    .select(["memberId", "month", "outline"])
    .execute();
  return { current: stored.filter(({ memberId, month }) => !staleKeys.has(memberId + monthOf(month))), stale };
}

function storedMonths(memberIds: string[], period: Period): CountedMonths {
  return sql`(
    select member_id, month, outline, flagged_days, reported_days, lines from counted_months
    where member_id = ${anyOf(memberIds)} and month between ${periodOfMonth(monthOf(period.start)).start} and ${period.end}
  )`;
}

/** The days of the period that have a problem, by member id. */
export async function loadFlaggedDays(
  task: OrganisationTask,
  memberIds: string[],
  period: Period,
): Promise<Map<string, CountedMonth["flaggedDays"]>> {
  if (memberIds.length === 0) return new Map();
  const months = await countedMonths(task, memberIds, period);
  const rows = await task.inTransaction(({ db }) =>
    db.selectFrom(months.as("counted")).select(["memberId", "flaggedDays"]).orderBy("month").execute(),
  );
  const byMember = Map.groupBy(rows, ({ memberId }) => memberId);
  return new Map(
    byMember.entries().map(([id, own]) => [id, own.flatMap(({ flaggedDays }) => inPeriod(flaggedDays, period))]),
  );
}

/** A subquery with a `ReportedDay` and its `member_id` in each row. */
export async function reportedDays(
  task: OrganisationTask,
  memberIds: string[],
  period: Period,
): Promise<RawBuilder<ReportedDay & { memberId: string }>> {
  return sql`(
    select member_id, date, worked, due, overtime, vouchers, "smartWorking" as smart_working
    from ${await countedMonths(task, memberIds, period)} as counted, unnest(reported_days)
    where date between ${period.start} and ${period.end}
  )`;
}
