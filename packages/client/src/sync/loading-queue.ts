import { observable, type Observable } from "../observable.ts";
import type { Queue } from "./create-queue.ts";
import type { QueuedWrite } from "./queued-write.ts";

/** Always the same, so that an empty queue that is read again redraws nothing. */
const NO_WRITES: QueuedWrite[] = [];

/** A queue whose code a browser may still be fetching. */
export interface LoadingQueue {
  /** Resolves once it has read its writes from the disk. */
  loaded: Promise<Queue>;
  /** Empty until then. */
  writes: Observable<QueuedWrite[]>;
}

export function loadingQueue(created: Promise<Queue>): LoadingQueue {
  const writes = observable(NO_WRITES);

  async function read(queue: Queue): Promise<Queue> {
    queue.subscribe(() => writes.set(queue.get().length > 0 ? queue.get() : NO_WRITES));
    // A disk that fails now may work at the next write.
    await Promise.allSettled([queue.flush(() => false)]);
    return queue;
  }

  return { loaded: created.then(read), writes };
}
