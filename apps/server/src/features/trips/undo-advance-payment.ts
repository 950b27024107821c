import type { MemberContext } from "../../context/context.ts";
import { reasonGiven } from "../organisation/audit/audit.ts";
import { moveAdvance } from "./move-advance.ts";
import { recordTripAction } from "./record-trip-action.ts";

/** The advance is due again. If a run has deducted it, the next run gives that back. */
export async function undoAdvancePayment(context: MemberContext, id: string, reason: string): Promise<string> {
  const trip = await moveAdvance(context, id, "undo");
  await recordTripAction(context, trip, "advanceUndone", [
    { label: { en: "Paid on", it: "Data di pagamento" }, before: trip.advancePaidOn, after: null },
    reasonGiven(reason),
  ]);
  return id;
}
