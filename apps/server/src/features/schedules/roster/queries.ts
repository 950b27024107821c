import { withNeighbours, type Period } from "@hr/rules/calendar/dates";
import { BOOKED_STATUSES } from "@hr/rules/leave/lifecycle";
import { coverOf, type DayCover } from "@hr/rules/schedules/roster/cover";
import { rosterDays, type RosterDay, type RosterFacts } from "@hr/rules/schedules/roster/roster-days";
import type { RosterView } from "@hr/rules/schedules/roster/view";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { loadPage, type Page, type PageRequest } from "../../../graphql/paging.ts";
import { calendarOf, loadWorkCalendars } from "../work-calendars.ts";
import { loadDrafts } from "./drafts.ts";
import { loadIdsInView, selectPeopleInView, withoutSelf } from "./people-in-view.ts";

export async function listRoster(
  context: MemberContext,
  view: RosterView,
  page: PageRequest,
): Promise<Page<{ id: string; name: string; days: RosterDay[] }>> {
  requirePermission(context.member, "roster.plan");
  const { items, nextOffset } = await loadPage(selectPeopleInView(context, view).select("members.name"), page);
  const factsOf = await loadRosterFacts(
    context,
    items.map(({ id }) => id),
    view,
  );
  return { items: items.map((person) => ({ ...person, days: rosterDays(factsOf(person.id), view) })), nextOffset };
}

export async function loadRosterCover(context: MemberContext, view: RosterView): Promise<DayCover[]> {
  requirePermission(context.member, "roster.plan");
  const memberIds = await loadIdsInView(context, view);
  const factsOf = await loadRosterFacts(context, memberIds, view);
  return coverOf(memberIds.map(factsOf), view);
}

export async function listOwnShifts(context: MemberContext, period: Period): Promise<RosterDay[]> {
  const { member } = context;
  requirePermission(member, "attendance.clock");
  const factsOf = await loadRosterFacts(context, [member.id], period);
  return rosterDays(factsOf(member.id), period);
}

async function loadRosterFacts(
  context: MemberContext,
  memberIds: string[],
  shown: Period,
): Promise<(memberId: string) => RosterFacts> {
  const { db } = context;
  // A rest lies between two days, and leave by the hour can be dated the day after its night shift.
  const period = withNeighbours(shown);
  const calendars = await loadWorkCalendars(db, memberIds, period);
  const drafts = byMember(await loadDrafts(db, withoutSelf(context, memberIds), period));
  const leave = byMember(await selectLeave(db, memberIds, period).execute());
  const trips = byMember(await selectTrips(db, memberIds, period).execute());

  return (memberId) => ({
    calendar: calendarOf(calendars, memberId),
    drafts: drafts.get(memberId) ?? [],
    leave: leave.get(memberId) ?? [],
    trips: trips.get(memberId) ?? [],
  });
}

function byMember<Row extends { memberId: string }>(rows: Row[]): Map<string, Row[]> {
  return Map.groupBy(rows, ({ memberId }) => memberId);
}

function selectLeave(db: Db, memberIds: string[], { start, end }: Period) {
  return db
    .selectFrom("leaveRequests")
    .select(["memberId", "startDate as start", "endDate as end", "halfStart", "halfEnd", "startTime", "endTime"])
    .select(sql<boolean>`status <> 'submitted'`.as("approved"))
    .where("memberId", "=", anyOf(memberIds))
    .where("status", "in", BOOKED_STATUSES)
    .where("endDate", ">=", start)
    .where("startDate", "<=", end);
}

function selectTrips(db: Db, memberIds: string[], { start, end }: Period) {
  return db
    .selectFrom("trips")
    .select(["memberId", "startDate as start", "endDate as end"])
    .where("memberId", "=", anyOf(memberIds))
    .where("status", "in", ["approved", "closed"])
    .where("endDate", ">=", start)
    .where("startDate", "<=", end);
}
