import { checkFileSize, MAX_FILE_BYTES } from "@hr/rules/input/file-size";
import type { Files, KeptFile } from "../../device/device.ts";
import type { Queue } from "../../sync/create-queue.ts";
import { attachReceiptCommand } from "./commands.ts";

/** Queues the files that are small enough, and then refuses if one was not. */
export async function queueReceipts(
  { queue, files }: { queue: Queue; files: Files },
  expenseId: string,
  chosen: KeptFile[],
): Promise<void> {
  for (const file of chosen) {
    await (file.bytes > MAX_FILE_BYTES ? files.remove(file) : queue.add(attachReceiptCommand, { expenseId, file }));
  }
  for (const file of chosen) checkFileSize(file.bytes);
}
