import type { CalendarDate } from "@hr/rules/calendar/dates";
import { checkExtension, mayExtend } from "@hr/rules/trips/trip-actions";
import { checkNoChangeWaits } from "@hr/rules/trips/trip-change";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { lockTrip } from "./load-trip.ts";
import { recordTripAction } from "./record-trip-action.ts";

export async function extendTrip(context: MemberContext, id: string, end: CalendarDate): Promise<string> {
  const trip = await lockTrip(context, id);
  if (!mayExtend(trip.access)) throw notAllowed();
  checkNoChangeWaits(trip);
  checkExtension(trip, end);

  await context.db.updateTable("trips").set({ endDate: end }).where("id", "=", id).execute();
  await recordTripAction(context, trip, "extended", [
    { label: { en: "Last day", it: "Ultimo giorno" }, before: trip.end, after: end },
  ]);
  return id;
}
