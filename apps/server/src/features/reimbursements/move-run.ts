import { nextRunStatus, type RunEvent } from "@hr/rules/reimbursements/run";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { loadRun, type Run } from "./run-queries.ts";

/** Of two people who change a run at once, the second finds it as the first left it. */
export async function lockRun(context: MemberContext, id: string): Promise<Run> {
  requirePermission(context.member, "payments.manage");
  await lockOrganisation(context.db);
  return loadRun(context, id);
}

/** Moves a run along its lifecycle. Gives it as it was before. */
export async function moveRun(context: MemberContext, id: string, event: RunEvent): Promise<Run> {
  const run = await lockRun(context, id);
  await context.db
    .updateTable("paymentRuns")
    .set({ status: nextRunStatus(run.status, event) })
    .where("id", "=", id)
    .execute();
  return run;
}
