import { MessageChannel, type MessagePort } from "node:worker_threads";
import { Refusal } from "@hr/rules/refusals/refusal";
import { isOverMemory } from "../../pdf/watched-thread.ts";
import type { Runtime } from "../../services.ts";

const MAX_THREAD_BYTES = 200 * 1024 * 1024;
const WATCH_MS = 10;

interface ThreadWork<Input, Output> {
  /** The module that exports `work`. */
  filename: string;
  /** It posts to `onStart` first. */
  work: (input: Input & { onStart: MessagePort }) => Promise<Output>;
  input: Input;
  limitMs: number;
  isPdf: boolean;
}

/** A limit ends the thread. Time counts from when one takes the file, since waiting behind exports is not its fault. */
export async function runWithinLimits<Input, Output>(
  runtime: Runtime,
  { filename, work, input, limitMs, isPdf }: ThreadWork<Input, Output>,
): Promise<Output> {
  const { port1: start, port2: onStart } = new MessageChannel();
  const limit = new AbortController();
  const timers: NodeJS.Timeout[] = [];

  async function checkMemory(): Promise<void> {
    if (await isOverMemory(runtime, MAX_THREAD_BYTES)) limit.abort(new Refusal("RECEIPT_TOO_COMPLEX"));
  }

  start.once("message", () => {
    timers.push(setTimeout(() => limit.abort(new Refusal("RECEIPT_TOO_SLOW")), limitMs));
    if (isPdf) timers.push(setInterval(() => void checkMemory(), WATCH_MS));
  });
  try {
    const options = { filename, name: work.name, signal: limit.signal, transferList: [onStart] };
    return await runtime.threads.run({ ...input, onStart }, options);
  } catch (error) {
    limit.signal.throwIfAborted();
    throw error;
  } finally {
    timers.forEach(clearTimeout);
    start.close();
  }
}
