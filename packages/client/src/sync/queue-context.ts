import { createContext, use, useMemo, useSyncExternalStore } from "react";
import { useProvided } from "../use-provided.ts";
import type { Command } from "./command.ts";
import type { Queue } from "./create-queue.ts";
import type { LoadingQueue } from "./loading-queue.ts";
import type { QueuedWrite } from "./queued-write.ts";

export const QueueContext = createContext<LoadingQueue | null>(null);

/** Suspends until the queue has loaded, so no screen offers a write that it could not keep offline. */
export function useQueue(): Queue {
  return use(useProvided(QueueContext).loaded);
}

/** Does not wait for the queue: until that has loaded, there are none. */
export function useWrites(): QueuedWrite[] {
  const { writes } = useProvided(QueueContext);
  return useSyncExternalStore(writes.subscribe, writes.get);
}

export function useIsQueueEmpty(): boolean {
  const { writes } = useProvided(QueueContext);
  return useSyncExternalStore(writes.subscribe, () => writes.get().length === 0);
}

export function useUnsentWrites(): QueuedWrite[] {
  return useWrites().filter(({ state }) => state !== "sent");
}

/** A command's writes, oldest first. A screen lays them over what it has loaded. */
export function useQueuedWrites<Payload>(command: Command<Payload>): QueuedWrite<Payload>[] {
  const queue = useQueue();
  const writes = useSyncExternalStore(queue.subscribe, queue.get);
  return useMemo(
    () => writes.filter((write): write is QueuedWrite<Payload> => write.command === command.name),
    [writes, command],
  );
}
