import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { announceChange } from "../../live/announce.ts";
import { loadDeciders } from "./deciders.ts";
import { inboxLineOf, type Submission } from "./start-approval.ts";

/** Brings the line of a record's latest round up to date, in the inbox and at the head of its request. The steps stay. */
export async function reviseApproval(context: MemberContext, submission: Submission): Promise<void> {
  const { db, organisation } = context;
  const rounds = await db
    .updateTable("approvalRounds")
    .set(inboxLineOf(submission))
    .where("subjectId", "=", submission.id)
    .where(
      "sequence",
      "=",
      sql<number>`(select max(sequence) from approval_rounds where subject_id = ${submission.id} and requester_id = ${submission.requesterId})`,
    )
    .returning("id")
    .execute();
  const deciders = await loadDeciders(context, rounds);
  await announceChange(db, [organisation.id, ...deciders.map(({ memberId }) => memberId)]);
}
