import type { Outcome } from "@hr/rules/approvals/subjects";
import { nextTripStatus } from "@hr/rules/trips/trip-lifecycle";
import type { MemberContext } from "../../context/context.ts";

export async function settleTrip({ db }: MemberContext, id: string, outcome: Outcome): Promise<void> {
  const trip = await db.selectFrom("trips").select("status").where("id", "=", id).executeTakeFirstOrThrow();
  await db
    .updateTable("trips")
    .set({ status: nextTripStatus(trip.status, outcome) })
    .where("id", "=", id)
    .execute();
}
