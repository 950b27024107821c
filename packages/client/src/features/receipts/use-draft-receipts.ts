import type { KeptFile } from "../../device/device.ts";
import { useQueue, useQueuedWrites } from "../../sync/queue-context.ts";
import type { QueuedWrite } from "../../sync/queued-write.ts";
import { attachReceiptCommand, removeReceiptCommand } from "./commands.ts";
import type { Receipt } from "./receipt.ts";

export type DraftReceipt = Receipt | QueuedWrite<{ file: KeptFile }>;

export interface DraftReceipts {
  all: DraftReceipt[];
  remove: (receipt: DraftReceipt) => Promise<void>;
}

/** A draft's receipts as they will be once the queue has been sent. */
export function useDraftReceipts(expenseId: string, stored: Receipt[]): DraftReceipts {
  const queue = useQueue();
  const removals = useQueuedWrites(removeReceiptCommand);
  const queued = useQueuedWrites(attachReceiptCommand).filter(
    (write) => write.payload.expenseId === expenseId && !stored.some(({ id }) => id === write.id),
  );

  return {
    all: [...stored, ...queued].filter(({ id }) => !removals.some(({ payload }) => payload.id === id)),
    async remove(receipt) {
      await queue.discard(receipt.id);
      // Unless it was refused, even a queued one may have arrived: only its answer may be missing.
      const wasRefused = "refusal" in receipt && receipt.refusal !== null;
      if (!wasRefused) await queue.add(removeReceiptCommand, { expenseId, id: receipt.id });
    },
  };
}
