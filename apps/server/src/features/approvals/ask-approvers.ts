import type { Subject } from "@hr/rules/approvals/subjects";
import type { OrganisationContext } from "../../context/context.ts";
import { announceChange } from "../../live/announce.ts";
import { markApprovalNoticesRead } from "../notifications/mark-read.ts";
import { notifyEach } from "../notifications/notify.ts";
import { loadDeciders, type Decider } from "./deciders.ts";
import { requestPath, waitingNotice } from "./notices.ts";
import type { Round } from "./rounds.ts";

interface AskedRound extends Pick<Round, "id" | "subject" | "subjectId" | "requesterId" | "requesterName"> {
  /** Only this step is meant, and not those of other project leads that wait beside it. */
  stepId?: string;
}

interface Reader extends Decider {
  round: AskedRound;
  meantStepIds: string[];
}

/** Tells those for whom the rounds have just begun to wait. */
export async function askApprovers(context: OrganisationContext, rounds: AskedRound[]): Promise<void> {
  const asked = (await loadReaders(context, rounds)).filter(({ meantStepIds }) => meantStepIds.length > 0);
  await notifyEach(
    context,
    asked.map(({ round, memberId }) => ({ ...waitingNotice(round, round.requesterName), memberId })),
  );
  await announceChange(
    context.db,
    [context.organisation.id, ...rounds.map(({ requesterId }) => requesterId)],
    subjectsOf(rounds),
  );
}

/** Clears the rounds from the inboxes and unread notices of those who were asked. Call it before their steps change. */
export async function releaseApprovers(context: OrganisationContext, rounds: AskedRound[]): Promise<void> {
  const readers = await loadReaders(context, rounds);
  const stillAsked = readers
    .filter(({ stepIds, meantStepIds }) => meantStepIds.length < stepIds.length)
    .map(({ round, memberId }) => ({ memberId, path: requestPath(round) }));
  await markApprovalNoticesRead(context, rounds.map(requestPath), stillAsked);
  await announceChange(
    context.db,
    [context.organisation.id, ...readers.map(({ memberId }) => memberId)],
    subjectsOf(rounds),
  );
}

function subjectsOf(rounds: AskedRound[]): Subject[] {
  return [...new Set(rounds.map(({ subject }) => subject))];
}

async function loadReaders(context: OrganisationContext, rounds: AskedRound[]): Promise<Reader[]> {
  const roundsById = new Map(rounds.map((round) => [round.id, round]));
  const namedStepIds = new Set(rounds.map(({ stepId }) => stepId));
  return (await loadDeciders(context, rounds)).flatMap((decider) => {
    const round = roundsById.get(decider.roundId);
    if (!round) return [];
    const meantStepIds = round.stepId ? decider.stepIds.filter((id) => namedStepIds.has(id)) : decider.stepIds;
    return { ...decider, round, meantStepIds };
  });
}
