import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { StatementScope } from "@hr/rules/recharge/statement";
import { sql, type AliasableExpression, type Expression } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { inScope } from "../../context/scopes.ts";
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

// As `exists` this would become a join, in which row-level security keeps `date_trunc` from using the weeks' index.
const WEEK_IS_APPROVED = sql<boolean>`(
  select status = 'approved' from timesheet_weeks as week
  where week.member_id = entry.member_id and week_start = date_trunc('week', entry.date::timestamp)::date
)`;

/** The periods of a customer's statements, as a set of dates. */
function billedDays(customerId: Expression<unknown>): Expression<unknown> {
  return sql`(
    select coalesce(range_agg(daterange(start_date, end_date, '[]')), '{}')
    from billed_statements where customer_id = ${customerId} and undone_at is null
  )`;
}

/**
 * The billable hours of approved weeks, less those already billed, of the people whose expenses the member may see.
 * Besides the scope's period
 * it covers the periods billed before, so that hours which were approved or changed since are not lost.
 */
export function selectUnbilledHours(context: MemberContext, { customerId, start, end }: StatementScope) {
  const days = sql`(${billedDays(sql.val(customerId))} + datemultirange(daterange(${start}, ${end}, '[]')))`;
  const differences = sql<DailyHours>`(
    with span as materialized (select lower(dates) as first_day, upper(dates) - 1 as last_day from unnest(${days}) as dates)
    select project_id, member_id, date, sum(minutes)::integer as minutes
    from (
      select project_id, member_id, date, minutes from time_entries join span on date between first_day and last_day
      where billable and project_id = any(array(select id from projects where customer_id = ${customerId}))
      union all
      select project_id, member_id, date, -minutes from billed_hours join span on date between first_day and last_day
      where statement_id = any(array(select id from billed_statements where customer_id = ${customerId} and undone_at is null))
    ) as hours
    where ${inScope(context, "expenses.view", "hours.memberId")}
    group by project_id, member_id, date
    having sum(minutes) <> 0
  )`;
  return context.db.selectFrom(differences.as("entry")).selectAll().where(WEEK_IS_APPROVED);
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
