import type { DurableStore } from "@hr/client/device/device.ts";
import { openDB, type DBSchema, type StoreValue } from "idb";

interface Stores extends DBSchema {
  records: { key: string; value: string };
  files: { key: string; value: Blob };
}

export const database = openDB<Stores>("hr-timesheet-expense", 1, {
  upgrade(db) {
    db.createObjectStore("records");
    db.createObjectStore("files");
  },
});

/** By default a browser reports success before the value is on disk. */
export async function putDurably<Store extends "records" | "files">(
  store: Store,
  key: string,
  value: StoreValue<Stores, Store>,
): Promise<void> {
  const transaction = (await database).transaction(store, "readwrite", { durability: "strict" });
  await Promise.all([transaction.store.put(value, key), transaction.done]);
}

export const storage: DurableStore = {
  get: async (key) => (await (await database).get("records", key)) ?? null,
  set: (key, value) => putDurably("records", key, value),
  remove: async (key) => (await database).delete("records", key),
  keys: async (prefix) => (await database).getAllKeys("records", IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
};
