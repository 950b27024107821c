import { Refusal } from "@hr/rules/refusals/refusal";
import { isTooLateToCancel } from "@hr/rules/trips/trip-actions";
import type { MemberContext } from "../../context/context.ts";
import { dropApproval } from "../approvals/drop-approval.ts";
import { loadClaimedDays, removeAllowances } from "./allowance-days.ts";
import { lockTrip } from "./load-trip.ts";
import { moveTrip } from "./move-trip.ts";
import { recordTripAction } from "./record-trip-action.ts";
import { forgetWaitingChange } from "./settle-trip-change.ts";

/** Its expenses and a paid advance stay: that money has changed hands whether or not anyone travels. */
export async function cancelTrip(context: MemberContext, id: string): Promise<string> {
  const { db } = context;
  const trip = await lockTrip(context, id);
  if (isTooLateToCancel(trip.access, trip)) throw new Refusal("TRIP_ALREADY_STARTED");

  await moveTrip(db, trip, "cancel");
  await dropApproval(context, id);
  await forgetWaitingChange(db, id);
  await removeAllowances(context, await loadClaimedDays(db, id));
  await recordTripAction(context, trip, "cancelled");
  return id;
}
