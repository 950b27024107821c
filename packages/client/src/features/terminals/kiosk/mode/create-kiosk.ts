import { timeOfTap } from "@hr/rules/attendance/classify-punch";
import { findByBadge, findByReader } from "@hr/rules/terminals/kiosk/credentials";
import pLimit from "p-limit";
import { createApi } from "../../../../api/create-api.ts";
import type { Device } from "../../../../device/device.ts";
import { observable, type Observable } from "../../../../observable.ts";
import { bearer } from "../../../../session/owed-sign-out.ts";
import { createQueue, type Queue } from "../../../../sync/create-queue.ts";
import { checkPin, type NumberAndPin } from "./check-pin.ts";
import { kioskPunchCommand } from "./command.ts";
import { createGreeter, type Greeter, type WithKioskLock } from "./create-greeter.ts";
import { erasePairing, storeState, SYNC, type KioskState, type Pairing } from "./pairing.ts";
import { punchLog } from "./punch-log.ts";

const SYNC_EVERY_MS = 60_000;

export interface KioskStatus {
  state: KioskState;
  /** Whether the last sync got through. */
  isConnected: boolean;
  hasWrongClock: boolean;
  isRevoked: boolean;
}

export interface Kiosk extends Observable<KioskStatus> {
  queue: Queue;
  greeter: Greeter;
  /** Each of these three punches for the person, or throws a refusal. */
  readBadge: (code: string) => Promise<void>;
  readCard: (typed: string) => Promise<void>;
  enterPin: (entered: NumberAndPin) => Promise<void>;
  sync: () => Promise<void>;
  /** Returns the function that stops it. */
  start: () => () => void;
}

/** A paired kiosk. It runs without React, and never waits for the server to take a punch. */
export function createKiosk(device: Device, { token, state }: Pairing): Kiosk {
  const status = observable<KioskStatus>({ state, isConnected: true, hasWrongClock: false, isRevoked: false });
  const update = (changes: Partial<KioskStatus>): void => status.set({ ...status.get(), ...changes });
  const withLock: WithKioskLock = (work) => device.withLock("kiosk", work);
  const oneSyncAtATime = pLimit(1);
  const sync = (): Promise<void> => oneSyncAtATime(loadState);
  const trySync = (): Promise<boolean> => sync().then(() => true, markDisconnected);

  const api = createApi(device, { headers: () => bearer(token), onSessionRefused: () => void end() });
  const queue = createQueue({
    device,
    api: { ...api, isServing: trySync },
    // The queue belongs to the site, so that it outlives a pairing.
    memberId: state.siteId,
    commands: [kioskPunchCommand],
    showResults: async () => {},
  });
  const log = punchLog(device.storage, queue);
  const greeter = createGreeter(device, log, withLock);

  function markDisconnected(): false {
    update({ isConnected: false });
    return false;
  }

  async function loadState(): Promise<void> {
    const answered = await withLock(log.listAnswered);
    const refusedPunches = queue.get().filter((write) => write.state === "refused").length;
    const { syncKiosk: loaded } = await api.request(SYNC, { refusedPunches });
    const { wrongClock } = timeOfTap({ at: new Date(), sentAt: new Date() }, new Date(loaded.now));

    await withLock(async () => {
      if (status.get().isRevoked) return;
      await storeState(device, loaded);
      update({ state: loaded, isConnected: true, hasWrongClock: wrongClock });
      await log.forget(answered);
    });
  }

  function end(): Promise<void> {
    return withLock(async () => {
      await log.close();
      await erasePairing(device);
      update({ isRevoked: true });
    });
  }

  return {
    get: status.get,
    subscribe: status.subscribe,
    queue,
    greeter,
    sync,
    readBadge: (code) => greeter.greet(async () => findByBadge(status.get().state, code)),
    readCard: (typed) => greeter.greet(async () => findByReader(status.get().state, typed)),
    enterPin: (entered) => greeter.greet(() => checkPin(device.storage, status.get().state, entered)),
    start() {
      const stopQueue = queue.start();
      // The app may have been stopped during a greeting.
      void Promise.allSettled([greeter.finish()]);
      const stopWatching = device.connectivity.watch((online) => void (online ? trySync() : markDisconnected()));
      const timer = setInterval(() => void trySync(), SYNC_EVERY_MS);
      return () => {
        clearInterval(timer);
        stopWatching();
        greeter.stop();
        stopQueue();
      };
    },
  };
}
