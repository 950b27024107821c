import { amendmentReason, expenseInput } from "@hr/rules/expenses/expense";
import { parseInput } from "@hr/rules/input/parse-input";
import { requireHr } from "../../../context/permissions.ts";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import type { ApiRequest } from "../../../graphql/request.ts";
import type { PreparedFile } from "../../receipts/prepare-file.ts";
import { takeUpload } from "../../receipts/take-upload.ts";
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

async function prepareUpload(request: ApiRequest, uploadId: string): Promise<PreparedFile> {
  const uploader = await asMember(request, async (context) => context);
  requireHr(uploader.member);
  return takeUpload(uploader, uploadId);
}

builder.mutationField("amendExpense", (t) =>
  t.field({
    type: "Id",
    args: {
      input: t.arg({ type: ExpenseInputType }),
      reason: t.arg.string(),
      receipt: t.arg({ type: ReceiptChangeInput, required: false }),
    },
    async resolve(_, { input, reason, receipt }, request) {
      const file = receipt ? await prepareUpload(request, receipt.uploadId) : null;
      return asMember(request, (context) =>
        amendExpense(context, {
          ...parseInput(amendmentReason, { reason }),
          input: parseInput(expenseInput, input),
          file,
          oldReceiptId: receipt?.oldReceiptId,
        }),
      );
    },
  }),
);
