import type { DurableStore } from "@hr/client/device/device.ts";
import { Storage } from "expo-sqlite/kv-store";

export const storage: DurableStore = {
  get: (key) => Storage.getItem(key),
  set: (key, value) => Storage.setItem(key, value),
  remove: (key) => Storage.removeItem(key),
  keys: async (prefix) => (await Storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort(),
};
