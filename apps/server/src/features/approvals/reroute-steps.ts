import { approverFor, rosterWithout, type ApproverId } from "@hr/rules/approvals/route";
import { OPEN_STEP_STATUSES } from "@hr/rules/approvals/step-lifecycle";
import { sql } from "kysely";
import type { OrganisationContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { anyOf, jsonb } from "../../database/sql.ts";
import { askApprovers, releaseApprovers } from "./ask-approvers.ts";
import { WAITING } from "./deciders.ts";
import { loadRoster } from "./roster.ts";
import { selectRounds, type Round } from "./rounds.ts";

/** A round beside one of its undecided steps. */
interface OpenStep extends Round {
  stepId: string;
  approverId: ApproverId;
  reachedAt: Date | null;
}

export function selectOpenSteps(db: Db) {
  return selectRounds(db)
    .innerJoin("approvalSteps as step", "step.roundId", "round.id")
    .select(["step.id as stepId", "approverId", "reachedAt"])
    .where("round.status", "=", WAITING)
    .where("step.status", "=", anyOf(OPEN_STEP_STATUSES));
}

/** Gives each step to the approver that it is now meant for or, if they cannot decide it, to whoever can. */
export async function rerouteSteps(
  context: OrganisationContext,
  steps: OpenStep[],
  meantFor: (step: OpenStep) => ApproverId,
): Promise<void> {
  const namedIds = steps.flatMap((step) => [meantFor(step), step.requesterManagerId]);
  const roster = await loadRoster(context, namedIds);
  const moves = steps
    .map((step) => {
      const requester = { id: step.requesterId, managerId: step.requesterManagerId };
      return { ...step, newApproverId: approverFor(meantFor(step), requester, rosterWithout(roster, step.raiserIds)) };
    })
    .filter(({ approverId, newApproverId }) => newApproverId !== approverId);
  if (moves.length === 0) return;

  const waiting = moves.filter(({ reachedAt }) => reachedAt !== null);
  await releaseApprovers(context, waiting);
  // No requester is locked, so a step that was decided or reassigned in the meantime is left as it is.
  await sql`
    update approval_steps
    set approver_id = "newApproverId", reached_at = case when status = 'waiting' then ${context.now}::timestamptz end
    from jsonb_to_recordset(${jsonb(moves)}) as move ("stepId" uuid, "approverId" uuid, "newApproverId" uuid)
    where id = "stepId" and status = ${anyOf(OPEN_STEP_STATUSES)} and approver_id is not distinct from "approverId"
  `.execute(context.db);
  await askApprovers(context, waiting);
}

/** Moves on whatever waits for somebody who cannot decide it, now that people, roles or delegates have changed. */
export async function rerouteStalledSteps(context: OrganisationContext): Promise<void> {
  const waiting = await selectOpenSteps(context.db).where("step.status", "=", WAITING).execute();
  await rerouteSteps(context, waiting, ({ approverId }) => approverId);
}
