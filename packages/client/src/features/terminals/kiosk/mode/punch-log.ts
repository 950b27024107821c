import { z } from "zod";
import type { DurableStore } from "../../../../device/device.ts";
import type { Queue } from "../../../../sync/create-queue.ts";
import { kioskPunch, kioskPunchCommand, type KioskPunch } from "./command.ts";

const KEY = "kiosk/punches";

const storedLog = z.object({
  /** Each person's latest punch here, until the server tells of it. */
  latest: z.array(kioskPunch),
  /** The one that is not queued yet, because its direction can still be changed. */
  openId: z.string().nullable(),
});
type StoredLog = z.output<typeof storedLog>;

export interface PunchLog {
  latestOf: (memberId: string) => Promise<KioskPunch | null>;
  /** Resolves once the punch is on disk. Saving the open punch again changes it; another closes it first. */
  saveOpen: (punch: KioskPunch) => Promise<void>;
  /** Queues the open punch, if there is one. */
  close: () => Promise<void>;
  /** The ids of those that the server has answered. */
  listAnswered: () => Promise<string[]>;
  forget: (ids: string[]) => Promise<void>;
}

/** The caller runs one of these at a time. */
export function punchLog(storage: DurableStore, queue: Queue): PunchLog {
  const write = (log: StoredLog): Promise<void> => storage.set(KEY, JSON.stringify(log));

  async function read(): Promise<StoredLog> {
    const record = await storage.get(KEY);
    return record === null ? { latest: [], openId: null } : storedLog.parse(JSON.parse(record));
  }

  async function queueOpen({ latest, openId }: StoredLog): Promise<void> {
    const open = latest.find(({ id }) => id === openId);
    if (open) await queue.add(kioskPunchCommand, open);
  }

  return {
    latestOf: async (memberId) => (await read()).latest.find((punch) => punch.memberId === memberId) ?? null,
    async saveOpen(punch) {
      const log = await read();
      if (log.openId !== punch.id) await queueOpen(log);
      const others = log.latest.filter(({ memberId }) => memberId !== punch.memberId);
      await write({ latest: [...others, punch], openId: punch.id });
    },
    async close() {
      const log = await read();
      if (log.openId === null) return;
      await queueOpen(log);
      await write({ ...log, openId: null });
    },
    async listAnswered() {
      await queue.read();
      const waiting = queue.get().filter(({ state }) => state === "pending" || state === "retrying");
      const { latest, openId } = await read();
      const unanswered = new Set([openId, ...waiting.map(({ payload }) => kioskPunch.parse(payload).id)]);
      return latest.map(({ id }) => id).filter((id) => !unanswered.has(id));
    },
    async forget(ids) {
      if (ids.length === 0) return;
      const log = await read();
      await write({ ...log, latest: log.latest.filter(({ id }) => !ids.includes(id)) });
    },
  };
}
