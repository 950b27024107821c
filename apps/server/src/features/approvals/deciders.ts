import { canFor } from "@hr/rules/accounts/access";
import { sql } from "kysely";
import type { MemberContext, OrganisationContext } from "../../context/context.ts";
import { loadPlacement } from "../../context/permissions.ts";
import { roleGrants } from "../../context/scopes.ts";
import { anyOf } from "../../database/sql.ts";
import type { Round } from "./rounds.ts";
import { selectDelegationsInForce } from "./routing/candidates.ts";

/** A literal, so that a prepared statement can use the index of waiting steps. */
export const WAITING = sql.lit("waiting" as const);

/**
 * A row for each step and each person whom it is for: its approver or the requester's HR, and today's delegates
 * of those. The requester, whoever increased the amount and whoever is barred from the step are never among them,
 * and never act through a delegate.
 */
export function selectDeciders(context: OrganisationContext) {
  const { db } = context;
  const inPerson = db.selectFrom("members").select(["id as approverId", "id as memberId"]);
  const byDelegate = selectDelegationsInForce(context).clearSelect().select(["approverId", "delegateId as memberId"]);

  const isTheirHr = roleGrants(context, "approvals.decideAny", { holder: "hr", person: "requester" });
  // With an `or` in a join, PostgreSQL would try every member against every step.
  const approvers = sql<{ id: string; name: string; active: boolean }>`(
    select id, name, active from members where id = step.approver_id
    union all
    select hr.id, hr.name, hr.active from members as hr, members as requester
    where step.approver_kind = 'hr' and requester.id = round.requester_id and ${isTheirHr}
  )`;
  const excludedIds = sql`round.increased_by_ids || step.barred_ids`;
  return db
    .selectFrom("approvalSteps as step")
    .innerJoin("approvalRounds as round", "round.id", "step.roundId")

    .crossJoinLateral(approvers.as("approver"))
    .innerJoin(inPerson.unionAll(byDelegate).as("decider"), "decider.approverId", "approver.id")
    .where("approver.active", "=", true)
    .whereRef("approver.id", "!=", "round.requesterId")
    .whereRef("decider.memberId", "!=", "round.requesterId")
    .where(sql<boolean>`approver.id <> all(${excludedIds}) and decider.member_id <> all(${excludedIds})`);
}

/** The ids of the steps that wait for this person now. */
export function selectStepsWaitingFor(context: OrganisationContext, memberId: string) {
  const standsInFor = selectDelegationsInForce(context)
    .clearSelect()
    .select("approverId")
    .where("delegateId", "=", memberId);
  // The joins imply this. Saying it lets PostgreSQL start from the person's few steps, and not from everyone's.
  const mayBeTheirs = sql<boolean>`(step.approver_id is null or step.approver_id = any(array${standsInFor} || ${memberId}::uuid))`;
  return selectDeciders(context)
    .select("step.id")
    .where(mayBeTheirs)
    .where("round.status", "=", WAITING)
    .where("step.status", "=", WAITING)
    .where("decider.memberId", "=", memberId);
}

export interface Decider {
  roundId: string;
  memberId: string;
  /** The steps of the round that wait for them. */
  stepIds: string[];
}

/** The people for whom each round waits now. */
export function loadDeciders(context: OrganisationContext, rounds: { id: string }[]): Promise<Decider[]> {
  return selectDeciders(context)
    .select(["step.roundId", "decider.memberId", sql<string[]>`array_agg(step.id)`.as("stepIds")])
    .where("step.roundId", "=", anyOf(rounds.map(({ id }) => id)))
    .where("step.status", "=", WAITING)
    .groupBy(["step.roundId", "decider.memberId"])
    .execute();
}

/** HR may decide or reassign any step of their people, unless they made the request or increased its amount. */
export async function mayStepIn(context: MemberContext, { requesterId, increasedByIds }: Round): Promise<boolean> {
  const { member } = context;
  if (requesterId === member.id || increasedByIds.includes(member.id)) return false;
  return canFor(member, "approvals.decideAny", await loadPlacement(context, requesterId));
}
