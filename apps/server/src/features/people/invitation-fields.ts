import { parseInput } from "@hr/rules/input/parse-input";
import { invitationInput } from "@hr/rules/people/inputs";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { LanguageType, RoleType } from "../../graphql/common-types.ts";
import { invitePerson } from "./invite-person.ts";

const InvitationInput = builder.inputType("InvitationInput", {
  fields: (t) => ({
    name: t.string(),
    email: t.string(),
    role: t.field({ type: RoleType }),
    language: t.field({ type: LanguageType }),
    managerId: t.field({ type: "Id", required: false }),
    siteId: t.field({ type: "Id", required: false }),
    profileId: t.field({ type: "Id", required: false }),
    payrollNumber: t.string({ required: false }),
    hireDate: t.field({ type: "Date", required: false }),
  }),
});

builder.mutationFields((t) => ({
  invitePerson: t.field({
    type: "Id",
    args: { input: t.arg({ type: InvitationInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => invitePerson(context, parseInput(invitationInput, input))),
  }),
}));
