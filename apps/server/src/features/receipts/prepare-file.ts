import { DECODING_LIMIT_MS } from "@hr/rules/receipts/limits";
import { Refusal } from "@hr/rules/refusals/refusal";
import { fileTypeFromBuffer } from "file-type";
import pLimit from "p-limit";
import { asHeavyWork } from "../../heavy-work.ts";
import type { Runtime } from "../../services.ts";
import { examineFile, type PreparedFile, type Verdict } from "./examine-file.ts";
import { runWithinLimits } from "./within-limits.ts";

export type { PreparedFile };

const EXAMINE_FILE = { filename: new URL("examine-file.ts", import.meta.url).href, work: examineFile };

const ALWAYS_HEAVY = ["pdf", "heic"];

const oneAtATime = pLimit(1);

/**
 * Tells a photo from a PDF by its content, and makes it fit to store. Refuses anything else. It reads the file only
 * when its turn has come. Call it outside a transaction: files that wait must not hold the database's connections.
 */
export async function prepareFile(
  runtime: Runtime,
  read: () => Promise<Uint8Array>,
  limitMs = DECODING_LIMIT_MS,
): Promise<PreparedFile> {
  async function examine(own: Runtime, isHeavy: boolean): Promise<Verdict> {
    const bytes = await read();
    const type = (await fileTypeFromBuffer(bytes))?.ext ?? "";
    if (ALWAYS_HEAVY.includes(type) && !isHeavy) return null;
    return runWithinLimits(own, { ...EXAMINE_FILE, input: { bytes, type, isHeavy }, limitMs, isPdf: type === "pdf" });
  }

  const verdict =
    (await oneAtATime(() => examine(runtime, false))) ?? (await asHeavyWork(runtime, (own) => examine(own, true)));
  if (!verdict) throw new Error("Heavy work left a file unopened.");
  if ("code" in verdict) throw new Refusal(verdict.code, verdict);
  return verdict;
}
