import { amendmentReason, expenseInput } from "@hr/rules/expenses/expense";
import { parseInput } from "@hr/rules/input/parse-input";
import { correctionReason } from "@hr/rules/money/correction";
import { uploaderWith } from "../../../files/uploads.ts";
import { asMember, asWritingTask } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { storeReceiptFile } from "../../receipts/store-receipt.ts";
import { takeUpload } from "../../receipts/take-upload.ts";
import { ExpenseInputType } from "../input-types.ts";
import { amendExpense } from "./amend-expense.ts";
import { voidExpense } from "./void-expense.ts";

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
    async resolve(_, { input, reason, receipt }, request) {
      const amendment = { ...parseInput(amendmentReason, { reason }), input: parseInput(expenseInput, input) };
      if (!receipt) return asMember(request, (context) => amendExpense(context, amendment));

      return asWritingTask(request, async (task) => {
        const uploader = await uploaderWith(task, "expenses.amend");
        const file = await takeUpload(uploader, receipt.uploadId);
        return storeReceiptFile(uploader, { expenseId: input.id, file }, (stored) =>
          task.commit((context) =>
            amendExpense(context, { ...amendment, file: stored, oldReceiptId: receipt.oldReceiptId }),
          ),
        );
      });
    },
  }),
);

builder.mutationField("voidExpense", (t) =>
  t.field({
    type: "Id",
    description:
      "Sets an approved or paid expense to nothing. The next run and the next statement take back what was paid or billed.",
    args: { id: t.arg({ type: "Id" }), reason: t.arg.string() },
    resolve: (_, { id, ...input }, request) =>
      asMember(request, (context) => voidExpense(context, id, parseInput(correctionReason, input).reason)),
  }),
);
