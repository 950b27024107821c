import { parseInput } from "@hr/rules/input/parse-input";
import { billingRateInput, costRateInput } from "@hr/rules/projects/rates";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { deleteBillingRate, saveBillingRate } from "./billing-rates.ts";
import { deleteCostRate, saveCostRate } from "./cost-rates.ts";
import { listBillingRates, listCostRates } from "./rate-queries.ts";

const HourlyRateType = builder.simpleInterface("HourlyRate", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    perHour: t.field({ type: "MinorUnits" }),
    validFrom: t.field({ type: "Date" }),
    validUntil: t.field({ type: "Date", nullable: true, description: "The day before the next rate of its kind." }),
  }),
});

const BillingRateType = builder.simpleObject("BillingRate", {
  interfaces: [HourlyRateType],
  fields: (t) => ({
    customerId: t.field({ type: "Id", nullable: true }),
    customerName: t.string({ nullable: true }),
    projectId: t.field({ type: "Id", nullable: true }),
    projectName: t.string({ nullable: true }),
    memberId: t.field({ type: "Id", nullable: true }),
    memberName: t.string({ nullable: true }),
  }),
});

const CostRateType = builder.simpleObject("CostRate", {
  interfaces: [HourlyRateType],
  fields: (t) => ({ memberId: t.field({ type: "Id" }), memberName: t.string() }),
});

const BillingRateInput = builder.inputType("BillingRateInput", {
  description: "It names a customer, a project, or a project and a person. The most specific rate of a day applies.",
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    customerId: t.field({ type: "Id", required: false }),
    projectId: t.field({ type: "Id", required: false }),
    memberId: t.field({ type: "Id", required: false }),
    perHour: t.field({ type: "MinorUnits" }),
    validFrom: t.field({ type: "Date" }),
  }),
});

const CostRateInput = builder.inputType("CostRateInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    memberId: t.field({ type: "Id" }),
    perHour: t.field({ type: "MinorUnits" }),
    validFrom: t.field({ type: "Date" }),
  }),
});

const RATE_FILTER = builder.args((t) => ({ search: t.string({ defaultValue: "" }), page: t.field(PAGE_ARGUMENT) }));

builder.queryFields((t) => ({
  billingRates: t.field({
    type: pageType(BillingRateType),
    args: {
      ...RATE_FILTER,
      projectId: t.arg({ type: "Id", required: false, description: "Only its rates, and its customer's." }),
    },
    resolve: (_, args, request) => asMember(request, (context) => listBillingRates(context, args)),
  }),
  costRates: t.field({
    type: pageType(CostRateType),
    args: RATE_FILTER,
    resolve: (_, args, request) => asMember(request, (context) => listCostRates(context, args)),
  }),
}));

builder.mutationFields((t) => ({
  saveBillingRate: t.field({
    type: "Id",
    args: { input: t.arg({ type: BillingRateInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveBillingRate(context, parseInput(billingRateInput, input))),
  }),
  deleteBillingRate: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deleteBillingRate(context, id)),
  }),
  saveCostRate: t.field({
    type: "Id",
    args: { input: t.arg({ type: CostRateInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveCostRate(context, parseInput(costRateInput, input))),
  }),
  deleteCostRate: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deleteCostRate(context, id)),
  }),
}));
