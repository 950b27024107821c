import type { OrganisationContext } from "../../context/context.ts";

/** Takes the trip of each expense that changed, if it has one. */
export async function reportTripSpend(
  context: OrganisationContext,
  tripIds: (string | null | undefined)[],
): Promise<void> {
  for (const tripId of new Set(tripIds)) {
    if (tripId) await context.runtime.effects.tripSpendChanged(context, tripId);
  }
}
