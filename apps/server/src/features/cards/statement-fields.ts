import { PURCHASE_SIGNS } from "@hr/rules/cards/statement-layout";
import { parseInput } from "@hr/rules/input/parse-input";
import { correctionReason } from "@hr/rules/money/correction";
import { asMember, asWritingTask } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { ImportInput, ImportReportType } from "../../imports/fields.ts";
import { deleteCardStatement } from "./delete-statement.ts";
import { importCardStatement } from "./import/import-statement.ts";
import { listCardStatements, loadCardStatement } from "./statement-queries.ts";

const PurchaseSignType = builder.enumType("PurchaseSign", { values: PURCHASE_SIGNS });

const StatementType = builder.simpleObject("CardStatement", {
  description: "Its amounts are in the accounting currency.",
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    importedAt: t.field({ type: "Instant" }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    holderName: t.string({ description: "The first of its holders, by name." }),
    holders: t.int(),
    charges: t.int(),
    total: t.field({ type: "MinorUnits" }),
    unexplainedCharges: t.int(),
    unexplained: t.field({ type: "MinorUnits" }),
  }),
});

builder.queryFields((t) => ({
  cardStatements: t.field({
    type: pageType(StatementType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listCardStatements(context, page)),
  }),

  cardStatement: t.field({
    type: StatementType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadCardStatement(context, id)),
  }),
}));

builder.mutationFields((t) => ({
  importCardStatement: t.field({
    type: ImportReportType,
    args: {
      input: t.arg({ type: ImportInput }),
      cardId: t.arg({ type: "Id", required: false, description: "Answers the question `card`." }),
      purchaseSign: t.arg({
        type: PurchaseSignType,
        required: false,
        description: "Answers the question of that name.",
      }),
      withSavedMapping: t.arg.boolean({ defaultValue: true }),
    },
    resolve: (_, { input, ...answers }, request) =>
      asWritingTask(request, (task) => importCardStatement(task, { ...input, ...answers })),
  }),

  deleteCardStatement: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), reason: t.arg.string() },
    resolve: (_, { id, ...input }, request) =>
      asMember(request, (context) => deleteCardStatement(context, id, parseInput(correctionReason, input).reason)),
  }),
}));
