import type { CalendarDate } from "@hr/rules/calendar/dates";
import { checkLastDay } from "@hr/rules/trips/trip-actions";
import { checkNoChangeWaits } from "@hr/rules/trips/trip-change";
import type { MemberContext } from "../../context/context.ts";
import { loadClaimedDays, removeAllowances } from "./allowance-days.ts";
import { lockTrip } from "./load-trip.ts";
import { moveTrip } from "./move-trip.ts";
import { recordTripAction } from "./record-trip-action.ts";

/** A trip that was cut short ends on its real last day, so that the days after it stop counting as trip days. */
export async function closeTrip(context: MemberContext, id: string, lastDay: CalendarDate): Promise<string> {
  const { db } = context;
  const trip = await lockTrip(context, id);
  checkNoChangeWaits(trip);
  await moveTrip(db, trip, "close");
  checkLastDay(trip, lastDay, trip.today);

  const claimed = await loadClaimedDays(db, id);
  await removeAllowances(
    context,
    claimed.filter(({ date }) => date > lastDay),
  );
  await db.updateTable("trips").set({ endDate: lastDay }).where("id", "=", id).execute();
  await recordTripAction(context, trip, "closed", [
    { label: { en: "Last day", it: "Ultimo giorno" }, before: trip.end, after: lastDay },
  ]);
  return id;
}
