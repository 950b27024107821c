import { parseInput } from "@hr/rules/input/parse-input";
import { NAME_KINDS } from "@hr/rules/timesheets/tracked-time";
import { NAME_STATES, nameMatchInput } from "@hr/rules/timesheets/tracker";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { addImportMutation } from "../../../imports/fields.ts";
import { importHours } from "./import-file.ts";
import { matchTrackerName } from "./match-name.ts";
import { listTrackerNames } from "./names.ts";
import { removeImportedHours } from "./remove-imported-hours.ts";

const KindType = builder.enumType("TrackerNameKind", { values: NAME_KINDS });
const StateType = builder.enumType("TrackerNameState", { values: NAME_STATES });

const NameType = builder.simpleObject("TrackerName", {
  description: "What a time tracker or a file calls a person or a project.",
  fields: (t) => ({
    kind: t.field({ type: KindType }),
    name: t.string(),
    state: t.field({ type: StateType }),
    targetId: t.field({ type: "Id", nullable: true }),
    targetName: t.string({ nullable: true }),
  }),
});

builder.queryField("trackerNames", (t) =>
  t.field({
    type: pageType(NameType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listTrackerNames(context, page)),
  }),
);

builder.mutationFields((t) => ({
  matchTrackerName: t.boolean({
    args: {
      kind: t.arg({ type: KindType }),
      name: t.arg.string(),
      targetId: t.arg({ type: "Id", required: false }),
      ignored: t.arg.boolean({ defaultValue: false }),
    },
    resolve: (_, args, request) =>
      asMember(request, (context) => matchTrackerName(context, parseInput(nameMatchInput, args))),
  }),
  removeImportedHours: t.field({
    type: "Id",
    args: { weekStart: t.arg({ type: "Date" }) },
    resolve: (_, { weekStart }, request) => asMember(request, (context) => removeImportedHours(context, weekStart)),
  }),
}));

addImportMutation("importHours", importHours);
