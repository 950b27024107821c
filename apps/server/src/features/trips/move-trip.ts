import { nextTripStatus, type TripEvent } from "@hr/rules/trips/trip-lifecycle";
import type { Db } from "../../database/database.ts";
import type { Trip } from "./load-trip.ts";

/** Moves a trip along its lifecycle. The caller holds the traveller's lock. */
export async function moveTrip(db: Db, trip: Trip, event: TripEvent): Promise<void> {
  const status = nextTripStatus(trip.status, event);
  await db.updateTable("trips").set({ status }).where("id", "=", trip.id).execute();
}
