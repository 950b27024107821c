import {
  EXTRA_TIME_OUTCOMES,
  extraTimeDecisionsInput,
  extraTimeReasonInput,
} from "@hr/rules/attendance/extra-time-decision";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember, taskOf } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { FindingType } from "../finding-type.ts";
import { ExtraTimeType } from "../types.ts";
import { listPersonMonth, listTeamWeek, loadExtraTimeDay } from "./day-queries.ts";
import { decideExtraTime } from "./decide-extra-time.ts";
import { explainExtraTime } from "./explain-extra-time.ts";
import { countWaitingWeeks, listInboxWeeks } from "./inbox-queries.ts";

export const OutcomeType = builder.enumType("ExtraTimeOutcome", { values: EXTRA_TIME_OUTCOMES });

const DecisionType = builder.simpleObject("ExtraTimeDecision", {
  fields: (t) => ({ id: t.field({ type: "Id" }), decidedByName: t.string(), decidedAt: t.field({ type: "Instant" }) }),
});

const DayType = builder.simpleObject("ExtraTimeDay", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    name: t.string(),
    date: t.field({ type: "Date" }),
    extraTime: t.field({ type: ExtraTimeType }),
    findings: t.field({ type: [FindingType] }),
    reason: t.string(),
    decision: t.field({ type: DecisionType, nullable: true }),
    contractOutcome: t.field({
      type: OutcomeType,
      nullable: true,
      description: "What the contract makes of minutes that nobody decides. Without it, they wait.",
    }),
    minutesByContract: t.int(),
    deciderNames: t.stringList({ description: "Those for whom undecided minutes wait." }),
    mayDecide: t.boolean(),
    mayViewDay: t.boolean({ description: "False for an approver from outside the team, who gets no findings." }),
  }),
});

const PersonWeekType = builder.simpleObject("ExtraTimePersonWeek", {
  fields: (t) => ({ days: t.field({ type: [DayType] }) }),
});

const InboxWeekType = builder.simpleObject("ExtraTimeInboxWeek", {
  fields: (t) => ({
    weekStart: t.field({ type: "Date" }),
    undecidedMinutes: t.int(),
    undecidedDays: t.int(),
    findings: t.int({ description: "Counted for this week and the last only." }),
  }),
});

const DecisionInput = builder.inputType("ExtraTimeDecisionInput", {
  description: "The day's whole decision. With no minutes at all, it takes the decision back.",
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    date: t.field({ type: "Date" }),
    paidMinutes: t.int({ defaultValue: 0 }),
    bankedMinutes: t.int({ defaultValue: 0 }),
    refusedMinutes: t.int({ defaultValue: 0 }),
    replacesId: t.field({ type: "Id", required: false, description: "The day's decision so far, if it has one." }),
  }),
});

builder.queryFields((t) => ({
  extraTimeDay: t.field({
    type: DayType,
    args: { memberId: t.arg({ type: "Id" }), date: t.arg({ type: "Date" }) },
    resolve: (_, args, request) => asMember(request, (context) => loadExtraTimeDay(context, args)),
  }),
  extraTimeMonth: t.field({
    description: "A person's days that have extra time, a reason or a finding.",
    type: [DayType],
    args: { memberId: t.arg({ type: "Id" }), month: t.arg({ type: "Month" }) },
    resolve: (_, args, request) => asMember(request, (context) => listPersonMonth(context, args)),
  }),
  extraTimeWeek: t.field({
    description: "The same for those whose extra time waits for the caller, or for everyone for whom they may decide.",
    type: pageType(PersonWeekType),
    args: {
      weekStart: t.arg({ type: "Date" }),
      everyone: t.arg.boolean({ defaultValue: false }),
      page: t.arg(PAGE_ARGUMENT),
    },
    resolve: (_, args, request) => asMember(request, (context) => listTeamWeek(context, args)),
  }),
  extraTimeInbox: t.field({
    type: [InboxWeekType],
    resolve: (_, _args, request) => listInboxWeeks(taskOf(request)),
  }),
  extraTimeCount: t.int({
    description: "The weeks since the start of last month in which extra time waits for the caller.",
    resolve: (_, _args, request) => countWaitingWeeks(taskOf(request)),
  }),
}));

builder.mutationFields((t) => ({
  decideExtraTime: t.int({
    description: "Decides all of these days, or none. Gives how many changed.",
    args: { decisions: t.arg({ type: [DecisionInput] }) },
    resolve: (_, args, request) =>
      asMember(request, (context) => decideExtraTime(context, parseInput(extraTimeDecisionsInput, args).decisions)),
  }),
  explainExtraTime: t.boolean({
    description: "The caller's own reason for a day. An empty one removes it.",
    args: { date: t.arg({ type: "Date" }), reason: t.arg.string() },
    resolve: (_, args, request) =>
      asMember(request, (context) => explainExtraTime(context, parseInput(extraTimeReasonInput, args))),
  }),
}));
