import { z } from "zod";
import { refusalDetails } from "../api/create-api.ts";
import type { DurableStore } from "../device/device.ts";

const storedWrite = z.object({
  id: z.string(),
  position: z.number(),
  command: z.string(),
  payload: z.unknown(),
  refusal: refusalDetails.nullable(),
  /** The server took it in the background. It stays until the screens can load its result. */
  delivered: z.boolean().optional(),
});
export type StoredWrite = z.output<typeof storedWrite>;

export interface WriteStore {
  /** Oldest first. */
  list: () => Promise<StoredWrite[]>;
  put: (write: StoredWrite) => Promise<void>;
  remove: (write: StoredWrite) => Promise<void>;
}

/** One member's queued writes, one to a record, so that two tabs never overwrite each other's. */
export function writeStore(storage: DurableStore, memberId: string): WriteStore {
  const prefix = `queue/${memberId}/`;
  const keyOf = ({ position, id }: StoredWrite): string => `${prefix}${String(position).padStart(9, "0")}/${id}`;
  return {
    async list() {
      const records = await Promise.all((await storage.keys(prefix)).map(storage.get));
      return records.filter((record) => record !== null).map((record) => storedWrite.parse(JSON.parse(record)));
    },
    put: (write) => storage.set(keyOf(write), JSON.stringify(storedWrite.parse(write))),
    remove: (write) => storage.remove(keyOf(write)),
  };
}
