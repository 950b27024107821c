import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import type { StatementScope } from "@hr/rules/recharge/statement";
import { sql, type Expression, type RawBuilder } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { inScope } from "../../context/scopes.ts";

export interface DailyHours {
  customerId: string | null;
  projectId: string;
  memberId: string;
  date: CalendarDate;
  minutes: number;
  /** For an hour. */
  rate: MinorUnits | null;
  /** Its day is in a period that an earlier statement has billed. */
  earlier: boolean;
  approved: boolean;
}

// Few weeks are not approved, so it is quicker to look among those. In a large company, `not in` would read them
// all again for each day.
const JOIN_UNAPPROVED_WEEK = sql`
  left join timesheet_weeks as unapproved on unapproved.status <> 'approved' and unapproved.member_id = day.member_id
    and week_start = date_trunc('week', date::timestamp)::date
`;

export const STANDS_BILLED = sql<boolean>`statement_id <> all(array(select id from billed_statements where undone_at is not null))`;

/** Each customer's `days`: the periods of their statements, as a set of dates. */
const BILLED_PERIODS = sql`
  select customer_id, range_agg(daterange(start_date, end_date, '[]')) as days
  from billed_statements where undone_at is null group by customer_id
`;

/** What is left of a day goes to the project's present customer, at the most specific rate of that day. */
const CHARGES = sql`
  select projects.customer_id, day.project_id, day.member_id, date, approved, minutes,
    coalesce(of_person.per_hour, of_project.per_hour, of_customer.per_hour) as rate
  from difference as day
  join projects on projects.id = day.project_id
  left join billing_rates_in_force as of_person
    on of_person.project_id = day.project_id and of_person.member_id = day.member_id and of_person.days @> date
  left join billing_rates_in_force as of_project
    on of_project.project_id = day.project_id and of_project.member_id is null and of_project.days @> date
  left join billing_rates_in_force as of_customer
    on of_customer.customer_id = projects.customer_id and of_customer.days @> date
  where minutes > 0
`;

/**
 * What was billed too much is credited to the customer who was billed it, at the rate that they were billed.
 * Of a day that was billed more than once, the latest hours are taken back first.
 */
const CREDITS = sql`
  select customer_id, project_id, member_id, date, approved, -least(billed, excess - billed_later)::integer, rate
  from (
    select hours.customer_id, project_id, member_id, date, approved, rate,
      -difference.minutes as excess,
      sum(hours.minutes) as billed,
      sum(sum(hours.minutes)) over latest_first - sum(hours.minutes) as billed_later
    from difference
    join billed_hours as hours using (project_id, member_id, date)
    join billed_statements as statement on statement.id = statement_id
    where difference.minutes < 0 and undone_at is null
    group by hours.customer_id, project_id, member_id, date, approved, rate, difference.minutes
    having sum(hours.minutes) > 0
    window latest_first as (partition by project_id, member_id, date order by max(billed_at) desc, rate, hours.customer_id)
  ) as standing
  where billed_later < excess
`;

/** The billable hours of each project, person and day, less those that any customer has been billed. */
export function unbilledHours(isWanted: Expression<boolean>): RawBuilder<DailyHours> {
  return sql`(
    with difference as (
      select day.*, week_start is null as approved
      from (
        select project_id, member_id, date, sum(minutes)::integer as minutes
        from (
          select project_id, member_id, date, minutes from time_entries where billable
          union all
          select project_id, member_id, date, -minutes from billed_hours where ${STANDS_BILLED}
        ) as hours
        where ${isWanted}
        group by project_id, member_id, date
        having sum(minutes) <> 0
      ) as day
      ${JOIN_UNAPPROVED_WEEK}
    )
    select day.*, coalesce(date <@ days, false) as earlier
    from (${CHARGES} union all ${CREDITS}) as day left join (${BILLED_PERIODS}) as period using (customer_id)
  )`;
}

/**
 * A customer's approved hours, of the people whose expenses the member may see. Besides the scope's period it covers
 * the periods billed before, so that hours which were approved or changed since are not lost.
 */
export function selectUnbilledHours(context: MemberContext, { customerId, start, end }: StatementScope) {
  const isVisible = inScope(context, "expenses.view", "hours.memberId");
  const isCovered = sql`(
    date between ${start} and ${end}
    or date <@ (select days from (${BILLED_PERIODS}) as period where customer_id = ${customerId})
  )`;
  const isWanted = sql<boolean>`${isVisible} and ${isCovered} and project_id = any(array(
    select id from projects where customer_id = ${customerId}
    union select project_id from billed_hours where customer_id = ${customerId}
  ))`;
  return context.db
    .selectFrom(unbilledHours(isWanted).as("entry"))
    .selectAll()
    .where("customerId", "=", customerId)
    .where("approved", "=", true);
}

// Most days are billed in full. Comparing each project's daily totals first spares comparing them person by person.
// The checksum finds hours that have moved from one person to another, who may have another rate.
const CHECKSUM = sql`sum(minutes * uuid_hash(member_id)::bigint)`;
const IS_DAY_WITH_DIFFERENCE = sql<boolean>`date = any(array(
  select distinct date
  from (
    select project_id, date, sum(minutes), ${CHECKSUM} from time_entries where billable group by project_id, date
    union all
    select project_id, date, -sum(minutes), -${CHECKSUM} from billed_hours where ${STANDS_BILLED} group by project_id, date
  ) as total (project_id, date, minutes, checksum)
  join projects on projects.id = project_id
  group by projects.id, date
  having sum(minutes) < 0 or (customer_id is not null and (sum(minutes) > 0 or sum(checksum) <> 0))
))`;

export const ALL_UNBILLED_HOURS = sql<DailyHours>`(
  select * from ${unbilledHours(IS_DAY_WITH_DIFFERENCE)} as day where approved
)`;
