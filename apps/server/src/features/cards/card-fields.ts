import { cardInput } from "@hr/rules/cards/card";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { listCards, saveCard } from "./cards.ts";

const CardType = builder.simpleObject("CompanyCard", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    memberId: t.field({ type: "Id" }),
    holderName: t.string(),
    lastFour: t.string(),
    label: t.string(),
    active: t.boolean(),
  }),
});

const CardInputType = builder.inputType("CompanyCardInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    memberId: t.field({ type: "Id" }),
    lastFour: t.string(),
    label: t.string({ defaultValue: "" }),
    active: t.boolean({ defaultValue: true }),
  }),
});

builder.queryField("companyCards", (t) =>
  t.field({
    type: pageType(CardType),
    args: { search: t.arg.string({ defaultValue: "" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listCards(context, args)),
  }),
);

builder.mutationField("saveCompanyCard", (t) =>
  t.field({
    type: "Id",
    args: { input: t.arg({ type: CardInputType }) },
    resolve: (_, { input }, request) => asMember(request, (context) => saveCard(context, parseInput(cardInput, input))),
  }),
);
