import { daysBetween, type CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { BOOKED_STATUSES } from "@hr/rules/leave/lifecycle";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ReportQuery } from "@hr/rules/reports/query";
import { OUTLINES } from "@hr/rules/reports/report-types";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext, Task } from "../../context/context.ts";
import { inScope } from "../../context/scopes.ts";
import { anyOf } from "../../database/sql.ts";
import { employedIn } from "../people/employments.ts";
import { loadWorkCalendars } from "../schedules/work-calendars.ts";
import { TIMESHEETS_FROM } from "../timesheets/timesheets-from.ts";
import { expectedMinutesByDay, expectedMinutesByDayInThread, type Calendars } from "./expected-minutes.ts";
import { checkMayReport, matching } from "./filters.ts";
import { leaveDaysLessWork } from "./worked-sick-days.ts";

const MAX_PERSON_DAYS = 400_000;
const MAX_ON_MAIN_THREAD = 10_000;

interface Facts extends Calendars {
  personDays: number;
  today: CalendarDate;
}

/**
 * A day's available time is what the calendar expects, less booked leave. A day that is still to come, or on which the
 * person keeps no timesheet, counts only if it has hours. The days before their timesheets began do not count.
 */
export async function utilisationSource(task: Task, query: ReportQuery): Promise<RawBuilder<unknown>> {
  const { start, end } = query;
  const { personDays, today, ...calendars } = await task.inTransaction((context) => loadFacts(context, query));
  const expected =
    personDays > MAX_ON_MAIN_THREAD
      ? await expectedMinutesByDayInThread(task.runtime, calendars)
      : expectedMinutesByDay(calendars);
  const memberIds = anyOf([...calendars.calendars.keys()]);
  const leaveDays = await leaveDaysLessWork(task, { start, end });
  const isWanted = sql`member_id = ${memberIds} and date between ${start} and ${end}`;

  return sql`
    with begun as materialized (
      select id as member_id, ${TIMESHEETS_FROM} as first_day from members where id = ${memberIds}
    )
    select concat(member_id, '/', date) as id, member_id as subject_id, '' as description, day.*
    from (
      select member_id, date, greatest(sum(available), 0) as available, sum(logged) as logged, sum(billable) as billable
      from (
        select member_id, ${start}::date + position::integer - 1, minutes, 0, 0
        from json_to_recordset(${expected}) as person (member_id uuid, days integer[]),
          unnest(days) with ordinality as expected (minutes, position)
        where minutes > 0
        union all
        select member_id, date, -minutes, 0, 0
        from ${leaveDays} as leave_day join leave_requests on leave_requests.id = request_id
        where status = ${anyOf(BOOKED_STATUSES)} and ${isWanted}
        union all
        select member_id, date, 0, minutes, case when billable then minutes else 0 end from time_entries where ${isWanted}
      ) as part (member_id, date, available, logged, billable)
      group by member_id, date
    ) as day
    join terms_in_force as terms using (member_id)
    join begun using (member_id)
    where terms.days @> date
      and (logged > 0 or (available > 0 and keeps_timesheet and date between first_day and ${today}))`;
}

async function loadFacts(context: MemberContext, query: ReportQuery): Promise<Facts> {
  await checkMayReport(context, query);
  const period = { start: query.start, end: query.end };
  const memberIds = await loadPeopleConcerned(context, query);
  const personDays = memberIds.length * (daysBetween(period.start, period.end) + 1);
  if (personDays > MAX_PERSON_DAYS) {
    const values = { people: memberIds.length, limit: Math.floor(MAX_PERSON_DAYS / memberIds.length) };
    throw new Refusal("TOO_MANY_UTILISATION_DAYS", { values });
  }

  const calendars = await loadWorkCalendars(context.db, memberIds, period);
  return { calendars, period, personDays, today: dateInZone(context.now, context.organisation.timeZone) };
}

/** Those whose days the filters could match, so that a filter also makes the work smaller. */
async function loadPeopleConcerned(context: MemberContext, { start, end, filters }: ReportQuery): Promise<string[]> {
  const hasHours = sql<boolean>`exists (
    select from time_entries where time_entries.member_id = members.id and date between ${start} and ${end}
  )`;
  const people = await context.db
    .selectFrom("members")
    .innerJoin("terms", "terms.memberId", "members.id")
    .select("members.id")
    .distinct()
    .where(inScope(context, OUTLINES.utilisation.permission, "members.id"))
    .where((eb) => eb.or([employedIn({ start, end }), hasHours]))
    .where(matching(filters))
    .execute();
  return people.map(({ id }) => id);
}
