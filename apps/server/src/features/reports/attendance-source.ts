import { daysBetween, type Period } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ReportQuery } from "@hr/rules/reports/query";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext, Task } from "../../context/context.ts";
import { reportedDays } from "../attendance/counted-months/read-months.ts";
import { selectVisibleEmployees } from "../attendance/visible-people.ts";
import { checkMayReport, matching } from "./filters.ts";

const MAX_PERSON_DAYS = 4_000_000;

// No site's date is ahead of this zone's.
const EARLIEST_ZONE = "Pacific/Kiritimati";

async function loadExtent(
  context: MemberContext,
  query: ReportQuery,
): Promise<{ memberIds: string[]; period: Period }> {
  await checkMayReport(context, query);
  const today = dateInZone(context.now, EARLIEST_ZONE);
  const period = { start: query.start, end: query.start <= today && today < query.end ? today : query.end };
  const memberIds = await loadPeopleConcerned(context, query);
  const personDays = memberIds.length * (daysBetween(period.start, period.end) + 1);
  if (personDays > MAX_PERSON_DAYS) {
    const values = { people: memberIds.length, limit: Math.floor(MAX_PERSON_DAYS / memberIds.length) };
    throw new Refusal("TOO_MANY_ATTENDANCE_DAYS", { values });
  }

  return { memberIds, period };
}

export async function attendanceSource(task: Task, query: ReportQuery): Promise<RawBuilder<unknown>> {
  const { memberIds, period } = await task.inTransaction((context) => loadExtent(context, query));
  return sql`
    select concat(member_id, '/', date) as id, member_id as subject_id, '' as description, day.*
    from ${await reportedDays(task, memberIds, period)} as day`;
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
