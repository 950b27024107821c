import { z } from "zod";
import type { Period } from "../calendar/dates.ts";
import { dateField, requiredText } from "../input/fields.ts";
import type { MinorUnits } from "../money/currency.ts";
import { amountField } from "../money/typed-money.ts";
import { Refusal } from "../refusals/refusal.ts";
import { isOpenTrip, type TripStatus } from "./trip-lifecycle.ts";
import { checkTripDates } from "./trip-request.ts";

export const tripChangeInput = z.object({
  start: dateField,
  end: dateField,
  budget: amountField,
  reason: requiredText(500),
});
export type TripChange = z.output<typeof tripChangeInput>;

interface Trip extends Period {
  status: TripStatus;
  budget: MinorUnits;
  waitingChange: TripChange | null;
}

/** An approver decides on the trip as they see it, so its dates and budget hold still until then. */
export function checkNoChangeWaits({ waitingChange }: Trip): void {
  if (waitingChange) throw new Refusal("TRIP_CHANGE_WAITING");
}

/** A change only adds, so the hours, allowances, prepaid items and advance that a trip holds still fit it. */
export function checkTripChange(trip: Trip, { start, end, budget }: TripChange): void {
  if (!isOpenTrip(trip.status)) throw new Refusal("TRIP_HAS_MOVED_ON");
  checkNoChangeWaits(trip);
  if (start > trip.start) throw new Refusal("TRIP_DAYS_REMOVED", { field: "start" });
  if (end < trip.end) throw new Refusal("TRIP_DAYS_REMOVED", { field: "end" });
  if (budget < trip.budget) throw new Refusal("BUDGET_LOWERED", { field: "budget" });
  if (start === trip.start && end === trip.end && budget === trip.budget) throw new Refusal("TRIP_UNCHANGED");
  checkTripDates({ start, end });
}
