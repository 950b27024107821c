import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { StatementScope } from "@hr/rules/recharge/statement";
import { sql, type AliasableExpression } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { visibleTo } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";

interface DailyHours {
  projectId: string;
  memberId: string;
  date: CalendarDate;
  minutes: number;
}

export interface BillableHours {
  projectCode: string;
  projectName: string;
  memberName: string;
  minutes: number;
}

/**
 * The billable hours of approved weeks that the member may see, less those already billed. Besides the scope's period
 * it covers the periods billed before, so that hours which were approved or changed since are not lost.
 */
export function selectUnbilledHours({ db, member }: MemberContext, { customerId, start, end }: StatementScope) {
  const unbilled = sql<DailyHours>`(
    select project_id, entry.member_id, date, sum(minutes)::integer as minutes
    from (
      select project_id, member_id, date, minutes from time_entries
      where billable and project_id in (select id from projects where customer_id = ${customerId})
      union all
      select project_id, member_id, date, -minutes from billed_hours where customer_id = ${customerId}
    ) as entry
    join timesheet_weeks as week
      on week.member_id = entry.member_id and week_start = date_trunc('week', date::timestamp)::date
    where week.status = 'approved' and ${visibleTo(member, "entry.memberId")} and (
      date between ${start} and ${end}
      or exists (select from billed_statements where customer_id = ${customerId} and date between start_date and end_date)
    )
    group by project_id, entry.member_id, date
    having sum(minutes) <> 0
  )`;
  return db.selectFrom(unbilled.as("unbilled")).selectAll();
}

/** By project and person. */
export function addUpHours(db: Db, days: AliasableExpression<DailyHours>): Promise<BillableHours[]> {
  return db
    .selectFrom(days.as("day"))
    .innerJoin("projects", "projects.id", "day.projectId")
    .innerJoin("members", "members.id", "day.memberId")
    .select(["projects.code as projectCode", "projects.name as projectName", "members.name as memberName"])
    .select(sql<number>`sum(minutes)`.as("minutes"))
    .groupBy(["projects.id", "members.id"])
    .having(sql`sum(minutes)`, "<>", 0)
    .orderBy("projects.code")
    .orderBy("members.name")
    .execute();
}
