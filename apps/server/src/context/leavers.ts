import { rolesWith } from "@hr/rules/accounts/access";
import { OPEN_IN_LAPSES_AFTER_MINUTES } from "@hr/rules/attendance/punch";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { addMinutes, dateAtOffset } from "@hr/rules/calendar/instants";
import { datesAt } from "@hr/rules/calendar/zones";
import { sql } from "kysely";
import type { Db } from "../database/database.ts";
import { anyOf } from "../database/sql.ts";

/**
 * The active members whose access has ended, out of those named or of all: their last day is over at their site.
 * A night shift may be finished first, and the HR member who leaves last keeps access, or nobody could run the company.
 */
export async function findLeavers(db: Db, now: Date, memberIds?: string[]): Promise<string[]> {
  const hrRoles = anyOf(rolesWith("organisation.manage"));
  const { rows } = await sql<{ id: string; lastDay: CalendarDate; timeZone: string }>`
    select members.id, last_day, sites.time_zone
    from members, last_day(members.id),
      lateral (select site_id from terms_in_force where member_id = members.id and days @> last_day limit 1) as terms
      join sites on sites.id = terms.site_id
    where ${memberIds ? sql`members.id = ${anyOf(memberIds)}` : sql`true`}
      and members.active and members.employed and last_day <= ${dateAtOffset(now, 0)}
      and not exists (
        select from punches
        where member_id = members.id and work_date = last_day and kind = 'in' and state = 'recorded'
          and at > ${addMinutes(now, -OPEN_IN_LAPSES_AFTER_MINUTES)}
      )
      and (not members.role = ${hrRoles} or members.account_id is null or exists (
        select from members as hr
        where hr.org_id = members.org_id and hr.role = ${hrRoles} and hr.active and hr.account_id is not null
          and last_day(hr.id) > last_day
      ))
  `.execute(db);
  const todayIn = datesAt(now);
  return rows.filter(({ lastDay, timeZone }) => lastDay < todayIn(timeZone)).map(({ id }) => id);
}

/** Also false between a person's last day and the job that deactivates them. */
export async function hasAccess(db: Db, now: Date, memberId: string): Promise<boolean> {
  const member = await db.selectFrom("members").select("active").where("id", "=", memberId).executeTakeFirst();
  return member?.active === true && (await findLeavers(db, now, [memberId])).length === 0;
}
