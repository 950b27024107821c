import { canFor } from "@hr/rules/accounts/access";
import type { OrganisationContext } from "../../context/context.ts";
import { loadPlacement } from "../../context/permissions.ts";
import { loadCandidates } from "../approvals/routing/candidates.ts";
import { announceSpendOf } from "../expenses/announce-spend.ts";
import { notify } from "../notifications/notify.ts";
import { loadTrip } from "./load-trip.ts";
import { SPENT } from "./trip-lists.ts";

export async function watchBudget(context: OrganisationContext, tripId: string): Promise<void> {
  const { memberId } = await context.db
    .selectFrom("trips")
    .select("memberId")
    .where("id", "=", tripId)
    .executeTakeFirstOrThrow();
  await announceSpendOf(context, memberId);
  await alertIfOverBudget(context, tripId);
}

/** Alerts the traveller's manager once, when a trip's spend first goes over its budget. With no manager, HR. */
async function alertIfOverBudget(context: OrganisationContext, tripId: string): Promise<void> {
  const { db, now } = context;
  const hasJustGoneOver = await db
    .updateTable("trips")
    .set({ overBudgetAt: now })
    .where("id", "=", tripId)
    .where("overBudgetAt", "is", null)
    .where("budget", "<", SPENT)
    .returning("id")
    .executeTakeFirst();
  if (!hasJustGoneOver) return;

  const { memberId, managerId, travellerName, destination } = await loadTrip(context, tripId);
  const traveller = await loadPlacement(context, memberId);
  const { people, hr } = await loadCandidates(context, [managerId]);
  const hrIds = hr.filter((person) => canFor(person, "approvals.decideAny", traveller)).map(({ id }) => id);
  await notify(context, managerId && people.has(managerId) ? [managerId] : hrIds, {
    topic: "approvals",
    text: {
      en: `${travellerName}'s trip to ${destination} is over budget`,
      it: `La trasferta di ${travellerName} (${destination}) ha superato il budget`,
    },
    path: `/trips/${tripId}`,
  });
}
