import pLimit from "p-limit";
import { Piscina } from "piscina";
import type { Runtime } from "./services.ts";

/** A process of 512 MB has room for one large import, large PDF or reading of a receipt at a time. */
export const withHeavyWorkLock = pLimit(1);

/**
 * Waits its turn, then gives the work a runtime whose thread ends with it: one that lived on would keep the memory.
 * Call it outside a transaction, so that waiting holds no database connection.
 */
export function asHeavyWork<Result>(runtime: Runtime, work: (runtime: Runtime) => Promise<Result>): Promise<Result> {
  return withHeavyWorkLock(async () => {
    runtime.receiptReader.rest();
    const threads = new Piscina({ minThreads: 1, maxThreads: 1 });
    try {
      return await work({ ...runtime, threads });
    } finally {
      await threads.destroy();
    }
  });
}
