import { Refusal, type RefusalValues } from "@hr/rules/refusals/refusal";
import { fileTypeFromBuffer } from "file-type";
import { offMainThread } from "../../exports/off-main-thread.ts";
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

/** Gives a refusal as plain data, since an error loses its class between threads. */
export function examineFile(bytes: Uint8Array): Promise<Verdict> {
  return prepareByContent(bytes).catch((error: unknown) =>
    error instanceof Refusal ? { code: error.code, values: error.values } : { code: "RECEIPT_BROKEN" },
  );
}

const examineInThread = offMainThread(import.meta.url, examineFile);

/** Tells a photo from a PDF by its content, and makes it fit to store. Refuses anything else. */
export async function prepareFile(runtime: Runtime, bytes: Uint8Array): Promise<PreparedFile> {
  const verdict = await examineInThread(runtime, bytes);
  if ("code" in verdict) throw new Refusal(verdict.code, verdict);
  return verdict;
}
