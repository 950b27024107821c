import type { MemberContext } from "../../../context/context.ts";
import { notifyEach } from "../../notifications/notify.ts";
import { selectStepsWaitingFor } from "../deciders.ts";
import { waitingNotice } from "../notices.ts";
import { rerouteStalledSteps, selectOpenSteps } from "./reroute-steps.ts";

/** Tells someone who has joined HR of what waits for it, and moves on what their old rights have left with nobody. */
export async function followRightsChange(context: MemberContext, memberId: string): Promise<void> {
  await rerouteStalledSteps(context);
  const rounds = await selectOpenSteps(context.db)
    .where("approverKind", "=", "hr")
    .where("step.id", "in", selectStepsWaitingFor(context, memberId))
    .execute();
  await notifyEach(
    context,
    rounds.map((round) => ({ ...waitingNotice(round, round.requesterName), memberId })),
  );
}
