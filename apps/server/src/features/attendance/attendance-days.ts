import { attendanceDays } from "@hr/rules/attendance/attendance-days";
import type { DayLeave } from "@hr/rules/attendance/day-facts";
import type { AttendanceDay } from "@hr/rules/attendance/work-day";
import { datesOf, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { datesAt } from "@hr/rules/calendar/zones";
import { termsAt } from "@hr/rules/people/terms";
import { sql } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { loadWorkCalendars } from "../schedules/work-calendars.ts";
import { personFacts, type AttendanceFacts } from "./attendance-facts.ts";
import { loadFormerRules } from "./former-rules.ts";
import { loadAttendanceRules } from "./settings-queries.ts";

type Owned<Row> = Row & { memberId: string };
type Dated<Row> = Row & { date: CalendarDate };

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
export async function loadAttendanceFacts(
  context: OrganisationContext,
  memberIds: string[],
  period: Period,
): Promise<AttendanceFacts> {
  const { db, now } = context;
  const rules = await loadAttendanceRules(context);
  const formerRules = await loadFormerRules(db, period);
  const calendars = await loadWorkCalendars(db, memberIds, period);
  const addedOn = await loadDatesAdded(db, memberIds);
  const punches = await loadPunchesJson(db, memberIds, period);
  const leave = byMember(await loadApprovedLeave(db, memberIds, period));
  const trips = byMember(await loadApprovedTrips(db, memberIds, period));
  const smartWorking = byMember(await loadSmartWorkingDays(db, memberIds, period));

  const todayIn = datesAt(now);

  const people: AttendanceFacts["people"] = new Map();
  for (const [memberId, calendar] of calendars) {
    people.set(memberId, {
      calendar,
      addedOn: addedOn.get(memberId) ?? period.start,
      today: todayIn(termsAt(calendar.terms, todayIn).timeZone),
      punchesJson: punches.get(memberId) ?? "[]",
      leave: Map.groupBy(leave.get(memberId) ?? [], ({ date }) => date),
      trips: trips.get(memberId) ?? [],
      smartWorking: new Set(smartWorking.get(memberId)?.map(({ date }) => date)),
    });
  }
  return { dates: datesOf(period), now, rules, formerRules, people };
}

function byMember<Row extends { memberId: string }>(rows: Row[]): Map<string, Row[]> {
  return Map.groupBy(rows, ({ memberId }) => memberId);
}

async function loadDatesAdded(db: Db, memberIds: string[]): Promise<Map<string, CalendarDate>> {
  const members = await db.selectFrom("members").select(["id", "addedOn"]).where("id", "=", anyOf(memberIds)).execute();
  return new Map(members.map(({ id, addedOn }) => [id, addedOn]));
}

async function loadPunchesJson(db: Db, memberIds: string[], { start, end }: Period): Promise<Map<string, string>> {
  const { rows } = await sql<{ id: string; punches: string }>`
    select person.id, to_json(array(
      select array[work_date - ${start}::date, (kind = 'in')::int, (date_part('epoch', at) * 1000)::bigint, offset_minutes]
      from punches
      where member_id = person.id and work_date between ${start} and ${end} and state = 'recorded'
      order by work_date, at, arrival
    ))::text as punches
    from unnest(${memberIds}::uuid[]) as person (id)
  `.execute(db);
  return new Map(rows.map(({ id, punches }) => [id, punches]));
}

function loadApprovedLeave(db: Db, memberIds: string[], { start, end }: Period): Promise<Owned<Dated<DayLeave>>[]> {
  return db
    .selectFrom("leaveRequests as request")
    .innerJoin("leaveDays as day", "day.requestId", "request.id")
    .innerJoin("absenceCategories as category", "category.id", "request.categoryId")
    .select(["request.memberId", "day.date"])
    .select(["category.id as categoryId", "category.name as categoryName", "category.payCode"])
    .select((eb) => eb.fn.sum<number>("day.minutes").as("minutes"))
    .where("request.memberId", "=", anyOf(memberIds))
    .where("request.status", "=", "approved")
    .where("request.endDate", ">=", start)
    .where("day.date", ">=", start)
    .where("day.date", "<=", end)
    .groupBy(["request.memberId", "day.date", "category.id"])
    .orderBy("category.name")
    .execute();
}

function loadApprovedTrips(db: Db, memberIds: string[], { start, end }: Period): Promise<Owned<Period>[]> {
  return db
    .selectFrom("trips")
    .select(["memberId", "startDate as start", "endDate as end"])
    .where("memberId", "=", anyOf(memberIds))
    .where("status", "in", ["approved", "closed"])
    .where("endDate", ">=", start)
    .where("startDate", "<=", end)
    .execute();
}

function loadSmartWorkingDays(
  db: Db,
  memberIds: string[],
  { start, end }: Period,
): Promise<Owned<{ date: CalendarDate }>[]> {
  return db
    .selectFrom("smartWorkingDays")
    .select(["memberId", "date"])
    .where("memberId", "=", anyOf(memberIds))
    .where("date", ">=", start)
    .where("date", "<=", end)
    .execute();
}
