import { GAP_KINDS } from "@hr/rules/payroll/gaps";
import { PAYROLL_FORMATS } from "@hr/rules/payroll/inputs";
import { MONTH_STATES } from "@hr/rules/payroll/month-state";
import { PAY_ITEM_KINDS } from "@hr/rules/schedules/pay-items";
import { builder } from "../../../graphql/builder.ts";
import { LayoutType } from "../layouts/types.ts";

export const MonthStateType = builder.enumType("MonthState", { values: MONTH_STATES });
export const PayItemType = builder.enumType("PayItem", { values: PAY_ITEM_KINDS });
const GapKindType = builder.enumType("PayrollGapKind", { values: GAP_KINDS });

export const FormatType = builder.enumType("PayrollFormat", { values: PAYROLL_FORMATS });

export const SelectionInput = builder.inputType("MonthSelection", {
  description: "Without a version it means the newest, or the provisional figures of an open month.",
  fields: (t) => ({
    month: t.field({ type: "Month" }),
    version: t.int({ required: false }),
    siteId: t.field({ type: "Id", required: false }),
  }),
});

export const LAYOUT_ARGUMENT = { type: "Id", required: false, description: "For the format `ownLayout`." } as const;

export const FileType = builder.simpleObject("PayrollFile", {
  fields: (t) => ({ format: t.field({ type: FormatType }), layout: t.field({ type: LayoutType, nullable: true }) }),
});

const VersionType = builder.simpleObject("MonthVersion", {
  fields: (t) => ({
    version: t.int(),
    closedAt: t.field({ type: "Instant" }),
    closedBy: t.string(),
    recodedBy: t.string({ nullable: true, description: "Who gave the figures of the version before other codes." }),
    differenceCount: t.int(),
    downloadedBefore: t.int({ nullable: true, description: "The version that the caller had before this one." }),
    notes: t.stringList({ description: "The ways in which it is incomplete." }),
  }),
});

const SiteType = builder.simpleObject("PayrollSite", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string() }),
});

export const OverviewType = builder.simpleObject("PayrollMonth", {
  fields: (t) => ({
    month: t.field({ type: "Month" }),
    state: t.field({ type: MonthStateType }),
    versions: t.field({ type: [VersionType], description: "Newest first." }),
    sites: t.field({ type: [SiteType] }),
    usualFile: t.field({ type: FileType }),
    lacksCodes: t.boolean({ description: "The month is closed, but the usual file cannot be made." }),
    hasVouchers: t.boolean(),
    mayKeepCodes: t.boolean(),
    partlyTrackedCount: t.int({
      description: "People who were employed in the month before their attendance was tracked.",
    }),
  }),
});

const LineType = builder.simpleObject("PayLine", {
  fields: (t) => ({ date: t.field({ type: "Date" }), minutes: t.int() }),
});

const TotalType = builder.simpleObject("PayTotal", {
  fields: (t) => ({
    key: t.string(),
    item: t.field({ type: PayItemType }),
    code: t.string(),
    name: t.string(),
    minutes: t.int(),
    days: t.int(),
    lines: t.field({ type: [LineType] }),
  }),
});

export const PersonType = builder.simpleObject("PayrollPerson", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    payrollNumber: t.string({ nullable: true }),
    totals: t.field({ type: [TotalType] }),
  }),
});

const ItemSumType = builder.simpleObject("PayItemSum", {
  fields: (t) => ({
    key: t.string(),
    item: t.field({ type: PayItemType }),
    code: t.string(),
    name: t.string(),
    minutes: t.int(),
    days: t.int(),
  }),
});

export const PeopleTotalsType = builder.simpleObject("PayrollTotals", {
  fields: (t) => ({ rows: t.int(), items: t.field({ type: [ItemSumType], description: "Those that anyone has." }) }),
});

export const GapType = builder.simpleObject("PayrollGap", {
  fields: (t) => ({
    kind: t.field({ type: GapKindType }),
    personId: t.field({ type: "Id", nullable: true }),
    name: t.string(),
    what: t.string(),
  }),
});

export const ChangeType = builder.simpleObject("PayrollChange", {
  fields: (t) => ({ what: t.string(), before: t.string({ nullable: true }), after: t.string({ nullable: true }) }),
});

export const DifferenceType = builder.simpleObject("PayrollDifference", {
  fields: (t) => ({
    name: t.string(),
    personId: t.field({ type: "Id", nullable: true }),
    date: t.field({ type: "Date", nullable: true }),
    change: t.field({ type: ChangeType }),
  }),
});
