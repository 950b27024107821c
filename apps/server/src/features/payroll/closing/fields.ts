import { LINE_KINDS } from "@hr/rules/payroll/line-kinds";
import { asWritingTask, taskOf } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT } from "../../../graphql/paging.ts";
import { SubjectType } from "../../approvals/types.ts";
import { FindingType } from "../../attendance/finding-type.ts";
import { ChangeType, GapType } from "../month/types.ts";
import { loadBoard } from "./board.ts";
import { closeMonth } from "./close-month.ts";
import { remindEveryone } from "./remind-everyone.ts";

const KindType = builder.enumType("MonthLineKind", { values: LINE_KINDS });

const RequestType = builder.simpleObject("MonthRequest", {
  fields: (t) => ({
    subject: t.field({ type: SubjectType }),
    id: t.field({ type: "Id" }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
  }),
});

const DayType = builder.simpleObject("MonthLineDay", {
  fields: (t) => ({ date: t.field({ type: "Date" }), minutes: t.int() }),
});

const LineType = builder.simpleObject("MonthLine", {
  fields: (t) => ({
    kind: t.field({ type: KindType }),
    personId: t.field({ type: "Id", nullable: true }),
    name: t.string(),
    date: t.field({ type: "Date", nullable: true }),
    owners: t.stringList({ description: "Who must act. With nobody, it is HR's." }),
    request: t.field({ type: RequestType, nullable: true }),
    gap: t.field({ type: GapType, nullable: true }),
    change: t.field({ type: ChangeType, nullable: true }),
    days: t.field({
      type: [DayType],
      nullable: true,
      description: "For a line about working time. Days of findings have no minutes.",
    }),
    findings: t.field({ type: [FindingType], nullable: true }),
  }),
});

const CountType = builder.simpleObject("MonthLineCount", {
  fields: (t) => ({ kind: t.field({ type: KindType }), count: t.int(), minutes: t.int() }),
});

const DeciderType = builder.simpleObject("MonthDecider", { fields: (t) => ({ name: t.string(), count: t.int() }) });

const BoardType = builder.simpleObject("MonthBoard", {
  fields: (t) => ({
    items: t.field({ type: [LineType] }),
    nextOffset: t.int({ nullable: true }),
    counts: t.field({ type: [CountType] }),
    deciders: t.field({ type: [DeciderType], description: "The three for whose decision the most lines wait." }),
    peopleToRemind: t.int(),
    remindedAt: t.field({ type: "Instant", nullable: true }),
  }),
});

builder.queryField("monthBoard", (t) =>
  t.field({
    type: BoardType,
    args: {
      month: t.arg({ type: "Month" }),
      kind: t.arg({ type: KindType, required: false }),
      withWorkingTime: t.arg.boolean({
        defaultValue: false,
        description: "Also gives the kinds filePunch, extraTime, byContract, short and finding.",
      }),
      withTimesheets: t.arg.boolean({
        defaultValue: true,
        description: "False leaves out unsubmitted and waiting weeks, which hold up billing and not payroll.",
      }),
      page: t.arg(PAGE_ARGUMENT),
    },
    resolve: (_, args, request) => loadBoard(taskOf(request), args),
  }),
);

builder.mutationFields((t) => ({
  closeMonth: t.int({
    description: "Gives the number of the new version.",
    args: { month: t.arg({ type: "Month" }) },
    resolve: (_, { month }, request) => asWritingTask(request, (task) => closeMonth(task, month)),
  }),
  remindAboutMonth: t.int({
    description: "Gives how many people were told.",
    args: { month: t.arg({ type: "Month" }) },
    resolve: (_, { month }, request) => asWritingTask(request, (task) => remindEveryone(task, month)),
  }),
}));
