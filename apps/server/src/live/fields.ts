import { EventEmitter, on } from "node:events";
import type { MemberContext } from "../context/context.ts";
import { asMember } from "../graphql/as-member.ts";
import { builder } from "../graphql/builder.ts";
import type { ApiRequest } from "../graphql/request.ts";

type Caller = Omit<MemberContext, "db">;

builder.subscriptionField("changes", (t) =>
  t.field({
    description: "Fires once when it starts, then whenever the member's inbox, notices or records change.",
    type: "Instant",
    subscribe: (_, _args, request): Promise<AsyncIterable<Date | Error>> =>
      callerOf(request).then((caller) => followChanges(request, caller), failureAsEvent),
    resolve(event) {
      if (event instanceof Error) throw event;
      return event;
    },
  }),
);

function callerOf(request: ApiRequest): Promise<Caller> {
  return asMember(request, async (context) => context);
}

/** Mercurius masks and codes an error in an event, but not one that is thrown while subscribing. */
async function* failureAsEvent(failure: Error): AsyncIterable<Error> {
  yield failure;
}

// Not a generator: one that is waiting for the next change cannot be stopped when its socket closes.
function followChanges(request: ApiRequest, { member, organisation }: Caller): AsyncIterable<Date> {
  const emitter = new EventEmitter();
  const changes = on(emitter, "change");
  const audiences = member.role === "hr" ? [member.id, organisation.id] : [member.id];
  const stopListening = request.runtime.live.listen(audiences, () => emitter.emit("change"));
  emitter.emit("change");

  async function end(): Promise<IteratorReturnResult<undefined>> {
    stopListening();
    await changes.return?.();
    return { done: true, value: undefined };
  }

  async function next(): Promise<IteratorResult<Date>> {
    if ((await changes.next()).done) return end();
    const caller = await callerOf(request).catch(() => null);
    return caller?.member.role === member.role ? { done: false, value: caller.now } : end();
  }

  return { [Symbol.asyncIterator]: () => ({ next, return: end }) };
}
