import { parseInput } from "@hr/rules/input/parse-input";
import { invitationInput, resendInput } from "@hr/rules/people/inputs";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { LanguageType, RoleType } from "../../graphql/common-types.ts";
import { addImportMutation } from "../../imports/fields.ts";
import { peopleImport } from "./import/import-people.ts";
import { inviteAgain } from "./invite-again.ts";
import { countUninvited, inviteEveryone } from "./invite-everyone.ts";
import { invitePerson } from "./invite-person.ts";
import { countUnsentMail } from "./queries.ts";
import { resendMail } from "./resend-mail.ts";

const InvitationInput = builder.inputType("InvitationInput", {
  fields: (t) => ({
    name: t.string({ required: false, description: "The whole name, if givenName and surname are not known." }),
    givenName: t.string({ required: false }),
    surname: t.string({ required: false }),
    codiceFiscale: t.string({ required: false }),
    department: t.string({ required: false }),
    email: t.string({ description: "Empty for someone who has none. They need a payrollNumber or a codiceFiscale." }),
    role: t.field({ type: RoleType }),
    employed: t.boolean({ required: false, description: "For Finance. By default true." }),
    managedSiteIds: t.field({ type: ["Id"], required: false, description: "For site HR." }),
    language: t.field({ type: LanguageType }),
    managerId: t.field({ type: "Id", required: false }),
    siteId: t.field({ type: "Id", required: false }),
    profileId: t.field({ type: "Id", required: false }),
    payrollNumber: t.string({ required: false }),
    badgeNumber: t.string({ required: false }),
    hireDate: t.field({ type: "Date", required: false }),
  }),
});

builder.queryField("uninvitedCount", (t) =>
  t.int({ resolve: (_, _args, request) => asMember(request, countUninvited) }),
);

const UnsentMailType = builder.simpleObject("UnsentMail", {
  description: "How many people have each mailStatus.",
  fields: (t) => ({ waiting: t.int(), delayed: t.int(), refused: t.int(), undelivered: t.int() }),
});

builder.queryField("unsentMail", (t) =>
  t.field({ type: UnsentMailType, resolve: (_, _args, request) => asMember(request, countUnsentMail) }),
);

builder.mutationFields((t) => ({
  invitePerson: t.field({
    type: "Id",
    args: { input: t.arg({ type: InvitationInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => invitePerson(context, parseInput(invitationInput, input))),
  }),
  inviteAgain: t.boolean({
    args: { id: t.arg({ type: "Id" }) },
    async resolve(_, { id }, request) {
      await asMember(request, (context) => inviteAgain(context, id));
      return true;
    },
  }),
  resendMail: t.boolean({
    description: "Writes again to someone whose mail was given up, at the same address or at a corrected one.",
    args: { id: t.arg({ type: "Id" }), email: t.arg.string() },
    async resolve(_, args, request) {
      await asMember(request, (context) => resendMail(context, parseInput(resendInput, args)));
      return true;
    },
  }),
  inviteEveryone: t.int({
    description: "Invites all who have never been invited, and gives their number.",
    resolve: (_, _args, request) => asMember(request, inviteEveryone),
  }),
}));

addImportMutation("importPeople", peopleImport);
