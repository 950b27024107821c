import { PRESENCES } from "@hr/rules/attendance/presence";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { countPresence, listPresence, listTeamMonth } from "./team-queries.ts";
import { PunchKindType, TotalsType } from "./types.ts";

const PresenceType = builder.enumType("Presence", { values: PRESENCES });

const LastPunchType = builder.simpleObject("LastPunch", {
  fields: (t) => ({
    kind: t.field({ type: PunchKindType }),
    at: t.field({ type: "Instant" }),
    offsetMinutes: t.int(),
    workDate: t.field({ type: "Date" }),
  }),
});

const WhereaboutsType = builder.simpleObject("Whereabouts", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    presence: t.field({ type: PresenceType }),
    lastPunch: t.field({ type: LastPunchType, nullable: true }),
  }),
});

const PresenceCountType = builder.simpleObject("PresenceCount", {
  fields: (t) => ({ presence: t.field({ type: PresenceType }), people: t.int() }),
});

const PersonTotalsType = builder.simpleObject("PersonAttendance", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string(), totals: t.field({ type: TotalsType }) }),
});

builder.queryFields((t) => ({
  teamPresence: t.field({
    type: pageType(WhereaboutsType),
    args: {
      presence: t.arg({ type: PresenceType, required: false }),
      search: t.arg.string({ defaultValue: "" }),
      page: t.arg(PAGE_ARGUMENT),
    },
    resolve: (_, args, request) => asMember(request, (context) => listPresence(context, args)),
  }),
  presenceCounts: t.field({
    type: [PresenceCountType],
    resolve: (_, _args, request) => asMember(request, countPresence),
  }),
  teamAttendance: t.field({
    type: pageType(PersonTotalsType),
    args: { month: t.arg({ type: "Month" }), search: t.arg.string({ defaultValue: "" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listTeamMonth(context, args)),
  }),
}));
