import type { MemberContext } from "../../context/context.ts";
import { rerouteStalledSteps, rerouteSteps, selectOpenSteps } from "./reroute-steps.ts";

export async function handOnApprovals(context: MemberContext, fromId: string, toId: string | null): Promise<void> {
  const { db } = context;
  await db
    .deleteFrom("delegations")
    .where((eb) => eb.or({ approverId: fromId, delegateId: fromId }))
    .execute();
  await db.deleteFrom("workflowSteps").where("teamManagerId", "=", fromId).execute();

  await rerouteSteps(context, await selectOpenSteps(db).where("approverId", "=", fromId).execute(), () => toId);
  // If they were in HR, whoever remains there may now be alone with a request of their own.
  await rerouteStalledSteps(context);
}
