import { PUNCH_KINDS } from "@hr/rules/attendance/punch";
import { asMember, asQueuedWrite } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { WriteInput } from "../../graphql/common-types.ts";
import { loadRecentPunches } from "./queries.ts";
import { recordPunch } from "./record-punch.ts";

const PunchKindType = builder.enumType("PunchKind", { values: PUNCH_KINDS });
const PunchSourceType = builder.enumType("PunchSource", { values: ["mobile", "web", "import", "correction"] as const });

const PunchType = builder.simpleObject("Punch", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    kind: t.field({ type: PunchKindType }),
    at: t.field({ type: "Instant" }),
    offsetMinutes: t.int(),
    workDate: t.field({ type: "Date" }),
    source: t.field({ type: PunchSourceType }),
  }),
});

builder.queryField("recentPunches", (t) =>
  t.field({ type: [PunchType], resolve: (_, _args, request) => asMember(request, loadRecentPunches) }),
);

builder.mutationField("punch", (t) =>
  t.field({
    type: "Id",
    args: {
      write: t.arg({ type: WriteInput }),
      kind: t.arg({ type: PunchKindType }),
      at: t.arg({ type: "Instant" }),
      sentAt: t.arg({ type: "Instant" }),
    },
    resolve: (_, { write, ...tap }, request) =>
      asQueuedWrite(request, write, (context) =>
        recordPunch(context, { ...tap, id: write.id, source: context.client }),
      ),
  }),
);
