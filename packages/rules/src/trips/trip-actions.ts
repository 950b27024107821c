import type { Access } from "../accounts/access.ts";
import type { CalendarDate, Period } from "../calendar/dates.ts";
import { Refusal } from "../refusals/refusal.ts";
import { isOpenTrip, type TripStatus } from "./trip-lifecycle.ts";
import { checkTripDates } from "./trip-request.ts";

interface Trip {
  status: TripStatus;
}

/** Only those who manage a trip reopen it. */
export function managesTrip({ permissions }: Access): boolean {
  return permissions.includes("trips.manage");
}

export function mayChangeTrip(access: Access): boolean {
  return access.permissions.includes("trips.request") || managesTrip(access);
}

/** More days bring credited hours and allowances, so nobody grants them to themselves. */
export function mayExtend(access: Access): boolean {
  return managesTrip(access) && !access.isOwn;
}

export function mayRecordAdvance({ isOwn, permissions }: Access): boolean {
  return permissions.includes("payments.manage") && !isOwn;
}

export function checkExtension(trip: Trip & Period, end: CalendarDate): void {
  if (!isOpenTrip(trip.status)) throw new Refusal("TRIP_HAS_MOVED_ON");
  if (end <= trip.end) throw new Refusal("TRIP_NOT_LONGER", { field: "end", values: { day: trip.end } });
  checkTripDates({ start: trip.start, end });
}

/** Once a trip has started, its days are part of the attendance record, which the traveller may not undo. */
export function isTooLateToCancel(access: Access, trip: Trip): boolean {
  return trip.status === "in_progress" && !managesTrip(access);
}

/** The trip's days up to today. Before it starts, that period holds no date. */
export function daysSoFar({ start, end }: Period, today: CalendarDate): Period {
  return { start, end: end < today ? end : today };
}

export function checkLastDay(trip: Period, lastDay: CalendarDate, today: CalendarDate): void {
  const { start, end } = daysSoFar(trip, today);
  if (today < start) throw new Refusal("TRIP_NOT_STARTED");
  if (lastDay < start || lastDay > end) throw new Refusal("NOT_A_PAST_TRIP_DAY", { field: "lastDay" });
}
