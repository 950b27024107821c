import { MessageChannel } from "node:worker_threads";
import { DECODING_LIMIT_MS } from "@hr/rules/receipts/limits";
import { Refusal } from "@hr/rules/refusals/refusal";
import { fileTypeFromBuffer } from "file-type";
import pLimit from "p-limit";
import { asHeavyWork } from "../../heavy-work.ts";
import { isOverMemory } from "../../pdf/watched-thread.ts";
import type { Runtime } from "../../services.ts";
import { examineFile, type Examination, type PreparedFile, type Verdict } from "./examine-file.ts";

export type { PreparedFile };

const MAX_THREAD_BYTES = 200 * 1024 * 1024;
const WATCH_MS = 10;

const EXAMINE_FILE = { filename: new URL("examine-file.ts", import.meta.url).href, name: examineFile.name };

const ALWAYS_HEAVY = ["pdf", "heic"];

const oneAtATime = pLimit(1);

/** A limit ends the thread. Time counts from when one takes the file, since waiting behind exports is not its fault. */
async function examineWithinLimits(runtime: Runtime, examination: Examination, limitMs: number): Promise<Verdict> {
  const { port1: start, port2: onStart } = new MessageChannel();
  const limit = new AbortController();
  const timers: NodeJS.Timeout[] = [];

  async function checkMemory(): Promise<void> {
    if (await isOverMemory(runtime, MAX_THREAD_BYTES)) limit.abort(new Refusal("RECEIPT_TOO_COMPLEX"));
  }

  start.once("message", () => {
    timers.push(setTimeout(() => limit.abort(new Refusal("RECEIPT_TOO_SLOW")), limitMs));
    if (examination.type === "pdf") timers.push(setInterval(() => void checkMemory(), WATCH_MS));
  });
  try {
    const options = { ...EXAMINE_FILE, signal: limit.signal, transferList: [onStart] };
    return await runtime.threads.run({ ...examination, onStart }, options);
  } catch (error) {
    limit.signal.throwIfAborted();
    throw error;
  } finally {
    timers.forEach(clearTimeout);
    start.close();
  }
}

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
    return examineWithinLimits(own, { bytes, type, isHeavy }, limitMs);
  }

  const verdict =
    (await oneAtATime(() => examine(runtime, false))) ?? (await asHeavyWork(runtime, (own) => examine(own, true)));
  if (!verdict) throw new Error("Heavy work left a file unopened.");
  if ("code" in verdict) throw new Refusal(verdict.code, verdict);
  return verdict;
}
