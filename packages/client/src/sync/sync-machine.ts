import { assign, createActor, fromPromise, setup } from "xstate";
import { backoffMs } from "../api/backoff.ts";
import { isSessionRefusal } from "../api/create-api.ts";

export type SyncEvent = "online" | "offline" | "wake" | "progress";

interface SyncWork {
  /** Sends all that can be sent, and throws if something is left to retry. */
  drain: () => Promise<void>;
  hasWork: () => boolean;
}

/** Decides when the queue sends. It starts offline. */
export function startSyncMachine({ drain, hasWork }: SyncWork): { send: (event: SyncEvent) => void; stop: () => void } {
  const machine = setup({
    types: { context: { failures: 0 } },
    actors: { drain: fromPromise(drain) },
    delays: { backoff: ({ context }) => backoffMs(context.failures - 1) },
  }).createMachine({
    context: { failures: 0 },
    initial: "offline",
    on: { offline: ".offline" },
    states: {
      offline: { entry: assign({ failures: 0 }), on: { online: "sending" } },
      idle: { entry: assign({ failures: 0 }), on: { wake: "sending" } },
      sending: {
        // A poor connection that lets some writes through is no reason to wait longer and longer.
        on: { progress: { actions: assign({ failures: 0 }) } },
        invoke: {
          src: "drain",
          onDone: [{ guard: hasWork, target: "sending", reenter: true }, { target: "idle" }],
          onError: [
            { guard: ({ event }) => isSessionRefusal(event.error), target: "waitingForSignIn" },
            { target: "backingOff" },
          ],
        },
      },
      backingOff: {
        entry: assign({ failures: ({ context }) => context.failures + 1 }),
        after: { backoff: "sending" },
        on: { wake: "sending" },
      },
      waitingForSignIn: { on: { wake: "sending" } },
    },
  });
  const actor = createActor(machine).start();
  return { send: (type) => actor.send({ type }), stop: () => void actor.stop() };
}
