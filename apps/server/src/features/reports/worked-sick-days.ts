import { minutesLessClocked } from "@hr/rules/attendance/less-clocked-time";
import { clockedStretches } from "@hr/rules/attendance/pairs";
import { withNeighbours, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { groupBy } from "@hr/rules/group-by";
import { BOOKED_STATUSES } from "@hr/rules/leave/lifecycle";
import { periodAround } from "@hr/rules/leave/span";
import { plannedDay } from "@hr/rules/schedules/planned-day";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext, Task } from "../../context/context.ts";
import { inScope } from "../../context/scopes.ts";
import { jsonb } from "../../database/sql.ts";
import { calendarOf, loadWorkCalendars } from "../schedules/work-calendars.ts";

interface WorkedSickDay {
  request: string;
  date: CalendarDate;
  /** The minutes of the sickness that were not worked. */
  remaining: number;
}

/** Takes the place of `leave_days`, which holds a sick day whole although sickness never replaces clocked time. */
export async function leaveDaysLessWork(task: Task, period: Period): Promise<RawBuilder<unknown>> {
  const worked = await task.inTransaction((context) => loadWorkedSickDays(context, period));
  return sql`(
    select request_id, day.date, coalesce(remaining, minutes) as minutes, coalesce(amount * remaining / minutes, amount) as amount
    from leave_days as day
    left join jsonb_to_recordset(${jsonb(worked)}) as worked (request uuid, date date, remaining integer)
      on (request, worked.date) = (request_id, day.date)
  )`;
}

async function loadWorkedSickDays(context: MemberContext, period: Period): Promise<WorkedSickDay[]> {
  const punches = await selectPunchesOnSickDays(context, period).execute();
  if (punches.length === 0) return [];

  const memberIds = new Set(punches.map(({ memberId }) => memberId));
  const calendars = await loadWorkCalendars(context.db, [...memberIds], withNeighbours(periodAround(punches)));
  return [...groupBy(punches, ({ request, date }) => request + date).values()].map((ofDay) => {
    const [sickness] = ofDay;
    const { request, memberId, date } = sickness;
    const day = plannedDay(calendarOf(calendars, memberId), date);
    return { request, date, remaining: minutesLessClocked(sickness, day, clockedStretches(ofDay)) };
  });
}

/** Each punch, in order of time, beside the sickness of its day. */
function selectPunchesOnSickDays(context: MemberContext, { start, end }: Period) {
  return context.db
    .selectFrom("leaveRequests as request")
    .innerJoin("leaveDays as day", "day.requestId", "request.id")
    .innerJoin("punches", (join) =>
      join.onRef("punches.memberId", "=", "request.memberId").onRef("punches.workDate", "=", "day.date"),
    )
    .select(["request.id as request", "request.memberId", "day.date", "day.minutes"])
    .select(["startDate as start", "endDate as end", "halfStart", "halfEnd", "startTime", "endTime"])
    .select(["punches.kind", "punches.at", "punches.offsetMinutes"])
    .where("request.yieldsToWork", "=", true)
    .where("request.status", "in", BOOKED_STATUSES)
    .where(inScope(context, "leave.view", "request.memberId"))
    .where("day.date", ">=", start)
    .where("day.date", "<=", end)
    .where("day.minutes", ">", 0)
    .where("punches.state", "=", "recorded")
    .orderBy("punches.at")
    .orderBy("punches.arrival");
}
