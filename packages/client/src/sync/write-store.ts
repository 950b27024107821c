import { z } from "zod";
import { refusalDetails } from "../api/refusal-details.ts";
import type { DurableStore } from "../device/device.ts";
import type { Command, WritePlan } from "./command.ts";

const storedWrite = z.object({
  id: z.string(),
  position: z.number(),
  command: z.string(),
  payload: z.unknown(),
  refusal: refusalDetails.nullable(),
  /** The server took it in the background. It stays until the screens can load its result. */
  delivered: z.boolean().optional(),
  /** How often it has failed while the server was answering other requests. */
  ownFailures: z.number().optional(),
});
type StoredWrite = z.output<typeof storedWrite>;
type Place = Pick<StoredWrite, "id" | "position">;

export interface PlannedWrite extends StoredWrite {
  plan: WritePlan;
}

/** Stands for a record that is damaged or comes from a later release. The record stays as it is until discarded. */
const UNREADABLE: Omit<PlannedWrite, keyof Place> = {
  command: "unreadable",
  payload: null,
  refusal: { code: "WRITE_UNREADABLE" },
  plan: {
    send: () => Promise.reject(new Error("An unreadable write cannot be sent.")),
    describe: () => ({ en: "Unreadable change", it: "Modifica illeggibile" }),
  },
};

export interface WriteStore {
  /** Oldest first. Writes that the caller already has are not read again. */
  list: (known: PlannedWrite[]) => Promise<PlannedWrite[]>;
  append: (write: Pick<StoredWrite, "id" | "command" | "payload">) => Promise<void>;
  /** False if the write has been fixed or removed since it was read, in this tab or another. */
  isCurrent: (write: StoredWrite) => Promise<boolean>;
  /** Does nothing to a write that is not current, so it neither undoes a repair nor brings a write back. */
  amend: (write: StoredWrite, changes: Partial<StoredWrite>) => Promise<void>;
  remove: (write: Place) => Promise<void>;
}

/** One member's queued writes, one to a record, so that two tabs never overwrite each other's. */
export function writeStore(storage: DurableStore, memberId: string, commands: Command<unknown>[]): WriteStore {
  const prefix = `queue/${memberId}/`;
  const keyOf = ({ position, id }: Place): string => `${prefix}${String(position).padStart(9, "0")}/${id}`;

  async function listPlaces(): Promise<Place[]> {
    return (await storage.keys(prefix)).map((key) => {
      const [position, id = ""] = key.slice(prefix.length).split("/");
      return { id, position: Number(position) };
    });
  }

  function withPlan(write: StoredWrite): PlannedWrite {
    const command = commands.find(({ name, upgrades }) => name === write.command || write.command in upgrades);
    if (!command) throw new Error(`The command ${write.command} is not in the list of commands.`);
    const upgrade = command.upgrades[write.command];
    const payload = command.payload.parse(upgrade ? upgrade.parse(write.payload) : write.payload);
    return { ...write, command: command.name, payload, plan: command.plan(payload) };
  }

  async function read(place: Place): Promise<PlannedWrite | null> {
    const record = await storage.get(keyOf(place));
    try {
      return record === null ? null : withPlan(storedWrite.parse(JSON.parse(record)));
    } catch {
      return null;
    }
  }

  /** Throws for a write that could not be read back. */
  function put(write: StoredWrite): Promise<void> {
    return storage.set(keyOf(write), JSON.stringify(storedWrite.parse(withPlan(write))));
  }

  async function isCurrent(write: StoredWrite): Promise<boolean> {
    const stored = await read(write);
    return stored !== null && JSON.stringify(stored.payload) === JSON.stringify(write.payload);
  }

  return {
    isCurrent,
    async list(known) {
      const knownById = new Map(known.map((write) => [write.id, write]));
      const places = await listPlaces();
      return Promise.all(
        places.map(async (place) => knownById.get(place.id) ?? (await read(place)) ?? { ...UNREADABLE, ...place }),
      );
    },
    async append(write) {
      const last = (await listPlaces()).at(-1);
      await put({ ...write, refusal: null, position: (last?.position ?? 0) + 1 });
    },
    async amend(write, changes) {
      if (await isCurrent(write)) await put({ ...write, ...changes });
    },
    remove: (write) => storage.remove(keyOf(write)),
  };
}
