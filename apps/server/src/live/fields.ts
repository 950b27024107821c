import { EventEmitter, on } from "node:events";
import { can, rightsKey } from "@hr/rules/accounts/access";
import type { MemberContext } from "../context/context.ts";
import { asMember } from "../graphql/as-member.ts";
import { builder } from "../graphql/builder.ts";
import type { ApiRequest } from "../graphql/request.ts";
import { workplaceAudience } from "./announce.ts";

type Subscriber = Omit<MemberContext, "db">;

builder.subscriptionField("changes", (t) =>
  t.field({
    description: "Fires once when it starts, then whenever the member's inbox, notices or records change.",
    type: "Instant",
    subscribe: (_, _args, request): Promise<AsyncIterable<Date | Error>> =>
      subscriberOf(request).then((subscriber) => followChanges(request, subscriber), failureAsEvent),
    resolve(event) {
      if (event instanceof Error) throw event;
      return event;
    },
  }),
);

function subscriberOf(request: ApiRequest): Promise<Subscriber> {
  return asMember(request, async (context) => context);
}

/** Mercurius masks and codes an error in an event, but not one that is thrown while subscribing. */
async function* failureAsEvent(failure: Error): AsyncIterable<Error> {
  yield failure;
}

// Not a generator: one that is waiting for the next change cannot be stopped when its socket closes.
function followChanges(request: ApiRequest, { member, organisation }: Subscriber): AsyncIterable<Date> {
  const emitter = new EventEmitter();
  const changes = on(emitter, "change");
  const followsCompany = can(member, "approvals.decideAny") || can(member, "payments.manage");
  const audiences = followsCompany ? [member.id, organisation.id] : [member.id];
  const workplace = workplaceAudience(organisation.id);
  const stopListening = request.runtime.live.listen([...audiences, workplace], (audience) => {
    if (audience === workplace) void end();
    else emitter.emit("change");
  });
  emitter.emit("change");

  async function end(): Promise<IteratorReturnResult<undefined>> {
    stopListening();
    await changes.return?.();
    return { done: true, value: undefined };
  }

  async function next(): Promise<IteratorResult<Date>> {
    if ((await changes.next()).done) return end();
    const current = await subscriberOf(request).catch(() => null);
    return current && rightsKey(current.member) === rightsKey(member) ? { done: false, value: current.now } : end();
  }

  return { [Symbol.asyncIterator]: () => ({ next, return: end }) };
}
