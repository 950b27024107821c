import { sql } from "kysely";
import type { Member, OrganisationContext } from "../../context/context.ts";
import { anyOf } from "../../database/sql.ts";
import { selectDelegationsInForce } from "./roster.ts";
import type { Round } from "./rounds.ts";

/** A literal, so that a prepared statement can use the index of waiting steps. */
export const WAITING = sql.lit("waiting" as const);

/**
 * A row for each step and each person whom it is for: its approver or else everyone in HR, and today's delegates
 * of those. The requester and whoever raised the amount are never among them, and never act through a delegate.
 */
export function selectDeciders(context: OrganisationContext) {
  const { db } = context;
  const inPerson = db.selectFrom("members").select(["id as approverId", "id as memberId"]);
  const byDelegate = selectDelegationsInForce(context).clearSelect().select(["approverId", "delegateId as memberId"]);

  return db
    .selectFrom("approvalSteps as step")
    .innerJoin("approvalRounds as round", "round.id", "step.roundId")
    .innerJoin("members as approver", (join) =>
      join.on(sql<boolean>`approver.id = step.approver_id or (step.approver_id is null and approver.role = 'hr')`),
    )
    .innerJoin(inPerson.unionAll(byDelegate).as("decider"), "decider.approverId", "approver.id")
    .where("approver.active", "=", true)
    .whereRef("approver.id", "!=", "round.requesterId")
    .whereRef("decider.memberId", "!=", "round.requesterId")
    .where(sql<boolean>`approver.id <> all(round.raiser_ids) and decider.member_id <> all(round.raiser_ids)`);
}

/** The ids of the steps that wait for this person now. */
export function selectStepsWaitingFor(context: OrganisationContext, memberId: string) {
  return selectDeciders(context)
    .select("step.id")
    .where("step.status", "=", WAITING)
    .where("decider.memberId", "=", memberId);
}

/** The people for whom each round waits now. */
export function loadDeciders(
  context: OrganisationContext,
  rounds: { id: string }[],
): Promise<{ roundId: string; memberId: string }[]> {
  return selectDeciders(context)
    .select(["step.roundId", "decider.memberId"])
    .distinct()
    .where("step.roundId", "=", anyOf(rounds.map(({ id }) => id)))
    .where("step.status", "=", WAITING)
    .execute();
}

/** HR may decide or reassign any step, whomever it waits for, unless they made the request or raised its amount. */
export function mayStepIn(member: Member, { requesterId, raiserIds }: Round): boolean {
  return member.role === "hr" && requesterId !== member.id && !raiserIds.includes(member.id);
}
