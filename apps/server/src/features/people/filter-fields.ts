import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { TABLE_ARGUMENTS } from "../../graphql/tables.ts";
import { loadFilterChoices } from "./people-filter.ts";

const FilterInput = builder.inputType("PeopleFilter", {
  description: "Keeps the rows of those who have this site, department and manager today.",
  fields: (t) => ({
    siteId: t.field({ type: "Id", required: false }),
    department: t.string({ required: false }),
    managerId: t.field({ type: "Id", required: false }),
  }),
});

export const PEOPLE_TABLE_ARGUMENTS = builder.args((t) => ({
  ...TABLE_ARGUMENTS,
  filter: t.field({ type: FilterInput, required: false }),
}));

const ChoiceType = builder.simpleObject("FilterChoice", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string() }),
});

const ChoicesType = builder.simpleObject("PeopleFilterChoices", {
  fields: (t) => ({
    sites: t.field({ type: [ChoiceType] }),
    departments: t.stringList(),
    managers: t.field({ type: [ChoiceType] }),
  }),
});

builder.queryField("peopleFilterChoices", (t) =>
  t.field({ type: ChoicesType, resolve: (_, _args, request) => asMember(request, loadFilterChoices) }),
);
