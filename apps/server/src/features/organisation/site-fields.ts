import { parseInput } from "@hr/rules/input/parse-input";
import { siteInput } from "@hr/rules/organisation/inputs";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { pageType } from "../../graphql/paging.ts";
import { LIST_FILTER } from "./list-filter.ts";
import { saveSite } from "./save-site.ts";
import { countStaff, listSites, loadSite } from "./site-queries.ts";

const SiteType = builder.simpleObject("Site", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    city: t.string(),
    country: t.string(),
    timeZone: t.string(),
    active: t.boolean(),
  }),
});

const SiteInput = builder.inputType("SiteInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    name: t.string(),
    city: t.string(),
    country: t.string(),
    timeZone: t.string(),
    active: t.boolean({ defaultValue: true }),
  }),
});

builder.queryFields((t) => ({
  sites: t.field({
    type: pageType(SiteType),
    args: LIST_FILTER,
    resolve: (_, args, request) => asMember(request, (context) => listSites(context, args)),
  }),
  site: t.field({
    type: SiteType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadSite(context, id)),
  }),
  siteStaffCount: t.int({
    description: "How many people work at the site now, or are due to.",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => countStaff(context, id)),
  }),
}));

builder.mutationField("saveSite", (t) =>
  t.field({
    type: "Id",
    args: { input: t.arg({ type: SiteInput }) },
    resolve: (_, { input }, request) => asMember(request, (context) => saveSite(context, parseInput(siteInput, input))),
  }),
);
