import { parseInput } from "@hr/rules/input/parse-input";
import { allowanceClaimInput, allowanceRateInput, COVERS } from "@hr/rules/trips/allowance";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { listAllowanceDays } from "./allowance-days.ts";
import { listAllowanceRates, deleteAllowanceRate, saveAllowanceRate } from "./allowance-rates.ts";
import { claimAllowances } from "./claim-allowances.ts";

const CoverType = builder.enumType("AllowanceCover", { values: COVERS });

const AllowanceClaimType = builder.simpleObject("AllowanceClaim", {
  fields: (t) => ({
    cover: t.field({ type: CoverType }),
    amount: t.field({ type: "MinorUnits" }),
    submitted: t.boolean(),
  }),
});

const AllowanceDayType = builder.simpleObject("AllowanceDay", {
  fields: (t) => ({
    date: t.field({ type: "Date" }),
    fullRate: t.field({ type: "MinorUnits", description: "Zero where no allowance is paid." }),
    claim: t.field({ type: AllowanceClaimType, nullable: true }),
    provided: t.field({
      type: CoverType,
      description: "By the traveller's expenses and, if they ask themselves, their meal voucher.",
    }),
    changeable: t.boolean(),
  }),
});

const AllowanceDayInput = builder.inputType("AllowanceDayInput", {
  fields: (t) => ({ date: t.field({ type: "Date" }), cover: t.field({ type: CoverType }) }),
});

const AllowanceRateType = builder.simpleObject("AllowanceRate", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    validFrom: t.field({ type: "Date" }),
    home: t.field({ type: "MinorUnits" }),
    abroad: t.field({ type: "MinorUnits" }),
  }),
});

const AllowanceRateInput = builder.inputType("AllowanceRateInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    validFrom: t.field({ type: "Date" }),
    home: t.field({ type: "MinorUnits" }),
    abroad: t.field({ type: "MinorUnits" }),
  }),
});

builder.queryFields((t) => ({
  allowanceDays: t.field({
    type: [AllowanceDayType],
    args: { tripId: t.arg({ type: "Id" }) },
    resolve: (_, { tripId }, request) => asMember(request, (context) => listAllowanceDays(context, tripId)),
  }),
  allowanceRates: t.field({
    type: pageType(AllowanceRateType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listAllowanceRates(context, page)),
  }),
}));

builder.mutationFields((t) => ({
  claimAllowances: t.field({
    type: "Id",
    description: "Replaces the trip's daily allowances with these.",
    args: { tripId: t.arg({ type: "Id" }), days: t.arg({ type: [AllowanceDayInput] }) },
    resolve: (_, args, request) =>
      asMember(request, (context) => claimAllowances(context, parseInput(allowanceClaimInput, args))),
  }),
  saveAllowanceRate: t.field({
    type: "Id",
    args: { input: t.arg({ type: AllowanceRateInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveAllowanceRate(context, parseInput(allowanceRateInput, input))),
  }),
  deleteAllowanceRate: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deleteAllowanceRate(context, id)),
  }),
}));
