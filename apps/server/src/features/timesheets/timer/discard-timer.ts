import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { endRun, lockRun } from "./runs.ts";

/** Ends a run without booking it. If another device has already stopped it, its hours stay. */
export async function discardTimer(context: MemberContext, id: string): Promise<void> {
  requirePermission(context.member, "timesheets.enter");
  const run = await lockRun(context, id);
  if (run.seconds === null) await endRun(context, id, 0);
}
