import type { MemberContext } from "../../context/context.ts";
import { announceChange } from "../../live/announce.ts";
import { loadDeciders } from "./deciders.ts";
import { inboxLineOf, type Submission } from "./start-approval.ts";

/** Brings a waiting record's line in the inbox up to date, and keeps its steps. Does nothing if it is not waiting. */
export async function reviseApproval(context: MemberContext, submission: Submission): Promise<void> {
  const { db, organisation } = context;
  const rounds = await db
    .updateTable("approvalRounds")
    .set(inboxLineOf(submission))
    .where("subjectId", "=", submission.id)
    .where("status", "=", "waiting")
    .returning("id")
    .execute();
  const deciders = await loadDeciders(context, rounds);
  await announceChange(db, [organisation.id, ...deciders.map(({ memberId }) => memberId)]);
}
