import { sumOf } from "@hr/rules/sum";
import { asHeavyWork } from "../heavy-work.ts";
import type { Runtime } from "../services.ts";
import { offMainThread } from "./off-main-thread.ts";

/** A PDF is put together in memory, at several times this size. */
const MAX_BYTES = 30 * 1024 * 1024;
const HEAVY_FROM_BYTES = 3 * 1024 * 1024;

/** About 145 dots an inch on the page. */
const PRINT_EDGE = 1400;

/** By storage key. A receipt that is lost, or that would make the PDF too large, is not among them. */
export type ReceiptFiles = Map<string, Uint8Array>;

interface StoredReceipt {
  storageKey: string;
  mediaType: string;
}

export async function shrinkForPrint(photo: Uint8Array): Promise<Uint8Array> {
  const { default: sharp } = await import("sharp");
  const shrunk = sharp(photo).resize(PRINT_EDGE, PRINT_EDGE, { fit: "inside", withoutEnlargement: true });
  // A damaged file must not fail the export. It gets its page that says so later.
  return shrunk
    .jpeg({ quality: 60 })
    .toBuffer()
    .catch(() => photo);
}

async function readReceipts(runtime: Runtime, receipts: StoredReceipt[], storedBytes: number): Promise<ReceiptFiles> {
  const files: ReceiptFiles = new Map();
  let size = 0;
  for (const { storageKey, mediaType } of receipts) {
    const stored = await runtime.files.read(storageKey);
    if (!stored) continue;
    const mustShrink = storedBytes > MAX_BYTES && mediaType === "image/jpeg";
    const bytes = mustShrink ? await offMainThread(import.meta.url, shrinkForPrint)(runtime, stored) : stored;
    if (size + bytes.length > MAX_BYTES) continue;
    size += bytes.length;
    files.set(storageKey, bytes);
  }
  return files;
}

/** Gives `render` the receipts' files, and the runtime to render with. Photos are shrunk if not all would fit. */
export async function withReceiptFiles(
  runtime: Runtime,
  receipts: StoredReceipt[],
  render: (runtime: Runtime, files: ReceiptFiles) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const sizes = await Promise.all(receipts.map(({ storageKey }) => runtime.files.sizeOf(storageKey)));
  const storedBytes = sumOf(sizes, (size) => size ?? 0);
  const work = async (own: Runtime): Promise<Uint8Array> => render(own, await readReceipts(own, receipts, storedBytes));
  return storedBytes < HEAVY_FROM_BYTES ? work(runtime) : asHeavyWork(runtime, work);
}
