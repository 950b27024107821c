import type { Subject } from "@hr/rules/approvals/subjects";
import type { OrganisationContext } from "../../context/context.ts";
import { announceChange } from "../../live/announce.ts";
import { markApprovalNoticesRead } from "../notifications/mark-read.ts";
import { notifyEach } from "../notifications/notify.ts";
import { loadDeciders } from "./deciders.ts";
import { requestPath, waitingNotice } from "./notices.ts";
import type { Round } from "./rounds.ts";

type AskedRound = Pick<Round, "id" | "subject" | "subjectId" | "requesterId" | "requesterName">;

/** Tells those for whom the rounds have just begun to wait. */
export async function askApprovers(context: OrganisationContext, rounds: AskedRound[]): Promise<void> {
  const deciders = Map.groupBy(await loadDeciders(context, rounds), ({ roundId }) => roundId);
  const notices = rounds.flatMap((round) =>
    (deciders.get(round.id) ?? []).map(({ memberId }) => ({ ...waitingNotice(round, round.requesterName), memberId })),
  );
  await notifyEach(context, notices);
  await announceChange(
    context.db,
    [context.organisation.id, ...rounds.map(({ requesterId }) => requesterId)],
    subjectsOf(rounds),
  );
}

/** Clears the rounds from the inboxes and unread notices of those who were asked. Call it before their steps change. */
export async function releaseApprovers(context: OrganisationContext, rounds: AskedRound[]): Promise<void> {
  const deciders = await loadDeciders(context, rounds);
  await markApprovalNoticesRead(context, rounds.map(requestPath));
  await announceChange(
    context.db,
    [context.organisation.id, ...deciders.map(({ memberId }) => memberId)],
    subjectsOf(rounds),
  );
}

function subjectsOf(rounds: AskedRound[]): Subject[] {
  return [...new Set(rounds.map(({ subject }) => subject))];
}
