import { DECODING_LIMIT_MS } from "@hr/rules/receipts/limits";
import { z } from "zod";
import { REQUEST_TIMEOUT_MS } from "../../api/create-api.ts";
import { graphql } from "../../api/graphql.ts";
import { defineCommand } from "../../sync/command.ts";

const ATTACH_RECEIPT = graphql(`
  mutation AttachReceipt($write: WriteInput!, $expenseId: Id!, $uploadId: Id!) {
    attachReceipt(write: $write, expenseId: $expenseId, uploadId: $uploadId)
  }
`);

const REMOVE_RECEIPT = graphql(`
  mutation RemoveReceipt($write: WriteInput!, $expenseId: Id!, $id: Id!) {
    removeReceipt(write: $write, expenseId: $expenseId, id: $id)
  }
`);

/** Long enough to hear that a file was too slow to open. Otherwise that file would be sent again for ever. */
const ATTACH_TIMEOUT_MS = DECODING_LIMIT_MS + REQUEST_TIMEOUT_MS;

const keptFile = z.object({ key: z.string(), name: z.string(), mediaType: z.string(), bytes: z.number() });

/** The write's id becomes the receipt's. */
export const attachReceiptCommand = defineCommand(
  "attachReceipt.1",
  z.object({ expenseId: z.string(), file: keptFile }),
  ({ expenseId, file }) => ({
    send: async (api, write) =>
      api.request(ATTACH_RECEIPT, { write, expenseId, uploadId: await api.upload(file) }, ATTACH_TIMEOUT_MS),
    describe: () => ({ en: `Receipt, ${file.name}`, it: `Ricevuta, ${file.name}` }),
    needs: [expenseId],
    files: [file],
    mayFallBehind: true,
    path: `/expense/${expenseId}`,
  }),
);

export const removeReceiptCommand = defineCommand(
  "removeReceipt.1",
  z.object({ expenseId: z.string(), id: z.string() }),
  (receipt) => ({
    send: (api, write) => api.request(REMOVE_RECEIPT, { write, ...receipt }),
    describe: () => ({ en: "Removing a receipt", it: "Rimozione di una ricevuta" }),
    needs: [receipt.expenseId],
  }),
);

export const receiptsCommands = [attachReceiptCommand, removeReceiptCommand];
