import { daysBetween } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ReportQuery } from "@hr/rules/reports/query";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext, Task } from "../../context/context.ts";
import { loadAttendanceFacts } from "../attendance/attendance-days.ts";
import type { AttendanceFacts } from "../attendance/attendance-facts.ts";
import { selectVisibleEmployees } from "../attendance/visible-people.ts";
import { attendanceRows, attendanceRowsInThread } from "./attendance-rows.ts";
import { checkMayReport, matching } from "./filters.ts";

const MAX_PERSON_DAYS = 100_000;
const MAX_ON_MAIN_THREAD = 5000;

// No site's date is ahead of this zone's.
const EARLIEST_ZONE = "Pacific/Kiritimati";

async function loadFacts(context: MemberContext, query: ReportQuery): Promise<AttendanceFacts> {
  await checkMayReport(context, query);
  const today = dateInZone(context.now, EARLIEST_ZONE);
  const period = { start: query.start, end: query.start <= today && today < query.end ? today : query.end };
  const memberIds = await loadPeopleConcerned(context, query);
  const personDays = memberIds.length * (daysBetween(period.start, period.end) + 1);
  if (personDays > MAX_PERSON_DAYS) {
    const values = { people: memberIds.length, limit: Math.floor(MAX_PERSON_DAYS / memberIds.length) };
    throw new Refusal("TOO_MANY_ATTENDANCE_DAYS", { values });
  }

  return loadAttendanceFacts(context, memberIds, period);
}

/** Days are not stored. The attendance rule works them out, and PostgreSQL groups them like any other records. */
export async function attendanceSource(task: Task, query: ReportQuery): Promise<RawBuilder<unknown>> {
  const facts = await task.inTransaction((context) => loadFacts(context, query));
  const personDays = facts.people.size * facts.weeks.length * 7;
  const rows =
    personDays > MAX_ON_MAIN_THREAD ? await attendanceRowsInThread(task.runtime, facts) : attendanceRows(facts);
  return sql`
    select concat(member_id, '/', date) as id, member_id as subject_id, '' as description, day.*
    from json_to_recordset(${rows}) as day (
      member_id uuid, date date, worked integer, due integer, overtime integer, vouchers integer, smart_working integer
    )`;
}

/** Those whose days the filters could match, so that a filter also makes the work smaller. */
async function loadPeopleConcerned(context: MemberContext, { start, end, filters }: ReportQuery): Promise<string[]> {
  const people = await selectVisibleEmployees(context, { start, end })
    .innerJoin("terms", "terms.memberId", "members.id")
    .distinct()
    .where(matching(filters))
    .execute();
  return people.map(({ id }) => id);
}
