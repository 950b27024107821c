import type { MemberContext } from "../../context/context.ts";
import { announceChange } from "../../live/announce.ts";

/** Takes a record out of every inbox when its own feature cancels it. Does nothing if it is not waiting. */
export async function dropApproval({ db, organisation }: MemberContext, subjectId: string): Promise<void> {
  const round = await db
    .updateTable("approvalRounds")
    .set({ status: "withdrawn" })
    .where("subjectId", "=", subjectId)
    .where("status", "=", "waiting")
    .returning("id")
    .executeTakeFirst();
  if (!round) return;

  const steps = await db
    .updateTable("approvalSteps")
    .set({ status: "dropped" })
    .where("roundId", "=", round.id)
    .where("status", "in", ["waiting", "upcoming"])
    .returning("approverId")
    .execute();
  await announceChange(db, [organisation.id, ...steps.flatMap(({ approverId }) => approverId ?? [])]);
}
