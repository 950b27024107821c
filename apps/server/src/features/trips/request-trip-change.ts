import { checkTripChange, type TripChange } from "@hr/rules/trips/trip-change";
import type { MemberContext } from "../../context/context.ts";
import { lockOwnTrip } from "./load-trip.ts";
import { startTripApproval } from "./request-trip.ts";

/** The trip stays as it was approved until the change is. */
export async function requestTripChange(context: MemberContext, id: string, change: TripChange): Promise<string> {
  const trip = await lockOwnTrip(context, id);
  checkTripChange(trip, change);

  const { start, end, budget, reason } = change;
  await context.db
    .insertInto("tripChanges")
    .values({ tripId: id, startDate: start, endDate: end, budget, reason })
    .execute();
  await startTripApproval(context, { ...trip, start, end, budget });
  return id;
}
