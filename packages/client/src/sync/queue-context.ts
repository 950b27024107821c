import { createContext, useMemo, useSyncExternalStore } from "react";
import { useProvided } from "../use-provided.ts";
import type { Command } from "./command.ts";
import type { Queue } from "./create-queue.ts";
import { isWriteOf, type QueuedWrite } from "./queued-write.ts";

export const QueueContext = createContext<Queue | null>(null);

export function useQueue(): Queue {
  return useProvided(QueueContext);
}

/** Every write, oldest first. */
export function useWrites(): QueuedWrite[] {
  const queue = useQueue();
  return useSyncExternalStore(queue.subscribe, queue.get);
}

export function useIsQueueEmpty(): boolean {
  const queue = useQueue();
  return useSyncExternalStore(queue.subscribe, () => queue.get().length === 0);
}

export function useUnsentWrites(): QueuedWrite[] {
  return useWrites().filter(({ state }) => state !== "sent");
}

/** A command's writes, oldest first. A screen lays them over what it has loaded. */
export function useQueuedWrites<Payload>(command: Command<Payload>): QueuedWrite<Payload>[] {
  const writes = useWrites();
  return useMemo(() => writes.filter((write) => isWriteOf(command, write)), [writes, command]);
}
