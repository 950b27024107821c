import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { hideSetup, loadSetup } from "./setup.ts";

const SetupType = builder.simpleObject("Setup", {
  fields: (t) => ({
    hidden: t.boolean(),
    hasPeople: t.boolean(),
    hasProject: t.boolean(),
    hasLocalHoliday: t.boolean(),
    hasMileageRate: t.boolean(),
    hasConsultant: t.boolean(),
    hasApprover: t.boolean(),
  }),
});

builder.queryField("setup", (t) =>
  t.field({ type: SetupType, resolve: (_, _args, request) => asMember(request, loadSetup) }),
);

builder.mutationField("hideSetup", (t) =>
  t.boolean({
    args: { hidden: t.arg.boolean({ defaultValue: true, description: "False brings the checklist back." }) },
    async resolve(_, { hidden }, request) {
      await asMember(request, (context) => hideSetup(context, hidden));
      return true;
    },
  }),
);
