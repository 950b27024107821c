import { ROLLING_PERIODS } from "@hr/rules/reports/periods";
import { DIMENSIONS, GROUPINGS, REPORT_TYPES } from "@hr/rules/reports/report-types";
import { builder } from "../../graphql/builder.ts";

const FIGURES = {
  description: `In minutes, minor units or plain numbers. Hours: logged, billable. Expenses: amount, prepaid.
Recharge: amount. Attendance: worked, due, overtime, vouchers, smart-working days. Leave: time away, days.
Utilisation: billable, available, logged. Revenue: revenue, billable, billable without a rate.`,
};

export const ReportTypeType = builder.enumType("ReportType", { values: REPORT_TYPES });
export const DimensionType = builder.enumType("ReportDimension", { values: DIMENSIONS });
const GroupingType = builder.enumType("ReportGrouping", { values: GROUPINGS });
const RollingPeriodType = builder.enumType("RollingPeriod", { values: ROLLING_PERIODS });

const FilterInput = builder.inputType("ReportFilterInput", {
  fields: (t) => ({
    dimension: t.field({ type: DimensionType }),
    id: t.field({ type: "Id", required: false, description: "Left out, it matches the records that name nothing." }),
  }),
});

export const QueryInput = builder.inputType("ReportQueryInput", {
  fields: (t) => ({
    type: t.field({ type: ReportTypeType }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    filters: t.field({ type: [FilterInput], defaultValue: [] }),
    groupBy: t.field({ type: GroupingType }),
    thenBy: t.field({ type: GroupingType, required: false }),
    approvedOnly: t.boolean({ defaultValue: false }),
    billableOnly: t.boolean({ defaultValue: false }),
  }),
});

export const SavedReportInput = builder.inputType("SavedReportInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    name: t.string(),
    rolling: t.field({ type: RollingPeriodType, required: false }),
    query: t.field({ type: QueryInput }),
  }),
});

const FilterType = builder.simpleObject("ReportFilter", {
  fields: (t) => ({ dimension: t.field({ type: DimensionType }), id: t.field({ type: "Id", nullable: true }) }),
});

const QueryType = builder.simpleObject("ReportQuery", {
  fields: (t) => ({
    type: t.field({ type: ReportTypeType }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    filters: t.field({ type: [FilterType] }),
    groupBy: t.field({ type: GroupingType }),
    thenBy: t.field({ type: GroupingType, nullable: true }),
    approvedOnly: t.boolean(),
    billableOnly: t.boolean(),
  }),
});

export const SavedReportType = builder.simpleObject("SavedReport", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    rolling: t.field({
      type: RollingPeriodType,
      nullable: true,
      description: "If set, it replaces the query's dates.",
    }),
    query: t.field({ type: QueryType }),
  }),
});

const LineType = builder.simpleInterface("ReportLine", {
  fields: (t) => ({
    key: t.string({ nullable: true, description: "An id, or the first day of a week or month." }),
    name: t.string({ nullable: true }),
    figures: t.floatList(FIGURES),
  }),
});

const PartType = builder.simpleObject("ReportPart", { interfaces: [LineType], fields: () => ({}) });

const GroupType = builder.simpleObject("ReportGroup", {
  interfaces: [LineType],
  fields: (t) => ({ parts: t.field({ type: [PartType], description: "By the second grouping." }) }),
});

export const ReportResultType = builder.simpleObject("Report", {
  fields: (t) => ({ figures: t.floatList(FIGURES), groups: t.field({ type: [GroupType] }) }),
});

export const RecordType = builder.simpleObject("ReportRecord", {
  fields: (t) => ({
    id: t.string(),
    subjectId: t.field({ type: "Id", description: "Its timesheet week, expense or leave request, or a day's person." }),
    date: t.field({ type: "Date" }),
    personName: t.string(),
    description: t.string(),
    figures: t.floatList(FIGURES),
  }),
});

export const ChoiceType = builder.simpleObject("ReportChoice", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    detail: t.string({ nullable: true, description: "A project's code, or a trip's first day." }),
    active: t.boolean(),
  }),
});
