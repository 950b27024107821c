import { Refusal } from "@hr/rules/refusals/refusal";
import { isAdvanceDue } from "@hr/rules/trips/trip-actions";
import type { MemberContext } from "../../context/context.ts";
import { requireHr } from "../../context/permissions.ts";
import { lockTrip } from "./load-trip.ts";
import { recordTripAction } from "./record-trip-action.ts";

export async function markAdvancePaid(context: MemberContext, id: string): Promise<string> {
  const { db, member, now } = context;
  requireHr(member);
  const trip = await lockTrip(context, id);
  if (!isAdvanceDue(trip)) throw new Refusal("ADVANCE_NOT_DUE");

  await db.updateTable("trips").set({ advancePaidAt: now }).where("id", "=", id).execute();
  await recordTripAction(context, trip, "advancePaid");
  return id;
}
