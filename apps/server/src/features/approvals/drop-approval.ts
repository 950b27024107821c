import type { MemberContext } from "../../context/context.ts";
import { releaseApprovers } from "./ask-approvers.ts";
import { endRound, selectRounds } from "./rounds.ts";

/**
 * Takes a record out of every inbox when its own feature cancels it. Does nothing if it is not waiting.
 * The caller has locked the requester.
 */
export async function dropApproval(context: MemberContext, subjectId: string): Promise<void> {
  const round = await selectRounds(context.db)
    .where("subjectId", "=", subjectId)
    .where("round.status", "=", "waiting")
    .executeTakeFirst();
  if (!round) return;

  await releaseApprovers(context, [round]);
  await endRound(context, round, "withdrawn");
}
