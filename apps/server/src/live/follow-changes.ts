import { can, rightsKey } from "@hr/rules/accounts/access";
import { joinTopics, type Topics } from "@hr/rules/change-topics";
import type { MemberContext } from "../context/context.ts";
import { asMember } from "../graphql/as-member.ts";
import type { ApiRequest } from "../graphql/request.ts";
import { workplaceAudience } from "./announce.ts";

type Subscriber = Omit<MemberContext, "db">;

export interface Change {
  at: Date;
  topics: Topics;
  ageMs: number;
}

/** Starts with the last change that the member may have missed. It ends when their session or their rights do. */
export function followChanges(request: ApiRequest): Promise<AsyncIterable<Change | Error>> {
  return subscriberOf(request).then((subscriber) => changesFor(request, subscriber), failureAsEvent);
}

function subscriberOf(request: ApiRequest): Promise<Subscriber> {
  return asMember({ ...request, isRead: true }, async (context) => context);
}

/** Mercurius masks and codes an error in an event, but not one that is thrown while subscribing. */
async function* failureAsEvent(failure: Error): AsyncIterable<Error> {
  yield failure;
}

// Not a generator: one that is waiting for the next change cannot be stopped when its socket closes.
function changesFor(request: ApiRequest, { member, organisation }: Subscriber): AsyncIterable<Change> {
  const { live, clock } = request.runtime;
  const followsCompany = can(member, "approvals.decideAny") || can(member, "payments.manage");
  const workplaces = [organisation.id, member.id].map(workplaceAudience);
  const audiences = followsCompany ? [member.id, ...workplaces, organisation.id] : [member.id, ...workplaces];

  // Changes that arrive while one is being sent go together in the next event.
  let unsent: Topics = null;
  let due = Promise.withResolvers<void>();
  let mayHaveNewRights = false;
  let hasEnded = false;

  const send = (): void => due.resolve();
  let giveUpTurn = live.takeTurn(send);
  const stopListening = live.listen(audiences, {
    onChange({ audience, topics }) {
      note(topics);
      if (workplaces.includes(audience)) live.takeTurn(() => void end());
      else send();
    },
    onReconnect() {
      note(null);
      giveUpTurn = live.takeTurn(send);
    },
  });

  function note(topics: Topics): void {
    unsent = joinTopics(unsent, topics);
    mayHaveNewRights = true;
  }

  async function end(): Promise<IteratorReturnResult<undefined>> {
    hasEnded = true;
    stopListening();
    giveUpTurn();
    send();
    return { done: true, value: undefined };
  }

  async function hasSameRights(): Promise<boolean> {
    const current = await subscriberOf(request).catch(() => null);
    return current !== null && rightsKey(current.member) === rightsKey(member);
  }

  async function next(): Promise<IteratorResult<Change>> {
    await due.promise;
    if (hasEnded) return end();

    const topics = unsent;
    unsent = [];
    due = Promise.withResolvers();
    giveUpTurn();
    if (mayHaveNewRights && !(await hasSameRights())) return end();
    return { done: false, value: { at: clock(), topics, ageMs: live.quietMs(audiences) } };
  }

  return { [Symbol.asyncIterator]: () => ({ next, return: end }) };
}
