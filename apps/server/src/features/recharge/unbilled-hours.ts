import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { StatementScope } from "@hr/rules/recharge/statement";
import { sql, type AliasableExpression, type Expression, type RawBuilder } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { inScope } from "../../context/scopes.ts";
import type { Db } from "../../database/database.ts";

interface DailyHours {
  projectId: string;
  memberId: string;
  date: CalendarDate;
  minutes: number;
  /** Its day is in a period that an earlier statement has billed. */
  earlier: boolean;
}

export interface BillableHours {
  projectCode: string;
  projectName: string;
  memberName: string;
  minutes: number;
  earlier: boolean;
}

// Few weeks are not approved, so it is quicker to look among those.
const WEEK_IS_APPROVED = sql<boolean>`(member_id, date_trunc('week', date::timestamp)::date) not in (
  select member_id, week_start from timesheet_weeks where status <> 'approved'
)`;
const STANDS_BILLED = sql<boolean>`statement_id <> all(array(select id from billed_statements where undone_at is not null))`;

/** Each customer's `days`: the periods of their statements, as a set of dates. */
const BILLED_PERIODS = sql`
  select customer_id, range_agg(daterange(start_date, end_date, '[]')) as days
  from billed_statements where undone_at is null group by customer_id
`;

/**
 * The billable hours of approved weeks, less those that any customer has been billed. What is left goes to the
 * project's present customer. What was billed too much is credited to the customer who was billed it.
 */
function unbilledHours(isWanted: Expression<boolean>): RawBuilder<DailyHours & { customerId: string }> {
  return sql`(
    with difference as (
      select project_id, member_id, date, sum(minutes)::integer as minutes
      from (
        select project_id, member_id, date, minutes from time_entries where billable
        union all
        select project_id, member_id, date, -minutes from billed_hours where ${STANDS_BILLED}
      ) as hours
      where ${isWanted}
      group by project_id, member_id, date
      having case when sum(minutes) <> 0 then ${WEEK_IS_APPROVED} end
    ), charge as (
      select customer_id, project_id, member_id, date, minutes
      from difference join projects on projects.id = project_id where minutes > 0
    ), credit as (
      select customer_id, project_id, member_id, date, greatest(difference.minutes, -sum(billed.minutes))::integer
      from difference join billed_hours as billed using (project_id, member_id, date)
      where difference.minutes < 0 and ${STANDS_BILLED}
      group by customer_id, project_id, member_id, date, difference.minutes
      having sum(billed.minutes) > 0
    )
    select day.*, coalesce(date <@ days, false) as earlier
    from (table charge union all table credit) as day left join (${BILLED_PERIODS}) as period using (customer_id)
  )`;
}

/**
 * A customer's, of the people whose expenses the member may see. Besides the scope's period it covers the periods
 * billed before, so that hours which were approved or changed since are not lost.
 */
export function selectUnbilledHours(context: MemberContext, { customerId, start, end }: StatementScope) {
  const isWanted = sql<boolean>`${inScope(context, "expenses.view", "hours.memberId")} and project_id = any(array(
    select id from projects where customer_id = ${customerId}
    union select project_id from billed_hours where customer_id = ${customerId}
  ))`;
  return context.db
    .selectFrom(unbilledHours(isWanted).as("entry"))
    .select(["projectId", "memberId", "date", "minutes", "earlier"])
    .where("customerId", "=", customerId)
    .where((eb) => eb.or([eb.between("date", start, end), eb("earlier", "=", true)]));
}

// Most days are billed in full. Comparing each project's daily totals first spares comparing them person by person.
const IS_DAY_WITH_DIFFERENCE = sql<boolean>`date = any(array(
  select distinct date
  from (
    select project_id, date, sum(minutes) as minutes from time_entries where billable group by project_id, date
    union all
    select project_id, date, -sum(minutes) from billed_hours where ${STANDS_BILLED} group by project_id, date
  ) as total
  join projects on projects.id = project_id
  group by projects.id, date
  having sum(minutes) < 0 or (sum(minutes) > 0 and customer_id is not null)
))`;

export const ALL_UNBILLED_HOURS = unbilledHours(IS_DAY_WITH_DIFFERENCE);

/** By project and person. */
export function addUpHours(db: Db, days: AliasableExpression<DailyHours>): Promise<BillableHours[]> {
  return db
    .selectFrom(days.as("day"))
    .innerJoin("projects", "projects.id", "day.projectId")
    .innerJoin("members", "members.id", "day.memberId")
    .select(["projects.code as projectCode", "projects.name as projectName", "members.name as memberName", "earlier"])
    .select(sql<number>`sum(minutes)`.as("minutes"))
    .groupBy(["projects.id", "members.id", "earlier"])
    .having(sql`sum(minutes)`, "<>", 0)
    .orderBy("projects.code")
    .orderBy("members.name")
    .orderBy("earlier")
    .execute();
}
