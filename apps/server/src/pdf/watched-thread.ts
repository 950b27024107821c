import { Refusal } from "@hr/rules/refusals/refusal";
import type { Runtime } from "../services.ts";

const MAX_BYTES = 300 * 1024 * 1024;
const MAX_MS = 60_000;
const WATCH_MS = 10;

/** Nothing in a PDF says how far it unpacks, so its thread is watched. Node's own limits leave buffers out. */
export async function isOverMemory({ threads: pool }: Runtime, maxBytes: number): Promise<boolean> {
  const heap = await pool.threads[0]?.getHeapStatistics().catch(() => undefined);
  return heap !== undefined && heap.used_heap_size + heap.external_memory > maxBytes;
}

/** As `offMainThread`, for work on an uploaded PDF within `asHeavyWork`. Too much time or memory ends the thread. */
export function inWatchedThread<Input, Output>(
  moduleUrl: string,
  work: (input: Input) => Output | Promise<Output>,
): (runtime: Runtime, input: Input) => Promise<Output> {
  return async (runtime, input) => {
    const memory = new AbortController();
    const signal = AbortSignal.any([memory.signal, AbortSignal.timeout(MAX_MS)]);

    async function checkMemory(): Promise<void> {
      if (await isOverMemory(runtime, MAX_BYTES)) memory.abort();
    }

    const watch = setInterval(() => void checkMemory(), WATCH_MS);
    try {
      return await runtime.threads.run(input, { filename: moduleUrl, name: work.name, signal });
    } catch (error) {
      throw signal.aborted ? new Refusal("PDF_TOO_COMPLEX") : error;
    } finally {
      clearInterval(watch);
    }
  };
}
