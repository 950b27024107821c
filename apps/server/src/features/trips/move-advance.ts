import type { CalendarDate } from "@hr/rules/calendar/dates";
import { checkNotOwnMoney } from "@hr/rules/money/own-money";
import { nextAdvanceStatus, type AdvanceEvent } from "@hr/rules/trips/advance";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import { loadTrip, lockTraveller, type Trip } from "./load-trip.ts";

/** Moves someone else's advance along its lifecycle, under their lock. Gives the trip as it was before. */
export async function moveAdvance(
  context: MemberContext,
  tripId: string,
  event: AdvanceEvent,
  paidOn: CalendarDate | null = null,
): Promise<Trip> {
  const { db, member, now } = context;
  requirePermission(member, "payments.manage");
  checkNotOwnMoney(member, await lockTraveller(db, tripId));

  const trip = await loadTrip(context, tripId);
  await db
    .updateTable("trips")
    .set({
      advanceStatus: nextAdvanceStatus(trip.advanceStatus, event),
      advancePaidOn: paidOn,
      advancePaidAt: paidOn ? now : null,
    })
    .where("id", "=", tripId)
    .execute();
  return trip;
}
