import { parseInput } from "@hr/rules/input/parse-input";
import { certificateInput, leaveInput, shorterLeaveInput } from "@hr/rules/leave/inputs";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { addImportMutation } from "../../imports/fields.ts";
import { cancelLeave } from "./cancel-leave.ts";
import { correctCertificate } from "./correct-certificate.ts";
import { bookedLeaveImport } from "./import-booked-leave.ts";
import { requestLeave } from "./request-leave.ts";
import { shortenLeave } from "./shorten-leave.ts";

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
  correctCertificate: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), certificate: t.arg.string() },
    resolve: (_, args, request) =>
      asMember(request, (context) => correctCertificate(context, parseInput(certificateInput, args))),
  }),
}));

addImportMutation("importBookedLeave", bookedLeaveImport);
