import { joinTopics, type Topics } from "@hr/rules/change-topics";
import { parseInput } from "@hr/rules/input/parse-input";
import { Refusal } from "@hr/rules/refusals/refusal";
import { isSessionRefusal, type Api } from "../api/create-api.ts";
import { Outage } from "../api/outage.ts";
import type { Device } from "../device/device.ts";
import { observable, type Observable } from "../observable.ts";
import type { Command } from "./command.ts";
import { heldBack, isStuck, type QueuedWrite, type WriteState } from "./queued-write.ts";
import { startSyncMachine } from "./sync-machine.ts";
import { writeStore, type PlannedWrite } from "./write-store.ts";

export interface Queue extends Observable<QueuedWrite[]> {
  /** Resolves, with the write's id, once the write is on disk. */
  add: <Payload>(command: Command<Payload>, payload: NoInfer<Payload>) => Promise<string>;
  /** Sends a refused write again, in its old place and under its old id, with a fixed payload if one is given. */
  resend: <Payload>(write: QueuedWrite<Payload>, payload?: NoInfer<Payload>) => Promise<void>;
  /** Drops a write, and the later ones that depend on it. */
  discard: (id: string) => Promise<void>;
  /** For an action that must follow certain writes: tries to send them now, and gives those that are left. */
  flush: (isWanted: (write: QueuedWrite) => boolean) => Promise<QueuedWrite[]>;
  /** Takes in the writes that are on disk. */
  read: () => Promise<void>;
  wake: () => void;
  /** Returns the function that stops it. */
  start: () => () => void;
}

interface QueueOptions {
  device: Pick<Device, "storage" | "files" | "connectivity" | "withLock" | "newId">;
  api: Api;
  memberId: string;
  commands: Command<unknown>[];
  /** Resolves once the screens have loaded the results of what was sent. Null in the background. */
  showResults: ((topics: Topics) => Promise<void>) | null;
}

/**
 * One member's writes, kept on disk and sent in order. Only success or its owner takes a write out.
 * Each tab, and a phone's background task, has a queue of its own over the same writes.
 */
