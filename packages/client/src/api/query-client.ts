import { notifyManager, QueryClient } from "@tanstack/react-query";
import { Outage } from "./outage.ts";

const RETRIES = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // What was last loaded stays readable offline, however long ago that was.
        gcTime: Infinity,
        retry: (failures, failure) => failure instanceof Outage && failures < RETRIES,
      },
    },
  });
}

/** Loads again all that is on screen. A load that began before the write would miss it, so it starts over. */
export async function reloadAfterWrite(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

/** The same for somebody else's change. A first load finishes before it is repeated, so no screen is kept blank. */
export async function reloadAfterChange(queryClient: QueryClient): Promise<void> {
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: "fetching", predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

/** A list that began to load before the saved cache was read knows nothing of its saved pages, so it starts over. */
export function reloadAfterRestore(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({
    predicate: ({ state }) => state.fetchStatus !== "idle" && state.data !== undefined,
  });
}

/** Loads again all that is on screen, and resolves once the screens have it. In an outage it fails. */
export async function reloadNow(queryClient: QueryClient): Promise<void> {
  await reloadAfterWrite(queryClient);
  if (isCutOff(queryClient)) throw new Outage("unreachable");
  await untilUpToDate(queryClient);
}

function isCutOff(queryClient: QueryClient): boolean {
  return queryClient
    .getQueryCache()
    .findAll({ type: "active" })
    .some(({ state }) => state.fetchStatus === "paused" || state.error instanceof Outage);
}

/** Resolves once all that is on screen has been answered by the server, however long an outage delays that. */
export function untilUpToDate(queryClient: QueryClient): Promise<void> {
  const cache = queryClient.getQueryCache();
  return new Promise((resolve) => {
    const unsubscribe = cache.subscribe(check);
    function check(): void {
      if (queryClient.isFetching({ type: "active" }) > 0 || isCutOff(queryClient)) return;
      unsubscribe();
      // Screens hear of new data through this scheduler, so by then they have it.
      notifyManager.schedule(resolve);
    }
    check();
  });
}
