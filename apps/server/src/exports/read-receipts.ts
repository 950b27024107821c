import type { FileStore } from "../files/file-store.ts";

/** A PDF is put together in memory, at several times this size. */
const MAX_BYTES = 150 * 1024 * 1024;

/** By storage key. A receipt that is lost, or that would make the PDF too large, is not among them. */
export type ReceiptFiles = Map<string, Uint8Array>;

export async function readReceipts(store: FileStore, receipts: { storageKey: string }[]): Promise<ReceiptFiles> {
  const files: ReceiptFiles = new Map();
  let size = 0;
  for (const { storageKey } of receipts) {
    const bytes = await store.read(storageKey);
    size += bytes?.length ?? 0;
    if (size > MAX_BYTES) break;
    if (bytes) files.set(storageKey, bytes);
  }
  return files;
}
