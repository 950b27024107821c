import { personOrHr } from "@hr/rules/approvals/route";
import type { OrganisationContext } from "../../../context/context.ts";
import { anyOf } from "../../../database/sql.ts";
import { rerouteSteps, selectOpenSteps } from "./reroute-steps.ts";

/** Gives the undecided steps that are for these people's manager to whoever that is now. */
export async function followNewManagers(context: OrganisationContext, memberIds: string[]): Promise<void> {
  const steps = await selectOpenSteps(context.db)
    .where("requesterId", "=", anyOf(memberIds))
    .where("forManager", "=", true)
    .execute();
  await rerouteSteps(context, steps, (_step, { managerId }) => personOrHr(managerId));
}
