import { parseInput } from "@hr/rules/input/parse-input";
import { ownDetailsInput } from "@hr/rules/people/inputs";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { LanguageType } from "../../graphql/common-types.ts";
import { loadOwnEmployment } from "./own-employment.ts";
import { saveOwnDetails } from "./save-own-details.ts";

const OwnEmploymentType = builder.simpleObject("OwnEmployment", {
  fields: (t) => ({
    legalName: t.string(),
    codiceFiscale: t.string({ nullable: true }),
    payrollNumber: t.string({ nullable: true }),
    department: t.string({ nullable: true }),
    managerName: t.string({ nullable: true }),
    siteName: t.string({ nullable: true }),
    scheduleName: t.string({ nullable: true }),
    weeklyMinutes: t.int({ description: "With a schedule, the average over its cycle." }),
    hireDate: t.field({ type: "Date" }),
  }),
});

builder.queryField("ownEmployment", (t) =>
  t.field({ type: OwnEmploymentType, resolve: (_, _args, request) => asMember(request, loadOwnEmployment) }),
);

builder.mutationField("saveOwnDetails", (t) =>
  t.boolean({
    args: { name: t.arg.string(), language: t.arg({ type: LanguageType }) },
    async resolve(_, args, request) {
      await asMember(request, (context) => saveOwnDetails(context, parseInput(ownDetailsInput, args)));
      return true;
    },
  }),
);
