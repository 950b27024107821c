import type { MemberContext } from "../../context/context.ts";
import { notifyEach } from "../notifications/notify.ts";
import { selectStepsWaitingFor } from "./deciders.ts";
import { waitingNotice } from "./notices.ts";
import { selectOpenSteps } from "./reroute-steps.ts";

/** Tells someone who has just joined HR of the requests that were already waiting for it. */
export async function askNewHrMember(context: MemberContext, memberId: string): Promise<void> {
  const rounds = await selectOpenSteps(context.db)
    .where("approverId", "is", null)
    .where("step.id", "in", selectStepsWaitingFor(context, memberId))
    .execute();
  await notifyEach(
    context,
    rounds.map((round) => ({ ...waitingNotice(round, round.requesterName), memberId })),
  );
}
