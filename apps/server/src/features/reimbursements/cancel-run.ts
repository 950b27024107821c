import type { MemberContext } from "../../context/context.ts";
import { endRun } from "./end-run.ts";

/** Its lines are due again. Its number is never used again, as the bank may have seen it. */
export async function cancelRun(context: MemberContext, id: string): Promise<string> {
  await endRun(context, id, "cancel");
  await context.db.deleteFrom("paymentLines").where("runId", "=", id).execute();
  await context.runtime.effects.paymentRunCancelled(context, id);
  return id;
}
