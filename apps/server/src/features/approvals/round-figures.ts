// A holiday, a sickness or a teammate can change leave after it was sent, so its figures are read from the leave itself.
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { inScope } from "../../context/scopes.ts";

const COUNTED = sql`(select coalesce(sum(day.amount), 0) from leave_days as day where request_id = leave.id)`;
const IS_IN_DAYS = sql`(select unit = 'days' from absence_categories where id = leave.category_id)`;
const DURING_LEAVE = sql`other.end_date >= leave.start_date and other.start_date <= leave.end_date`;

/** Colleagues learn of leave only once it is approved. */
function teammatesAway(context: MemberContext): RawBuilder<number> {
  return sql`(
    select count(*) from members as teammate
    where teammate.manager_id = requester.manager_id and teammate.id <> requester.id and teammate.active and exists (
      select from leave_requests as other
      where other.member_id = teammate.id and other.status in ('submitted', 'approved') and ${DURING_LEAVE}
        and (other.status = 'approved' or ${inScope(context, "leave.view", "other.memberId")})
      union all
      select from trips as other
      where other.member_id = teammate.id and other.status in ('approved', 'closed') and ${DURING_LEAVE}
    )
  )`;
}

const OWN_TRIPS = sql`(
  select count(*) from trips as other
  where other.member_id = requester.id and other.status in ('requested', 'approved', 'closed') and ${DURING_LEAVE}
)`;

function ofLeave<Value>(figure: RawBuilder<unknown>, storedColumn: string): RawBuilder<Value> {
  return sql`case round.subject
    when 'leave' then (select ${figure} from leave_requests as leave where leave.id = round.subject_id)
    else ${sql.ref(storedColumn)}
  end`;
}

/** For the row named `round`, joined to its `requester`. */
export const ROUND_FIGURES = [
  ofLeave<CalendarDate>(sql`leave.start_date`, "round.startDate").as("start"),
  ofLeave<CalendarDate>(sql`leave.end_date`, "round.endDate").as("end"),
  ofLeave<number | null>(sql`case when ${IS_IN_DAYS} then round(${COUNTED}::numeric, 2)::float end`, "round.days").as(
    "days",
  ),
  ofLeave<number | null>(sql`case when not ${IS_IN_DAYS} then (${COUNTED} * 60)::int end`, "round.minutes").as(
    "minutes",
  ),
];

/** The warnings of the same row, as far as the member may know of their causes. */
export function roundWarnings(context: MemberContext): RawBuilder<number> {
  return ofLeave(
    sql`case round.status when 'waiting' then (${teammatesAway(context)} + ${OWN_TRIPS})::int else round.warnings end`,
    "round.warnings",
  );
}
