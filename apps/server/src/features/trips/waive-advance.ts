import type { MemberContext } from "../../context/context.ts";
import { reasonGiven } from "../organisation/audit/audit.ts";
import { moveAdvance } from "./move-advance.ts";
import { recordTripAction } from "./record-trip-action.ts";

/** For an advance that was never paid, and will not be. */
export async function waiveAdvance(context: MemberContext, id: string, reason: string): Promise<string> {
  const trip = await moveAdvance(context, id, "waive");
  await recordTripAction(context, trip, "advanceWaived", [reasonGiven(reason)]);
  return id;
}
