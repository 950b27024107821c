import pLimit from "p-limit";

/** About a second's work. */
const MAX_WAITING_READS = 300;

/** It reaches the caller as a fault, which apps try again later. */
export class ServerBusy extends Error {
  constructor() {
    super("The server is busy. Try again in a moment.");
    this.name = "ServerBusy";
  }
}

export type ReadLimit = <Result>(caller: { destroyed: boolean }, read: () => Promise<Result>) => Promise<Result>;

/** Reads share half of the database connections, so that a write never waits behind them. */
export function createReadLimit(connections: number, maxWaiting = MAX_WAITING_READS): ReadLimit {
  const limit = pLimit(Math.ceil(connections / 2));
  return async (caller, read) => {
    if (limit.pendingCount >= maxWaiting) throw new ServerBusy();
    return limit(() => {
      if (caller.destroyed) throw new ServerBusy();
      return read();
    });
  };
}
