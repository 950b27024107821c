import type { MemberContext } from "../../context/context.ts";
import { releaseApprovers } from "./ask-approvers.ts";
import { endRound, selectRounds, type Round } from "./rounds.ts";

/**
 * Takes a record out of every inbox when its own feature cancels it, and gives the round that waited, if one did.
 * The caller has locked the requester.
 */
export async function dropApproval(context: MemberContext, subjectId: string): Promise<Round | null> {
  const round = await selectRounds(context.db)
    .where("subjectId", "=", subjectId)
    .where("round.status", "=", "waiting")
    .executeTakeFirst();
  if (!round) return null;

  await releaseApprovers(context, [round]);
  await endRound(context, round, "withdrawn");
  return round;
}
