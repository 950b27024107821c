import type { Outcome } from "@hr/rules/approvals/subjects";
import type { MemberContext } from "../../context/context.ts";
import { addTripExpenses } from "../expenses/add-trip-expenses.ts";
import { notifyHolders } from "../notifications/notify-holders.ts";
import { loadTrip, type Trip } from "./load-trip.ts";
import { moveTrip } from "./move-trip.ts";
import { loadPrepaidItems } from "./prepaid-items.ts";
import { applyTripChange, forgetWaitingChange } from "./settle-trip-change.ts";

export async function settleTrip(context: MemberContext, id: string, outcome: Outcome): Promise<void> {
  const { db } = context;
  const trip = await loadTrip(context, id);
  if (trip.waitingChange) {
    await forgetWaitingChange(db, id);
    if (outcome === "approved") await applyTripChange(context, trip, trip.waitingChange);
    return;
  }

  await moveTrip(db, trip, outcome);
  if (outcome !== "approved") return;

  const items = await loadPrepaidItems(db, id);
  await addTripExpenses(
    context,
    id,
    items.map((item) => ({ ...item, date: trip.start })),
  );
  if (trip.advance > 0) await askForAdvance(context, trip);
}

async function askForAdvance(context: MemberContext, { id, travellerName, destination }: Trip): Promise<void> {
  await context.db.updateTable("trips").set({ advanceStatus: "due" }).where("id", "=", id).execute();
  await notifyHolders(context, "payments.manage", {
    topic: "approvals",
    text: {
      en: `${travellerName}'s trip to ${destination} has a cash advance to pay`,
      it: `La trasferta di ${travellerName} (${destination}) ha un anticipo da pagare`,
    },
    path: `/trips/${id}`,
  });
}
