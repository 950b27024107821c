import type { CalendarDate, Period } from "@hr/rules/calendar/dates";
import { BOOKED_STATUSES } from "@hr/rules/leave/lifecycle";
import { joinOverlapping, type LeaveSpan } from "@hr/rules/leave/span";
import { sql, type RawBuilder } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { shownName } from "../../../context/reader-language.ts";
import { inScope } from "../../../context/scopes.ts";
import type { Db } from "../../../database/database.ts";

/** Leave or a trip. Why someone is away is empty for those who may not see their records. */
export interface Absence extends LeaveSpan {
  pending: boolean;
  leaveId: string | null;
  categoryName: string | null;
  destination: string | null;
}

export interface AbsentPerson {
  id: string;
  name: string;
  absences: Absence[];
}

interface Requester {
  memberId: string;
  managerId: string | null;
}

const MAX_CLASHES_SHOWN = 50;

function selectLeaveAndTrips(db: Db) {
  const none = sql<string | null>`null`;
  const no = sql<boolean>`false`;
  const leave = db
    .selectFrom("leaveRequests")
    .innerJoin("absenceCategories as category", "category.id", "leaveRequests.categoryId")
    .select(["memberId", "startDate", "endDate", "halfStart", "halfEnd", "startTime", "endTime"])
    .select(sql<boolean>`status = 'submitted'`.as("pending"))
    .select(
      sql<object>`jsonb_build_object('leaveId', leave_requests.id, 'categoryName', ${shownName("category")})`.as(
        "reason",
      ),
    )
    .where("status", "in", BOOKED_STATUSES);
  const trips = db
    .selectFrom("trips")
    .select([
      "memberId",
      "startDate",
      "endDate",
      no.as("halfStart"),
      no.as("halfEnd"),
      none.as("startTime"),
      none.as("endTime"),
    ])
    .select(no.as("pending"))
    .select(sql<object>`jsonb_build_object('destination', destination)`.as("reason"))
    .where("status", "in", ["approved", "closed"]);

  return leave.unionAll(trips);
}

/** All booked leave and approved trips that touch the period, as `absence`, joined to `members`. */
function selectAbsences(db: Db, { start, end }: Period) {
  // What was booked keeps its dates when a last day is set, so it is cut to the employment here.
  const whileEmployed = db
    .selectFrom(selectLeaveAndTrips(db).as("booked"))
    .innerJoin("employments", "employments.memberId", "booked.memberId")
    .select(["booked.memberId", "startTime", "endTime", "pending", "reason"])
    .select([
      sql<CalendarDate>`greatest(start_date, hire_date)`.as("startDate"),
      sql<CalendarDate>`least(end_date, leaving_date)`.as("endDate"),
      sql<boolean>`half_start and start_date >= hire_date`.as("halfStart"),
      sql<boolean>`half_end and end_date <= coalesce(leaving_date, 'infinity')`.as("halfEnd"),
    ])
    .where("endDate", ">=", start)
    .where("startDate", "<=", end);

  return db
    .selectFrom(whileEmployed.as("absence"))
    .innerJoin("members", "members.id", "absence.memberId")
    .where("members.active", "=", true)
    .whereRef("startDate", "<=", "endDate")
    .where("endDate", ">=", start)
    .where("startDate", "<=", end);
}

/** Colleagues learn of leave only once it is approved. */
export function selectVisibleAbsences(context: MemberContext, period: Period) {
  return selectAbsences(context.db, period).where((eb) =>
    eb.or([eb("pending", "=", false), inScope(context, "leave.view", "members.id")]),
  );
}

/** Everyone who is away in the period, by name. A reason that the member may not see never leaves the database. */
export function selectAbsentPeople(context: MemberContext, period: Period) {
  const absences = sql<Absence[]>`jsonb_agg(
    jsonb_build_object(
      'start', start_date, 'end', end_date, 'halfStart', half_start, 'halfEnd', half_end,
      'startTime', start_time, 'endTime', end_time, 'pending', pending,
      'leaveId', null, 'categoryName', null, 'destination', null
    ) || case when ${inScope(context, "leave.view", "members.id")} then reason else '{}' end
    order by start_date, half_start, start_time
  )`;
  return selectVisibleAbsences(context, period)
    .select(["members.id", "members.name", absences.as("absences")])
    .groupBy("members.id")
    .orderBy("members.name")
    .orderBy("members.id");
}

/** Looks the people up first. As a condition on the join, it would sift the whole company's absences. */
export function isAbsenceOf(people: RawBuilder<boolean>): RawBuilder<boolean> {
  return sql`absence.member_id = any(array(select id from members where ${people}))`;
}

function isTeammateOf({ memberId, managerId }: Requester): RawBuilder<boolean> {
  return isAbsenceOf(sql`members.manager_id = ${managerId} and members.id <> ${memberId}`);
}

/** Those with the same manager as the requester who are away in the period too. */
export function loadClashes(context: MemberContext, requester: Requester, period: Period): Promise<AbsentPerson[]> {
  return selectAbsentPeople(context, period).where(isTeammateOf(requester)).limit(MAX_CLASHES_SHOWN).execute();
}

/** The person's own trips in the period, waiting ones too. */
export function loadOwnTrips(db: Db, memberId: string, { start, end }: Period): Promise<Period[]> {
  return db
    .selectFrom("trips")
    .select(["startDate as start", "endDate as end"])
    .where("memberId", "=", memberId)
    .where("status", "in", ["requested", "approved", "closed"])
    .where("endDate", ">=", start)
    .where("startDate", "<=", end)
    .orderBy("startDate")
    .execute();
}

/** One absence inside another would tell a colleague of a sickness, so those without a reason are joined. */
export function shownAbsences({ absences }: AbsentPerson): Absence[] {
  const hasReasons = absences.some(({ leaveId, destination }) => leaveId !== null || destination !== null);
  return hasReasons ? absences : joinOverlapping(absences);
}
