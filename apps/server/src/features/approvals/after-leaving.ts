import { isAfterLeaving } from "@hr/rules/approvals/after-leaving";
import { Refusal } from "@hr/rules/refusals/refusal";
import { loadMember, type OrganisationContext } from "../../context/context.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { EMPLOYMENTS } from "../people/employments.ts";
import { releaseApprovers } from "./ask-approvers.ts";
import { WAITING } from "./deciders.ts";
import { describeRound, endRound, selectRounds, type Round } from "./rounds.ts";

/** Until the person has left, such a request is kept, because their leaving date may still change. */
export async function checkNotAfterLeaving(db: Db, round: Round): Promise<void> {
  const { employments } = await db
    .selectFrom("members")
    .select(EMPLOYMENTS.as("employments"))
    .where("id", "=", round.requesterId)
    .executeTakeFirstOrThrow();
  if (isAfterLeaving(round, employments)) throw new Refusal("REQUEST_AFTER_LEAVING");
}

/** Withdraws what these people, who are locked, have asked for and can no longer get. */
export async function withdrawRequestsAfterLeaving(context: OrganisationContext, memberIds: string[]): Promise<void> {
  const { db, runtime } = context;
  const waiting = await selectRounds(db)
    .innerJoin("members", "members.id", "round.requesterId")
    .select(EMPLOYMENTS.as("employments"))
    .where("round.status", "=", WAITING)
    .where("requesterId", "=", anyOf(memberIds))
    .execute();
  const rounds = waiting.filter((round) => isAfterLeaving(round, round.employments));

  await releaseApprovers(context, rounds);
  for (const round of rounds) {
    await endRound(context, round, "withdrawn");
    const asRequester = { ...context, member: await loadMember(db, round.requesterId) };
    await runtime.effects.approvalEnded[round.subject](asRequester, round.subjectId, "withdrawn");

    const request = describeRound(round);
    await recordAudit(context, {
      topic: "decisions",
      memberId: round.requesterId,
      summary: {
        en: `Withdrew after the leaving date: ${request.en}`,
        it: `Ha ritirato dopo la cessazione: ${request.it}`,
      },
    });
  }
}
