import {
  acceptDaysInput,
  BATCH_KINDS,
  correctDaysInput,
  extraTimeOnDaysInput,
  leaveOnDaysInput,
  shiftOnDaysInput,
} from "@hr/rules/attendance/grid/batches";
import { PROBLEM_KINDS } from "@hr/rules/attendance/grid/problems";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { OutcomeType } from "../extra-time/fields.ts";
import { TypedPunchInput } from "../request-fields.ts";
import { acceptDays } from "./accept-days.ts";
import { changeShifts } from "./change-shifts.ts";
import { correctDays } from "./correct-days.ts";
import { decideDays } from "./decide-days.ts";
import { listBatches, listDayChanges } from "./queries.ts";
import { recordLeave } from "./record-leave.ts";
import { undoBatch } from "./undo-batch.ts";

export const BatchKindType = builder.enumType("DayBatchKind", { values: BATCH_KINDS });
export const ProblemType = builder.enumType("DayProblem", { values: PROBLEM_KINDS });

const SeenDayInput = builder.inputType("SeenDayInput", {
  description: "A day of a batch. A batch changes all of its days or none, and gives its id.",
  fields: (t) => ({ memberId: t.field({ type: "Id" }), date: t.field({ type: "Date" }), revision: t.string() }),
});

const CorrectedDayInput = builder.inputType("CorrectedDayInput", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    date: t.field({ type: "Date" }),
    revision: t.string(),
    punches: t.field({ type: [TypedPunchInput], description: "The whole day as it should be." }),
  }),
});

const ChangeFields = builder.simpleInterface("DayBatchHeading", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    kind: t.field({ type: BatchKindType }),
    reason: t.string(),
    madeByName: t.string(),
    madeAt: t.field({ type: "Instant" }),
  }),
});

const DayChangeType = builder.simpleObject("DayChange", { interfaces: [ChangeFields], fields: () => ({}) });

const BatchType = builder.simpleObject("DayBatch", {
  interfaces: [ChangeFields],
  fields: (t) => ({
    days: t.int(),
    people: t.int(),
    firstName: t.string({ description: "The name of the first of its people." }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    undoneAt: t.field({ type: "Instant", nullable: true }),
  }),
});

const UndoType = builder.simpleObject("DayBatchUndo", {
  fields: (t) => ({
    undone: t.int(),
    kept: t.int({ description: "Days that have changed again, or that the caller may not change." }),
  }),
});

builder.queryFields((t) => ({
  dayBatches: t.field({
    type: pageType(BatchType),
    description: "The caller's batches of a month, newest first. HR gets everyone's.",
    args: { month: t.arg({ type: "Month" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { month, page }, request) => asMember(request, (context) => listBatches(context, month, page)),
  }),
  dayChanges: t.field({
    type: [DayChangeType],
    description: "The batches that changed a day and were not undone, newest first.",
    args: { memberId: t.arg({ type: "Id" }), date: t.arg({ type: "Date" }) },
    resolve: (_, day, request) => asMember(request, (context) => listDayChanges(context, day)),
  }),
}));

builder.mutationFields((t) => ({
  correctDays: t.field({
    type: "Id",
    description: "Corrects other people's punches at once, with no request.",
    args: { days: t.arg({ type: [CorrectedDayInput] }), reason: t.arg.string() },
    resolve: (_, args, request) =>
      asMember(request, (context) => correctDays(context, parseInput(correctDaysInput, args))),
  }),
  recordLeaveOnDays: t.field({
    type: "Id",
    args: {
      days: t.arg({ type: [SeenDayInput] }),
      categoryId: t.arg({ type: "Id" }),
      certificate: t.arg.string({ defaultValue: "" }),
    },
    resolve: (_, args, request) =>
      asMember(request, (context) => recordLeave(context, parseInput(leaveOnDaysInput, args))),
  }),
  changeShiftOnDays: t.field({
    type: "Id",
    args: {
      days: t.arg({ type: [SeenDayInput] }),
      entry: t.arg.string({ description: "A shift's id, `free`, `rest` or `usual`." }),
    },
    resolve: (_, args, request) =>
      asMember(request, (context) => changeShifts(context, parseInput(shiftOnDaysInput, args))),
  }),
  decideExtraTimeOnDays: t.field({
    type: "Id",
    args: { days: t.arg({ type: [SeenDayInput] }), outcome: t.arg({ type: OutcomeType }) },
    resolve: (_, args, request) =>
      asMember(request, (context) => decideDays(context, parseInput(extraTimeOnDaysInput, args))),
  }),
  acceptDays: t.field({
    type: "Id",
    description: "Takes these days' problems off the lists until the days change. No figure changes.",
    args: {
      days: t.arg({ type: [SeenDayInput] }),
      reason: t.arg.string(),
      only: t.arg({ type: ProblemType, required: false, description: "Leaves the days' other problems open." }),
    },
    resolve: (_, args, request) =>
      asMember(request, (context) => acceptDays(context, parseInput(acceptDaysInput, args), args.only)),
  }),
  undoDayBatch: t.field({
    type: UndoType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => undoBatch(context, id)),
  }),
}));
