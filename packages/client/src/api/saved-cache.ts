import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import type { Device, DurableStore } from "../device/device.ts";
import { KEEP } from "./keeping.ts";

const PREFIX = "cache/";

// Each save writes the whole cache, so it must not grow with the years.
const MAX_ANSWERS = 200;
const MAX_PAGES = 2;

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
      serialize: (cache) => JSON.stringify(withLatestAnswers(cache)),
      storage: {
        getItem: storage.get,
        // Saving is throttled, and a save that runs after sign-out must not bring the data back.
        setItem: async (key, value) => (isSignedIn() ? storage.set(key, value) : undefined),
        removeItem: storage.remove,
      },
    }),
    maxAge: Infinity,
    buster: installation.release,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, gcTime }) => state.data !== undefined && gcTime === KEEP.forGood,
      serializeData: (answer: unknown) => (isPaged(answer) ? firstPages(answer) : answer),
    },
  };
}

function withLatestAnswers(cache: PersistedClient): PersistedClient {
  const latestFirst = [...cache.clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return { ...cache, clientState: { ...cache.clientState, queries: latestFirst.slice(0, MAX_ANSWERS) } };
}

function isPaged(answer: unknown): answer is InfiniteData<unknown> {
  return typeof answer === "object" && answer !== null && "pageParams" in answer;
}

function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGES), pageParams: pageParams.slice(0, MAX_PAGES) };
}

export async function eraseSavedCaches(storage: DurableStore): Promise<void> {
  for (const key of await storage.keys(PREFIX)) await storage.remove(key);
}
