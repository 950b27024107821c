import type { Placement } from "@hr/rules/accounts/access";
import { personOrHr, type Approver } from "@hr/rules/approvals/route";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import { anyOf } from "../../../database/sql.ts";
import type { Handover } from "../../../effects.ts";
import { approverColumns } from "../rounds.ts";
import { dropFallbackWhoLeft } from "./fallback-approver.ts";
import { rerouteStalledSteps, rerouteSteps, selectOpenSteps } from "./reroute-steps.ts";

export async function transferApprovals(context: OrganisationContext, handovers: Handover[]): Promise<void> {
  const { db } = context;
  const handoverOf = new Map<string | null, Handover>(handovers.map((handover) => [handover.leaverId, handover]));
  const leavers = anyOf(handovers.map(({ leaverId }) => leaverId));
  await db
    .deleteFrom("delegations")
    .where((eb) => eb("approverId", "=", leavers).or("delegateId", "=", leavers))
    .execute();
  await db.deleteFrom("workflowSteps").where("teamManagerId", "=", leavers).execute();
  await dropFallbackWhoLeft(context);

  // Someone who only stops being a manager still leads their projects.
  const staysWithLead = sql<boolean>`(step.project_ids is not null and approver.active and approver.employed)`;
  const steps = await selectOpenSteps(db)
    .where("approverId", "=", leavers)
    .where((eb) => eb.not(staysWithLead))
    .execute();
  await rerouteSteps(context, steps, ({ approver }, requester) =>
    successorFor(requester, handoverOf.get(approverColumns(approver).approverId)),
  );
  // If they were in HR, whoever remains there may now be alone with a request of their own.
  await rerouteStalledSteps(context);
}

function successorFor({ managerId, siteId }: Placement, handover: Handover | undefined): Approver {
  const { successorId, siteIds } = handover ?? {};
  const isCovered = !siteIds || managerId === successorId || siteIds.some((id) => id === siteId);
  return personOrHr(isCovered ? successorId : null);
}
