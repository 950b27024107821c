import { FINDING_KINDS } from "@hr/rules/attendance/findings";
import { builder } from "../../graphql/builder.ts";

const FindingKindType = builder.enumType("FindingKind", { values: FINDING_KINDS });

export const FindingType = builder.simpleObject("Finding", {
  description: "Something about a day that the manager and HR should know.",
  fields: (t) => ({
    kind: t.field({ type: FindingKindType }),
    minutes: t.int({
      description:
        "How late, how short, how long the rest, the average week, the year's overtime or the time clocked. Otherwise zero.",
    }),
  }),
});
