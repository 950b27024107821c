import { z } from "zod";
import { checkPeriod, daysBetween, type Period } from "../calendar/dates.ts";
import { dateField, idField, nameField, requiredText } from "../input/fields.ts";
import { amountField } from "../money/typed-money.ts";
import { Refusal } from "../refusals/refusal.ts";
import { sumOf } from "../sum.ts";

export const MAX_TRIP_DAYS = 366;
const MAX_PREPAID_ITEMS = 50;

export const prepaidItemInput = z.object({ description: nameField, categoryId: idField, amount: amountField });
export type PrepaidItemInput = z.output<typeof prepaidItemInput>;

/** Where, why and when. */
export const tripPlanInput = z.object({
  destination: nameField,
  abroad: z.boolean(),
  purpose: requiredText(500),
  start: dateField,
  end: dateField,
});

export const tripInput = tripPlanInput.extend({
  projectId: idField.nullable().default(null),
  customerId: idField.nullable().default(null),
  budget: amountField,
  advance: amountField,
  prepaidItems: z.array(prepaidItemInput).max(MAX_PREPAID_ITEMS),
});
export type TripInput = z.output<typeof tripInput>;

export function checkPrepaidItem({ amount }: PrepaidItemInput): void {
  if (amount === 0) throw new Refusal("MUST_BE_ABOVE_ZERO", { field: "amount" });
}

export function checkTripDates(trip: Period): void {
  checkPeriod(trip);
  if (daysBetween(trip.start, trip.end) >= MAX_TRIP_DAYS) {
    throw new Refusal("TRIP_TOO_LONG", { field: "end", values: { limit: MAX_TRIP_DAYS } });
  }
}

export function checkTripRequest(trip: Pick<TripInput, "start" | "end" | "budget" | "advance" | "prepaidItems">): void {
  checkTripDates(trip);
  trip.prepaidItems.forEach(checkPrepaidItem);
  // The budget decides who approves, so it may not hide what the approval commits the company to.
  if (sumOf(trip.prepaidItems, ({ amount }) => amount) > trip.budget) {
    throw new Refusal("BUDGET_TOO_SMALL", { field: "budget" });
  }
  if (trip.advance > trip.budget) throw new Refusal("ADVANCE_OVER_BUDGET", { field: "advance" });
}
