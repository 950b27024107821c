import type { CalendarDate, Period } from "@hr/rules/calendar/dates";
import type { BillingStage, PricedTime } from "@hr/rules/recharge/hours-price";
import { sql, type Expression, type RawBuilder } from "kysely";
import { STANDS_BILLED, unbilledHours, type DailyHours } from "./unbilled-hours.ts";

interface Earning extends PricedTime {
  customerId: string | null;
  projectId: string;
  memberId: string;
  date: CalendarDate;
  stage: BillingStage;
}

/**
 * Days that agree in these are one line of a statement. A priced line keeps within its month, so that a month comes to
 * the same whether it is billed alone or with others.
 */
const SAME_LINE = sql`member_id, project_id, customer_id, rate, earlier, approved,
  case when rate is not null then date_trunc('month', date::timestamp) end`;

/** Rounded half up. Without a rate it is null. */
function amountOf(minutes: Expression<number>): RawBuilder<number | null> {
  return sql`round((${minutes}) * rate / 60.0)::bigint`;
}

/** Each line's amount is rounded once. */
export function linesOf(days: Expression<DailyHours>): RawBuilder<Omit<DailyHours, "date"> & Period & PricedTime> {
  return sql`(
    select customer_id, project_id, member_id, rate, earlier, approved, min(date) as start, max(date) as "end",
      sum(minutes)::integer as minutes, ${amountOf(sql`sum(minutes)`)} as amount
    from ${days} as day
    group by ${SAME_LINE}
  )`;
}

/** Gives each day its share of its line. The running total is what is rounded, so the days add up to the line. */
export function withAmounts(days: Expression<DailyHours>): RawBuilder<DailyHours & PricedTime> {
  const soFar = sql<number>`sum(minutes) over line`;
  return sql`(
    select day.*, ${amountOf(soFar)} - ${amountOf(sql`${soFar} - minutes`)} as amount
    from ${days} as day
    window line as (partition by ${SAME_LINE} order by date rows unbounded preceding)
  )`;
}

const STAGE_OF_UNBILLED = sql`case when approved then 'toBill' else 'unapproved' end`;

function billedEarnings(isWanted: Expression<boolean>): RawBuilder<Earning> {
  return sql`
    select customer_id, project_id, member_id, date, minutes, amount, 'billed' as stage
    from billed_hours where ${STANDS_BILLED} and ${isWanted}`;
}

/**
 * All billable hours: those that are billed as they were billed, and the others as a statement would price them now.
 * Reports and projects' pages read these, so they agree with the statements. `isWanted` must take whole months.
 */
export function earningsByDay(isWanted: Expression<boolean>): RawBuilder<Earning> {
  return sql`(
    ${billedEarnings(isWanted)}
    union all
    select customer_id, project_id, member_id, date, minutes, amount, ${STAGE_OF_UNBILLED}
    from ${withAmounts(unbilledHours(isWanted))} as day
  )`;
}

/** The same, and quicker, for a reader who needs only the month of each date. */
export function earningsByMonth(isWanted: Expression<boolean>): RawBuilder<Earning> {
  return sql`(
    ${billedEarnings(isWanted)}
    union all
    select customer_id, project_id, member_id, start, minutes, amount, ${STAGE_OF_UNBILLED}
    from ${linesOf(unbilledHours(isWanted))} as line
  )`;
}
