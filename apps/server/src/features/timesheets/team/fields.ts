import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { tableType } from "../../../graphql/tables.ts";
import { PEOPLE_TABLE_ARGUMENTS } from "../../people/filter-fields.ts";
import { WeekStatusType } from "../types.ts";
import { countTeamWeeks, listTeamWeeks } from "./queries.ts";
import { remindToSubmit } from "./remind-to-submit.ts";

const TeamWeekType = builder.simpleObject("TeamWeek", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    name: t.string(),
    weekId: t.field({ type: "Id", nullable: true }),
    status: t.field({ type: WeekStatusType }),
    minutes: t.int(),
    dueMinutes: t.int({ description: "Expected, less leave." }),
    remindedAt: t.field({ type: "Instant", nullable: true }),
  }),
});

const TotalsType = builder.simpleObject("TeamWeekTotals", {
  fields: (t) => ({ rows: t.int(), minutes: t.int(), dueMinutes: t.int() }),
});

const CountType = builder.simpleObject("TeamWeekCount", { fields: (t) => ({ people: t.int(), submitted: t.int() }) });

builder.queryFields((t) => ({
  teamWeeks: t.field({
    type: tableType(TeamWeekType, TotalsType),
    args: {
      weekStart: t.arg({ type: "Date" }),
      search: t.arg.string({ defaultValue: "" }),
      ...PEOPLE_TABLE_ARGUMENTS,
    },
    resolve: (_, args, request) => asMember(request, (context) => listTeamWeeks(context, args)),
  }),
  teamWeekCount: t.field({
    type: CountType,
    args: { weekStart: t.arg({ type: "Date" }) },
    resolve: (_, { weekStart }, request) => asMember(request, (context) => countTeamWeeks(context, weekStart)),
  }),
}));

builder.mutationField("remindToSubmit", (t) =>
  t.int({
    description: "Reminds one person, several, or all who have not submitted the week. Gives how many were told.",
    args: {
      weekStart: t.arg({ type: "Date" }),
      memberId: t.arg({ type: "Id", required: false }),
      memberIds: t.arg({ type: ["Id"], required: false }),
    },
    resolve: (_, { weekStart, memberId, memberIds }, request) =>
      asMember(request, (context) => remindToSubmit(context, weekStart, { memberId, memberIds })),
  }),
);
