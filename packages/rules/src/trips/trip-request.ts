import { z } from "zod";
import { checkPeriod, daysBetween } from "../calendar/dates.ts";
import { dateField, idField, nameField, requiredText } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";

const MAX_TRIP_DAYS = 366;
const amountField = z.int().min(0).max(1e12);

export const tripInput = z.object({
  destination: nameField,
  abroad: z.boolean(),
  purpose: requiredText(500),
  start: dateField,
  end: dateField,
  projectId: idField.nullable().default(null),
  customerId: idField.nullable().default(null),
  budget: amountField,
  advance: amountField,
});
export type TripInput = z.output<typeof tripInput>;

export function checkTripRequest(trip: TripInput): void {
  checkPeriod(trip);
  if (daysBetween(trip.start, trip.end) >= MAX_TRIP_DAYS) {
    throw new Refusal("TRIP_TOO_LONG", { field: "end", values: { limit: MAX_TRIP_DAYS } });
  }
}
