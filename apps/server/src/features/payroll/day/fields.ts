import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { loadDayPayLines } from "./queries.ts";

const LineType = builder.simpleObject("DayPayLine", {
  fields: (t) => ({
    key: t.string(),
    code: t.string(),
    name: t.string(),
    minutes: t.int({ nullable: true, description: "Null for an item that is counted in days." }),
    premium: t.boolean({ description: "Its minutes are a part of the other lines' minutes." }),
  }),
});

builder.queryField("dayPayLines", (t) =>
  t.field({
    type: [LineType],
    description: "What payroll gets for a work day as it stands now.",
    args: { memberId: t.arg({ type: "Id", required: false }), date: t.arg({ type: "Date" }) },
    resolve: (_, { memberId, date }, request) =>
      asMember(request, (context) => loadDayPayLines(context, memberId ?? context.member.id, date)),
  }),
);
