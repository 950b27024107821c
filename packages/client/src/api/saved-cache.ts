import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import type { Device, DurableStore } from "../device/device.ts";

const PREFIX = "cache/";

/** Keeps what a member has loaded on the device, for as long as `isSignedIn` holds. */
export function savedCache(
  { storage, installation }: Pick<Device, "storage" | "installation">,
  memberId: string,
  isSignedIn: () => boolean,
): PersistQueryClientProviderProps["persistOptions"] {
  return {
    persister: createAsyncStoragePersister({
      key: `${PREFIX}${memberId}`,
      throttleTime: 250,
      storage: {
        getItem: storage.get,
        // Saving is throttled, and a save that runs after sign-out must not bring the data back.
        setItem: async (key, value) => (isSignedIn() ? storage.set(key, value) : undefined),
        removeItem: storage.remove,
      },
    }),
    maxAge: Infinity,
    buster: installation.release,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}

export async function eraseSavedCaches(storage: DurableStore): Promise<void> {
  for (const key of await storage.keys(PREFIX)) await storage.remove(key);
}
