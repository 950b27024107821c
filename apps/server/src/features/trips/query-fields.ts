import { ADVANCE_STATUSES } from "@hr/rules/trips/advance";
import { TRIP_STATUSES } from "@hr/rules/trips/trip-lifecycle";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT } from "../../graphql/paging.ts";
import { tableType } from "../../graphql/tables.ts";
import { ExpensePageType } from "../expenses/types.ts";
import { PEOPLE_TABLE_ARGUMENTS } from "../people/filter-fields.ts";
import { loadTripRequest } from "./load-trip.ts";
import { BUDGET_VIEWS, listBudgets, listOwnTrips, loadBudgetTotals } from "./trip-lists.ts";
import { listTripExpenses, loadTripStatement } from "./trip-statement.ts";

const TripStatusType = builder.enumType("TripStatus", { values: TRIP_STATUSES });
const AdvanceStatusType = builder.enumType("AdvanceStatus", { values: ADVANCE_STATUSES });
const BudgetViewType = builder.enumType("BudgetView", { values: BUDGET_VIEWS });

const PrepaidItemType = builder.simpleObject("PrepaidItem", {
  fields: (t) => ({
    description: t.string(),
    categoryId: t.field({ type: "Id" }),
    categoryName: t.string(),
    amount: t.field({ type: "MinorUnits" }),
  }),
});

const TripChangeType = builder.simpleObject("TripChange", {
  fields: (t) => ({
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    budget: t.field({ type: "MinorUnits" }),
    reason: t.string(),
  }),
});

const TripOutlineType = builder.simpleInterface("TripOutline", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    status: t.field({ type: TripStatusType }),
    travellerName: t.string(),
    destination: t.string(),
    purpose: t.string(),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    budget: t.field({ type: "MinorUnits" }),
    advance: t.field({ type: "MinorUnits" }),
  }),
});

const TripSummaryType = builder.simpleObject("TripSummary", {
  interfaces: [TripOutlineType],
  fields: (t) => ({ spent: t.field({ type: "MinorUnits" }) }),
});

const TripTotalsType = builder.simpleObject("TripTotals", {
  fields: (t) => ({ rows: t.int(), budget: t.field({ type: "MinorUnits" }), spent: t.field({ type: "MinorUnits" }) }),
});

export const TripPageType = tableType(TripSummaryType, TripTotalsType);

const TripType = builder.simpleObject("Trip", {
  interfaces: [TripOutlineType],
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    managerId: t.field({ type: "Id", nullable: true }),
    abroad: t.boolean(),
    projectId: t.field({ type: "Id", nullable: true }),
    projectName: t.string({ nullable: true }),
    customerId: t.field({ type: "Id", nullable: true }),
    customerName: t.string({ nullable: true }),
    advanceStatus: t.field({ type: AdvanceStatusType }),
    advancePaidOn: t.field({ type: "Date", nullable: true }),
    advancePaidAt: t.field({ type: "Instant", nullable: true, description: "When the payment was recorded." }),
    prepaidItems: t.field({ type: [PrepaidItemType] }),
    waitingChange: t.field({ type: TripChangeType, nullable: true }),
    overlapsAnother: t.boolean({ description: "On the dates of its waiting change, if it has one." }),
    today: t.field({ type: "Date", description: "At the traveller's site." }),
  }),
});

const TripStatementType = builder.simpleObject("TripStatement", {
  description: "Rejected expenses are in none of its amounts.",
  fields: (t) => ({
    expenseCount: t.int(),
    spent: t.field({ type: "MinorUnits" }),
    prepaid: t.field({ type: "MinorUnits" }),
    companyCard: t.field({ type: "MinorUnits" }),
    notYetApproved: t.field({ type: "MinorUnits" }),
    paidAdvance: t.field({ type: "MinorUnits" }),
    settled: t.field({
      type: "MinorUnits",
      description: "By paid runs: its expenses, less what they deducted of its advance.",
    }),
    balance: t.field({
      type: "MinorUnits",
      description: "What is still to be settled, in the traveller's favour. Below zero, they owe it.",
    }),
    reimbursed: t.boolean(),
    advanceDeducted: t.boolean(),
    unpriced: t.int({ description: "How many expenses lack an amount or a rate." }),
    workMinutes: t.int(),
    travelMinutes: t.int(),
    allowanceDays: t.int({ description: "The days so far for which an allowance can be claimed." }),
    claimedAllowanceDays: t.int(),
  }),
});

const BudgetTotalsType = builder.simpleObject("BudgetTotals", {
  description: "Of the trips that are approved and not yet closed.",
  fields: (t) => ({
    budget: t.field({ type: "MinorUnits" }),
    spent: t.field({ type: "MinorUnits" }),
    overBudget: t.int(),
    advancesDue: t.int({ description: "Those of closed and cancelled trips too." }),
  }),
});

builder.queryFields((t) => ({
  trips: t.field({
    type: TripPageType,
    args: { onlyOpen: t.arg.boolean({ defaultValue: false }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listOwnTrips(context, args)),
  }),
  trip: t.field({
    type: TripType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadTripRequest(context, id)),
  }),
  tripStatement: t.field({
    type: TripStatementType,
    args: { tripId: t.arg({ type: "Id" }) },
    resolve: (_, { tripId }, request) => asMember(request, (context) => loadTripStatement(context, tripId)),
  }),
  tripExpenses: t.field({
    type: ExpensePageType,
    args: { tripId: t.arg({ type: "Id" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { tripId, page }, request) => asMember(request, (context) => listTripExpenses(context, tripId, page)),
  }),
  tripBudgets: t.field({
    type: TripPageType,
    args: {
      view: t.arg({ type: BudgetViewType, defaultValue: "open" }),
      search: t.arg.string({ defaultValue: "" }),
      ...PEOPLE_TABLE_ARGUMENTS,
    },
    resolve: (_, args, request) => asMember(request, (context) => listBudgets(context, args)),
  }),
  tripBudgetTotals: t.field({
    type: BudgetTotalsType,
    resolve: (_, _args, request) => asMember(request, loadBudgetTotals),
  }),
}));
