import { SPEND_UNITS } from "@hr/rules/recharge/project-spend";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { HOURS_AMOUNT, UNPRICED_MINUTES } from "../types.ts";
import { listProjectSpend } from "./followed-projects.ts";
import { loadProjectPage } from "./project-page.ts";

const UnitType = builder.enumType("SpendUnit", { values: SPEND_UNITS });

const SpendType = builder.simpleObject("BudgetSpend", {
  description: "In minor units if the budget is in money and there are rates to measure it with. Otherwise in minutes.",
  fields: (t) => ({ unit: t.field({ type: UnitType }), spent: t.float(), budget: t.float({ nullable: true }) }),
});

const FollowedProjectType = builder.simpleInterface("FollowedProject", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    code: t.string(),
    name: t.string(),
    active: t.boolean(),
    customerName: t.string({ nullable: true }),
    leadName: t.string({ nullable: true }),
    budgetAmount: t.field({ type: "MinorUnits", nullable: true }),
    loggedMinutes: t.int({ description: "Billable or not, and drafts too." }),
    spend: t.field({ type: SpendType }),
  }),
});

const SummaryType = builder.simpleObject("ProjectSpendSummary", {
  interfaces: [FollowedProjectType],
  fields: (t) => ({ unpricedMinutes: t.int({ description: "The hours without a rate, if the budget is in money." }) }),
});

const RunningTotalType = builder.simpleObject("RunningSpend", {
  description: "All that was spent until the end of a week or a month, in the unit of `spend`.",
  fields: (t) => ({ start: t.field({ type: "Date" }), spent: t.float() }),
});

const HistoryType = builder.simpleObject("SpendHistory", {
  fields: (t) => ({
    byWeek: t.boolean({ description: "Otherwise by month." }),
    totals: t.field({ type: [RunningTotalType] }),
  }),
});

const StageType = builder.simpleObject("PricedHours", {
  fields: (t) => ({
    minutes: t.int(),
    hoursAmount: t.field({ type: "MinorUnits", ...HOURS_AMOUNT }),
    unpricedMinutes: t.int(UNPRICED_MINUTES),
  }),
});

const ChargesType = builder.simpleObject("ProjectCharges", {
  fields: (t) => ({
    hoursAmount: t.field({ type: "MinorUnits", ...HOURS_AMOUNT }),
    unpricedMinutes: t.int(),
    recharged: t.field({ type: "MinorUnits", description: "The approved rechargeable expenses, billed or not." }),
    expensesToBill: t.field({ type: "MinorUnits" }),
  }),
});

const CostsType = builder.simpleObject("ProjectCosts", {
  fields: (t) => ({
    hoursCost: t.field({ type: "MinorUnits", nullable: true, description: "Null if no hour has a cost rate." }),
    uncostedMinutes: t.int(),
    uncostedNames: t.stringList({ description: "Up to ten of the people whose hours lack a cost rate." }),
    expenses: t.field({ type: "MinorUnits", description: "All that are approved, rechargeable or not." }),
    margin: t.field({ type: "MinorUnits", nullable: true, description: "Null while any hour lacks a rate." }),
  }),
});

const ProjectSpendType = builder.simpleObject("ProjectSpend", {
  interfaces: [FollowedProjectType],
  fields: (t) => ({
    history: t.field({ type: HistoryType }),
    billed: t.field({ type: StageType }),
    toBill: t.field({ type: StageType }),
    unapproved: t.field({ type: StageType }),
    charges: t.field({ type: ChargesType, nullable: true, description: "Null without billing rates." }),
    costs: t.field({
      type: CostsType,
      nullable: true,
      description: "Null without cost rates that the caller may see.",
    }),
  }),
});

builder.queryFields((t) => ({
  followedProjects: t.field({
    type: pageType(SummaryType),
    description: "Every project for HR and Finance, and for anyone else those that they lead.",
    args: { search: t.arg.string({ defaultValue: "" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listProjectSpend(context, args)),
  }),
  projectSpend: t.field({
    type: ProjectSpendType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadProjectPage(context, id)),
  }),
}));
