import { managesTrip } from "@hr/rules/trips/trip-actions";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { lockTrip } from "./load-trip.ts";
import { moveTrip } from "./move-trip.ts";
import { recordTripAction } from "./record-trip-action.ts";

export async function reopenTrip(context: MemberContext, id: string): Promise<string> {
  const trip = await lockTrip(context, id);
  if (!managesTrip(trip.access)) throw notAllowed();

  await moveTrip(context.db, trip, "reopen");
  await recordTripAction(context, trip, "reopened");
  return id;
}
