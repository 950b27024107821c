import type { Placement } from "@hr/rules/accounts/access";
import {
  assignmentAfter,
  candidatesWithout,
  isSameApprover,
  type Approver,
  type Assignment,
} from "@hr/rules/approvals/route";
import { OPEN_STEP_STATUSES } from "@hr/rules/approvals/step-lifecycle";
import { sql } from "kysely";
import type { OrganisationContext } from "../../../context/context.ts";
import { selectPlacements } from "../../../context/scopes.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf, jsonb } from "../../../database/sql.ts";
import { askApprovers, releaseApprovers } from "../ask-approvers.ts";
import { WAITING } from "../deciders.ts";
import { APPROVER, approverColumns, selectRounds, type Round } from "../rounds.ts";
import { auditReassignments } from "./audit-reassignments.ts";
import { loadCandidates } from "./candidates.ts";

/** A round beside one of its undecided steps. */
interface OpenStep extends Round {
  stepId: string;
  approver: Approver;
  approverName: string | null;
  reachedAt: Date | null;
  barredIds: string[];
  /** Those who have approved a step before this one. */
  approvedByIds: string[];
}

interface Move extends OpenStep {
  next: Assignment;
  nextName: string | null;
}

const APPROVED_BY_IDS = sql<string[]>`array(
  select decided_by from approval_steps as earlier
  where earlier.round_id = round.id and earlier.status = 'approved' and earlier.position < step.position
  order by earlier.position
)`;

export function selectOpenSteps(db: Db) {
  return selectRounds(db)
    .innerJoin("approvalSteps as step", "step.roundId", "round.id")
    .leftJoin("members as approver", "approver.id", "step.approverId")
    .select(["step.id as stepId", APPROVER.as("approver"), "approver.name as approverName", "reachedAt"])
    .select(["barredIds", APPROVED_BY_IDS.as("approvedByIds")])
    .where("round.status", "=", WAITING)
    .where("step.status", "=", anyOf(OPEN_STEP_STATUSES));
}

/** Gives each step to the approver that it is now meant for or, if they cannot decide it, to whoever can. */
export async function rerouteSteps(
  context: OrganisationContext,
  steps: OpenStep[],
  meantFor: (step: OpenStep, requester: Placement) => Approver,
): Promise<void> {
  if (steps.length === 0) return;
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

  const moves = wanted.flatMap(({ step, requester, approver }) => {
    const eligible = candidatesWithout(candidates, step.increasedByIds);
    const next = assignmentAfter(step.approvedByIds, approver, requester, eligible);
    if (isSameApprover(step.approver, next.approver) && step.barredIds.length === next.barredIds.length) return [];
    const nextName = next.approver.kind === "person" ? candidates.people.get(next.approver.id)?.name : null;
    return { ...step, next, nextName: nextName ?? null };
  });
  if (moves.length > 0) await moveSteps(context, moves);
}

async function moveSteps(context: OrganisationContext, moves: Move[]): Promise<void> {
  const waiting = moves.filter(({ reachedAt }) => reachedAt !== null);
  await releaseApprovers(context, waiting);

  const rows = moves.map(({ stepId, approver, next }) => ({ stepId, former: approver, ...next }));
  // No requester is locked, so a step that was decided or reassigned in the meantime is left as it is.
  await sql`
    update approval_steps
    set approver_kind = (approver ->> 'kind')::approver_kind, approver_id = (approver ->> 'id')::uuid,
      barred_ids = "barredIds", reached_at = case when status = 'waiting' then ${context.now}::timestamptz end
    from jsonb_to_recordset(${jsonb(rows)}) as move ("stepId" uuid, former jsonb, approver jsonb, "barredIds" uuid[])
    where id = "stepId" and status = ${anyOf(OPEN_STEP_STATUSES)}
      and approver_id is not distinct from (former ->> 'id')::uuid
  `.execute(context.db);

  await askApprovers(context, waiting);
  await auditReassignments(
    context,
    moves
      .filter(({ approver, next }) => !isSameApprover(approver, next.approver))
      .map((move) => ({ round: move, before: move.approverName, after: move.nextName })),
  );
}

/** Moves on whatever waits for somebody who cannot decide it, now that people, roles or delegates have changed. */
export async function rerouteStalledSteps(context: OrganisationContext): Promise<void> {
  const waiting = await selectOpenSteps(context.db).where("step.status", "=", WAITING).execute();
  await rerouteSteps(context, waiting, ({ approver }) => approver);
}
