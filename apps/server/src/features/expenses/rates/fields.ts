import { currencyRateInput, mileageRateInput } from "@hr/rules/expenses/settings";
import { parseInput } from "@hr/rules/input/parse-input";
import { currencyField } from "@hr/rules/money/rates";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { deleteCurrencyRate, listCurrencyRates, saveCurrencyRate } from "./currency-rates.ts";
import { loadFeedEnabled } from "./fetch-rates.ts";
import { deleteMileageRate, listMileageRates, saveMileageRate } from "./mileage-rates.ts";
import { loadRate } from "./rate-tables.ts";
import { switchRateFeed } from "./switch-rate-feed.ts";

export const MileageRateType = builder.simpleObject("MileageRate", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    vehicle: t.string(),
    perKm: t.string({ description: "In the accounting currency, as a decimal with a dot." }),
    validFrom: t.field({ type: "Date" }),
  }),
});

const MileageRateInputType = builder.inputType("MileageRateInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    vehicle: t.string(),
    perKm: t.string(),
    validFrom: t.field({ type: "Date" }),
  }),
});

const CurrencyRateType = builder.simpleObject("CurrencyRate", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    currency: t.string(),
    rate: t.string({ description: "What one unit is worth in the accounting currency, as a decimal with a dot." }),
    date: t.field({ type: "Date" }),
  }),
});

const CurrencyRateInputType = builder.inputType("CurrencyRateInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    currency: t.string(),
    rate: t.string(),
    date: t.field({ type: "Date" }),
  }),
});

builder.queryFields((t) => ({
  exchangeRate: t.string({
    nullable: true,
    description: "The rate that an expense of this currency and date would get.",
    args: { currency: t.arg.string(), date: t.arg({ type: "Date" }) },
    resolve: (_, { currency, date }, request) =>
      asMember(request, (context) => loadRate(context, parseInput(currencyField, currency), date)),
  }),
  currencyRates: t.field({
    type: pageType(CurrencyRateType),
    description: "HR's own rates.",
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listCurrencyRates(context, page)),
  }),
  mileageRates: t.field({
    type: pageType(MileageRateType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listMileageRates(context, page)),
  }),
  rateFeedEnabled: t.boolean({ resolve: (_, _args, request) => asMember(request, loadFeedEnabled) }),
}));

builder.mutationFields((t) => ({
  saveCurrencyRate: t.field({
    type: "Id",
    args: { input: t.arg({ type: CurrencyRateInputType }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveCurrencyRate(context, parseInput(currencyRateInput, input))),
  }),
  deleteCurrencyRate: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deleteCurrencyRate(context, id)),
  }),
  saveMileageRate: t.field({
    type: "Id",
    args: { input: t.arg({ type: MileageRateInputType }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveMileageRate(context, parseInput(mileageRateInput, input))),
  }),
  deleteMileageRate: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deleteMileageRate(context, id)),
  }),
  switchRateFeed: t.boolean({
    args: { enabled: t.arg.boolean() },
    resolve: (_, { enabled }, request) => asMember(request, (context) => switchRateFeed(context, enabled)),
  }),
}));
