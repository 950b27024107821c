import type { MemberContext } from "../../context/context.ts";
import { notify } from "../notifications/notify.ts";
import { auditDecision, type StepToDecide } from "./decide.ts";
import { sentBackNotice } from "./notices.ts";
import { approverColumns, endRound, selectRounds } from "./rounds.ts";
import { inboxLineOf, type Submission } from "./start-approval.ts";

/** Rejects a record that was split off a waiting one. It gets a round of its own, as if it had been submitted alone. */
export async function rejectPart(
  context: MemberContext,
  { round: whole, step, onBehalfOf }: StepToDecide,
  part: Submission,
  comment: string,
): Promise<void> {
  const { db, member, now, runtime } = context;
  const { subject, requesterId, submittedAt } = whole;

  const { id: roundId } = await db
    .insertInto("approvalRounds")
    .values({ subject, subjectId: part.id, requesterId, submittedAt, ...inboxLineOf(part) })
    .returning("id")
    .executeTakeFirstOrThrow();
  await db
    .insertInto("approvalSteps")
    .values({
      roundId,
      position: 1,
      ...approverColumns(step.approver),
      status: "rejected",
      reachedAt: now,
      decidedBy: member.id,
      onBehalfOf: onBehalfOf?.id,
      decidedAt: now,
      comment,
    })
    .execute();

  const round = await selectRounds(db).where("round.id", "=", roundId).executeTakeFirstOrThrow();
  await auditDecision(context, { round, step, onBehalfOf }, { stepId: step.id, decision: "rejected", comment });
  await endRound(context, round, "rejected");
  await runtime.effects.approvalEnded[subject](context, part.id, "rejected");
  await notify(context, [requesterId], sentBackNotice(round, member.name));
}
