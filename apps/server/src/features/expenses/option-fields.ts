import { RATE_SOURCES } from "@hr/rules/money/rates";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { loadExpenseOptions } from "./expense-options.ts";
import { MileageRateType } from "./rates/fields.ts";
import { ExpenseCategoryType, ExpensePolicyType } from "./setting-fields.ts";
import { ExpenseLinkType } from "./types.ts";

const RateSourceType = builder.enumType("RateSource", { values: RATE_SOURCES });

const LatestRateType = builder.simpleObject("LatestRate", {
  fields: (t) => ({
    currency: t.string(),
    date: t.field({ type: "Date" }),
    source: t.field({ type: RateSourceType }),
    rate: t.string(),
  }),
});

const TripOptionType = builder.simpleObject("ExpenseTripOption", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    abroad: t.boolean(),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    project: t.field({ type: ExpenseLinkType, nullable: true }),
    customer: t.field({ type: ExpenseLinkType, nullable: true }),
  }),
});

const ExpenseOptionsType = builder.simpleObject("ExpenseOptions", {
  fields: (t) => ({
    categories: t.field({ type: [ExpenseCategoryType] }),
    policies: t.field({ type: [ExpensePolicyType], description: "Those that apply to the member." }),
    mileageRates: t.field({ type: [MileageRateType] }),
    currencyRates: t.field({ type: [LatestRateType] }),
    trips: t.field({ type: [TripOptionType], description: "The member's trips that take expenses." }),
    hasCompanyCard: t.boolean(),
  }),
});

builder.queryField("expenseOptions", (t) =>
  t.field({
    type: ExpenseOptionsType,
    description: "All that the expense form needs to work offline.",
    resolve: (_, _args, request) => asMember(request, loadExpenseOptions),
  }),
);
