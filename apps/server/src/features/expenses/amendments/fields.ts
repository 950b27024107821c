import { amendmentReason, expenseInput } from "@hr/rules/expenses/expense";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { ExpenseInputType } from "../input-types.ts";
import { amendExpense } from "./amend-expense.ts";

const ReceiptChangeInput = builder.inputType("ReceiptChangeInput", {
  fields: (t) => ({
    uploadId: t.field({ type: "Id" }),
    oldReceiptId: t.field({
      type: "Id",
      required: false,
      description: "It is kept as the original. Null adds the file.",
    }),
  }),
});

builder.mutationField("amendExpense", (t) =>
  t.field({
    type: "Id",
    args: {
      input: t.arg({ type: ExpenseInputType }),
      reason: t.arg.string(),
      receipt: t.arg({ type: ReceiptChangeInput, required: false }),
    },
    resolve: (_, { input, reason, receipt }, request) =>
      asMember(request, (context) =>
        amendExpense(context, {
          ...parseInput(amendmentReason, { reason }),
          input: parseInput(expenseInput, input),
          receipt,
        }),
      ),
  }),
);
