import type { CalendarDate, CalendarMonth } from "@hr/rules/calendar/dates";
import { notesOf } from "@hr/rules/payroll/month-notes";
import { downloadedBefore } from "@hr/rules/payroll/month-state";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { downloadsBy } from "./downloads.ts";

export interface MonthVersion {
  version: number;
  closedAt: Date;
  closedBy: string;
  recodedBy: string | null;
  differenceCount: number;
  downloadedBefore: number | null;
  notes: string[];
  hasVouchers: boolean;
}

function countPeople(condition: RawBuilder<boolean>): RawBuilder<number> {
  return sql`(select count(*) from month_version_people where version_id = month_versions.id and ${condition})`;
}

/** Newest first. */
export async function listVersions({ db, member }: MemberContext, month: CalendarMonth): Promise<MonthVersion[]> {
  const versions = await db
    .selectFrom("monthVersions")
    .select(["month", "version", "closedAt", "closedBy", "recodedBy", downloadsBy(member.id).as("downloads")])
    .select([
      sql<CalendarDate>`header ->> 'closedOn'`.as("closedOn"),
      sql<number>`jsonb_array_length(differences)`.as("differenceCount"),
      countPeople(sql`tracked_from is not null`).as("partlyTrackedCount"),
      countPeople(sql`'undecided' = any(keys)`).as("undecidedCount"),
      countPeople(sql`'voucher' = any(keys)`).as("withVouchers"),
    ])
    .where("month", "=", month)
    .orderBy("version", "desc")
    .execute();

  return versions.map((each) => ({
    ...each,
    downloadedBefore: downloadedBefore(each.version, each.downloads),
    notes: notesOf(each).map((note) => note[member.language]),
    hasVouchers: each.withVouchers > 0,
  }));
}
