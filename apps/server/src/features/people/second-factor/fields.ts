import { asMember, taskOf } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { loadHolder, makeResetCodeFor } from "./reset-second-factor.ts";

builder.queryField("hasSecondFactor", (t) =>
  t.boolean({
    args: { memberId: t.arg({ type: "Id" }) },
    resolve: (_, { memberId }, request) =>
      asMember(request, async (context) => (await loadHolder(context, memberId)).hasSecondFactor),
  }),
);

builder.mutationField("makeResetCode", (t) =>
  t.string({
    description: "A code that takes the place of a lost second factor, once and for 24 hours.",
    args: { memberId: t.arg({ type: "Id" }) },
    resolve: (_, { memberId }, request) => makeResetCodeFor(taskOf(request), memberId),
  }),
);
