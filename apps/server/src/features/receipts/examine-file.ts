// Runs in a thread. The decoders are large, so only a thread that needs one loads it.
import type { MessagePort } from "node:worker_threads";
import { Refusal, type RefusalValues } from "@hr/rules/refusals/refusal";

export interface PreparedFile {
  mediaType: "image/jpeg" | "application/pdf";
  bytes: Uint8Array;
  thumbnail: Uint8Array | null;
}

export interface Examination {
  bytes: Uint8Array;
  /** The extension that its content calls for. */
  type: string;
  /** Whether it runs as heavy work, and so may open a file that takes much memory. */
  isHeavy: boolean;
}

/** A refusal is plain data, since an error loses its class between threads. Null if the file needs heavy work. */
export type Verdict = PreparedFile | { code: Refusal["code"]; values?: RefusalValues } | null;

const PHOTO_TYPES = ["jpg", "png", "webp", "heic"];

async function prepareByContent({ bytes, type, isHeavy }: Examination): Promise<PreparedFile | null> {
  if (type === "pdf") {
    const { preparePdf } = await import("./prepare-pdf.ts");
    return { mediaType: "application/pdf", bytes: await preparePdf(bytes), thumbnail: null };
  }
  if (!PHOTO_TYPES.includes(type)) throw new Refusal("RECEIPT_WRONG_TYPE");
  const { checkHeader, preparePhoto } = await import("./prepare-photo.ts");
  if (!isHeavy && (await checkHeader(bytes)).isHeldWhole) return null;
  return { mediaType: "image/jpeg", ...(await preparePhoto(bytes, { isHeic: type === "heic" })) };
}

export function examineFile({ onStart, ...examination }: Examination & { onStart: MessagePort }): Promise<Verdict> {
  onStart.postMessage(null);
  return prepareByContent(examination).catch((error: unknown) =>
    error instanceof Refusal ? { code: error.code, values: error.values } : { code: "RECEIPT_BROKEN" },
  );
}
