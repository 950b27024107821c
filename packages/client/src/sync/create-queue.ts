import { parseInput } from "@hr/rules/input/parse-input";
import { Refusal } from "@hr/rules/refusals/refusal";
import { isSessionRefusal, type Api } from "../api/create-api.ts";
import { Outage } from "../api/outage.ts";
import type { Device } from "../device/device.ts";
import { observable, type Observable } from "../observable.ts";
import { takeTurns } from "../take-turns.ts";
import type { Command } from "./command.ts";
import { heldBack, type QueuedWrite, type WriteState } from "./queued-write.ts";
import { startSyncMachine } from "./sync-machine.ts";
import { writeStore, type StoredWrite } from "./write-store.ts";

export interface Queue extends Observable<QueuedWrite[]> {
  /** Resolves, with the write's id, once the write is on disk. */
  add: <Payload>(command: Command<Payload>, payload: NoInfer<Payload>) => Promise<string>;
  /** Sends a refused write again, in its old place and under its old id, with a mended payload if one is given. */
  resend: <Payload>(write: QueuedWrite<Payload>, payload?: NoInfer<Payload>) => Promise<void>;
  /** Drops a write, and the later ones that depend on it. */
  discard: (id: string) => Promise<void>;
  /** For an action that must follow certain writes: tries to send them now, and gives those that are left. */
  flush: (isWanted: (write: QueuedWrite) => boolean) => Promise<QueuedWrite[]>;
  wake: () => void;
  /** Returns the function that stops it. */
  start: () => () => void;
}

interface QueueOptions {
  device: Pick<Device, "storage" | "files" | "connectivity" | "newId">;
  api: Api;
  memberId: string;
  commands: Command<unknown>[];
  /** Resolves once the screens have loaded the results of what was sent. Null in the background. */
  showResults: (() => Promise<void>) | null;
}

const senders = new Map<string, ReturnType<typeof takeTurns>>();

/** The background task runs in the app's own JavaScript runtime, with a second queue over the same writes. */
function senderOf(memberId: string): ReturnType<typeof takeTurns> {
  const sender = senders.get(memberId) ?? takeTurns();
  senders.set(memberId, sender);
  return sender;
}

/** One member's writes, kept on disk and sent in order. Only success or its owner takes a write out. */
export function createQueue({ device, api, memberId, commands, showResults }: QueueOptions): Queue {
  const store = writeStore(device.storage, memberId);
  const visible = observable<QueuedWrite[]>([]);
  const [onDisk, oneSender] = [takeTurns(), senderOf(memberId)];
  const failed = new Set<string>();
  let unsent: QueuedWrite[] = [];
  let sent: QueuedWrite[] = [];
  let machine: ReturnType<typeof startSyncMachine> | null = null;

  function withPlan(write: StoredWrite): QueuedWrite {
    const command = commands.find(({ name }) => name === write.command);
    if (!command) throw new Error(`The command ${write.command} is not in the list of commands.`);
    return { ...write, plan: command.plan(write.payload), state: stateOf(write) };
  }

  function stateOf({ id, refusal, delivered }: StoredWrite): WriteState {
    if (delivered) return "sent";
    if (refusal) return "refused";
    return failed.has(id) ? "retrying" : "pending";
  }

  /** Makes a change on disk, then reads the queue back: another tab may have changed it too. */
  function update(change?: () => Promise<void>): Promise<void> {
    return onDisk(async () => {
      await change?.();
      unsent = (await store.list()).map(withPlan);
      visible.set([...sent, ...unsent]);
    });
  }

  async function remove(write: QueuedWrite): Promise<void> {
    await store.remove(write);
    await Promise.allSettled((write.plan.files ?? []).map(device.files.remove));
  }

  function nextToSend(skipped = new Set<string>()): QueuedWrite | undefined {
    const held = heldBack(unsent, ({ id, state }) => state === "refused" || skipped.has(id));
    const candidates = showResults ? unsent : unsent.filter(({ delivered }) => !delivered);
    return machine ? candidates.find((write) => !held.has(write)) : undefined;
  }

  /** Tells whether the server has answered for this write, with yes or no. */
  async function send(write: QueuedWrite): Promise<boolean> {
    try {
      if (!write.delivered) await write.plan.send(api, { id: write.id, memberId });
    } catch (failure) {
      if (isSessionRefusal(failure)) throw failure;
      // Being asked to slow down says nothing about the write itself.
      const refusal = failure instanceof Refusal && failure.code !== "TOO_MANY_TRIES" ? failure : null;
      if (!refusal) failed.add(write.id);
      await update(refusal ? () => store.put({ ...write, refusal }) : undefined);
      return refusal !== null;
    }
    await update(async () => {
      if (!showResults) return store.put({ ...write, delivered: true });
      await remove(write);
      sent = [...sent, { ...write, state: "sent" }];
    });
    return true;
  }

  async function drain(): Promise<void> {
    const skipped = new Set<string>();
    await update();
    try {
      for (let write = nextToSend(); write; write = nextToSend(skipped)) {
        if (await send(write)) continue;
        skipped.add(write.id);
        if (!write.plan.mayFallBehind) break;
      }
    } finally {
      void retireSent();
    }
    if (skipped.size > 0) throw new Outage("unreachable");
  }

  async function retireSent(): Promise<void> {
    const retiring = new Set(sent);
    if (retiring.size === 0) return;
    await showResults?.();
    sent = sent.filter((write) => !retiring.has(write));
    visible.set([...sent, ...unsent]);
  }

  const wake = (): void => machine?.send("wake");

  return {
    get: visible.get,
    subscribe: visible.subscribe,
    wake,
    async add(command, payload) {
      const write = {
        id: device.newId(),
        command: command.name,
        payload: parseInput(command.payload, payload),
        refusal: null,
      };
      await update(async () => store.put({ ...write, position: ((await store.list()).at(-1)?.position ?? 0) + 1 }));
      wake();
      return write.id;
    },
    async resend(write, payload = write.payload) {
      await update(() => store.put(withPlan({ ...write, payload, refusal: null })));
      wake();
    },
    discard: (id) =>
      update(async () => {
        for (const write of heldBack(unsent, (candidate) => candidate.id === id)) await remove(write);
      }),
    async flush(isWanted) {
      await update();
      if (unsent.some(isWanted)) await Promise.allSettled([oneSender(drain)]);
      return unsent.filter(isWanted);
    },
    start() {
      const running = startSyncMachine({ drain: () => oneSender(drain), hasWork: () => nextToSend() !== undefined });
      machine = running;
      void update();
      const stopWatching = device.connectivity.watch((online) => running.send(online ? "online" : "offline"));
      return () => {
        machine = null;
        stopWatching();
        running.stop();
      };
    },
  };
}
