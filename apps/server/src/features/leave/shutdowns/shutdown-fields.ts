import { parseInput } from "@hr/rules/input/parse-input";
import { inclusionInput, shutdownInput } from "@hr/rules/leave/inputs";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { bookShutdown } from "./book-shutdown.ts";
import { cancelShutdown } from "./cancel-shutdown.ts";
import { includeInShutdown } from "./include-in-shutdown.ts";
import { listShutdowns, showShutdown } from "./shutdown-queries.ts";

const ShutdownInput = builder.inputType("ShutdownInput", {
  fields: (t) => ({
    siteId: t.field({ type: "Id", required: false, description: "Without it, all sites close." }),
    categoryId: t.field({ type: "Id" }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    note: t.string({ defaultValue: "" }),
    allowOverdraft: t.boolean({ defaultValue: false }),
  }),
});

const BookedShutdownType = builder.simpleObject("BookedShutdown", {
  fields: (t) => ({
    booked: t.int({ description: "For how many people leave was booked." }),
    short: t.stringList({ description: "Who was skipped, because they have too little left." }),
  }),
});

const LeftOutType = builder.simpleObject("LeftOutPerson", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string() }),
});

const ShutdownType = builder.simpleObject("Shutdown", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    siteId: t.field({ type: "Id", nullable: true, description: "Null for all sites." }),
    siteName: t.string({ nullable: true }),
    categoryId: t.field({ type: "Id" }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    note: t.string(),
    cancelled: t.boolean(),
    covered: t.int({ description: "For how many people it has booked leave." }),
    leftOut: t.field({
      type: [LeftOutType],
      description: "Those who were skipped, or whose part HR cancelled or shortened.",
    }),
  }),
});

const InclusionInput = builder.inputType("ShutdownInclusionInput", {
  fields: (t) => ({
    shutdownId: t.field({ type: "Id" }),
    memberId: t.field({ type: "Id" }),
    categoryId: t.field({ type: "Id" }),
  }),
});

builder.queryFields((t) => ({
  shutdowns: t.field({
    type: pageType(ShutdownType),
    args: { siteId: t.arg({ type: "Id", required: false }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listShutdowns(context, args)),
  }),
  shutdown: t.field({
    type: ShutdownType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => showShutdown(context, id)),
  }),
}));

builder.mutationFields((t) => ({
  bookShutdown: t.field({
    type: BookedShutdownType,
    args: { input: t.arg({ type: ShutdownInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => bookShutdown(context, parseInput(shutdownInput, input))),
  }),
  includeInShutdown: t.field({
    type: "Id",
    description: "Covers someone who was left out, whatever their balance.",
    args: { input: t.arg({ type: InclusionInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => includeInShutdown(context, parseInput(inclusionInput, input))),
  }),
  cancelShutdown: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => cancelShutdown(context, id)),
  }),
}));
