import { parseInput } from "@hr/rules/input/parse-input";
import { allowanceRateInput } from "@hr/rules/trips/allowance";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { deleteTaxFreeLimit, listTaxFreeLimits, saveTaxFreeLimit } from "./tax-free-limits.ts";

const LimitType = builder.simpleObject("TaxFreeLimit", {
  description: "The most of a day's allowance that is free of tax.",
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    validFrom: t.field({ type: "Date" }),
    home: t.field({ type: "MinorUnits" }),
    abroad: t.field({ type: "MinorUnits" }),
  }),
});

const LimitInput = builder.inputType("TaxFreeLimitInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    validFrom: t.field({ type: "Date" }),
    home: t.field({ type: "MinorUnits" }),
    abroad: t.field({ type: "MinorUnits" }),
  }),
});

builder.queryField("taxFreeLimits", (t) =>
  t.field({
    type: pageType(LimitType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listTaxFreeLimits(context, page)),
  }),
);

builder.mutationFields((t) => ({
  saveTaxFreeLimit: t.field({
    type: "Id",
    args: { input: t.arg({ type: LimitInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveTaxFreeLimit(context, parseInput(allowanceRateInput, input))),
  }),
  deleteTaxFreeLimit: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deleteTaxFreeLimit(context, id)),
  }),
}));
