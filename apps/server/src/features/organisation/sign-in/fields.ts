import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { SignInRequirementType } from "../../accounts/types.ts";
import { loadSignInSettings } from "./queries.ts";
import { setSignInRequirement } from "./set-requirement.ts";

const RequirementsType = builder.simpleObject("SignInRequirements", {
  fields: (t) => ({ singleSignOn: t.boolean(), secondFactor: t.boolean() }),
});

const SomePeopleType = builder.simpleObject("SomePeople", {
  fields: (t) => ({ count: t.int(), names: t.stringList({ description: "The first 20." }) }),
});

const SettingsType = builder.simpleObject("SignInSettings", {
  fields: (t) => ({
    required: t.field({ type: RequirementsType }),
    met: t.field({ type: RequirementsType, description: "By the caller's own session." }),
    outsideDomains: t.field({ type: SomePeopleType, description: "Employees whose address single sign-on refuses." }),
    withoutSecondFactor: t.field({ type: SomePeopleType, description: "Out of those who see pay or bank details." }),
  }),
});

builder.queryField("signInSettings", (t) =>
  t.field({ type: SettingsType, resolve: (_, _args, request) => asMember(request, loadSignInSettings) }),
);

builder.mutationField("setSignInRequirement", (t) =>
  t.boolean({
    args: { requirement: t.arg({ type: SignInRequirementType }), required: t.arg.boolean() },
    resolve: (_, change, request) => asMember(request, (context) => setSignInRequirement(context, change)),
  }),
);
