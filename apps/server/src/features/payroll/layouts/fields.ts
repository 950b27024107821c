import { parseInput } from "@hr/rules/input/parse-input";
import { layoutInput } from "@hr/rules/payroll/layout";
import { asMember, taskOf } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { previewLayout } from "./preview-layout.ts";
import { listLayouts, loadLayout } from "./queries.ts";
import { addLayout, changeLayout, deleteLayout } from "./save-layout.ts";
import { LayoutInput, LayoutType } from "./types.ts";

builder.queryFields((t) => ({
  payrollLayouts: t.field({
    type: [LayoutType],
    description: "The caller's own. They are the same in each of their organisations.",
    resolve: (_, _args, request) => asMember(request, listLayouts),
  }),
  payrollLayout: t.field({
    type: LayoutType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadLayout(context, id)),
  }),
  previewPayrollLayout: t.stringList({
    description: "The first lines of the month's file.",
    args: { month: t.arg({ type: "Month" }), input: t.arg({ type: LayoutInput }) },
    resolve: (_, { month, input }, request) => previewLayout(taskOf(request), month, parseInput(layoutInput, input)),
  }),
}));

builder.mutationFields((t) => ({
  savePayrollLayout: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id", required: false }), input: t.arg({ type: LayoutInput }) },
    resolve: (_, { id, input }, request) =>
      asMember(request, (context) => {
        const layout = parseInput(layoutInput, input);
        return id ? changeLayout(context, id, layout) : addLayout(context, layout);
      }),
  }),
  deletePayrollLayout: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deleteLayout(context, id)),
  }),
}));
