import { parseInput } from "@hr/rules/input/parse-input";
import { leaveInput, shorterLeaveInput, shutdownInput } from "@hr/rules/leave/inputs";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { cancelLeave } from "./cancel-leave.ts";
import { requestLeave } from "./request-leave.ts";
import { shortenLeave } from "./shorten-leave.ts";
import { bookShutdown } from "./shutdowns/book-shutdown.ts";
import { cancelShutdown } from "./shutdowns/cancel-shutdown.ts";

export const LeaveInput = builder.inputType("LeaveInput", {
  fields: (t) => ({
    memberId: t.field({ type: "Id", required: false, description: "For HR, entering someone else's leave." }),
    categoryId: t.field({ type: "Id" }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    halfStart: t.boolean({ defaultValue: false, description: "It begins at midday." }),
    halfEnd: t.boolean({ defaultValue: false, description: "It ends at midday." }),
    startTime: t.string({ required: false, description: "HH:MM, for a range of hours on one day." }),
    endTime: t.string({ required: false }),
    certificate: t.string({ defaultValue: "" }),
    note: t.string({ defaultValue: "" }),
  }),
});

const ShorterLeaveInput = builder.inputType("ShorterLeaveInput", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    halfStart: t.boolean({ defaultValue: false }),
    halfEnd: t.boolean({ defaultValue: false }),
  }),
});

const ShutdownInput = builder.inputType("ShutdownInput", {
  fields: (t) => ({
    siteId: t.field({ type: "Id" }),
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

builder.mutationFields((t) => ({
  requestLeave: t.field({
    type: "Id",
    args: { input: t.arg({ type: LeaveInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => requestLeave(context, parseInput(leaveInput, input))),
  }),
  cancelLeave: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => cancelLeave(context, id)),
  }),
  shortenLeave: t.field({
    type: "Id",
    args: { input: t.arg({ type: ShorterLeaveInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => shortenLeave(context, parseInput(shorterLeaveInput, input))),
  }),
  bookShutdown: t.field({
    type: BookedShutdownType,
    args: { input: t.arg({ type: ShutdownInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => bookShutdown(context, parseInput(shutdownInput, input))),
  }),
  cancelShutdown: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => cancelShutdown(context, id)),
  }),
}));
