import { parseInput } from "@hr/rules/input/parse-input";
import { NAME_KINDS } from "@hr/rules/timesheets/tracked-time";
import { confirmedNamesInput, NAME_STATES, nameMatchInput } from "@hr/rules/timesheets/tracker";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { addImportMutation } from "../../../imports/fields.ts";
import { confirmTrackerNames } from "./confirm-names.ts";
import { hoursImport } from "./import-file.ts";
import { matchTrackerName } from "./match-name.ts";
import { listTrackerNames } from "./names.ts";
import { removeImportedHours } from "./remove-imported-hours.ts";
import { listNameSuggestions } from "./suggestions.ts";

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

const SuggestionType = builder.simpleObject("TrackerNameSuggestion", {
  description: "An unmatched name, and the one person here who bears it.",
  fields: (t) => ({ name: t.string(), targetId: t.field({ type: "Id" }), email: t.string() }),
});

const MatchInput = builder.inputType("TrackerNameMatchInput", {
  fields: (t) => ({ name: t.string(), targetId: t.field({ type: "Id" }) }),
});

builder.queryFields((t) => ({
  trackerNames: t.field({
    type: pageType(NameType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listTrackerNames(context, page)),
  }),
  trackerNameSuggestions: t.field({
    type: [SuggestionType],
    description: "The first 200.",
    resolve: (_, _args, request) => asMember(request, listNameSuggestions),
  }),
}));

builder.mutationFields((t) => ({
  confirmTrackerNames: t.boolean({
    args: { matches: t.arg({ type: [MatchInput] }) },
    resolve: (_, args, request) =>
      asMember(request, (context) => confirmTrackerNames(context, parseInput(confirmedNamesInput, args))),
  }),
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

addImportMutation("importHours", hoursImport);
