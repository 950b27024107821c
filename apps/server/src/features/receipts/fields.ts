import { asMember, asMemberOrLeaver, asQueuedWrite, taskOf } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { WriteInput } from "../../graphql/common-types.ts";
import { attachReceipt } from "./attach-receipt.ts";
import { loadReceiptLink } from "./receipt-link.ts";
import { loadReceiptPage } from "./receipt-page.ts";
import { removeReceipt } from "./remove-receipt.ts";
import { storeReceiptFile } from "./store-receipt.ts";
import { takeUpload, uploaderOfWrite } from "./take-upload.ts";

builder.queryField("receiptLink", (t) =>
  t.string({
    description: "A path that gives the receipt's file for 15 minutes.",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadReceiptLink(context, id)),
  }),
);

const ReceiptPageType = builder.simpleObject("ReceiptPage", {
  fields: (t) => ({ dataUri: t.string(), pageCount: t.int() }),
});

builder.queryField("receiptPage", (t) =>
  t.field({
    type: ReceiptPageType,
    description: "A photo, or one page of a PDF, as a JPEG picture.",
    args: { id: t.arg({ type: "Id" }), number: t.arg.int({ defaultValue: 1 }) },
    resolve: (_, { id, number }, request) => loadReceiptPage(taskOf(request), id, number),
  }),
);

builder.mutationFields((t) => ({
  attachReceipt: t.field({
    type: "Id",
    description: "The write's id becomes the receipt's.",
    args: { write: t.arg({ type: WriteInput }), expenseId: t.arg({ type: "Id" }), uploadId: t.arg({ type: "Id" }) },
    async resolve(_, { write, expenseId, uploadId }, request) {
      const uploader = await asMemberOrLeaver(request, (context) => uploaderOfWrite(context, write));
      if (!uploader) return write.id;
      const file = await takeUpload(uploader, uploadId);
      return storeReceiptFile(uploader, { expenseId, file }, (stored) =>
        asQueuedWrite(request, write, (context) => attachReceipt(context, { id: write.id, expenseId }, stored)),
      );
    },
  }),
  removeReceipt: t.field({
    type: "Id",
    args: { write: t.arg({ type: WriteInput }), expenseId: t.arg({ type: "Id" }), id: t.arg({ type: "Id" }) },
    resolve: (_, { write, ...receipt }, request) =>
      asQueuedWrite(request, write, (context) => removeReceipt(context, receipt)),
  }),
}));
