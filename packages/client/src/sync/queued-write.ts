import type { Command } from "./command.ts";
import type { PlannedWrite } from "./write-store.ts";

/**
 * `retrying` has failed at least once and will be sent again. `sent` is with the server, and stays in view
 * only until the screens have loaded its result.
 */
export type WriteState = "pending" | "retrying" | "refused" | "sent";

export interface QueuedWrite<Payload = unknown> extends PlannedWrite {
  payload: Payload;
  state: WriteState;
  /** Of the latest try that the server has logged as a fault. */
  requestId?: string;
}

export function isWriteOf<Payload>(command: Command<Payload>, write: QueuedWrite): write is QueuedWrite<Payload> {
  return write.command === command.name;
}

/** Too many for a poor connection's bad luck. With the waits between them they take a minute or two. */
const FAILURES_UNTIL_STUCK = 8;

/** The fault lies with this write, and not with the server or the connection. It is still retried. */
export function isStuck({ state, ownFailures = 0 }: QueuedWrite): boolean {
  return (state === "pending" || state === "retrying") && ownFailures >= FAILURES_UNTIL_STUCK;
}

/** The writes that are stopped, and every later one that depends on them. */
export function heldBack(writes: QueuedWrite[], isStopped: (write: QueuedWrite) => boolean): Set<QueuedWrite> {
  const records = new Set<string>();
  const held = new Set<QueuedWrite>();
  for (const write of writes) {
    const { changes = write.id, needs = [] } = write.plan;
    if (isStopped(write) || [changes, ...needs].some((record) => records.has(record))) {
      records.add(changes);
      held.add(write);
    }
  }
  return held;
}
