import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { StatementScope } from "@hr/rules/recharge/statement";
import { sql, type AliasableExpression, type Expression } from "kysely";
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

const WEEK_IS_APPROVED = sql<boolean>`exists (
  select from timesheet_weeks as week
  where week.member_id = entry.member_id and week_start = date_trunc('week', entry.date::timestamp)::date
    and status = 'approved'
)`;

/** The periods of a customer's statements, as a set of dates. */
function billedDays(customerId: Expression<unknown>): Expression<unknown> {
  return sql`(
    select coalesce(range_agg(daterange(start_date, end_date, '[]')), '{}')
    from billed_statements where customer_id = ${customerId} and undone_at is null
  )`;
}

/**
 * The billable hours of approved weeks that the member may see, less those already billed. Besides the scope's period
 * it covers the periods billed before, so that hours which were approved or changed since are not lost.
 */
export function selectUnbilledHours({ db, member }: MemberContext, { customerId, start, end }: StatementScope) {
  const days = sql`(${billedDays(sql.val(customerId))} + datemultirange(daterange(${start}, ${end}, '[]')))`;
  const differences = sql<DailyHours>`(
    select project_id, member_id, date, sum(minutes)::integer as minutes
    from (
      select project_id, member_id, date, minutes
      from projects, unnest(${days}) as span, time_entries
      where customer_id = ${customerId} and project_id = projects.id and time_entries.billable
        and date >= lower(span) and date < upper(span)
      union all
      select project_id, member_id, date, -minutes
      from billed_statements as statement join billed_hours on statement_id = statement.id
      where statement.customer_id = ${customerId} and undone_at is null and date <@ ${days}
    ) as hours
    where ${visibleTo(member, "hours.memberId")}
    group by project_id, member_id, date
    having sum(minutes) <> 0
  )`;
  return db.selectFrom(differences.as("entry")).selectAll().where(WEEK_IS_APPROVED);
}

function edgeOfUnbilledHours(direction: "asc" | "desc"): Expression<unknown> {
  return sql`(
    select date from time_entries as entry
    where project_id = projects.id and billable and date >= lower(span) and date < upper(span) and ${WEEK_IS_APPROVED}
    order by date ${sql.raw(direction)} limit 1
  )`;
}

/** Customers, with the first and last days of their approved billable hours in each stretch that no statement covers. */
export const EDGES_OF_UNBILLED_HOURS = sql`
  select customer_id, edge.date
  from projects, unnest('{[-infinity, infinity)}' - ${billedDays(sql.ref("projects.customerId"))}) as span,
    lateral (${edgeOfUnbilledHours("asc")} union all ${edgeOfUnbilledHours("desc")}) as edge
  where customer_id is not null
`;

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
