import { Refusal } from "@hr/rules/refusals/refusal";
import { isAdvanceDue } from "@hr/rules/trips/trip-actions";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { loadTrip, lockTraveller } from "./load-trip.ts";
import { recordTripAction } from "./record-trip-action.ts";

export async function markAdvancePaid(context: MemberContext, id: string): Promise<string> {
  const { db, member, now } = context;
  requirePermission(member, "payments.manage");
  await lockTraveller(db, id);
  const trip = await loadTrip(context, id);
  if (!isAdvanceDue(trip)) throw new Refusal("ADVANCE_NOT_DUE");

  await db.updateTable("trips").set({ advancePaidAt: now }).where("id", "=", id).execute();
  await recordTripAction(context, trip, "advancePaid");
  return id;
}
