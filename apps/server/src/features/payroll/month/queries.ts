import { periodOfMonth, type CalendarMonth } from "@hr/rules/calendar/dates";
import type { Difference } from "@hr/rules/payroll/differences";
import type { MonthHeader } from "@hr/rules/payroll/payroll-month";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { pageOf, type Page, type PageRequest } from "../../../graphql/paging.ts";
import { TRACKED_FROM } from "../../attendance/tracked-from.ts";
import { loadMonthStatus, type MonthStatus } from "./month-status.ts";
import { loadOpenHeader, selectPayees } from "./open-month.ts";
import { listVersions, type MonthVersion } from "./versions.ts";
import { inLanguage, type InLanguage } from "./worded.ts";

interface MonthOverview extends MonthStatus {
  versions: MonthVersion[];
  sites: MonthHeader["sites"];
  partlyTrackedCount: number;
}

interface ShownDifference extends Omit<Difference, "change"> {
  change: InLanguage<Difference["change"]>;
}

export async function loadMonthOverview(context: MemberContext, asked?: CalendarMonth | null): Promise<MonthOverview> {
  requirePermission(context.member, "payroll.view");

  const standing = await loadMonthStatus(context, asked);
  const { sites } = await loadOpenHeader(context, standing.month);
  return {
    ...standing,
    sites,
    versions: await listVersions(context.db, standing.month),
    partlyTrackedCount: await countPartlyTracked(context.db, standing.month),
  };
}

async function countPartlyTracked(db: Db, month: CalendarMonth): Promise<number> {
  const { count } = await selectPayees(db, month)
    .clearSelect()
    .clearOrderBy()
    .select(db.fn.countAll<number>().as("count"))
    .where(TRACKED_FROM, ">", periodOfMonth(month).start)
    .where(TRACKED_FROM, ">", sql<string>`(select min(hire_date) from employments where member_id = members.id)`)
    .executeTakeFirstOrThrow();
  return count;
}

/** What a version changed from the one before. */
export async function listVersionDifferences(
  { db, member }: MemberContext,
  { month, version, page }: { month: CalendarMonth; version: number; page: PageRequest },
): Promise<Page<ShownDifference>> {
  requirePermission(member, "payroll.view");

  const { differences } = await db
    .selectFrom("monthVersions")
    .select(sql<Difference[]>`differences`.as("differences"))
    .where("month", "=", month)
    .where("version", "=", version)
    .executeTakeFirstOrThrow(notAllowed);

  const { items, nextOffset } = pageOf(differences, page);
  return { items: items.map((item) => ({ ...item, change: inLanguage(item.change, member.language) })), nextOffset };
}
