import { EMPLOYEE_ROLES } from "@hr/rules/accounts/roles";
import { parseInput } from "@hr/rules/input/parse-input";
import { invitationInput } from "@hr/rules/people/inputs";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { LanguageType, RoleType } from "../../graphql/common-types.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { invitePerson } from "./invite-person.ts";
import { listDirectory } from "./queries.ts";

const ColleagueType = builder.simpleObject("Colleague", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string() }),
});

const InvitationInput = builder.inputType("InvitationInput", {
  fields: (t) => ({
    name: t.string(),
    email: t.string(),
    role: t.field({ type: RoleType }),
    language: t.field({ type: LanguageType }),
    managerId: t.field({ type: "Id", required: false }),
    siteId: t.field({ type: "Id", required: false }),
    hireDate: t.field({ type: "Date", required: false }),
  }),
});

builder.queryField("directory", (t) =>
  t.field({
    type: pageType(ColleagueType),
    args: {
      search: t.arg.string({ defaultValue: "" }),
      roles: t.arg({ type: [RoleType], defaultValue: [...EMPLOYEE_ROLES] }),
      inSight: t.arg.boolean({ defaultValue: false }),
      page: t.arg(PAGE_ARGUMENT),
    },
    resolve: (_, args, request) => asMember(request, (context) => listDirectory(context, args)),
  }),
);

builder.mutationField("invitePerson", (t) =>
  t.field({
    type: "Id",
    args: { input: t.arg({ type: InvitationInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => invitePerson(context, parseInput(invitationInput, input))),
  }),
);
