import type { TripChange } from "@hr/rules/trips/trip-change";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { translatedAmount } from "../../translated.ts";
import { reasonGiven } from "../organisation/audit/audit.ts";
import type { Trip } from "./load-trip.ts";
import { recordTripAction } from "./record-trip-action.ts";
import { SPENT } from "./trip-lists.ts";

export async function forgetWaitingChange(db: Db, tripId: string): Promise<void> {
  await db.deleteFrom("tripChanges").where("tripId", "=", tripId).execute();
}

export async function applyTripChange(context: MemberContext, trip: Trip, change: TripChange): Promise<void> {
  const { currency } = context.organisation;
  const { start, end, budget, reason } = change;
  // A trip that is back within its budget alerts the manager anew when it next goes over.
  const overBudgetAt = sql<Date | null>`case when ${SPENT} > ${budget} then over_budget_at end`;
  await context.db
    .updateTable("trips")
    .set({ startDate: start, endDate: end, budget, overBudgetAt })
    .where("id", "=", trip.id)
    .execute();
  await recordTripAction(context, trip, "changed", [
    { label: { en: "First day", it: "Primo giorno" }, before: trip.start, after: start },
    { label: { en: "Last day", it: "Ultimo giorno" }, before: trip.end, after: end },
    {
      label: { en: "Budget", it: "Budget" },
      before: translatedAmount(trip.budget, currency),
      after: translatedAmount(budget, currency),
    },
    reasonGiven(reason),
  ]);
}
