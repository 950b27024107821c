import pLimit, { type LimitFunction } from "p-limit";

export type WithLock = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

/** Locks within one process. Work under the same name runs one piece at a time, in order. */
export function namedLocks(): WithLock {
  const locks = new Map<string, LimitFunction>();
  return (name, work) => {
    const lock = locks.get(name) ?? pLimit(1);
    locks.set(name, lock);
    return lock(work);
  };
}
