import { ERASURE_BLOCKERS, retentionInput } from "@hr/rules/erasure/erasure";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { checkErasure } from "./check-erasure.ts";
import { erasePerson } from "./erase-person.ts";
import { listLeavers, loadRetentionYears, saveRetentionYears } from "./retention.ts";

const BlockerType = builder.enumType("ErasureBlocker", { values: ERASURE_BLOCKERS });

const LeaverType = builder.simpleObject("RetainedLeaver", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    keptUntil: t.field({ type: "Date", description: "The last day of their retention period." }),
  }),
});

const CheckType = builder.simpleObject("ErasureCheck", {
  fields: (t) => ({
    name: t.string(),
    erasedAt: t.field({ type: "Instant", nullable: true }),
    keptUntil: t.field({ type: "Date", nullable: true, description: "Null while they have access." }),
    blockers: t.field({ type: [BlockerType] }),
    namedDocuments: t.stringList({ description: "The titles of the company's documents that name them." }),
    hasNamesake: t.boolean({ description: "If so, their name stays in records that are not about them." }),
  }),
});

const LeaverPageType = pageType(LeaverType);

builder.queryFields((t) => ({
  retentionYears: t.int({ resolve: (_, _args, request) => asMember(request, loadRetentionYears) }),
  retainedLeavers: t.field({
    type: LeaverPageType,
    description: "Those who have left and are not erased, by the end of their retention period.",
    args: { search: t.arg.string({ defaultValue: "" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listLeavers(context, args)),
  }),
  erasureCheck: t.field({
    type: CheckType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => checkErasure(context, id)),
  }),
}));

builder.mutationFields((t) => ({
  saveRetentionYears: t.int({
    args: { years: t.arg.int() },
    resolve: (_, args, request) =>
      asMember(request, (context) => saveRetentionYears(context, parseInput(retentionInput, args).years)),
  }),
  erasePerson: t.string({
    description: "Erases a leaver's personal data for good. Gives the alias under which their figures stay.",
    args: { id: t.arg({ type: "Id" }), typedName: t.arg.string({ description: "Their name, as a confirmation." }) },
    resolve: (_, { id, typedName }, request) => asMember(request, (context) => erasePerson(context, id, typedName)),
  }),
}));
