import { amendmentReason, expenseInput } from "@hr/rules/expenses/expense";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { ExpenseInputType } from "../input-types.ts";
import { amendExpense } from "./amend-expense.ts";
import { amendReceipt } from "./amend-receipt.ts";

builder.mutationFields((t) => ({
  amendExpense: t.field({
    type: "Id",
    args: { input: t.arg({ type: ExpenseInputType }), reason: t.arg.string() },
    resolve: (_, args, request) =>
      asMember(request, (context) =>
        amendExpense(context, parseInput(expenseInput, args.input), parseInput(amendmentReason, args).reason),
      ),
  }),
  amendReceipt: t.field({
    type: "Id",
    description: "Adds a receipt to a submitted expense, or replaces one and keeps the original.",
    args: {
      expenseId: t.arg({ type: "Id" }),
      uploadId: t.arg({ type: "Id" }),
      oldReceiptId: t.arg({ type: "Id", required: false }),
      reason: t.arg.string(),
    },
    resolve: (_, args, request) =>
      asMember(request, (context) => amendReceipt(context, { ...args, ...parseInput(amendmentReason, args) })),
  }),
}));
