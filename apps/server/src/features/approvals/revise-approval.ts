import type { OrganisationContext } from "../../context/context.ts";
import { announceChange } from "../../live/announce.ts";
import { loadDeciders } from "./deciders.ts";
import { inboxLineOf, type Submission } from "./start-approval.ts";

/** Brings the line of a record's latest round up to date, in the inbox and at the head of its request. The steps stay. */
export async function reviseApproval(context: OrganisationContext, submission: Submission): Promise<void> {
  const { db, organisation } = context;
  const latest = db
    .selectFrom("approvalRounds")
    .select("id")
    .where("subjectId", "=", submission.id)
    .where("requesterId", "=", submission.requesterId)
    .orderBy("sequence", "desc")
    .limit(1);
  const rounds = await db
    .updateTable("approvalRounds")
    .set(inboxLineOf(submission))
    .where("id", "=", latest)
    .returning("id")
    .execute();
  const deciders = await loadDeciders(context, rounds);
  await announceChange(db, [organisation.id, ...deciders.map(({ memberId }) => memberId)]);
}