export function createQueue({ device, api, memberId, commands, showResults }: QueueOptions): Queue {
  const store = writeStore(device.storage, memberId, commands);
  const visible = observable<QueuedWrite[]>([]);
  const failed = new Set<string>();
  const requestIds = new Map<string, string>();
  let unsent: QueuedWrite[] = [];
  let sent: QueuedWrite[] = [];
  let machine: ReturnType<typeof startSyncMachine> | null = null;

  const onDisk = (work: () => Promise<void>): Promise<void> => device.withLock(`queue of ${memberId}`, work);
  const drainWithLock = (): Promise<void> => device.withLock(`sender for ${memberId}`, drain);
  const wake = (): void => machine?.send("wake");

  function stateOf({ id, refusal, delivered }: PlannedWrite): WriteState {
    if (delivered) return "sent";
    if (refusal) return "refused";
    return failed.has(id) ? "retrying" : "pending";
  }

  /** Reading every record after each step would make a long queue slow, so a step names those that it left alone. */
  async function readBack(untouched: QueuedWrite[] = []): Promise<void> {
    unsent = (await store.list(untouched)).map((write) => ({
      ...write,
      state: stateOf(write),
      requestId: requestIds.get(write.id),
    }));
    visible.set([...sent, ...unsent]);
  }

  /** Takes in what other tabs have done. A write that has left may have been sent, so the screens load again. */
  async function catchUp(): Promise<void> {
    const before = unsent;
    await readBack();
    const remaining = new Set(unsent.map(({ id }) => id));
    if (before.some(({ id }) => !remaining.has(id))) void showResults?.(null);
  }

  function update(write: QueuedWrite, change?: () => Promise<void>): Promise<void> {
    return onDisk(async () => {
      await change?.();
      await readBack(unsent.filter(({ id }) => id !== write.id));
    });
  }

  async function remove(write: QueuedWrite): Promise<void> {
    await store.remove(write);
    await Promise.allSettled((write.plan.files ?? []).map(device.files.remove));
  }

  function nextToSend(skipped = new Set<string>()): QueuedWrite | undefined {
    const held = heldBack(unsent, ({ id, state }) => state === "refused" || skipped.has(id));
    const candidates = unsent.filter((write) => !held.has(write) && (showResults || !write.delivered));
    // A stuck write goes last: it may use up its timeout, or bring the server down.
    const stuck = heldBack(unsent, isStuck);
    return machine ? (candidates.find((write) => !stuck.has(write)) ?? candidates[0]) : undefined;
  }

  async function deliver({ id, plan }: QueuedWrite): Promise<void> {
    for (const file of plan.files ?? []) {
      if (!(await device.files.has(file))) throw new Refusal("KEPT_FILE_GONE");
    }
    await plan.send(api, { id, memberId });
  }

  async function countIfOwnFailure(write: QueuedWrite): Promise<void> {
    if (isStuck(write) || !(await api.isServing())) return;
    await update(write, () => store.amend(write, { ownFailures: (write.ownFailures ?? 0) + 1 }));
  }

  /** Tells whether the write has had its answer, yes or no. */
  async function send(write: QueuedWrite): Promise<boolean> {
    try {
      if (!write.delivered) await deliver(write);
    } catch (failure) {
      if (isSessionRefusal(failure)) throw failure;
      // Being asked to slow down says nothing about the write itself.
      const refusal = failure instanceof Refusal && failure.code !== "TOO_MANY_TRIES" ? failure : null;
      if (!refusal) failed.add(write.id);
      if (failure instanceof Outage && failure.requestId) requestIds.set(write.id, failure.requestId);
      await update(write, refusal ? () => store.amend(write, { refusal }) : undefined);
      if (!(failure instanceof Refusal)) await countIfOwnFailure(write);
      return refusal !== null;
    }
    await update(write, async () => {
      if (!showResults) return store.amend(write, { delivered: true });
      await remove(write);
      sent = [...sent, { ...write, state: "sent" }];
    });
    machine?.send("progress");
    return true;
  }

  async function drain(): Promise<void> {
    const skipped = new Set<string>();
    await onDisk(catchUp);
    try {
      for (let write = nextToSend(); write; write = nextToSend(skipped)) {
        if (!(await store.isCurrent(write))) {
          await onDisk(catchUp);
        } else if (!(await send(write))) {
          skipped.add(write.id);
          if (!write.plan.mayFallBehind && !isStuck(write)) break;
        }
      }
    } finally {
      void clearSent();
    }
    if (skipped.size > 0) throw new Outage("unreachable");
  }

  async function clearSent(): Promise<void> {
    const retiring = new Set(sent);
    if (retiring.size === 0) return;
    await showResults?.(sent.map(({ plan }) => plan.topics ?? null).reduce(joinTopics));
    sent = sent.filter((write) => !retiring.has(write));
    visible.set([...sent, ...unsent]);
  }

  return {
    get: visible.get,
    subscribe: visible.subscribe,
    read: () => onDisk(catchUp),
    wake,
    async add(command, payload) {
      const write = { id: device.newId(), command: command.name, payload: parseInput(command.payload, payload) };
      await onDisk(() => store.append(write).then(() => readBack(unsent)));
      wake();
      return write.id;
    },
    async resend(shown, fixed) {
      await update(shown, async () => {
        await catchUp();
        const write = unsent.find(({ id }) => id === shown.id);
        if (write) await store.amend(write, { payload: fixed ?? write.payload, refusal: null });
        // Another tab has sent or discarded it, so the repair has nowhere to go.
        else if (fixed !== undefined) throw new Refusal("STALE_EDIT");
      });
      wake();
    },
    discard: (id) =>
      onDisk(async () => {
        await catchUp();
        // Last first: if the app is killed halfway, no write is left without the one that it depends on.
        const dropped = [...heldBack(unsent, (write) => write.id === id)].reverse();
        for (const write of dropped) await remove(write);
        await readBack(unsent);
      }),
    async flush(isWanted) {
      await onDisk(catchUp);
      if (unsent.some(isWanted)) await Promise.allSettled([drainWithLock()]);
      return unsent.filter(isWanted);
    },
    start() {
      const running = startSyncMachine({ drain: drainWithLock, hasWork: () => nextToSend() !== undefined });
      machine = running;
      void onDisk(catchUp);
      const stopWatching = device.connectivity.watch((online) => running.send(online ? "online" : "offline"));
      return () => {
        machine = null;
        stopWatching();
        running.stop();
      };
    },
  };
}
