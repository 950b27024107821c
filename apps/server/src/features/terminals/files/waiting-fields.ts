import { parseInput } from "@hr/rules/input/parse-input";
import {
  codeMatchInput,
  FILE_PUNCH_OUTCOMES,
  WAITING_REASONS,
  waitingPunchesInput,
} from "@hr/rules/terminals/file-punch";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { PunchKindType } from "../../attendance/types.ts";
import { startCheck } from "./check-waiting.ts";
import { CodeKindType } from "./layout-fields.ts";
import { leaveOutPunches } from "./leave-out-punches.ts";
import { matchCode } from "./match-code.ts";
import { listChangedFilePunches, listWaitingPunches } from "./waiting-queries.ts";

const ReasonType = builder.enumType("PunchWaitingReason", { values: WAITING_REASONS });
const OutcomeType = builder.enumType("FilePunchOutcome", { values: FILE_PUNCH_OUTCOMES });

const TapType = builder.simpleObject("FileTap", {
  fields: (t) => ({ time: t.string(), pressed: t.field({ type: PunchKindType, nullable: true }) }),
});

const WaitingType = builder.simpleObject("WaitingPunches", {
  fields: (t) => ({
    codeKind: t.field({ type: CodeKindType }),
    code: t.string(),
    memberId: t.field({ type: "Id", nullable: true }),
    name: t.string({ nullable: true }),
    reason: t.field({ type: ReasonType }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    count: t.int(),
    taps: t.field({ type: [TapType], description: "Only where the reason concerns one day." }),
  }),
});

const WaitingInput = builder.inputType("WaitingPunchesInput", {
  description: "An item of `waitingPunches`, as the caller saw it.",
  fields: (t) => ({
    codeKind: t.field({ type: CodeKindType }),
    code: t.string(),
    memberId: t.field({ type: "Id", required: false }),
    reason: t.field({ type: ReasonType }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    count: t.int(),
  }),
});

const ChangedType = builder.simpleObject("ChangedFilePunch", {
  fields: (t) => ({
    time: t.string(),
    pressed: t.field({ type: PunchKindType, nullable: true }),
    outcome: t.field({ type: OutcomeType }),
    isWaiting: t.boolean(),
  }),
});

builder.queryFields((t) => ({
  waitingPunches: t.field({
    type: pageType(WaitingType),
    args: { month: t.arg({ type: "Month", required: false }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listWaitingPunches(context, args)),
  }),
  changedFilePunches: t.field({
    type: [ChangedType],
    description: "The punches of a day that do not count as their file gave them.",
    args: { memberId: t.arg({ type: "Id" }), date: t.arg({ type: "Date" }) },
    resolve: (_, args, request) => asMember(request, (context) => listChangedFilePunches(context, args)),
  }),
}));

builder.mutationFields((t) => ({
  matchPunchCode: t.int({
    description: "Gives the punches of an unknown badge or name to a person, and says how many they are.",
    args: {
      codeKind: t.arg({ type: CodeKindType }),
      code: t.arg.string(),
      memberId: t.arg({ type: "Id" }),
      keepsBadge: t.arg.boolean({ description: "It becomes their badge number." }),
    },
    resolve: (_, args, request) => asMember(request, (context) => matchCode(context, parseInput(codeMatchInput, args))),
  }),
  leaveOutPunches: t.int({
    args: { input: t.arg({ type: WaitingInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => leaveOutPunches(context, parseInput(waitingPunchesInput, input))),
  }),
  checkWaitingPunches: t.boolean({
    description: "Starts a job that settles them again, with today's badges, dates of employment and shifts.",
    resolve: (_, _args, request) => asMember(request, startCheck),
  }),
}));
