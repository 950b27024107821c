import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import { attendanceDays, datesNeededFor } from "@hr/rules/attendance/attendance-days";
import type { RequestedLeave } from "@hr/rules/attendance/attendance-facts";
import type { ExtraTimeDecision } from "@hr/rules/attendance/extra-time";
import { addDays, datesOf, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { datesAt } from "@hr/rules/calendar/zones";
import { termsAt } from "@hr/rules/people/terms";
import { sql } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import { shownName } from "../../context/reader-language.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { calendarOf, loadWorkCalendars } from "../schedules/work-calendars.ts";
import { personFacts, type AttendanceFacts } from "./attendance-facts.ts";
import { loadRulesSince } from "./company-rules.ts";
import { TRACKED_FROM } from "./tracked-from.ts";

type OnDate<Row> = Row & { date: CalendarDate };

/** Every day of the period, by member id. The caller checks who may see these people. */
export async function loadAttendanceDays(
  context: OrganisationContext,
  memberIds: string[],
  period: Period,
): Promise<Map<string, AttendanceDay[]>> {
  const facts = await loadAttendanceFacts(context, memberIds, period);
  return new Map(facts.people.keys().map((id) => [id, attendanceDays(facts, personFacts(facts, id))]));
}

/** Takes the same number of queries for any number of people. */
export function loadAttendanceFacts(
  context: OrganisationContext,
  memberIds: string[],
  period: Period,
): Promise<AttendanceFacts> {
  return loadFacts(context, memberIds, period, datesNeededFor(period));
}

/** Enough for `dayFactsOf` on these days, but not for counting them, which needs their whole weeks. */
export function loadFactsOfDays(
  context: OrganisationContext,
  memberIds: string[],
  period: Period,
): Promise<AttendanceFacts> {
  return loadFacts(context, memberIds, period, { ...period, earlierDates: datesOf(period), weeks: [] });
}

async function loadFacts(
  context: OrganisationContext,
  memberIds: string[],
  period: Period,
  { earlierDates, weeks, ...needed }: ReturnType<typeof datesNeededFor>,
): Promise<AttendanceFacts> {
  const { db, now } = context;
  const { rules, formerRules } = await loadRulesSince(context, needed.start);
  const calendars = await loadWorkCalendars(db, memberIds, needed);
  const records = await loadRecords(db, memberIds, needed);
  const todayIn = datesAt(now);

  const people: AttendanceFacts["people"] = new Map();
  for (const { id, trackedFrom, punchesJson, leave, trips, smartWorking, decisions } of records) {
    const calendar = calendarOf(calendars, id);
    people.set(id, {
      calendar,
      trackedFrom,
      today: todayIn(termsAt(calendar.terms, todayIn).timeZone),
      punchesJson,
      leave: Map.groupBy(leave, ({ date }) => date),
      trips,
      smartWorking: new Set(smartWorking),
      decisions: new Map(decisions.map((decision) => [decision.date, decision])),
    });
  }
  return { period, earlierDates, weeks, now, rules, formerRules, people };
}

function loadRecords(db: Db, memberIds: string[], { start, end }: Period) {
  const punchesJson = sql<string>`to_json(array(
    select array[
      work_date - ${start}::date, (kind = 'in')::int, (date_part('epoch', at) * 1000)::bigint, offset_minutes, clocks_per_day
    ]
    from punches where member_id = members.id and work_date between ${start} and ${end} and state = 'recorded'
    order by work_date, at, arrival
  ))::text`;
  const leave = sql<OnDate<RequestedLeave>[]>`to_json(array(
    select json_build_object(
      'date', day.date, 'minutes', day.minutes, 'yieldsToWork', request.yields_to_work,
      'categoryId', category.id, 'categoryName', ${shownName("category")}, 'payCode', category.pay_code,
      'start', start_date, 'end', end_date, 'halfStart', half_start, 'halfEnd', half_end,
      'startTime', start_time, 'endTime', end_time
    )
    from leave_requests as request
      join leave_days as day on day.request_id = request.id
      join absence_categories as category on category.id = request.category_id
    where request.member_id = members.id and request.status = 'approved' and end_date >= ${addDays(start, -1)}
      and day.date between ${start} and ${end}
    order by category.name
  ))`;
  const trips = sql<Period[]>`to_json(array(
    select json_build_object('start', start_date, 'end', end_date) from trips
    where member_id = members.id and status in ('approved', 'closed') and end_date >= ${start} and start_date <= ${end}
  ))`;
  const smartWorking = sql<CalendarDate[]>`to_json(array(
    select date from smart_working_days where member_id = members.id and date between ${start} and ${end}
  ))`;
  const decisions = sql<OnDate<ExtraTimeDecision>[]>`to_json(array(
    select json_build_object(
      'date', date, 'paidMinutes', paid_minutes, 'bankedMinutes', banked_minutes, 'refusedMinutes', refused_minutes
    )
    from extra_time_decisions where member_id = members.id and date between ${start} and ${end}
  ))`;

  return db
    .selectFrom("members")
    .select(["id", TRACKED_FROM.as("trackedFrom"), punchesJson.as("punchesJson"), trips.as("trips")])
    .select([leave.as("leave"), smartWorking.as("smartWorking"), decisions.as("decisions")])
    .where("id", "=", anyOf(memberIds))
    .execute();
}
