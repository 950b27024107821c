import type { Placement } from "@hr/rules/accounts/access";
import { approverFor, candidatesWithout, isSameApprover, type Approver } from "@hr/rules/approvals/route";
import { OPEN_STEP_STATUSES } from "@hr/rules/approvals/step-lifecycle";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import { selectPlacements } from "../../../context/scopes.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf, jsonb } from "../../../database/sql.ts";
import { askApprovers, releaseApprovers } from "../ask-approvers.ts";
import { WAITING } from "../deciders.ts";
import { APPROVER, approverColumns, selectRounds, type Round } from "../rounds.ts";
import { loadCandidates } from "./candidates.ts";

/** A round beside one of its undecided steps. */
interface OpenStep extends Round {
  stepId: string;
  approver: Approver;
  reachedAt: Date | null;
}

export function selectOpenSteps(db: Db) {
  return selectRounds(db)
    .innerJoin("approvalSteps as step", "step.roundId", "round.id")
    .select(["step.id as stepId", APPROVER.as("approver"), "reachedAt"])
    .where("round.status", "=", WAITING)
    .where("step.status", "=", anyOf(OPEN_STEP_STATUSES));
}

/** Gives each step to the approver that it is now meant for or, if they cannot decide it, to whoever can. */
export async function rerouteSteps(
  context: OrganisationContext,
  steps: OpenStep[],
  meantFor: (step: OpenStep, requester: Placement) => Approver,
): Promise<void> {
  const stepsOf = Map.groupBy(steps, ({ requesterId }) => requesterId);
  const requesters = await selectPlacements(context)
    .where("id", "=", anyOf([...stepsOf.keys()]))
    .execute();
  const wanted = requesters.flatMap((requester) =>
    (stepsOf.get(requester.id) ?? []).map((step) => ({ step, requester, approver: meantFor(step, requester) })),
  );
  const namedIds = wanted.flatMap(({ approver, requester }) => [
    approverColumns(approver).approverId,
    requester.managerId,
  ]);
  const candidates = await loadCandidates(context, namedIds);

  const moves = wanted
    .map(({ step, requester, approver }) => ({
      ...step,
      next: approverFor(approver, requester, candidatesWithout(candidates, step.increasedByIds)),
    }))
    .filter(({ approver, next }) => !isSameApprover(approver, next));
  if (moves.length === 0) return;

  const waiting = moves.filter(({ reachedAt }) => reachedAt !== null);
  await releaseApprovers(context, waiting);
  // No requester is locked, so a step that was decided or reassigned in the meantime is left as it is.
  await sql`
    update approval_steps
    set approver_kind = (next ->> 'kind')::approver_kind, approver_id = (next ->> 'id')::uuid,
      reached_at = case when status = 'waiting' then ${context.now}::timestamptz end
    from jsonb_to_recordset(${jsonb(moves)}) as move ("stepId" uuid, approver jsonb, next jsonb)
    where id = "stepId" and status = ${anyOf(OPEN_STEP_STATUSES)}
      and approver_id is not distinct from (approver ->> 'id')::uuid
  `.execute(context.db);
  await askApprovers(context, waiting);
}

/** Moves on whatever waits for somebody who cannot decide it, now that people, roles or delegates have changed. */
export async function rerouteStalledSteps(context: OrganisationContext): Promise<void> {
  const waiting = await selectOpenSteps(context.db).where("step.status", "=", WAITING).execute();
  await rerouteSteps(context, waiting, ({ approver }) => approver);
}
