import { OFFER_KINDS } from "@hr/rules/attendance/grid/offers";
import { asMember, taskOf } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT } from "../../../graphql/paging.ts";
import { SubjectType } from "../../approvals/types.ts";
import { BatchKindType, ProblemType } from "../batches/fields.ts";
import { FindingType } from "../finding-type.ts";
import { DayLeaveType, TotalsType } from "../types.ts";
import { loadGridDays, loadMonthGrid, loadMonthProblems } from "./queries.ts";

const OfferKindType = builder.enumType("FixOfferKind", { values: OFFER_KINDS });

const ViewInput = builder.inputType("MonthGridView", {
  fields: (t) => ({
    month: t.field({ type: "Month" }),
    search: t.string({ defaultValue: "" }),
    siteId: t.field({ type: "Id", required: false }),
    department: t.string({ required: false }),
    managerId: t.field({ type: "Id", required: false }),
  }),
});

const SpanType = builder.simpleObject("SuggestedPair", {
  description: "`HH:MM` at the person's site.",
  fields: (t) => ({ in: t.string(), out: t.string() }),
});

const RequestType = builder.simpleObject("GridRequest", {
  fields: (t) => ({ subject: t.field({ type: SubjectType }), id: t.field({ type: "Id" }) }),
});

const DayType = builder.simpleObject("GridDay", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    name: t.string(),
    date: t.field({ type: "Date" }),
    revision: t.string({ description: "A batch names it, and is refused if the day has changed since." }),
    isDayOff: t.boolean(),
    times: t.string({ description: "The punches, as in `09:00–13:00, 14:00–…`." }),
    countedMinutes: t.int(),
    undecidedMinutes: t.int(),
    leave: t.field({ type: [DayLeaveType] }),
    findings: t.field({ type: [FindingType], description: "Without the average week and the year's overtime." }),
    request: t.field({ type: RequestType, nullable: true, description: "A waiting request that may explain the day." }),
    problems: t.field({ type: [ProblemType], description: "Those that are not accepted, the most pressing first." }),
    isAccepted: t.boolean(),
    suggestion: t.field({ type: [SpanType], description: "The day with planned times for the punches that it lacks." }),
    actions: t.field({ type: [BatchKindType], description: "The batches that suit it, and that the caller may make." }),
  }),
});

const RowType = builder.simpleObject("GridRow", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    days: t.field({ type: [DayType] }),
    totals: t.field({ type: TotalsType }),
  }),
});

const GridType = builder.simpleObject("MonthGrid", {
  fields: (t) => ({ items: t.field({ type: [RowType] }), nextOffset: t.int({ nullable: true }), count: t.int() }),
});

const OfferType = builder.simpleObject("FixOffer", {
  fields: (t) => ({ kind: t.field({ type: OfferKindType }), count: t.int() }),
});

const PlaceType = builder.simpleObject("GridPlace", {
  fields: (t) => ({
    row: t.int({ description: "The person's offset in `monthGrid`." }),
    date: t.field({ type: "Date" }),
  }),
});

const ProblemsType = builder.simpleObject("MonthProblems", {
  fields: (t) => ({
    items: t.field({ type: [DayType] }),
    nextOffset: t.int({ nullable: true }),
    count: t.int(),
    offers: t.field({ type: [OfferType], description: "The days that the caller can fix together." }),
    firstOfRows: t.field({ type: [PlaceType], description: "Each person's first day to fix." }),
  }),
});

builder.queryFields((t) => ({
  monthGrid: t.field({
    type: GridType,
    description: "The caller's people by the days of a month, as the records stand now.",
    args: { view: t.arg({ type: ViewInput }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => loadMonthGrid(context, args)),
  }),
  gridDays: t.field({
    type: [DayType],
    description: "One person's row of `monthGrid`.",
    args: { memberId: t.arg({ type: "Id" }), month: t.arg({ type: "Month" }) },
    resolve: (_, { memberId, month }, request) =>
      asMember(request, (context) => loadGridDays(context, memberId, month)),
  }),
  monthProblems: t.field({
    type: ProblemsType,
    description: "The days of `monthGrid` with a missing punch, an unexplained absence or extra time to decide.",
    args: {
      view: t.arg({ type: ViewInput }),
      offer: t.arg({ type: OfferKindType, required: false }),
      page: t.arg(PAGE_ARGUMENT),
    },
    resolve: (_, args, request) => loadMonthProblems(taskOf(request), args),
  }),
}));
