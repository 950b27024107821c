import type { Runtime } from "../services.ts";

/**
 * Wraps slow, pure work so that it runs in a worker thread and requests stay quick meanwhile. The function must be
 * exported by the module named, and take and return plain data: `offMainThread(import.meta.url, renderCsv)`.
 */
export function offMainThread<Input, Output>(
  moduleUrl: string,
  work: (input: Input) => Output | Promise<Output>,
): (runtime: Runtime, input: Input) => Promise<Output> {
  return ({ threads }, input) => threads.run(input, { filename: moduleUrl, name: work.name });
}
