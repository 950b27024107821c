import { periodOfMonth } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { rosterChangesInput } from "@hr/rules/schedules/roster/changes";
import { ROSTER_ABSENCES, ROSTER_STATES } from "@hr/rules/schedules/roster/roster-days";
import { parseRosterView } from "@hr/rules/schedules/roster/view";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { ClockRangeType, DayKindType, ShiftNameType } from "../types.ts";
import { copyRoster } from "./copy-roster.ts";
import { discardRosterDrafts } from "./discard-drafts.ts";
import { draftRoster } from "./draft-roster.ts";
import { summariseDrafts } from "./drafts.ts";
import { publishRoster } from "./publish-roster.ts";
import { listOwnShifts, listRoster, loadRosterCover } from "./queries.ts";

const RosterAbsenceType = builder.enumType("RosterAbsence", { values: ROSTER_ABSENCES });
const RosterStateType = builder.enumType("RosterState", { values: ROSTER_STATES });

export const RosterDayType = builder.simpleObject("RosterDay", {
  fields: (t) => ({
    date: t.field({ type: "Date" }),
    employed: t.boolean(),
    kind: t.field({ type: DayKindType }),
    shift: t.field({ type: ShiftNameType, nullable: true }),
    times: t.field({ type: [ClockRangeType] }),
    expectedMinutes: t.int(),
    holiday: t.string({ nullable: true }),
    absence: t.field({ type: RosterAbsenceType, nullable: true }),
    state: t.field({ type: RosterStateType }),
    shortRestMinutes: t.int({
      nullable: true,
      description: "The rest before or after this shift, if it is shorter than the contract allows.",
    }),
  }),
});

const RosterPersonType = builder.simpleObject("RosterPerson", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string(), days: t.field({ type: [RosterDayType] }) }),
});

const ShiftCoverType = builder.simpleObject("ShiftCover", {
  fields: (t) => ({ shift: t.field({ type: ShiftNameType }), people: t.int() }),
});

const DayCoverType = builder.simpleObject("DayCover", {
  fields: (t) => ({
    date: t.field({ type: "Date" }),
    holidays: t.stringList(),
    shifts: t.field({ type: [ShiftCoverType] }),
    away: t.int(),
    shortRests: t.int(),
  }),
});

const RosterDraftsType = builder.simpleObject("RosterDrafts", {
  fields: (t) => ({
    count: t.int(),
    people: t.int(),
    revision: t.string({ description: "Names exactly these drafts, to publish or discard them." }),
    otherDate: t.field({
      type: "Date",
      nullable: true,
      description: "The first date outside the view on which its people have a draft.",
    }),
  }),
});

const RosterViewInput = builder.inputType("RosterViewInput", {
  fields: (t) => ({
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    search: t.string({ defaultValue: "" }),
    siteId: t.field({ type: "Id", required: false }),
  }),
});

const RosterChangeInput = builder.inputType("RosterChangeInput", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    date: t.field({ type: "Date" }),
    entry: t.string({ description: "A shift's id, `free`, `rest`, or `usual` for what the person's schedule says." }),
  }),
});

const SHOWN_DRAFTS = builder.args((t) => ({ view: t.field({ type: RosterViewInput }), revision: t.string() }));

builder.queryFields((t) => ({
  roster: t.field({
    type: pageType(RosterPersonType),
    args: { view: t.arg({ type: RosterViewInput }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { view, page }, request) =>
      asMember(request, (context) => listRoster(context, parseRosterView(view), page)),
  }),
  rosterCover: t.field({
    type: [DayCoverType],
    args: { view: t.arg({ type: RosterViewInput }) },
    resolve: (_, { view }, request) => asMember(request, (context) => loadRosterCover(context, parseRosterView(view))),
  }),
  rosterDrafts: t.field({
    type: RosterDraftsType,
    args: { view: t.arg({ type: RosterViewInput }) },
    resolve: (_, { view }, request) => asMember(request, (context) => summariseDrafts(context, parseRosterView(view))),
  }),
  myShifts: t.field({
    type: [RosterDayType],
    args: { month: t.arg({ type: "Month" }) },
    resolve: (_, { month }, request) => asMember(request, (context) => listOwnShifts(context, periodOfMonth(month))),
  }),
}));

builder.mutationFields((t) => ({
  draftRoster: t.int({
    description: "Gives how many of these days now differ from what is published.",
    args: { changes: t.arg({ type: [RosterChangeInput] }) },
    resolve: (_, args, request) =>
      asMember(request, (context) => draftRoster(context, parseInput(rosterChangesInput, args).changes)),
  }),
  copyRoster: t.int({
    description: "Drafts the days of the view as a copy of those that start at `from`. Gives the number of drafts.",
    args: { view: t.arg({ type: RosterViewInput }), from: t.arg({ type: "Date" }) },
    resolve: (_, { view, from }, request) =>
      asMember(request, (context) => copyRoster(context, parseRosterView(view), from)),
  }),
  discardRosterDrafts: t.int({
    args: SHOWN_DRAFTS,
    resolve: (_, { view, revision }, request) =>
      asMember(request, (context) => discardRosterDrafts(context, parseRosterView(view), revision)),
  }),
  publishRoster: t.int({
    args: SHOWN_DRAFTS,
    resolve: (_, { view, revision }, request) =>
      asMember(request, (context) => publishRoster(context, parseRosterView(view), revision)),
  }),
}));
