import { GAP_KINDS } from "@hr/rules/payroll/gaps";
import { MONTH_STATES } from "@hr/rules/payroll/month-state";
import { PAY_ITEM_KINDS } from "@hr/rules/schedules/pay-items";
import { builder } from "../../../graphql/builder.ts";

const MonthStateType = builder.enumType("MonthState", { values: MONTH_STATES });
export const PayItemType = builder.enumType("PayItem", { values: PAY_ITEM_KINDS });
const GapKindType = builder.enumType("PayrollGapKind", { values: GAP_KINDS });

const VersionType = builder.simpleObject("MonthVersion", {
  fields: (t) => ({
    version: t.int(),
    closedAt: t.field({ type: "Instant" }),
    closedBy: t.string(),
    differenceCount: t.int(),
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
    partlyTrackedCount: t.int({
      description: "People who were employed in the month before their attendance was tracked.",
    }),
  }),
});

export const ClientType = builder.simpleObject("PayrollClient", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    month: t.field({ type: "Month" }),
    state: t.field({ type: MonthStateType }),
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
