import type { Role } from "../accounts/roles.ts";
import type { CalendarDate, Period } from "../calendar/dates.ts";
import type { MinorUnits } from "../money/currency.ts";
import { Refusal } from "../refusals/refusal.ts";
import { isOpenTrip, type TripStatus } from "./trip-lifecycle.ts";
import { checkTripDates } from "./trip-request.ts";

interface Trip {
  memberId: string;
  managerId: string | null;
  status: TripStatus;
}

interface Person {
  id: string;
  role: Role;
}

/** The traveller's manager and HR oversee a trip. Only they reopen it. */
export function oversees(person: Person, trip: Trip): boolean {
  return person.role === "hr" || (person.role === "manager" && person.id === trip.managerId);
}

export function travelsOrOversees(person: Person, trip: Trip): boolean {
  return person.id === trip.memberId || oversees(person, trip);
}

/** More days bring credited hours and allowances, so nobody grants them to themselves. */
export function mayExtend(person: Person, trip: Trip): boolean {
  return oversees(person, trip) && person.id !== trip.memberId;
}

export function checkExtension(trip: Trip & Period, end: CalendarDate): void {
  if (!isOpenTrip(trip.status)) throw new Refusal("TRIP_HAS_MOVED_ON");
  if (end <= trip.end) throw new Refusal("TRIP_NOT_LONGER", { field: "end", values: { day: trip.end } });
  checkTripDates({ start: trip.start, end });
}

/** Once a trip has started, its days are part of the attendance record, which the traveller may not undo. */
export function isTooLateToCancel(person: Person, trip: Trip): boolean {
  return trip.status === "in_progress" && !oversees(person, trip);
}

export function isAdvanceDue(trip: {
  status: TripStatus;
  advance: MinorUnits;
  advancePaidAt: Date | string | null;
}): boolean {
  return isOpenTrip(trip.status) && trip.advance > 0 && trip.advancePaidAt === null;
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
