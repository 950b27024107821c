import type { Access } from "@hr/rules/accounts/access";
import type { CalendarDate, Period } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import type { AdvanceStatus } from "@hr/rules/trips/advance";
import { mayChangeTrip } from "@hr/rules/trips/trip-actions";
import type { TripChange } from "@hr/rules/trips/trip-change";
import { tripStatusOn, type TripStatus } from "@hr/rules/trips/trip-lifecycle";
import { sql } from "kysely";
import type { MemberContext, OrganisationContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { loadAccess, notAllowed, requirePermissionFor } from "../../context/permissions.ts";
import { loadToday } from "../../context/time-zone.ts";
import type { Db } from "../../database/database.ts";
import { requireViewOfRequest } from "../approvals/require-view.ts";
import { loadPrepaidItems, type PrepaidItem } from "./prepaid-items.ts";

export interface Trip extends Period {
  id: string;
  memberId: string;
  managerId: string | null;
  travellerName: string;
  destination: string;
  abroad: boolean;
  purpose: string;
  projectId: string | null;
  projectName: string | null;
  customerId: string | null;
  customerName: string | null;
  budget: MinorUnits;
  advance: MinorUnits;
  advanceStatus: AdvanceStatus;
  advancePaidOn: CalendarDate | null;
  advancePaidAt: Date | null;
  status: TripStatus;
  /** At the traveller's site. */
  today: CalendarDate;
  waitingChange: TripChange | null;
}

const WAITING_CHANGE = sql<TripChange | null>`(
  select json_build_object('start', start_date, 'end', end_date, 'budget', budget, 'reason', reason)
  from trip_changes where trip_id = trips.id
)`;

/** Checks no permission. */
export async function loadTrip(context: OrganisationContext, id: string): Promise<Trip> {
  const trip = await context.db
    .selectFrom("trips")
    .innerJoin("members", "members.id", "trips.memberId")
    .leftJoin("projects", "projects.id", "trips.projectId")
    .leftJoin("customers", "customers.id", "trips.customerId")
    .select(["trips.id", "memberId", "members.managerId", "members.name as travellerName", "trips.status"])
    .select(["destination", "abroad", "purpose", "startDate as start", "endDate as end"])
    .select(["projectId", "projects.name as projectName", "trips.customerId", "customers.name as customerName"])
    .select(["trips.budget", "advance", "advanceStatus", "advancePaidOn", "advancePaidAt"])
    .select(WAITING_CHANGE.as("waitingChange"))
    .where("trips.id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  const today = await loadToday(context, trip.memberId);
  return { ...trip, today, status: tripStatusOn(trip, today) };
}

export async function loadVisibleTrip(context: MemberContext, id: string): Promise<Trip> {
  const trip = await loadTrip(context, id);
  await requirePermissionFor(context, "trips.view", trip.memberId);
  return trip;
}

/** Loads a trip in order to change it, under its traveller's lock. */
export async function lockTrip(context: MemberContext, id: string): Promise<Trip & { access: Access }> {
  const memberId = await lockTraveller(context.db, id);
  const access = await loadAccess(context, memberId);
  if (!mayChangeTrip(access)) throw notAllowed();
  return { ...(await loadTrip(context, id)), access };
}

export async function lockTraveller(db: Db, tripId: string): Promise<string> {
  const { memberId } = await db
    .selectFrom("trips")
    .select("memberId")
    .where("id", "=", tripId)
    .executeTakeFirstOrThrow(notAllowed);
  await lockMember(db, memberId);
  return memberId;
}

export async function lockOwnTrip(context: MemberContext, id: string): Promise<Trip> {
  const trip = await lockTrip(context, id);
  if (trip.memberId !== context.member.id) throw notAllowed();
  return trip;
}

/** What was asked for, which is all that an approver from outside the team may see. */
export async function loadTripRequest(
  context: MemberContext,
  id: string,
): Promise<Trip & { prepaidItems: PrepaidItem[]; overlapsAnother: boolean }> {
  const { db } = context;
  const trip = await loadTrip(context, id);
  await requireViewOfRequest(context, "trip", trip);
  return {
    ...trip,
    prepaidItems: await loadPrepaidItems(db, id),
    overlapsAnother: await overlapsAnother(db, { ...trip, ...trip.waitingChange }),
  };
}

/** Coming back from one trip on the day of leaving for the next is no overlap. */
export async function overlapsAnother(db: Db, trip: Period & { id: string; memberId: string }): Promise<boolean> {
  const other = await db
    .selectFrom("trips")
    .select("id")
    .where("memberId", "=", trip.memberId)
    .where("id", "!=", trip.id)
    .where("status", "in", ["requested", "approved", "closed"])
    .where("endDate", ">", trip.start)
    .where("startDate", "<", trip.end)
    .executeTakeFirst();
  return other !== undefined;
}
