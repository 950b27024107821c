import { daysBetween, type CalendarDate, type Period } from "../calendar/dates.ts";
import { Refusal } from "../refusals/refusal.ts";

/** A booking may be dated on the day of the stay, and few are made more than a year before it. */
const MAX_DAYS_AHEAD = 366;
/** It may already be tomorrow where the expense was paid. */
const LIKELY_DAYS_AHEAD = 1;
export const LIKELY_DAYS_BACK = 183;
const LIKELY_DAYS_AROUND_TRIP = 7;

type DateWarning = "futureDate" | "oldDate" | "outsideTrip";

export function refusalOfDate(date: CalendarDate, today: CalendarDate): Refusal | null {
  return daysBetween(today, date) > MAX_DAYS_AHEAD ? new Refusal("EXPENSE_TOO_FAR_AHEAD", { field: "date" }) : null;
}

export function dateWarningsOf(date: CalendarDate, today: CalendarDate, trip: Period | undefined): DateWarning[] {
  const isNearTrip =
    trip !== undefined &&
    daysBetween(date, trip.start) <= LIKELY_DAYS_AROUND_TRIP &&
    daysBetween(trip.end, date) <= LIKELY_DAYS_AROUND_TRIP;

  const warnings: DateWarning[] = [];
  if (daysBetween(today, date) > LIKELY_DAYS_AHEAD && !isNearTrip) warnings.push("futureDate");
  if (daysBetween(date, today) > LIKELY_DAYS_BACK) warnings.push("oldDate");
  if (trip && !isNearTrip) warnings.push("outsideTrip");
  return warnings;
}
