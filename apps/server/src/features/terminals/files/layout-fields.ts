import { parseInput } from "@hr/rules/input/parse-input";
import { CODE_KINDS, FILE_DATE_ORDERS, savedLayoutInput, SEPARATORS } from "@hr/rules/terminals/punch-layout";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { deleteLayout, listLayouts, saveLayout } from "./layouts.ts";

export const SeparatorType = builder.enumType("PunchFileSeparator", { values: SEPARATORS });
export const CodeKindType = builder.enumType("PunchCodeKind", {
  description: "A file names a person by their badge, or else by their payroll number, address or name.",
  values: CODE_KINDS,
});
const DateOrderType = builder.enumType("PunchDateOrder", { values: FILE_DATE_ORDERS });

const PLACE = "Counts columns from 1, or characters if there is no separator. Both ends are included.";

const PlaceType = builder.simpleObject("LinePlace", {
  description: PLACE,
  fields: (t) => ({ from: t.int(), to: t.int() }),
});

const PlaceInput = builder.inputType("LinePlaceInput", {
  description: PLACE,
  fields: (t) => ({ from: t.int(), to: t.int() }),
});

const DirectionType = builder.simpleObject("DirectionPlace", {
  fields: (t) => ({ from: t.int(), to: t.int(), inValues: t.stringList(), outValues: t.stringList() }),
});

const DirectionInput = builder.inputType("DirectionPlaceInput", {
  fields: (t) => ({ from: t.int(), to: t.int(), inValues: t.stringList(), outValues: t.stringList() }),
});

const LayoutType = builder.simpleObject("PunchLayout", {
  fields: (t) => ({
    id: t.string({ description: "The built-in one's is `zkteco`." }),
    name: t.string(),
    separator: t.field({ type: SeparatorType }),
    codeKind: t.field({ type: CodeKindType }),
    code: t.field({ type: PlaceType }),
    date: t.field({ type: PlaceType }),
    dateOrder: t.field({ type: DateOrderType }),
    times: t.field({ type: [PlaceType] }),
    direction: t.field({ type: DirectionType, nullable: true }),
  }),
});

const LayoutInput = builder.inputType("PunchLayoutInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    name: t.string(),
    separator: t.field({ type: SeparatorType }),
    codeKind: t.field({ type: CodeKindType }),
    code: t.field({ type: PlaceInput }),
    date: t.field({ type: PlaceInput }),
    dateOrder: t.field({ type: DateOrderType }),
    times: t.field({ type: [PlaceInput], description: "Several are In, Out, In, Out, and need no direction." }),
    direction: t.field({ type: DirectionInput, required: false }),
  }),
});

builder.queryField("punchLayouts", (t) =>
  t.field({ type: [LayoutType], resolve: (_, _args, request) => asMember(request, listLayouts) }),
);

builder.mutationFields((t) => ({
  savePunchLayout: t.field({
    type: "Id",
    args: { input: t.arg({ type: LayoutInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveLayout(context, parseInput(savedLayoutInput, input))),
  }),
  deletePunchLayout: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deleteLayout(context, id)),
  }),
}));
