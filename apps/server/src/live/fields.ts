import { CHANGE_TOPICS } from "@hr/rules/change-topics";
import { builder } from "../graphql/builder.ts";
import { followChanges, type Change } from "./follow-changes.ts";

const TopicType = builder.enumType("ChangeTopic", { values: CHANGE_TOPICS });

const ChangeType = builder.simpleObject("LiveChange", {
  fields: (t) => ({
    topics: t.field({ type: [TopicType], nullable: true, description: "Null if anything may have changed." }),
    ageMs: t.float({ description: "Nothing has changed for at least this long." }),
  }),
});

function changeOf(event: Change | Error): Change {
  if (event instanceof Error) throw event;
  return event;
}

builder.subscriptionFields((t) => ({
  changes: t.field({
    description: "Fires once when it starts, then whenever the member's inbox, notices or records change.",
    type: "Instant",
    subscribe: (_, _args, request) => followChanges(request),
    resolve: (event) => changeOf(event).at,
  }),
  changesByTopic: t.field({
    description: "The same events, with what they are about.",
    type: ChangeType,
    subscribe: (_, _args, request) => followChanges(request),
    resolve(event) {
      const { topics, ageMs } = changeOf(event);
      return { topics: topics && [...topics], ageMs };
    },
  }),
}));
