import { MessageChannel, type MessagePort } from "node:worker_threads";
import { DECODING_LIMIT_MS } from "@hr/rules/receipts/decoding-time";
import { Refusal, type RefusalValues } from "@hr/rules/refusals/refusal";
import { fileTypeFromBuffer } from "file-type";
import type { Runtime } from "../../services.ts";

export interface PreparedFile {
  mediaType: "image/jpeg" | "application/pdf";
  bytes: Uint8Array;
  thumbnail: Uint8Array | null;
}

type Verdict = PreparedFile | { code: Refusal["code"]; values?: RefusalValues };

const PHOTO_TYPES = ["jpg", "png", "webp", "heic"];

// The decoders are large, so only a thread that needs one loads it.
async function prepareByContent(bytes: Uint8Array): Promise<PreparedFile> {
  const type = (await fileTypeFromBuffer(bytes))?.ext ?? "";
  if (type === "pdf") {
    const { preparePdf } = await import("./prepare-pdf.ts");
    return { mediaType: "application/pdf", bytes: await preparePdf(bytes), thumbnail: null };
  }
  if (!PHOTO_TYPES.includes(type)) throw new Refusal("RECEIPT_WRONG_TYPE");
  const { preparePhoto } = await import("./prepare-photo.ts");
  return { mediaType: "image/jpeg", ...(await preparePhoto(bytes, { isHeic: type === "heic" })) };
}

/** Runs in a thread. Gives a refusal as plain data, since an error loses its class between threads. */
export function examineFile({ bytes, onStart }: { bytes: Uint8Array; onStart: MessagePort }): Promise<Verdict> {
  onStart.postMessage(null);
  return prepareByContent(bytes).catch((error: unknown) =>
    error instanceof Refusal ? { code: error.code, values: error.values } : { code: "RECEIPT_BROKEN" },
  );
}

/** The limit ends the thread. It counts from when one takes the file, since waiting behind exports is not its fault. */
async function examineInTime({ threads }: Runtime, bytes: Uint8Array, limitMs: number): Promise<Verdict> {
  const { port1: start, port2: onStart } = new MessageChannel();
  const limit = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  start.once("message", () => (timer = setTimeout(() => limit.abort(), limitMs)));
  try {
    const options = { filename: import.meta.url, name: examineFile.name, signal: limit.signal };
    return await threads.run({ bytes, onStart }, { ...options, transferList: [onStart] });
  } catch (error) {
    throw limit.signal.aborted ? new Refusal("RECEIPT_TOO_SLOW") : error;
  } finally {
    clearTimeout(timer);
    start.close();
  }
}

/**
 * Tells a photo from a PDF by its content, and makes it fit to store. Refuses anything else.
 * Call it outside a transaction: files that wait their turn must not hold the database's connections.
 */
export async function prepareFile(
  runtime: Runtime,
  bytes: Uint8Array,
  limitMs = DECODING_LIMIT_MS,
): Promise<PreparedFile> {
  const verdict = await examineInTime(runtime, bytes, limitMs);
  if ("code" in verdict) throw new Refusal(verdict.code, verdict);
  return verdict;
}
